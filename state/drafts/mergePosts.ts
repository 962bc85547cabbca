import type { Post } from '@inkfold/core/documents/post';

import { createDraftFromPost, getBase, isDraftSynced, type Draft } from './Draft';
import type { DraftStore } from './DraftStore';

function mergePost(store: DraftStore, draft: Draft, post: Post): Promise<void> | undefined {
  if (post.revision > draft.base.revision) return store.saveDraft(createDraftFromPost(post, draft));
  if (post.revision === draft.base.revision && post.submittedAt !== draft.base.submittedAt) {
    return store.updateDraft(draft.id, () => ({ base: getBase(post) }));
  }
  return undefined;
}

/**
 * Applies the server's list of the user's unpublished posts. A draft with unsent changes is
 * skipped: its next write detects a conflict. A synced draft that is no longer among `posts`
 * has been published or deleted, and is removed unless `isRetained`.
 */
export async function mergePosts(
  store: DraftStore,
  posts: Post[],
  isRetained: (draft: Draft) => boolean,
): Promise<void> {
  const postsById = new Map(posts.map((post) => [post.id, post]));
  const changes = store.listDrafts().map((draft) => {
    const post = postsById.get(draft.postId);
    postsById.delete(draft.postId);
    if (!isDraftSynced(draft)) return undefined;
    if (post) return mergePost(store, draft, post);
    return isRetained(draft) ? undefined : store.removeDraft(draft.id);
  });
  const additions = [...postsById.values()].map((post) =>
    store.saveDraft(createDraftFromPost(post)),
  );
  await Promise.all([...changes, ...additions]);
}
