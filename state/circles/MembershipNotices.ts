import { z } from 'zod/v4';
import type { StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadPersistedStore } from '../storage/loadPersistedStore';
import { getUserPath } from '../storage/storagePaths';

const noticeSchema = z.object({ circleId: z.string(), circleName: z.string() });
export type MembershipNotice = z.infer<typeof noticeSchema>;

const stateSchema = z.object({ notices: z.array(noticeSchema) });

/** One notice for each membership that has ended without a request from this phone. */
export class MembershipNotices {
  /** The circles that the user has asked on this phone to leave or delete. */
  private readonly exitCircleIds = new Set<string>();
  private isClosed = false;

  private constructor(readonly store: StoreApi<z.infer<typeof stateSchema>>) {}

  static async load(storage: KeyValueStorage, userId: string): Promise<MembershipNotices> {
    const key = `${getUserPath(userId)}/membershipNotices`;
    const store = await loadPersistedStore(storage, key, { schema: stateSchema }, { notices: [] });
    return new MembershipNotices(store);
  }

  /** Ignores later notices, which would be stored after the sign-out has deleted the user's data. */
  close(): void {
    this.isClosed = true;
  }

  /** Runs `sendRequest`, which ends the user's membership. That end gets no notice, unless the request fails. */
  async runExit(circleId: string, sendRequest: () => Promise<unknown>): Promise<void> {
    // The listener can report the end before or after the response.
    this.exitCircleIds.add(circleId);
    try {
      await sendRequest();
    } catch (error) {
      this.exitCircleIds.delete(circleId);
      throw error;
    }
  }

  addNotice(notice: MembershipNotice): void {
    if (this.isClosed || this.exitCircleIds.delete(notice.circleId)) return;
    this.removeNotices([notice.circleId]);
    this.store.setState(({ notices }) => ({ notices: [...notices, notice] }));
  }

  removeNotices(circleIds: string[]): void {
    const { notices } = this.store.getState();
    const keptNotices = notices.filter(({ circleId }) => !circleIds.includes(circleId));
    if (keptNotices.length < notices.length) this.store.setState({ notices: keptNotices });
  }
}
