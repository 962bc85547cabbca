import { EMPTY_POST_CONTENT } from '@inkfold/core/documents/post';
import type { ReportTargetType } from '@inkfold/core/documents/report';
import type { DocumentData } from 'firebase-admin/firestore';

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
