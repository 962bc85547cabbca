import { postSchema } from '@inkfold/core/documents/post';
import { joinSeries, type JoinedPost } from '@inkfold/core/posts/postSeries';
import { randomUUID } from 'expo-crypto';

import {
  createDraftFromPost,
  getBase,
  isDraftSubmitted,
  isDraftSynced,
  UNWRITTEN_BASE,
  type Draft,
  type PostWrite,
} from './Draft';
import type { DraftContext } from './DraftContext';
import { renewContinuations, renewPhotoKey } from './draftEdits';
import { hasSameContent, isLastWrittenBy } from './postWrites';

/** Reads a post together with the further posts of its picture story. */
export async function readPost(
  { services: { database }, userId }: DraftContext,
  postId: string,
): Promise<JoinedPost | null> {
  const post = await database.getDocument({ path: `posts/${postId}`, schema: postSchema });
  if (!post) return null;
  const where = { authorId: userId, seriesId: post.seriesId };
  const series = post.seriesId
    ? await database.listDocuments({ collection: 'posts', schema: postSchema, where })
    : [];
  return joinSeries(series).find(({ id }) => id === postId) ?? { ...post, continuations: [] };
}

/** Makes the draft a new post. It is never submitted automatically, so nothing can be printed twice. */
function forkDraft(draft: Draft, post: JoinedPost, forkReason: Draft['forkReason']): Draft {
  return {
    ...draft,
    postId: randomUUID(),
    photos: draft.photos.map(renewPhotoKey),
    continuationIds: draft.continuationIds.map(() => randomUUID()),
    intent: 'draft',
    base: UNWRITTEN_BASE,
    isDirty: true,
    pendingWrite: null,
    refusal: null,
    submittedVersion: null,
    forkReason,
    origin: { postId: post.id, base: getBase(post) },
  };
}

/** A publication has locked `post`, so no change can reach it. */
function resolvePublication(draft: Draft, post: JoinedPost): Draft {
  const printedDraft = createDraftFromPost(post, draft);
  if (draft.intent === 'delete') return { ...printedDraft, intent: 'delete' };
  if (isDraftSynced(draft)) return printedDraft;
  if (!hasSameContent(draft, post)) return forkDraft(draft, post, 'published');
  const isWithdrawal = draft.intent === 'draft' && draft.base.isSubmitted;
  return isWithdrawal ? { ...printedDraft, intent: 'delete' } : printedDraft;
}

/** Returns the pending write's status if that write can have arrived before another phone wrote `post`. */
function getSupersededStatus(draft: Draft, post: JoinedPost): PostWrite['status'] | undefined {
  const canBeSuperseded = post.revision > draft.base.revision + 1 && !isLastWrittenBy(post, draft);
  return canBeSuperseded ? draft.pendingWrite?.status : undefined;
}

/** Returns whether another phone has withdrawn or deleted the post that this one submitted. */
function isWithdrawnElsewhere(draft: Draft, post: JoinedPost | null): boolean {
  const wasSubmitted =
    draft.base.isSubmitted || (post !== null && getSupersededStatus(draft, post) === 'submitted');
  return isDraftSubmitted(draft) && wasSubmitted && !getBase(post).isSubmitted;
}

/** Returns whether another phone has submitted a post that is a draft here, and whose withdrawal is not due. */
function isSubmittedElsewhere(draft: Draft, post: JoinedPost): boolean {
  const wasSubmitted = draft.base.isSubmitted || draft.pendingWrite?.status === 'submitted';
  const isWithdrawalDue = wasSubmitted && getSupersededStatus(draft, post) !== 'draft';
  return draft.intent === 'draft' && post.status === 'submitted' && !isWithdrawalDue;
}

/** Continues from `post`, which holds nothing that the draft's next write would destroy. */
function rebaseDraft(draft: Draft, post: JoinedPost | null): Draft {
  const base = getBase(post);
  const isWithdrawn = isWithdrawnElsewhere(draft, post);
  return {
    ...draft,
    ...renewContinuations(draft, base),
    base,
    isDirty: !isDraftSynced(draft),
    pendingWrite: null,
    ...(isWithdrawn && { intent: 'draft', submittedVersion: null, forkReason: 'withdrawn' }),
  };
}

/**
 * Returns the draft after its post has been printed, deleted or rewritten since `draft.base`. In a
 * conflict it also returns a second draft for the server's version.
 */
export function reconcileDraft(draft: Draft, post: JoinedPost | null): Draft[] {
  if (!post || post.status === 'deleted') return [rebaseDraft(draft, post)];
  if (post.issueId !== null) return [resolvePublication(draft, post)];
  if (isDraftSynced(draft)) return [createDraftFromPost(post, draft)];
  const isOwnWrite = isLastWrittenBy(post, draft) && post.revision !== draft.base.revision;
  if (isOwnWrite) return [rebaseDraft(draft, post)];
  if (hasSameContent(draft, post)) {
    const isSubmitted = isSubmittedElsewhere(draft, post);
    return [isSubmitted ? createDraftFromPost(post, draft) : rebaseDraft(draft, post)];
  }
  if (draft.intent === 'delete') return [createDraftFromPost(post, draft)];
  return [forkDraft(draft, post, 'conflict'), createDraftFromPost(post)];
}
