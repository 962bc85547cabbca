import { getCircleSource } from '@/services/queries/circleSources';
import type { Services } from '@/services/Services';

import { getCartoonText } from '../cartoon/CartoonDraft';
import { CartoonDraftCache } from '../cartoon/CartoonDraftCache';
import { MembershipNotices } from '../circles/MembershipNotices';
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
import { loadEditTimeStore, type EditTimeStore } from '../participation/editTimeStore';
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
import { ArchiveSearch } from '../search/ArchiveSearch';
import { clearStoredData, listStoredIds } from '../storage/clearStoredData';
import { getCirclePath, getUserPath } from '../storage/storagePaths';
import { SnapshotCache } from '../sync/SnapshotCache';
import { clearCachesOfOtherUsers } from './otherUsers';
import { SessionSync } from './SessionSync';

/** The signed-in user's state on this phone. */
export interface Session {
  userId: string;
  cartoons: CartoonDraftCache;
  drafts: Drafts;
  editTimes: EditTimeStore;
  failedRecordings: FailedRecordingStore;
  membershipNotices: MembershipNotices;
  outbox: Outbox;
  issues: IssueCache;
  pendingPick: PendingPickStore;
  photos: PhotoCache;
  purchases: PurchaseFlow;
  puzzles: PuzzleProgressCache;
  readingPositions: ReadingPositionStore;
  search: ArchiveSearch;
  selection: SelectionStore;
  snapshots: SnapshotCache;
  sync: SessionSync;
  unsentTexts: UnsentTextStore;
}

export async function loadSession(services: Services, userId: string): Promise<Session> {
  await clearCachesOfOtherUsers(services, userId);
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
  const [cartoons, drafts, editTimes, membershipNotices] = await Promise.all([
    CartoonDraftCache.load(services, userId),
    Drafts.load(services, userId, () => issues.evictOldestIssue()),
    loadEditTimeStore(services.storage, userId, unsentTexts),
    MembershipNotices.load(services.storage, userId),
  ]);
  return {
    userId,
    cartoons,
    drafts,
    editTimes,
    failedRecordings: createFailedRecordingStore(),
    membershipNotices,
    outbox,
    issues,
    pendingPick,
    photos,
    readingPositions,
    purchases: new PurchaseFlow(services, userId),
    puzzles: new PuzzleProgressCache(services.storage, userId),
    search: new ArchiveSearch(services, userId, issues),
    selection,
    snapshots,
    sync: new SessionSync({ userId, drafts, outbox, snapshots }),
    unsentTexts,
  };
}

/** Copies the text of the circle's unfinished cartoon into a draft, which outlasts the membership. */
async function saveCartoonText({ cartoons, drafts }: Session, circleId: string): Promise<void> {
  const cartoon = cartoons.findUnfinishedCartoon(circleId);
  const body = cartoon && getCartoonText(cartoon);
  if (!body) return;
  drafts.ensureDraft(cartoon.postId, circleId, {});
  await drafts.editFields(cartoon.postId, { body });
}

/**
 * Deletes the local data of each circle that is not in `currentCircleIds`, except the user's own
 * unsent writing, and adds a notice that the membership has ended.
 */
export async function clearFormerCircles(
  services: Services,
  session: Session,
  currentCircleIds: string[],
): Promise<void> {
  session.membershipNotices.removeNotices(currentCircleIds);
  pruneReadingPositions(session.readingPositions, currentCircleIds);
  pruneUnsentTexts(session.unsentTexts, currentCircleIds);
  session.search.evictCircles((circleId) => !currentCircleIds.includes(circleId));
  for (const circleId of await listStoredIds(services.storage, getCirclePath(session.userId, ''))) {
    if (currentCircleIds.includes(circleId)) continue;
    await saveCartoonText(session, circleId);
    const circle = session.snapshots.getValue(getCircleSource(circleId));
    if (circle) session.membershipNotices.addNotice({ circleId, circleName: circle.name });
    session.issues.storage.evictRecords(({ issue }) => issue.circleId === circleId);
    session.cartoons.evictCircle(circleId);
    session.puzzles.evictCircle(circleId);
    session.snapshots.evictCircle(circleId);
    await clearStoredData(services, getCirclePath(session.userId, circleId));
  }
}

/** Signs out and deletes all of the user's local data. `useSignedOutReset` then clears the widget and the exports. */
export async function endSession(services: Services, session: Session): Promise<void> {
  await unregisterDevice(services, session.userId);
  await services.auth.signOut();
  session.drafts.store.close();
  session.membershipNotices.close();
  session.outbox.close();
  session.issues.close();
  session.photos.close();
  session.search.evictCircles(() => true);
  await clearStoredData(services, getUserPath(session.userId));
}
