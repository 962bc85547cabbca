import { setPollContract, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';
import { REGION } from '@inkfold/core/region';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { publishIssueTask, remindMembersTask } from './publicationTasks';
import { publishIssue } from './publishIssue';
import { remindMembers } from './remindMembers';
import { schedulePublications } from './schedulePublications';
import { scheduleReminders } from './scheduleReminders';
import { setPoll } from './setPoll';
import { setWeeklyQuestion } from './setWeeklyQuestion';

const SCHEDULER_OPTIONS = { region: REGION, timeoutSeconds: 540 };

/** Few attempts suffice, because the next scheduler run enqueues unfinished work again. */
const QUEUE_OPTIONS = {
  retryConfig: { maxAttempts: 3, minBackoffSeconds: 20 },
  rateLimits: { maxConcurrentDispatches: 400, maxDispatchesPerSecond: 200 },
};

export function createPublicationFunctions(services: FunctionServices) {
  return {
    setWeeklyQuestion: createCallable(setWeeklyQuestionContract, (call) =>
      setWeeklyQuestion(services, call),
    ),
    setPoll: createCallable(setPollContract, (call) => setPoll(services, call)),
    // Every UTC offset is a multiple of 15 minutes, so each `publishAt` coincides with a run.
    schedulePublications: onSchedule({ ...SCHEDULER_OPTIONS, schedule: '*/15 * * * *' }, () =>
      schedulePublications(services),
    ),
    publishIssue: createTaskFunction(
      publishIssueTask,
      ({ issueId }) => publishIssue(services, issueId),
      { ...QUEUE_OPTIONS, memory: '2GiB', concurrency: 4, timeoutSeconds: 540 },
    ),
    scheduleReminders: onSchedule({ ...SCHEDULER_OPTIONS, schedule: '5 * * * *' }, () =>
      scheduleReminders(services),
    ),
    remindMembers: createTaskFunction(
      remindMembersTask,
      ({ issueId }) => remindMembers(services, issueId),
      { ...QUEUE_OPTIONS, memory: '512MiB', concurrency: 20, timeoutSeconds: 120 },
    ),
  };
}
