import { postSchema, type Post } from '@inkfold/core/documents/post';
import { joinSeries } from '@inkfold/core/posts/postSeries';

import type { Unsubscribe } from '@/services/Unsubscribe';

import { SyncLoop } from '../sync/SyncLoop';
import { isDraftSynced, isPostFinal, isRemovalLate, type Draft } from './Draft';
import type { DraftContext } from './DraftContext';
import { mergePosts } from './mergePosts';
import { needsRefresh, needsSync, syncDraft } from './syncDraft';

/** The debounce delay between an edit and its sync. */
export const SYNC_DELAY_MS = 2000;

/** Excludes tombstones, which accumulate for as long as the account exists. */
const LIVE_STATUSES: Post['status'][] = ['draft', 'submitted'];

/** Sends the phone's changes to the server, and applies the server's to the phone. */
export class DraftSync {
  /** The drafts that a composer shows. A change on the server does not remove them. */
  readonly openDraftIds = new Set<string>();
  /** One for each draft that has something to sync, so that a slow draft delays no other. */
  private readonly loops = new Map<string, { loop: SyncLoop; stop: Unsubscribe }>();
  private isStarted = false;
  private isMember: (circleId: string) => boolean = () => false;

  constructor(private readonly context: DraftContext) {}

  /** The drafts of a circle for which `isMember` is false stay, even if the server deletes their posts. */
  start(isMember: (circleId: string) => boolean): Unsubscribe {
    const { services, store, userId } = this.context;
    this.isMember = isMember;
    this.isStarted = true;
    store.listDrafts().forEach(({ id }) => this.requestSync(id));
    const stopWatching = services.database.watchQuery(
      {
        collection: 'posts',
        schema: postSchema,
        where: { authorId: userId, issueId: null, status: LIVE_STATUSES },
      },
      {
        onValue: (posts) => this.applyPosts(posts),
        onError: (error) => console.warn('Watching posts failed', error),
      },
    );
    return () => {
      this.isStarted = false;
      [...this.loops.keys()].forEach((id) => this.stopLoop(id));
      stopWatching();
    };
  }

  /** Repeated calls with `delayMs` debounce. */
  requestSync(id: string, delayMs = 0): void {
    const draft = this.context.store.findDraft(id);
    if (this.isStarted && draft && needsSync(draft)) this.getLoop(id).requestRun(delayMs);
  }

  /** Removes a draft whose post is printed or deleted, once nothing on the phone needs it. */
  async removeFinishedDraft(id: string): Promise<void> {
    const { store } = this.context;
    const draft = store.findDraft(id);
    if (draft && isPostFinal(draft.base) && isDraftSynced(draft) && !this.isRetained(draft)) {
      await store.removeDraft(id);
    }
  }

  private isRetained(draft: Draft): boolean {
    const { id, circleId, base } = draft;
    return (
      this.openDraftIds.has(id) ||
      this.context.store.isAddingPhotos(id) ||
      isRemovalLate(draft) ||
      (!this.isMember(circleId) && base.issueId === null)
    );
  }

  private applyPosts(posts: Post[]): void {
    const { store } = this.context;
    void mergePosts(store, joinSeries(posts), (draft) => this.isRetained(draft));
    for (const { id } of store.listDrafts().filter(needsRefresh)) this.requestSync(id);
  }

  private getLoop(id: string): SyncLoop {
    const runningLoop = this.loops.get(id)?.loop;
    if (runningLoop) return runningLoop;
    const loop = new SyncLoop(this.context.services.connectivity, () => this.runSync(id));
    this.loops.set(id, { loop, stop: loop.start() });
    return loop;
  }

  private stopLoop(id: string): void {
    this.loops.get(id)?.stop();
    this.loops.delete(id);
  }

  /** Rejects if the attempt should be repeated. */
  private async runSync(id: string): Promise<void> {
    const { store } = this.context;
    try {
      await syncDraft(this.context, id);
      store.setActivity(id, 'syncError', undefined);
    } catch (error) {
      store.setActivity(id, 'syncError', error);
      throw error;
    }
    await this.removeFinishedDraft(id);
    const draft = store.findDraft(id);
    if (draft && needsSync(draft)) this.requestSync(id, SYNC_DELAY_MS);
    else this.stopLoop(id);
  }
}
