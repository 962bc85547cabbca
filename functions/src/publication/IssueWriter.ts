import type { Issue, issueSchema } from '@inkfold/core/documents/issue';
import type { postSchema } from '@inkfold/core/documents/post';
import type { questionSchema } from '@inkfold/core/documents/question';
import {
  FieldValue,
  type DocumentReference,
  type QueryDocumentSnapshot,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

import type { StoredFields } from '../database/Collection';

const MAX_UPDATES_PER_BATCH = 400;

type IssueFields = StoredFields<typeof issueSchema>;

/** Applies only if the document is unchanged since `snapshot`. */
export interface DocumentUpdate {
  snapshot: QueryDocumentSnapshot;
  fields: Partial<StoredFields<typeof postSchema> | StoredFields<typeof questionSchema>>;
}

/**
 * Commits the writes of one publication attempt. Each batch also updates the issue under a
 * `lastUpdateTime` precondition, so an attempt fails as soon as an overlapping one has written.
 */
export class IssueWriter {
  constructor(
    private readonly reference: DocumentReference<Issue, IssueFields>,
    private lastUpdateTime: Timestamp,
  ) {}

  /** Commits `updates` in batches. The last batch is `finalBatch`, which also sets `issueFields`. */
  async commitUpdates(
    updates: DocumentUpdate[],
    issueFields: Partial<IssueFields> = {},
    finalBatch = this.reference.firestore.batch(),
  ): Promise<void> {
    const remainingUpdates = [...updates];
    while (remainingUpdates.length > MAX_UPDATES_PER_BATCH) {
      const batchUpdates = remainingUpdates.splice(0, MAX_UPDATES_PER_BATCH);
      await this.commitBatch(this.reference.firestore.batch(), batchUpdates, {});
    }
    await this.commitBatch(finalBatch, remainingUpdates, issueFields);
  }

  private async commitBatch(
    batch: WriteBatch,
    updates: DocumentUpdate[],
    issueFields: Partial<IssueFields>,
  ): Promise<void> {
    for (const { snapshot, fields } of updates) {
      batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    }
    // A write that changes no field would keep the issue's update time.
    const fields = { ...issueFields, batchCount: FieldValue.increment(1) };
    batch.update(this.reference, fields, { lastUpdateTime: this.lastUpdateTime });
    const results = await batch.commit();
    this.lastUpdateTime = results.at(-1)?.writeTime ?? this.lastUpdateTime;
  }
}
