import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import { getQueuedQuestionId } from '@inkfold/core/contracts/weekly';
import { questionSchema } from '@inkfold/core/documents/question';
import type { WriteBatch } from 'firebase-admin/firestore';

import { findDocument } from '../database/documents';
import { addOpenIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';

/** Adds the issue after `input.number` to `batch`, with the queued question if its author is still a member. */
export async function addNextIssue(
  services: FunctionServices,
  batch: WriteBatch,
  { circle, number, members }: CompositionInput,
  publishAt: number,
): Promise<{ id: string; publishAt: Date }> {
  const reference = services.firestore.doc(`questions/${getQueuedQuestionId(circle.id)}`);
  const queuedQuestion = await findDocument(questionSchema, reference);
  if (queuedQuestion) batch.delete(reference);
  const question = members.has(queuedQuestion?.authorId ?? '') ? queuedQuestion : null;
  return addOpenIssue(services, batch, { circle, publishAt, issueNumber: number + 1, question });
}
