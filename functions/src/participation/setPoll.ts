import { isDeepStrictEqual } from 'node:util';

import type { ResponseOf } from '@inkfold/core/contracts/Contract';
import type { setPollContract } from '@inkfold/core/contracts/weekly';

import { requireEditableIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';

type Contract = typeof setPollContract;

/** A changed poll gets a new id and loses its votes, so no vote counts for an option it was not cast for. */
export async function setPoll(
  services: FunctionServices,
  { userId, request: { circleId, poll } }: Call<Contract>,
): Promise<ResponseOf<Contract>> {
  const { firestore } = services;
  const { circle } = await requireEditor(firestore, circleId, userId);
  const polls = firestore.collection('polls');

  return firestore.runTransaction(async (transaction) => {
    const issue = await requireEditableIssue(services, transaction, circle);
    const fields = poll && { circleId, issueId: issue.id, ...poll };
    if (issue.pollId !== null) {
      const currentPoll = await transaction.get(polls.doc(issue.pollId));
      if (isDeepStrictEqual(currentPoll.data(), fields)) return { pollId: issue.pollId };
      const votes = await transaction.get(
        firestore.collection('votes').where('pollId', '==', issue.pollId).select(),
      );
      for (const { ref } of [currentPoll, ...votes.docs]) transaction.delete(ref);
    }
    const reference = polls.doc();
    if (fields) transaction.set(reference, fields);
    const pollId = fields && reference.id;
    transaction.update(firestore.doc(`issues/${issue.id}`), { pollId });
    return { pollId };
  });
}
