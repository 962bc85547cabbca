import type { Circle } from '@inkfold/core/documents/circle';

import { getArchiveSource, getArchiveSpec } from '@/services/queries/issueSources';
import type { Services } from '@/services/Services';

import type { Session } from '../session/Session';
import { getCirclePath } from '../storage/storagePaths';

type SyncServices = Pick<Services, 'database' | 'storage'>;
type SyncSession = Pick<Session, 'userId' | 'issues' | 'photos' | 'snapshots'>;

/** `contentRevision` counts publications and removals, so this changes with removals only. */
export function getRemovalCount({ contentRevision, latestIssue }: Circle): number {
  return contentRevision - (latestIssue?.number ?? 0);
}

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

/**
 * Applies a circle's removals to its stored issues, and resumes interrupted photo downloads. It
 * reads no document unless something was removed since its last successful run.
 */
export async function syncIssueCache(
  services: SyncServices,
  session: SyncSession,
  circle: Circle,
): Promise<void> {
  const { issues } = session;
  const listRecords = () =>
    issues.storage.listRecords().filter(({ issue }) => issue.circleId === circle.id);
  const key = `${getCirclePath(session.userId, circle.id)}/appliedRemovalCount`;
  const appliedCount = await services.storage.getItem(key);
  const removalCount = String(getRemovalCount(circle));
  if (appliedCount !== removalCount) {
    for (const { issue } of listRecords()) await issues.refreshIssue(issue);
    if (appliedCount !== null) await refreshCovers(services, session, circle.id);
    await services.storage.setItem(key, removalCount);
  }
  for (const { issue, hasAllPhotos } of listRecords()) {
    if (!hasAllPhotos) await issues.prefetchPhotos(issue.id);
  }
}
