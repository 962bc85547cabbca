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
  const { db } = services;
  const { circle } = await requireEditor(db, circleId, userId);

  return db.runTransaction(async (transaction) => {
    const issue = await requireEditableIssue(services, transaction, circle);
    const fields = poll && { circleId, issueId: issue.id, ...poll };
    if (issue.pollId !== null) {
      const currentPoll = await transaction.get(db.polls.doc(issue.pollId));
      const isUnchanged = isDeepStrictEqual(currentPoll.data(), { id: issue.pollId, ...fields });
      if (isUnchanged) return { pollId: issue.pollId };
      const votes = await transaction.get(db.votes.where('pollId', '==', issue.pollId).select());
      for (const { ref } of [currentPoll, ...votes.docs]) transaction.delete(ref);
    }
    const reference = db.polls.doc();
    if (fields) transaction.set(reference, { id: reference.id, ...fields });
    const pollId = fields && reference.id;
    transaction.update(db.issues.doc(issue.id), { pollId });
    return { pollId };
  });
}
