import { onSchedule } from 'firebase-functions/scheduler';

import { ISSUE_QUEUE_OPTIONS, ISSUE_SCHEDULER_OPTIONS } from '../issues/enqueueIssueTasks';
import type { FunctionServices } from '../services/FunctionServices';
import { createTaskFunction } from '../shared/createTaskFunction';
import { remindMembers, remindMembersTask } from './remindMembers';
import { scheduleReminders } from './scheduleReminders';

export function createReminderFunctions(services: FunctionServices) {
  return {
    scheduleReminders: onSchedule({ ...ISSUE_SCHEDULER_OPTIONS, schedule: '5 * * * *' }, () =>
      scheduleReminders(services),
    ),
    remindMembers: createTaskFunction(
      remindMembersTask,
      ({ issueId }) => remindMembers(services, issueId),
      { ...ISSUE_QUEUE_OPTIONS, memory: '512MiB', concurrency: 20, timeoutSeconds: 120 },
    ),
  };
}
