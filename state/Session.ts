import { listKeys } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { clearStoredData } from './clearStoredData';
import { Drafts } from './drafts/Drafts';
import { Outbox } from './outbox/Outbox';
import { loadUnsentTextStore, type UnsentTextStore } from './participation/unsentTextStore';
import { PhotoCache } from './PhotoCache';
import { loadSelectionStore, type SelectionStore } from './selectionStore';
import { SnapshotCache } from './SnapshotCache';
import { getCirclePath, getUserPath } from './storagePaths';

/** The signed-in user's state on this phone. */
export interface Session {
  userId: string;
  drafts: Drafts;
  outbox: Outbox;
  photos: PhotoCache;
  selection: SelectionStore;
  snapshots: SnapshotCache;
  unsentTexts: UnsentTextStore;
}

export async function loadSession(services: Services, userId: string): Promise<Session> {
  const [drafts, outbox, selection, snapshots, unsentTexts] = await Promise.all([
    Drafts.load(services, userId),
    Outbox.load(services, userId),
    loadSelectionStore(services.storage, userId),
    SnapshotCache.load(services, userId),
    loadUnsentTextStore(services.storage, userId),
  ]);
  return {
    userId,
    drafts,
    outbox,
    photos: new PhotoCache(services, userId),
    selection,
    snapshots,
    unsentTexts,
  };
}

/** Deletes what the phone holds of each circle that is not in `currentCircleIds`. */
export async function clearFormerCircles(
  services: Services,
  session: Session,
  currentCircleIds: string[],
): Promise<void> {
  const prefix = getCirclePath(session.userId, '');
  const keys = await listKeys(services.storage, prefix);
  const storedCircleIds = new Set(keys.flatMap((key) => key.slice(prefix.length).split('/', 1)));
  for (const circleId of storedCircleIds) {
    if (currentCircleIds.includes(circleId)) continue;
    session.snapshots.forgetCircle(circleId);
    await clearStoredData(services, getCirclePath(session.userId, circleId));
  }
}

/** Signs out and deletes everything that the phone holds of the user. */
export async function endSession(services: Services, session: Session): Promise<void> {
  await services.auth.signOut();
  session.drafts.store.close();
  session.outbox.close();
  await clearStoredData(services, getUserPath(session.userId));
}
