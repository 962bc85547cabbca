import { EMPTY_POST_CONTENT, postContentSchema, type Post } from '@inkfold/core/documents/post';
import { clearUnusedFields } from '@inkfold/core/posts/postKinds';
import { randomUUID } from 'expo-crypto';

import { SERVER_TIME } from '@/services/Database';

import { getDraftContent, isDraftSubmitted, type Draft, type PostWrite } from './Draft';

/** Firestore rejects a string with a lone surrogate. */
function removeLoneSurrogates(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Cs}/gu, '') : value;
}

/** Also true for a write that was treated as denied, and that a delayed duplicate then completed. */
export function isLastWrittenBy(post: Post, draft: Draft): boolean {
  return post.lastWriteId.startsWith(`${draft.id}.`);
}

/** Returns the write that stores the draft as it is now, or null while a text exceeds its limit. */
export function createPostWrite(draft: Draft): PostWrite | null {
  const id = `${draft.id}.${randomUUID()}`;
  if (draft.intent === 'delete') {
    return { id, status: 'deleted', content: { ...EMPTY_POST_CONTENT, kind: draft.fields.kind } };
  }
  const isSubmitted = isDraftSubmitted(draft);
  const input = isSubmitted ? clearUnusedFields(getDraftContent(draft)) : getDraftContent(draft);
  const entries = Object.entries(input).map(([name, value]) => [name, removeLoneSurrogates(value)]);
  const content = postContentSchema.safeParse(Object.fromEntries(entries)).data;
  return content ? { id, status: isSubmitted ? 'submitted' : 'draft', content } : null;
}

/** Returns the fields to merge into `posts/{postId}`. An edit leaves `submittedAt` and `createdAt` as stored. */
export function getPostFields(
  { circleId, base }: Draft,
  { id, status, content }: PostWrite,
  authorId: string,
): Record<string, unknown> {
  return {
    ...content,
    circleId,
    authorId,
    issueId: null,
    status,
    revision: base.revision + 1,
    lastWriteId: id,
    updatedAt: SERVER_TIME,
    ...(base.revision === 0 && { createdAt: SERVER_TIME }),
    ...(status !== 'submitted' && { submittedAt: null }),
    ...(status === 'submitted' && !base.isSubmitted && { submittedAt: SERVER_TIME }),
  };
}
