import type { Unsubscribe } from '@/services/Unsubscribe';

import { listStoredIds } from '../storage/clearStoredData';
import { getCirclePath } from '../storage/storagePaths';
import {
  CartoonDraft,
  isCartoonUnfinished,
  type CartoonServices,
  type CartoonState,
} from './CartoonDraft';

/** One draft a circle, shared by the editor and the Newsroom so that neither overwrites the other. */
export class CartoonDraftCache {
  private readonly drafts = new Map<string, CartoonDraft>();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly services: CartoonServices,
    private readonly userId: string,
  ) {}

  /** Loads the draft of every stored circle, so that `findUnfinishedCartoon` misses none. */
  static async load(services: CartoonServices, userId: string): Promise<CartoonDraftCache> {
    const cache = new CartoonDraftCache(services, userId);
    const circleIds = await listStoredIds(services.storage, getCirclePath(userId, ''));
    await Promise.all(circleIds.map((circleId) => cache.loadDraft(circleId)));
    return cache;
  }

  async loadDraft(circleId: string): Promise<CartoonDraft> {
    return this.drafts.get(circleId) ?? this.readDraft(circleId);
  }

  findUnfinishedCartoon(circleId: string): CartoonState | undefined {
    const state = this.drafts.get(circleId)?.store.getState();
    return state && isCartoonUnfinished(state) ? state : undefined;
  }

  /** Returns the ids of the circles that have an unfinished cartoon. */
  listUnfinishedCircleIds(): string[] {
    return [...this.drafts.keys()].filter((circleId) => this.findUnfinishedCartoon(circleId));
  }

  /** Calls `listener` on each change of a draft. */
  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Removes a circle's draft from memory; `clearStoredData` deletes the stored one. */
  evictCircle(circleId: string): void {
    this.drafts.delete(circleId);
  }

  private async readDraft(circleId: string): Promise<CartoonDraft> {
    const loadedDraft = await CartoonDraft.load(this.services, this.userId, circleId);
    // A concurrent call can have cached its draft during the read.
    const cachedDraft = this.drafts.get(circleId);
    if (cachedDraft) return cachedDraft;
    this.drafts.set(circleId, loadedDraft);
    loadedDraft.store.subscribe(() => this.listeners.forEach((listener) => listener()));
    return loadedDraft;
  }
}
