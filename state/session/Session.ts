import { listKeys } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { CartoonDraftCache } from '../cartoon/CartoonDraftCache';
import { loadSelectionStore, type SelectionStore } from '../circles/selectionStore';
import { Drafts } from '../drafts/Drafts';
import {
  createFailedRecordingStore,
  type FailedRecordingStore,
} from '../drafts/failedRecordingStore';
import { IssueCache } from '../issues/IssueCache';
import { IssueStorage } from '../issues/IssueStorage';
import { unregisterDevice } from '../notifications/deviceRegistration';
import { Outbox } from '../outbox/Outbox';
import {
  loadUnsentTextStore,
  pruneUnsentTexts,
  type UnsentTextStore,
} from '../participation/unsentTextStore';
import { loadPendingPickStore, type PendingPickStore } from '../photos/pendingPickStore';
import { PhotoCache } from '../photos/PhotoCache';
import { PurchaseFlow } from '../plans/PurchaseFlow';
import { PuzzleProgressCache } from '../puzzles/PuzzleProgressCache';
import {
  loadReadingPositionStore,
  pruneReadingPositions,
  type ReadingPositionStore,
} from '../reader/readingPositionStore';
import { clearStoredData } from '../storage/clearStoredData';
import { getCirclePath, getUserPath, USERS_PATH } from '../storage/storagePaths';
import { SnapshotCache } from '../sync/SnapshotCache';

/** The signed-in user's state on this phone. */
export interface Session {
  userId: string;
  cartoons: CartoonDraftCache;
  drafts: Drafts;
  failedRecordings: FailedRecordingStore;
  outbox: Outbox;
  issues: IssueCache;
  pendingPick: PendingPickStore;
  photos: PhotoCache;
  purchases: PurchaseFlow;
  puzzles: PuzzleProgressCache;
  readingPositions: ReadingPositionStore;
  selection: SelectionStore;
  snapshots: SnapshotCache;
  unsentTexts: UnsentTextStore;
}

/** Returns the distinct path segments that follow `prefix` in the stored keys. */
async function listStoredIds({ storage }: Services, prefix: string): Promise<Set<string>> {
  const keys = await listKeys(storage, prefix);
  return new Set(keys.flatMap((key) => key.slice(prefix.length).split('/', 1)));
}

/**
 * Firebase can end a sign-in without `endSession`, for example after the account was deleted on
 * another phone. That user's data stays, with any unsent work, until a different user signs in.
 */
async function clearOtherUsers(services: Services, userId: string): Promise<void> {
  for (const storedUserId of await listStoredIds(services, `${USERS_PATH}/`)) {
    if (storedUserId !== userId) await clearStoredData(services, getUserPath(storedUserId));
  }
}

export async function loadSession(services: Services, userId: string): Promise<Session> {
  await clearOtherUsers(services, userId);
  const [outbox, issueStorage, pendingPick, readingPositions, selection, snapshots, unsentTexts] =
    await Promise.all([
      Outbox.load(services, userId),
      IssueStorage.load(services.storage, userId),
      loadPendingPickStore(services.storage, userId),
      loadReadingPositionStore(services.storage, userId),
      loadSelectionStore(services.storage, userId),
      SnapshotCache.load(services, userId),
      loadUnsentTextStore(services.storage, userId),
    ]);
  const photos = new PhotoCache(services, userId);
  const issues = new IssueCache(services.database, issueStorage, photos);
  const drafts = await Drafts.load(services, userId, () => issues.evictOldestIssue());
  return {
    userId,
    cartoons: new CartoonDraftCache(services, userId),
    drafts,
    failedRecordings: createFailedRecordingStore(),
    outbox,
    issues,
    pendingPick,
    photos,
    readingPositions,
    purchases: new PurchaseFlow(services, userId),
    puzzles: new PuzzleProgressCache(services.storage, userId),
    selection,
    snapshots,
    unsentTexts,
  };
}

/** Deletes the local data of each circle that is not in `currentCircleIds`, except the user's own unsent writing. */
export async function clearFormerCircles(
  services: Services,
  session: Session,
  currentCircleIds: string[],
): Promise<void> {
  pruneReadingPositions(session.readingPositions, currentCircleIds);
  pruneUnsentTexts(session.unsentTexts, currentCircleIds);
  for (const circleId of await listStoredIds(services, getCirclePath(session.userId, ''))) {
    if (currentCircleIds.includes(circleId)) continue;
    session.issues.storage.evictRecords(({ issue }) => issue.circleId === circleId);
    session.cartoons.evictCircle(circleId);
    session.puzzles.evictCircle(circleId);
    session.snapshots.evictCircle(circleId);
    await clearStoredData(services, getCirclePath(session.userId, circleId));
  }
}

/** Signs out and deletes all of the user's local data. `useSignedOutReset` then clears the widget. */
export async function endSession(services: Services, session: Session): Promise<void> {
  await unregisterDevice(services, session.userId);
  await services.auth.signOut();
  session.drafts.store.close();
  session.outbox.close();
  session.issues.storage.evictRecords(() => true);
  await clearStoredData(services, getUserPath(session.userId));
}
