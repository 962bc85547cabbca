import { issueSchema, type Issue } from '@inkfold/core/documents/issue';
import { EMPTY_POST_CONTENT } from '@inkfold/core/documents/post';
import type { Report, ReportTargetType } from '@inkfold/core/documents/report';
import { AppError } from '@inkfold/core/errors';
import { idSchema } from '@inkfold/core/primitives';
import type { DocumentData, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';

interface ItemSource {
  collection: string;
  authorField: string;
  /** The update that erases the item. The document stays, so a late write cannot recreate it. */
  erasedFields: DocumentData;
  isItem(document: DocumentData): boolean;
  isErased(document: DocumentData): boolean;
}

const TEXT_ERASURE: Pick<ItemSource, 'erasedFields' | 'isErased'> = {
  erasedFields: { text: '' },
  isErased: ({ text }) => text === '',
};

/** Where each type of printed item is stored. */
export const ITEM_SOURCES: Record<ReportTargetType, ItemSource> = {
  post: {
    collection: 'posts',
    authorField: 'authorId',
    erasedFields: { ...EMPTY_POST_CONTENT, status: 'hidden' },
    isItem: () => true,
    isErased: ({ status }) => status === 'hidden',
  },
  letter: {
    ...TEXT_ERASURE,
    collection: 'reactions',
    authorField: 'userId',
    isItem: ({ kind }) => kind === 'letter',
  },
  answer: { ...TEXT_ERASURE, collection: 'answers', authorField: 'userId', isItem: () => true },
  question: {
    ...TEXT_ERASURE,
    collection: 'questions',
    authorField: 'authorId',
    isItem: ({ audience }) => audience !== 'all',
  },
};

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

/** Returns the query for all members' reports on one item. */
export function getReportsQuery(
  firestore: Firestore,
  { circleId, targetType, targetId }: ItemKey,
): Query {
  return firestore
    .collection('reports')
    .where('circleId', '==', circleId)
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}
