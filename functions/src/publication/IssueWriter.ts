import type { Issue, issueSchema } from '@inkfold/core/documents/issue';
import type { postSchema } from '@inkfold/core/documents/post';
import type { questionSchema } from '@inkfold/core/documents/question';
import type {
  DocumentReference,
  QueryDocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';

import type { StoredFields } from '../database/Collection';
import { ConflictError } from '../shared/retryOnConflict';

export const MAX_UPDATES_PER_COMMIT = 400;

export type IssueFields = StoredFields<typeof issueSchema>;

/** Applies only if the document is unchanged since `snapshot`. */
export interface DocumentUpdate {
  snapshot: QueryDocumentSnapshot;
  fields: Partial<StoredFields<typeof postSchema> | StoredFields<typeof questionSchema>>;
}

export function addUpdates(transaction: Transaction, updates: DocumentUpdate[]): void {
  for (const { snapshot, fields } of updates) {
    transaction.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  }
}

/**
 * Commits the writes of one publication attempt. Each commit also updates the issue under a
 * `lastUpdateTime` precondition, so an attempt fails as soon as an overlapping one has written.
 */
export class IssueWriter {
  constructor(
    private readonly reference: DocumentReference<Issue, IssueFields>,
    private lastUpdateTime: Timestamp,
    private batchCount: number,
  ) {}

  /** Commits an intermediate step. A transaction returns no update time, so this reads the issue again. */
  async commitStep(
    issueFields: Partial<IssueFields>,
    write?: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> {
    await this.commitLastStep(issueFields, write);
    const snapshot = await this.reference.get();
    if (!snapshot.updateTime || snapshot.get('batchCount') !== this.batchCount) {
      throw new ConflictError(`${snapshot.ref.path} no longer has batchCount ${this.batchCount}`);
    }
    this.lastUpdateTime = snapshot.updateTime;
  }

  /** The documents that `write` reads are locked, so a competing writer waits and causes no conflict. */
  async commitLastStep(
    issueFields: Partial<IssueFields>,
    write?: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> {
    const { reference, lastUpdateTime } = this;
    const batchCount = ++this.batchCount;
    await reference.firestore.runTransaction(async (transaction) => {
      await write?.(transaction);
      transaction.update(reference, { ...issueFields, batchCount }, { lastUpdateTime });
    });
  }
}
