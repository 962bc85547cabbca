import { getOwnMembershipsSource } from '@/services/queries/circleSources';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { Drafts } from '../drafts/Drafts';
import type { Outbox } from '../outbox/Outbox';
import type { SnapshotCache } from '../sync/SnapshotCache';

interface SyncedStores {
  userId: string;
  drafts: Drafts;
  outbox: Outbox;
  snapshots: SnapshotCache;
}

/** Syncs the drafts and the outbox for as long as the screens or the background task need it. */
export class SessionSync {
  private startCount = 0;
  private stopFunctions: Unsubscribe[] = [];

  constructor(private readonly stores: SyncedStores) {}

  start(): Unsubscribe {
    const { drafts, outbox } = this.stores;
    this.startCount += 1;
    if (this.startCount === 1) {
      this.stopFunctions = [outbox.start(), drafts.start((circleId) => this.isMember(circleId))];
    }
    return () => {
      this.startCount -= 1;
      if (this.startCount === 0) this.stopFunctions.forEach((stop) => stop());
    };
  }

  private isMember(circleId: string): boolean {
    const { snapshots, userId } = this.stores;
    const memberships = snapshots.getValue(getOwnMembershipsSource(userId)) ?? [];
    return memberships.some((membership) => membership.circleId === circleId);
  }
}
