// Firebase can end a sign-in without `endSession`, for example after the account was deleted on
// another phone. That user's unsent work stays under their own prefix, which no other session reads.
import {
  findDeletedAccountsContract,
  MAX_ACCOUNT_LOOKUP_COUNT,
} from '@inkfold/core/contracts/auth';
import { chunk } from 'es-toolkit/array/chunk';

import { listKeys } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';

import { IssueStorage } from '../issues/IssueStorage';
import { PhotoCache } from '../photos/PhotoCache';
import { IssueFiles } from '../search/IssueFiles';
import { clearStoredData, listStoredIds } from '../storage/clearStoredData';
import { getCirclePath, getUserPath, USERS_PATH } from '../storage/storagePaths';
import { SNAPSHOT_SEGMENT } from '../sync/SnapshotCache';

async function listOtherUserIds(services: Services, userId: string): Promise<string[]> {
  const storedIds = await listStoredIds(services.storage, `${USERS_PATH}/`);
  return storedIds.filter((storedId) => storedId !== userId);
}

async function clearServerCopies(services: Services, userId: string): Promise<void> {
  const { storage } = services;
  const issueStorage = await IssueStorage.load(storage, userId);
  for (const { issue } of issueStorage.listRecords()) await issueStorage.deleteIssue(issue);

  const photos = new PhotoCache(services, userId);
  for (const { circleId, key } of await photos.listPhotos())
    await photos.deletePhoto(circleId, key);

  for (const circleId of await listStoredIds(storage, getCirclePath(userId, ''))) {
    await new IssueFiles(services.files, userId, circleId).deleteFiles();
  }

  const keys = await listKeys(storage, `${getUserPath(userId)}/`);
  const snapshotKeys = keys.filter((key) => key.includes(SNAPSHOT_SEGMENT));
  if (snapshotKeys.length > 0) await storage.multiRemove(snapshotKeys);
}

/** Deletes what the users other than `userId` can download again: issues, photos and documents. */
export async function clearCachesOfOtherUsers(services: Services, userId: string): Promise<void> {
  for (const otherId of await listOtherUserIds(services, userId)) {
    await clearServerCopies(services, otherId);
  }
}

/** Deletes all data of the other users whose accounts no longer exist. Calls nothing if there are no others. */
export async function clearDeletedUsers(services: Services, userId: string): Promise<void> {
  for (const userIds of chunk(await listOtherUserIds(services, userId), MAX_ACCOUNT_LOOKUP_COUNT)) {
    const deleted = await services.backend.call(findDeletedAccountsContract, { userIds });
    for (const deletedId of deleted.userIds)
      await clearStoredData(services, getUserPath(deletedId));
  }
}
