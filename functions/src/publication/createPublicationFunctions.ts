import { onSchedule } from 'firebase-functions/scheduler';

import { ISSUE_QUEUE_OPTIONS, ISSUE_SCHEDULER_OPTIONS } from '../issues/enqueueIssueTasks';
import type { FunctionServices } from '../services/FunctionServices';
import { createTaskFunction } from '../shared/createTaskFunction';
import { publishIssue, publishIssueTask, schedulePublications } from './publishIssue';

export function createPublicationFunctions(services: FunctionServices) {
  return {
    // Every UTC offset is a multiple of 15 minutes, so each `publishAt` coincides with a run.
    schedulePublications: onSchedule({ ...ISSUE_SCHEDULER_OPTIONS, schedule: '*/15 * * * *' }, () =>
      schedulePublications(services),
    ),
    publishIssue: createTaskFunction(
      publishIssueTask,
      ({ issueId }) => publishIssue(services, issueId),
      { ...ISSUE_QUEUE_OPTIONS, memory: '2GiB', concurrency: 4, timeoutSeconds: 540 },
    ),
  };
}
