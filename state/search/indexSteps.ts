import type { Issue } from '@inkfold/core/documents/issue';
import { rangeRight } from 'es-toolkit/math/rangeRight';

import type { Database } from '@/services/Database';

import { downloadParts } from '../issues/downloadParts';
import { logCacheFailure } from '../issues/IssueCache';
import type { IssueStorage } from '../issues/IssueStorage';
import { forEachIssuePage } from './forEachIssuePage';
import type { IndexBuilder } from './IndexBuilder';
import type { IssueFile, IssueFiles } from './IssueFiles';

export interface IndexUpdate {
  circleId: string;
  files: IssueFiles;
  /** After the abort, nothing more is written: the user may have signed out. */
  signal: AbortSignal;
  onProgress(): void;
}

/** Writes a file for each issue that the reader has stored in a newer revision than the search. */
export async function copyStoredIssues(
  { circleId, files, signal }: IndexUpdate,
  storage: IssueStorage,
): Promise<void> {
  const existingFiles = await files.listFiles();
  for (const { issue } of storage.listRecords()) {
    const file = existingFiles.find(({ number }) => number === issue.number);
    if (issue.circleId !== circleId || (file && file.revision >= issue.revision)) continue;
    if (file) await files.deleteFile(file);
    const parts = await storage.readParts(issue);
    if (parts && !signal.aborted) await files.writeIssue({ issue, parts }).catch(logCacheFailure);
  }
}

/** An unreadable file is deleted, so that its issue is downloaded again. */
export async function indexFiles(
  { files, signal, onProgress }: IndexUpdate,
  builder: IndexBuilder,
  issueFiles: IssueFile[],
): Promise<void> {
  for (const file of issueFiles) {
    if (signal.aborted) return;
    if (builder.revisions.has(file.number)) continue;
    try {
      await builder.addIssue(await files.readIssue(file));
    } catch {
      await files.deleteFile(file);
    }
    onProgress();
  }
}

/** Downloads the issues up to `latestNumber` that the index lacks. One failed issue delays no other. */
export async function indexMissingIssues(
  { circleId, files, signal, onProgress }: IndexUpdate,
  builder: IndexBuilder,
  { database, latestNumber }: { database: Database; latestNumber: number },
): Promise<void> {
  const errors: unknown[] = [];
  const downloadIssue = async (issue: Issue) => ({
    issue,
    parts: await downloadParts(database, issue),
  });

  async function indexPage(issues: Issue[]): Promise<void> {
    for (const download of await Promise.allSettled(issues.map(downloadIssue))) {
      if (signal.aborted) return;
      try {
        if (download.status === 'rejected') throw download.reason;
        await builder.addIssue(download.value);
        // A phone without free space can still search online.
        if (!signal.aborted) await files.writeIssue(download.value).catch(logCacheFailure);
      } catch (error) {
        errors.push(error);
      }
      onProgress();
    }
  }

  const numbers = rangeRight(1, latestNumber + 1).filter(
    (number) => !builder.revisions.has(number),
  );
  await forEachIssuePage(database, { circleId, numbers, signal }, indexPage);
  if (errors.length > 0) throw errors[0];
}
