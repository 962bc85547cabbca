import { nudgeMembersContract } from '@inkfold/core/contracts/newsroom';
import { issueSchema } from '@inkfold/core/documents/issue';
import { HOUR_MS } from '@inkfold/core/time/durations';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  enqueueIssueTasks,
  ISSUE_QUEUE_OPTIONS,
  ISSUE_SCHEDULER_OPTIONS,
} from '../issues/enqueueIssueTasks';
import type { FunctionServices } from '../services/FunctionServices';
import { createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { nudgeMembers, sendNudge, sendNudgeTask } from './nudgeMembers';
import { remindMembers, remindMembersTask } from './remindMembers';

/** From 10:00 to the end of the next day is 38 hours, and one more across a clock change. */
const MAX_LEAD_TIME_MS = 39 * HOUR_MS;

const TASK_OPTIONS = {
  ...ISSUE_QUEUE_OPTIONS,
  memory: '512MiB',
  concurrency: 20,
  timeoutSeconds: 120,
} as const;

function isCheckDue(issue: DocumentSnapshot, now: number): boolean {
  const check = issueSchema.shape.reminderCheck.parse(issue.get('reminderCheck'));
  return !check || check.publishAt !== issue.get('publishAt').toMillis() || check.nextAt <= now;
}

/** Enqueues each open issue in which a member's reminder may be due. */
async function scheduleReminders(services: FunctionServices): Promise<void> {
  const now = services.getNow();
  const upcomingIssues = services.db.issues
    .where('status', '==', 'open')
    .where('publishAt', '>', new Date(now))
    .where('publishAt', '<=', new Date(now + MAX_LEAD_TIME_MS))
    .orderBy('publishAt')
    .select('publishAt', 'reminderCheck');
  await enqueueIssueTasks(services, remindMembersTask, upcomingIssues, (issue) =>
    isCheckDue(issue, now),
  );
}

export function createReminderFunctions(services: FunctionServices) {
  return {
    scheduleReminders: onSchedule({ ...ISSUE_SCHEDULER_OPTIONS, schedule: '5 * * * *' }, () =>
      scheduleReminders(services),
    ),
    remindMembers: createTaskFunction(
      remindMembersTask,
      ({ issueId }) => remindMembers(services, issueId),
      TASK_OPTIONS,
    ),
    nudgeMembers: createCommand(nudgeMembersContract, (call) => nudgeMembers(services, call)),
    sendNudge: createTaskFunction(
      sendNudgeTask,
      (payload) => sendNudge(services, payload),
      TASK_OPTIONS,
    ),
  };
}
