import type { Issue } from '@inkfold/core/documents/issue';
import { AppError, getErrorCode } from '@inkfold/core/errors';
import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import { joinIssueParts } from '@inkfold/core/issue/issueParts';
import { listIssuePhotos } from '@inkfold/core/issue/listIssuePhotos';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Database } from '@/services/Database';
import { getIssueSpec } from '@/services/queries/issueSources';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { PAGE_RENDITION_SIZE, type PhotoCache } from '../photos/PhotoCache';
import { writeWithEviction } from '../storage/writeWithEviction';
import { downloadParts } from './downloadParts';
import type { IssueRecord, IssueStorage } from './IssueStorage';

const CACHE_LIMITS = {
  /** At most 9 MB in UTF-8, so that drafts always fit into the size that app.config.ts sets. */
  characterCount: 3_000_000,
  photoByteCount: 300_000_000,
};
const PREFETCH_BATCH_SIZE = 12;

export interface LoadedIssue {
  issue: Issue;
  content: IssueContent;
}

export interface IssueObserver {
  onValue(value: LoadedIssue): void;
  onError(error: unknown): void;
}

export function logCacheFailure(error: unknown): void {
  if (getErrorCode(error) !== 'offline') console.warn('Updating the issue cache failed', error);
}

/** Keeps opened issues and their photos on the phone, and evicts the least recently opened. */
export class IssueCache {
  private readonly downloads = new Map<string, Promise<LoadedIssue>>();
  private isClosed = false;

  constructor(
    private readonly database: Database,
    readonly storage: IssueStorage,
    private readonly photos: PhotoCache,
    private readonly limits = CACHE_LIMITS,
  ) {}

  /** Forgets the stored issues and stores no pending download, before the user's stored data is deleted. */
  close(): void {
    this.isClosed = true;
    this.storage.evictRecords(() => true);
  }

  /** Delivers the stored copy at once, and then each newer revision. */
  watchIssue(issueId: string, observer: IssueObserver): Unsubscribe {
    let isActive = true;
    let deliveredRevision = 0;
    const deliverIssue = (loaded: LoadedIssue | null) => {
      if (!isActive || !loaded || loaded.issue.revision <= deliveredRevision) return;
      deliveredRevision = loaded.issue.revision;
      observer.onValue(loaded);
      this.storage.updateRecord(loaded.issue, { openedAt: Date.now() }).catch(logCacheFailure);
      this.prefetchPhotos(issueId).catch(logCacheFailure);
    };
    const reportError = (error: unknown) => isActive && observer.onError(error);
    const storedCopy = this.readStoredIssue(issueId).then(deliverIssue, logCacheFailure);

    const handleIssueSnapshot = async (issue: Issue | null) => {
      await storedCopy;
      if (issue?.status !== 'published')
        throw new AppError('notFound', `Issue ${issueId} is not published`);
      if (issue.revision > deliveredRevision) deliverIssue(await this.downloadIssue(issue));
    };
    const unsubscribe = this.database.watchDocument(getIssueSpec(issueId), {
      onValue: (issue) => void handleIssueSnapshot(issue).catch(reportError),
      onError: reportError,
    });
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  /** Stores a new issue and the photo of its front page, so that it opens without waiting. */
  async prefetchIssue(issueId: string): Promise<void> {
    const issue = await this.database.getDocument(getIssueSpec(issueId));
    if (issue?.status !== 'published') return;
    const storedRevision = this.storage.getRecord(issueId)?.issue.revision ?? 0;
    if (storedRevision < issue.revision) await this.downloadIssue(issue);
    const key = issue.cover?.photo?.key;
    if (!key) return;
    await this.photos.getPhoto(issue.circleId, key, PAGE_RENDITION_SIZE);
    // The photo can have been removed during its download.
    await this.deleteUnusedPhotos(issue.circleId, [key]);
  }

  /** Resolves once each download in progress is stored or has failed. */
  async waitForDownloads(): Promise<void> {
    await Promise.allSettled(this.downloads.values());
  }

  /** Replaces the stored copy if the server has a newer revision, or deletes it if that requires an update. */
  async refreshIssue(storedIssue: Issue): Promise<void> {
    const issue = await this.database.getDocument(getIssueSpec(storedIssue.id));
    if (!issue) return this.evictIssue(storedIssue);
    if (issue.revision <= storedIssue.revision) return;
    await this.downloadIssue(issue).catch((error: unknown) => {
      if (getErrorCode(error) !== 'updateRequired') throw error;
    });
  }

  /** Stores an issue whose `parts` have been downloaded. */
  async importIssue(issue: Issue, parts: string[]): Promise<LoadedIssue> {
    const content = joinIssueParts(parts);
    // A phone without free space can still read online.
    await this.storeIssue({ issue, content }, parts).catch(logCacheFailure);
    return { issue, content };
  }

  /** Downloads the photos of a stored issue that are not on the phone yet. */
  async prefetchPhotos(issueId: string): Promise<void> {
    const record = this.storage.getRecord(issueId);
    if (!record) return;
    const { issue, photoKeys } = record;
    for (const keys of chunk(photoKeys, PREFETCH_BATCH_SIZE)) {
      await Promise.all(
        keys.map((key) => this.photos.getPhoto(issue.circleId, key, PAGE_RENDITION_SIZE)),
      );
      if (this.storage.getRecord(issueId)?.issue.revision !== issue.revision) {
        return this.deleteUnusedPhotos(issue.circleId, photoKeys);
      }
    }
    await this.storage.updateRecord(issue, { hasAllPhotos: true });
    await this.enforcePhotoLimit(issueId);
  }

  /**
   * Deletes the least recently opened issue and its photos, other than `excludedIssueId`. Resolves to
   * false if there was none. Call it to free space when another write fails.
   */
  async evictOldestIssue(excludedIssueId?: string): Promise<boolean> {
    const record = this.storage.listRecords().find(({ issue }) => issue.id !== excludedIssueId);
    if (record) await this.evictIssue(record.issue);
    return record !== undefined;
  }

  /** Deletes those of a circle's photos in `keys` that no stored issue prints. */
  async deleteUnusedPhotos(circleId: string, keys: string[]): Promise<void> {
    const usedKeys = new Set(this.storage.listRecords().flatMap((record) => record.photoKeys));
    for (const key of keys) {
      if (!usedKeys.has(key)) await this.photos.deletePhoto(circleId, key);
    }
  }

  private async readStoredIssue(issueId: string): Promise<LoadedIssue | null> {
    const issue = this.storage.getRecord(issueId)?.issue;
    const parts = issue && (await this.storage.readParts(issue));
    return issue && parts ? { issue, content: joinIssueParts(parts) } : null;
  }

  /** Concurrent requests for one revision share its reads. */
  private downloadIssue(issue: Issue): Promise<LoadedIssue> {
    const key = `${issue.id}.${issue.revision}`;
    const download =
      this.downloads.get(key) ??
      this.fetchAndStore(issue)
        .catch(async (error: unknown) => {
          // The stored revision can contain items that the unreadable revision has removed.
          if (getErrorCode(error) === 'updateRequired') await this.evictIssue(issue);
          throw error;
        })
        .finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async fetchAndStore(issue: Issue): Promise<LoadedIssue> {
    return this.importIssue(issue, await downloadParts(this.database, issue));
  }

  private async storeIssue({ issue, content }: LoadedIssue, parts: string[]): Promise<void> {
    if (this.isClosed) return;
    const previous = this.storage.getRecord(issue.id);
    if (previous && previous.issue.revision > issue.revision) return;
    const record: IssueRecord = {
      issue,
      openedAt: previous?.openedAt ?? Date.now(),
      characterCount: sumBy(parts, (part) => part.length),
      photoKeys: listIssuePhotos(content).map((photo) => photo.key),
      hasAllPhotos: previous?.hasAllPhotos ?? false,
    };
    try {
      await this.enforceTextLimit(record);
      await writeWithEviction(
        () => this.storage.writeIssue(record, parts),
        () => this.evictOldestIssue(issue.id),
      );
    } finally {
      await this.deleteUnusedPhotos(issue.circleId, previous?.photoKeys ?? []);
    }
  }

  private async evictIssue(issue: Issue): Promise<void> {
    const photoKeys = this.storage.getRecord(issue.id)?.photoKeys ?? [];
    await this.storage.deleteIssue(issue);
    await this.deleteUnusedPhotos(issue.circleId, photoKeys);
  }

  private async enforceTextLimit(newRecord: IssueRecord): Promise<void> {
    const countCharacters = () =>
      this.storage
        .listRecords()
        .filter((record) => record.issue.id !== newRecord.issue.id)
        .reduce((count, record) => count + record.characterCount, newRecord.characterCount);
    while (countCharacters() > this.limits.characterCount) {
      if (!(await this.evictOldestIssue(newRecord.issue.id))) return;
    }
  }

  /** Deletes thumbnails that belong to no stored issue first, and then whole issues. */
  private async enforcePhotoLimit(excludedIssueId: string): Promise<void> {
    const isOverLimit = async () => (await this.photos.countBytes()) > this.limits.photoByteCount;
    if (!(await isOverLimit())) return;
    for (const { circleId, key } of await this.photos.listPhotos()) {
      await this.deleteUnusedPhotos(circleId, [key]);
    }
    while (await isOverLimit()) {
      if (!(await this.evictOldestIssue(excludedIssueId))) return;
    }
  }
}
