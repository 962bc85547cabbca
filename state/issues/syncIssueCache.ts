import type { Circle } from '@inkfold/core/documents/circle';

import { getArchiveSource, getArchiveSpec } from '@/services/queries/issueSources';
import type { Services } from '@/services/Services';

import type { Session } from '../session/Session';
import { getCirclePath } from '../storage/storagePaths';
import { getRemovalCount } from './getRemovalCount';

type SyncServices = Pick<Services, 'database' | 'storage'>;
type SyncSession = Pick<Session, 'userId' | 'issues' | 'photos' | 'search' | 'snapshots'>;

/** Replaces the stored covers, and deletes each thumbnail that neither they nor a stored issue show. */
async function refreshCovers({ database }: SyncServices, session: SyncSession, circleId: string) {
  const issues = await database.listDocuments(getArchiveSpec(circleId));
  session.snapshots.setValue(getArchiveSource(circleId), issues);
  const coverKeys = issues.map((issue) => issue.cover?.photo?.key);
  const otherKeys = (await session.photos.listPhotos())
    .filter((photo) => photo.circleId === circleId && !coverKeys.includes(photo.key))
    .map((photo) => photo.key);
  await session.issues.deleteUnusedPhotos(circleId, otherKeys);
}

function listRecords({ issues }: SyncSession, circleId: string) {
  return issues.storage.listRecords().filter(({ issue }) => issue.circleId === circleId);
}

/**
 * Applies a circle's removals to its stored issues and to the search's files. It reads no document
 * unless something was removed since its last successful run.
 */
export async function applyRemovals(
  services: SyncServices,
  session: SyncSession,
  circle: Circle,
): Promise<void> {
  const key = `${getCirclePath(session.userId, circle.id)}/appliedRemovalCount`;
  const appliedCount = await services.storage.getItem(key);
  const removalCount = String(getRemovalCount(circle));
  if (appliedCount === removalCount) return;
  // A download that started before the removal stores the previous revision.
  await session.issues.waitForDownloads();
  for (const { issue } of listRecords(session, circle.id)) await session.issues.refreshIssue(issue);
  // The search copies stored issues, so they are refreshed first.
  await session.search.deleteOutdatedIssues(circle.id);
  if (appliedCount !== null) await refreshCovers(services, session, circle.id);
  await services.storage.setItem(key, removalCount);
}

/** Applies a circle's removals, and resumes interrupted photo downloads. */
export async function syncIssueCache(
  services: SyncServices,
  session: SyncSession,
  circle: Circle,
): Promise<void> {
  await applyRemovals(services, session, circle);
  for (const { issue, hasAllPhotos } of listRecords(session, circle.id)) {
    if (!hasAllPhotos) await session.issues.prefetchPhotos(issue.id);
  }
}
