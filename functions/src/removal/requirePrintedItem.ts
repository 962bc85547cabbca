import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import type { Report } from '@inkfold/core/documents/report';
import { AppError } from '@inkfold/core/errors';
import { idSchema } from '@inkfold/core/primitives';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { findDocument } from '../shared/documents';
import { ITEM_SOURCES } from './itemSources';

export type ItemKey = Pick<Report, 'circleId' | 'targetType' | 'targetId'>;

export interface PrintedItem {
  authorId: string;
  /** The issue that first printed the item. */
  issue: Issue;
  isErased: boolean;
}

/** Rejects an unpublished item exactly like a missing one, because it is secret until publication. */
export async function requirePrintedItem(
  firestore: Firestore,
  { circleId, targetType, targetId }: ItemKey,
  transaction?: Transaction,
): Promise<PrintedItem> {
  const source = ITEM_SOURCES[targetType];
  const reference = firestore.doc(`${source.collection}/${targetId}`);
  const [snapshot] = await (transaction ?? firestore).getAll(reference);
  const document = snapshot?.data();
  if (document?.circleId === circleId && document.issueId && source.isItem(document)) {
    const issue = await findDocument(issueSchema, firestore.doc(`issues/${document.issueId}`));
    if (issue?.status === 'published') {
      const authorId = idSchema.parse(document[source.authorField]);
      return { authorId, issue, isErased: source.isErased(document) };
    }
  }
  throw new AppError('notFound', `circleId ${circleId} has no printed ${targetType} ${targetId}`);
}
