import { postSchema, type Post } from '@inkfold/core/documents/post';

import type { Unsubscribe } from '@/services/Unsubscribe';

import { SyncLoop } from '../sync/SyncLoop';
import type { Draft } from './Draft';
import type { DraftContext } from './DraftContext';
import { mergePosts } from './mergePosts';
import { needsSync, syncDraft } from './syncDraft';

/** The debounce delay between an edit and its sync. */
export const SYNC_DELAY_MS = 2000;

/** Excludes tombstones, which accumulate for as long as the account exists. */
const LIVE_STATUSES: Post['status'][] = ['draft', 'submitted'];

/** Sends the phone's changes to the server, and applies the server's to the phone. */
export class DraftSync {
  readonly loop: SyncLoop;
  /** The drafts that a composer shows. A change on the server does not remove them. */
  readonly openDraftIds = new Set<string>();
  /** Null if a write may have made the list stale. */
  private latestPosts: Post[] | null = null;
  private isMember: (circleId: string) => boolean = () => false;

  constructor(private readonly context: DraftContext) {
    this.loop = new SyncLoop(context.services.connectivity, () => this.sendDrafts());
  }

  /** The drafts of a circle for which `isMember` is false stay, even if the server deletes their posts. */
  start(isMember: (circleId: string) => boolean): Unsubscribe {
    const { services, userId } = this.context;
    this.isMember = isMember;
    const stopLoop = this.loop.start();
    const stopWatching = services.database.watchQuery(
      {
        collection: 'posts',
        schema: postSchema,
        where: { authorId: userId, issueId: null, status: LIVE_STATUSES },
      },
      {
        onValue: (posts) => {
          this.latestPosts = posts;
          this.mergeLatestPosts();
        },
        onError: (error) => console.warn('Watching posts failed', error),
      },
    );
    return () => {
      stopLoop();
      stopWatching();
    };
  }

  mergeLatestPosts(): void {
    const { store } = this.context;
    const isRetained = ({ id, circleId }: Draft) =>
      this.openDraftIds.has(id) || store.isAddingPhotos(id) || !this.isMember(circleId);
    if (this.latestPosts) void mergePosts(store, this.latestPosts, isRetained);
  }

  /** A draft that fails delays no other. */
  private async sendDrafts(): Promise<void> {
    const { store } = this.context;
    const errors: unknown[] = [];
    for (const { id } of store.listDrafts().filter(needsSync)) {
      this.latestPosts = null;
      try {
        await syncDraft(this.context, id);
        store.setActivity(id, 'syncError', undefined);
      } catch (error) {
        store.setActivity(id, 'syncError', error);
        errors.push(error);
      }
      this.latestPosts = null;
    }
    if (errors.length > 0) throw errors[0];
    if (store.listDrafts().some(needsSync)) this.loop.requestRun(SYNC_DELAY_MS);
  }
}
