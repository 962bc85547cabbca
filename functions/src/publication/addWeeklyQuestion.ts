import type { Question } from '@inkfold/core/documents/question';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';

import type { FunctionServices } from '../services/FunctionServices';

/** A `WriteBatch` or a `Transaction`. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

/** Adds a question with audience `all` to `writer` and returns its id, which is random unless given. */
export function addWeeklyQuestion(
  { firestore, getNow }: FunctionServices,
  writer: DocumentWriter,
  { id, ...fields }: Pick<Question, 'circleId' | 'issueId' | 'text' | 'authorId'> & { id?: string },
): string {
  const questions = firestore.collection('questions');
  const reference = id ? questions.doc(id) : questions.doc();
  const now = new Date(getNow());
  writer.set(reference, {
    ...fields,
    audience: 'all',
    isPrinted: false,
    createdAt: now,
    updatedAt: now,
  });
  return reference.id;
}
