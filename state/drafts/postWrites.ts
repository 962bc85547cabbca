import {
  EMPTY_POST_CONTENT,
  postContentSchema,
  type Post,
  type PostContent,
} from '@inkfold/core/documents/post';
import { clearUnusedFields } from '@inkfold/core/posts/postKinds';
import { splitSeries, type JoinedPost } from '@inkfold/core/posts/postSeries';
import { cloneDeepWith } from 'es-toolkit/object/cloneDeepWith';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';

import { SERVER_TIME } from '@/services/Database';

import {
  createDraftFromPost,
  getDraftContent,
  isDraftSubmitted,
  isRemovalDue,
  UNWRITTEN_BASE,
  type Draft,
  type PostBase,
  type PostWrite,
} from './Draft';

/** Firestore rejects a string with a lone surrogate. */
function removeLoneSurrogates(content: PostContent): PostContent {
  return cloneDeepWith(content, (value: unknown) =>
    typeof value === 'string' ? value.replace(/\p{Cs}/gu, '') : undefined,
  );
}

/** Only a draft keeps the fields of other kinds. */
function getSentContent(draft: Draft, isSubmitted: boolean): PostContent {
  const content = removeLoneSurrogates(getDraftContent(draft));
  const writtenAt = content.writtenAt ?? Math.round(draft.createdAt);
  return { ...(isSubmitted ? clearUnusedFields(content) : content), writtenAt };
}

/** Also true for a write that was treated as denied, and that a delayed duplicate then completed. */
export function isLastWrittenBy(post: Post, draft: Draft): boolean {
  return post.lastWriteId.startsWith(`${draft.id}.`);
}

export function hasSameContent(draft: Draft, post: JoinedPost): boolean {
  const [draftContent, postContent] = [draft, createDraftFromPost(post)].map((version) =>
    omit(getSentContent(version, post.status !== 'draft'), ['writtenAt', 'seriesId']),
  );
  return isEqual(draftContent, postContent);
}

export function hasSameRevisions(base: PostBase, post: JoinedPost): boolean {
  return post.revision === base.revision && isEqual(post.continuations, base.continuations);
}

function createTombstone({ kind }: Pick<PostContent, 'kind'>): PostContent {
  return { ...EMPTY_POST_CONTENT, kind };
}

/** Returns the draft's next write, or null while a text exceeds its limit. A withdrawal precedes its content. */
export function createPostWrite(draft: Draft): PostWrite | null {
  const id = `${draft.id}.${randomUUID()}`;
  if (draft.intent === 'delete') {
    return { id, status: 'deleted', content: createTombstone(draft.fields), continuations: [] };
  }
  if (isRemovalDue(draft)) {
    const continuations = draft.base.continuations.map((post) => ({ id: post.id, content: null }));
    return { id, status: 'draft', content: null, continuations };
  }
  const isSubmitted = isDraftSubmitted(draft);
  const contents = splitSeries(getSentContent(draft, isSubmitted), draft.postId);
  if (contents.some((content) => !postContentSchema.safeParse(content).success)) return null;
  const [content, ...otherContents] = contents;
  return {
    id,
    status: isSubmitted ? 'submitted' : 'draft',
    content,
    continuations: draft.continuationIds.flatMap((continuationId, index) => {
      const otherContent = otherContents[index];
      return otherContent ? { id: continuationId, content: otherContent } : [];
    }),
  };
}

function getContinuationRevision({ continuations }: PostBase, id: string): number {
  return continuations.find((continuation) => continuation.id === id)?.revision ?? 0;
}

/**
 * Returns by path the fields to merge into each post of the write, and a tombstone for each
 * continuation that is no longer needed. An edit leaves `submittedAt` and `createdAt` as stored.
 */
export function getFieldsByPath(
  { postId, circleId, base, fields }: Draft,
  write: PostWrite,
  authorId: string,
): Record<string, Record<string, unknown>> {
  const getFields = (
    revision: number,
    status: PostWrite['status'],
    content: PostContent | null,
  ) => {
    const wasSubmitted = revision > 0 && base.isSubmitted;
    return {
      ...content,
      circleId,
      authorId,
      issueId: null,
      status,
      revision: revision + 1,
      lastWriteId: write.id,
      updatedAt: SERVER_TIME,
      ...(revision === 0 && { createdAt: SERVER_TIME }),
      ...(status !== 'submitted' && { submittedAt: null }),
      ...(status === 'submitted' && !wasSubmitted && { submittedAt: SERVER_TIME }),
    };
  };
  const fieldsByPath = {
    [`posts/${postId}`]: getFields(base.revision, write.status, write.content),
  };
  for (const { id, revision } of base.continuations) {
    fieldsByPath[`posts/${id}`] = getFields(revision, 'deleted', createTombstone(fields));
  }
  for (const { id, content } of write.continuations) {
    fieldsByPath[`posts/${id}`] = getFields(
      getContinuationRevision(base, id),
      write.status,
      content,
    );
  }
  return fieldsByPath;
}

/** Returns the base after the server has accepted `write`. */
export function getWrittenBase(base: PostBase, { status, continuations }: PostWrite): PostBase {
  const isSubmitted = status === 'submitted';
  return {
    ...UNWRITTEN_BASE,
    revision: base.revision + 1,
    isSubmitted,
    // An estimate, until the listener delivers the server's time.
    submittedAt: isSubmitted ? (base.submittedAt ?? Date.now()) : null,
    continuations: continuations.map(({ id }) => ({
      id,
      revision: getContinuationRevision(base, id) + 1,
    })),
  };
}
