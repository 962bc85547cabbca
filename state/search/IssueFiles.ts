import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Database } from '@/services/Database';
import type { FileStore } from '@/services/FileStore';

import { getCirclePath } from '../storage/storagePaths';
import { forEachIssuePage } from './forEachIssuePage';

const FILE_NAME_PATTERN = /\/(\d+)\.(\d+)\.jsonl$/;

export interface IssueFile {
  path: string;
  number: number;
  revision: number;
}

export interface SerializedIssue {
  issue: Issue;
  parts: string[];
}

/**
 * The text of a circle's issues, for searching. A file holds the issue's document and then its parts,
 * one a line. Files do not count towards the storage quota that drafts depend on.
 */
export class IssueFiles {
  private readonly directoryPath: string;

  constructor(
    private readonly files: FileStore,
    userId: string,
    private readonly circleId: string,
  ) {
    this.directoryPath = `${getCirclePath(userId, circleId)}/issueFiles.v1`;
  }

  /** Returns the newest issue first. It opens no file. */
  async listFiles(): Promise<IssueFile[]> {
    const files = (await this.files.listFiles(this.directoryPath)).flatMap(({ path }) => {
      const [, number, revision] = FILE_NAME_PATTERN.exec(path) ?? [];
      return number ? { path, number: Number(number), revision: Number(revision) } : [];
    });
    return sortBy(files, ['number']).reverse();
  }

  async readIssue({ path }: IssueFile): Promise<SerializedIssue> {
    const [issueJson = '', ...parts] = (await this.files.readText(path)).split('\n');
    return { issue: issueSchema.parse(JSON.parse(issueJson)), parts };
  }

  writeIssue({ issue, parts }: SerializedIssue): Promise<void> {
    const path = `${this.directoryPath}/${issue.number}.${issue.revision}.jsonl`;
    return this.files.writeText(path, [JSON.stringify(issue), ...parts].join('\n'));
  }

  deleteFile({ path }: IssueFile): Promise<void> {
    return this.files.deleteFile(path);
  }

  /** Reads the document of each file's issue, and resolves to the number of deleted files. */
  async deleteOutdatedFiles(database: Database): Promise<number> {
    const files = await this.listFiles();
    const revisions = new Map<number | null, number>();
    const numbers = files.map(({ number }) => number);
    await forEachIssuePage(database, { circleId: this.circleId, numbers }, (issues) => {
      for (const { number, revision } of issues) revisions.set(number, revision);
    });
    const outdatedFiles = files.filter((file) => revisions.get(file.number) !== file.revision);
    for (const file of outdatedFiles) await this.deleteFile(file);
    return outdatedFiles.length;
  }

  deleteFiles(): Promise<void> {
    return this.files.deleteDirectory(this.directoryPath);
  }
}
