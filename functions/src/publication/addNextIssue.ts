import type { CompositionInput } from '@inkfold/core/composition/CompositionInput';
import { getQueuedQuestionId } from '@inkfold/core/contracts/weekly';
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
) {
  const reference = services.db.questions.doc(getQueuedQuestionId(circle.id));
  const queuedQuestion = await findDocument(reference);
  if (queuedQuestion) batch.delete(reference);
  const question = members.has(queuedQuestion?.authorId ?? '') ? queuedQuestion : null;
  const id = addOpenIssue(services, batch, {
    circle,
    publishAt,
    issueNumber: number + 1,
    question,
  });
  return { id, publishAt: new Date(publishAt) };
}
