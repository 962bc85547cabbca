import { createIssueContent } from '@inkfold/core/issue/createIssueContent';
import { getCover } from '@inkfold/core/issue/getCover';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { splitIssueContent } from '@inkfold/core/issue/issueParts';

import { IssueCache } from '@/state/issues/IssueCache';
import { IssueStorage } from '@/state/issues/IssueStorage';
import { PhotoCache } from '@/state/photos/PhotoCache';
import { ArchiveSearch } from '@/state/search/ArchiveSearch';
import { SnapshotCache } from '@/state/sync/SnapshotCache';

import type { MemoryDatabase } from '../fakes/MemoryDatabase';
import type { SearchServices } from './searchPhone';

interface IssueFields {
  id?: string;
  circleId?: string;
  number?: number;
  revision?: number;
  publishAt?: number;
  schemaVersion?: number;
}

type CacheLimits = ConstructorParameters<typeof IssueCache>[3];

/** Puts a published issue and its parts into the `MemoryDatabase`, and returns a circle's `latestIssue` for it. */
export function putIssue(
  services: { database: MemoryDatabase },
  issueFields: IssueFields = {},
  contentFields: Partial<IssueContent> = {},
) {
  const {
    id = 'first',
    circleId = 'home',
    number = 1,
    revision = 1,
    publishAt = Date.now(),
    schemaVersion = 1,
  } = issueFields;
  const content = createIssueContent({
    title: 'Home Times',
    date: '2027-01-10',
    language: 'en',
    style: 'classic',
    ...contentFields,
    number,
  });
  const partIds = splitIssueContent(content).map((json, index) => {
    const partId = `${revision}-${index}`;
    services.database.documents.set(`issues/${id}/parts/${partId}`, {
      circleId,
      schemaVersion,
      json,
    });
    return partId;
  });
  const summary = { number, publishAt, revision, cover: getCover(content) };
  services.database.putDocument(`issues/${id}`, {
    ...summary,
    circleId,
    status: 'published',
    claimedAt: publishAt,
    questionId: null,
    pollId: null,
    partIds,
    sourceAuthorIds: [],
    createdAt: 0,
  });
  return { id, ...summary };
}

/** Every photo is available, and its stored file has 30 to 31 bytes. */
export function servePhotos(services: { backend: { handlers: Record<string, unknown> } }) {
  services.backend.handlers.getMediaUrls = ({ keys }: { keys: string[] }) => ({
    photos: keys.map((key) => ({ key, status: 'available', url: `https://media.test/${key}` })),
  });
}

/** Loads the parts of `anna`'s session that keep issues. Loading again is a restart. */
export async function loadIssueSession(services: SearchServices, limits?: CacheLimits) {
  const photos = new PhotoCache(services, 'anna');
  const storage = await IssueStorage.load(services.storage, 'anna');
  const issues = new IssueCache(services.database, storage, photos, limits);
  return {
    userId: 'anna',
    photos,
    issues,
    search: new ArchiveSearch(services, 'anna', issues),
    snapshots: await SnapshotCache.load(services, 'anna'),
  };
}

/** Resolves to the first value that `watchIssue` delivers. */
export function openIssue(session: { issues: IssueCache }, issueId: string) {
  return new Promise((resolve, onError) => {
    const unsubscribe = session.issues.watchIssue(issueId, {
      onValue(loaded) {
        unsubscribe();
        resolve(loaded);
      },
      onError,
    });
  });
}
