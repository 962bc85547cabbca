import type { JoinedPost } from '@inkfold/core/posts/postSeries';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  createDraftFromPost,
  getBase,
  isDraftSynced,
  isPostFinal,
  type Draft,
  type PostBase,
} from './Draft';
import type { DraftStore } from './DraftStore';
import { hasSameRevisions } from './postWrites';

/** The listener does not say whether a post that it omits was printed or deleted. */
function markOmitted(base: PostBase): PostBase {
  return base.revision === 0 || isPostFinal(base) ? base : { ...base, isStale: true };
}

function mergePost(draft: Draft, post: JoinedPost | undefined): Draft {
  const { base } = draft;
  // The outcome of a pending write tells what has happened to the post.
  if (draft.pendingWrite) return draft;
  if (!post) return { ...draft, base: markOmitted(base) };
  // A snapshot from before the claim has the claimed post's revision, and one after its return a later one.
  const minRevision = base.issueId === null ? base.revision : base.revision + 1;
  if (post.revision < minRevision) return draft;
  if (hasSameRevisions(base, post)) return { ...draft, base: getBase(post) };
  if (isDraftSynced(draft)) return createDraftFromPost(post, draft);
  return { ...draft, base: { ...base, isStale: true } };
}

function mergeOrigin(draft: Draft, postsById: Map<string, JoinedPost>): Draft {
  const { origin } = draft;
  if (!origin || origin.base.issueId !== null) return draft;
  const post = postsById.get(origin.postId);
  return { ...draft, origin: { ...origin, base: post ? getBase(post) : markOmitted(origin.base) } };
}

/**
 * Applies the server's list of the user's unpublished posts. A synced draft that is no longer among
 * `posts` has been published or deleted, and is removed unless `isRetained`. A draft that cannot
 * follow its post at once gets a stale base, which `syncDraft` refreshes.
 */
export async function mergePosts(
  store: DraftStore,
  posts: JoinedPost[],
  isRetained: (draft: Draft) => boolean,
): Promise<void> {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const drafts = store.listDrafts();
  const changes = drafts.map((draft) => {
    const post = postsById.get(draft.postId);
    if (!post && isDraftSynced(draft) && !isRetained(draft)) return store.removeDraft(draft.id);
    const mergedDraft = mergeOrigin(mergePost(draft, post), postsById);
    return isEqual(mergedDraft, draft) ? undefined : store.saveDraft(mergedDraft);
  });
  const additions = posts
    .filter((post) => !drafts.some(({ postId }) => postId === post.id))
    .map((post) => store.saveDraft(createDraftFromPost(post)));
  await Promise.all([...changes, ...additions]);
}
