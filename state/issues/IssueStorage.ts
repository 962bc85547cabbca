import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import { parseJson } from '@inkfold/core/parseJson';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod/v4';
import { createStore } from 'zustand/vanilla';

import { listKeys, type KeyValueStorage } from '@/services/KeyValueStorage';

import { getCirclePath, getUserPath } from '../storage/storagePaths';
import { addDefaults } from '../storage/StoredFormat';

const RECORD_SUFFIX = '/issueRecord.v1';

const issueRecordSchema = z.object({
  issue: issueSchema,
  openedAt: z.number(),
  /** The total length of the parts. */
  characterCount: z.number(),
  photoKeys: z.array(z.string()),
  hasAllPhotos: z.boolean(),
});
export type IssueRecord = z.infer<typeof issueRecordSchema>;

/** The values of the fields that a stored record lacks. */
const RECORD_DEFAULTS: Omit<IssueRecord, 'issue'> = {
  openedAt: 0,
  characterCount: 0,
  photoKeys: [],
  hasAllPhotos: false,
};
const storedRecordSchema = addDefaults(issueRecordSchema, RECORD_DEFAULTS);

/** Stores each issue as one record and one entry a part, because Android cannot read an entry over 2 MB. */
export class IssueStorage {
  /** By issue id. */
  readonly records = createStore<Record<string, IssueRecord>>(() => ({}));

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  static async load(storage: KeyValueStorage, userId: string): Promise<IssueStorage> {
    const issueStorage = new IssueStorage(storage, userId);
    const keys = await listKeys(storage, `${getUserPath(userId)}/`);
    const entries = await storage.multiGet(keys.filter((key) => key.endsWith(RECORD_SUFFIX)));
    const records = entries.flatMap(
      ([, json]) => storedRecordSchema.safeParse(parseJson(json)).data ?? [],
    );
    issueStorage.records.setState(keyBy(records, (record) => record.issue.id));
    return issueStorage;
  }

  getRecord(issueId: string): IssueRecord | undefined {
    return this.records.getState()[issueId];
  }

  /** Returns the least recently opened first. */
  listRecords(): IssueRecord[] {
    return sortBy(Object.values(this.records.getState()), ['openedAt']);
  }

  /** Returns null if a part is missing. */
  async readParts(issue: Issue): Promise<string[] | null> {
    const parts = await Promise.all(
      issue.partIds.map((_, index) => this.storage.getItem(this.getPartKey(issue, index))),
    );
    return parts.every((part) => part !== null) ? parts : null;
  }

  /** Replaces the stored copy. If it rejects, no copy is left. */
  async writeIssue(record: IssueRecord, parts: string[]): Promise<void> {
    await this.deleteEntries(record.issue);
    try {
      // The record comes first, so that eviction finds the parts of an interrupted write.
      await this.writeRecord(record);
      for (const [index, part] of parts.entries()) {
        await this.storage.setItem(this.getPartKey(record.issue, index), part);
      }
    } catch (error) {
      await this.deleteIssue(record.issue);
      throw error;
    }
  }

  /** Does nothing unless this revision of `issue` is stored. */
  async updateRecord(issue: Issue, fields: Partial<IssueRecord>): Promise<void> {
    const record = this.getRecord(issue.id);
    if (record?.issue.revision === issue.revision) await this.writeRecord({ ...record, ...fields });
  }

  async deleteIssue(issue: Issue): Promise<void> {
    this.evictRecords((record) => record.issue.id === issue.id);
    await this.deleteEntries(issue);
  }

  /** Removes the matching records from memory only. */
  evictRecords(isMatch: (record: IssueRecord) => boolean): void {
    const records = this.listRecords().filter((record) => !isMatch(record));
    this.records.setState(
      keyBy(records, (record) => record.issue.id),
      true,
    );
  }

  private async writeRecord(record: IssueRecord): Promise<void> {
    this.records.setState({ [record.issue.id]: record });
    await this.storage.setItem(this.getPath(record.issue) + RECORD_SUFFIX, JSON.stringify(record));
  }

  private async deleteEntries(issue: Issue): Promise<void> {
    const keys = await listKeys(this.storage, `${this.getPath(issue)}/`);
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private getPath({ circleId, id }: Issue): string {
    return `${getCirclePath(this.userId, circleId)}/storedIssues/${id}`;
  }

  private getPartKey(issue: Issue, index: number): string {
    return `${this.getPath(issue)}/parts/${issue.revision}.${index}`;
  }
}
