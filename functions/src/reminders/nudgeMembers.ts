import type { nudgeMembersContract } from '@inkfold/core/contracts/newsroom';
import { getOpenIssueNumber, type Circle } from '@inkfold/core/documents/circle';
import { AppError } from '@inkfold/core/errors';
import { idSchema } from '@inkfold/core/primitives';
import { difference } from 'es-toolkit';
import { z } from 'zod';

import { listOtherMemberIds } from '../circles/memberships';
import { findDocument } from '../database/documents';
import { requireOpenWeeklyIssue } from '../issues/openIssue';
import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';
import { requireEditor } from '../shared/access';
import type { Call } from '../shared/createCallable';
import { notifyUsers } from '../shared/notifyUsers';
import { listContributorIds } from './listContributorIds';

export const sendNudgeTask = {
  name: 'sendNudge',
  payload: z.object({ circleId: idSchema, issueId: idSchema, editorId: idSchema }),
} satisfies TaskContract;

type NudgePayload = z.infer<typeof sendNudgeTask.payload>;

/** Leaves the recipients to a task, so that not even the response time depends on who has written. */
export async function nudgeMembers(
  { db, getNow, taskQueue }: FunctionServices,
  { userId, request: { circleId } }: Call<typeof nudgeMembersContract>,
): Promise<void> {
  const { circle } = await requireEditor(db, circleId, userId);
  const { id: issueId, publishAt, nudgedAt } = requireOpenWeeklyIssue(circle);
  if (publishAt <= getNow()) {
    throw new AppError('publicationInProgress', `issueId ${issueId} is past its cutoff`);
  }
  if (nudgedAt !== undefined) return;
  await taskQueue.enqueue(sendNudgeTask, { circleId, issueId, editorId: userId });
}

/** Sets `nudgedAt` and returns the circle. Returns null if the issue is closed or has had its nudge. */
function claimNudge(
  { db, getNow }: FunctionServices,
  { circleId, issueId }: NudgePayload,
): Promise<Circle | null> {
  return db.runTransaction(async (transaction) => {
    const reference = db.circles.doc(circleId);
    const circle = await findDocument(reference, transaction);
    const openIssue = circle?.openIssue;
    const now = getNow();
    if (openIssue?.id !== issueId || openIssue.publishAt <= now) return null;
    if (openIssue.nudgedAt !== undefined) return null;
    transaction.update(reference, { 'openIssue.nudgedAt': new Date(now) });
    return circle;
  });
}

/** Pushes to the members who have sent nothing, at most once for each issue. It stores no recipient. */
export async function sendNudge(services: FunctionServices, payload: NudgePayload): Promise<void> {
  const { circleId, issueId, editorId } = payload;
  // Read before the claim, so that a failed read leaves the nudge to the retry.
  const [memberIds, contributorIds] = await Promise.all([
    listOtherMemberIds(services.db, circleId, editorId),
    listContributorIds(services.db, circleId),
  ]);
  const circle = await claimNudge(services, payload);
  if (!circle) return;
  const number = getOpenIssueNumber(circle);
  await notifyUsers(services, difference(memberIds, contributorIds), {
    title: circle.name,
    body: {
      en: `The editors would love a photo or a few lines from you for No. ${number}.`,
      de: `Die Redaktion würde sich über ein Foto oder ein paar Zeilen von dir für die Nr. ${number} freuen.`,
    },
    data: { kind: 'reminder', circleId },
    collapseId: `reminder-${issueId}`,
  });
}
