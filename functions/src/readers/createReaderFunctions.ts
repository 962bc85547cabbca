import {
  addEmailReaderContract,
  listEmailReadersContract,
  orderEmailCopyContract,
  removeEmailReaderContract,
  resendReaderMailContract,
  setEmailReaderFormatContract,
} from '@inkfold/core/contracts/emailReaders';
import { onSchedule } from 'firebase-functions/scheduler';

import { ISSUE_SCHEDULER_OPTIONS } from '../issues/enqueueIssueTasks';
import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { addReader } from './addReader';
import { MAIL_TASK_TIMEOUT_SECONDS, mailIssue } from './mailIssue';
import {
  listEmailReaders,
  removeEmailReader,
  resendReaderMail,
  setEmailReaderFormat,
} from './manageReaders';
import { mailIssueTask, scheduleIssueMails } from './queueIssueMails';

export function createReaderFunctions(services: FunctionServices) {
  return {
    listEmailReaders: createCallable(listEmailReadersContract, (call) =>
      listEmailReaders(services, call),
    ),
    addEmailReader: createCommand(addEmailReaderContract, (call) => addReader(services, call)),
    orderEmailCopy: createCommand(orderEmailCopyContract, (call) => addReader(services, call)),
    setEmailReaderFormat: createCommand(setEmailReaderFormatContract, (call) =>
      setEmailReaderFormat(services, call),
    ),
    resendReaderMail: createCommand(resendReaderMailContract, (call) =>
      resendReaderMail(services, call),
    ),
    removeEmailReader: createCommand(removeEmailReaderContract, (call) =>
      removeEmailReader(services, call),
    ),
    scheduleIssueMails: onSchedule({ ...ISSUE_SCHEDULER_OPTIONS, schedule: '*/15 * * * *' }, () =>
      scheduleIssueMails(services),
    ),
    mailIssue: createTaskFunction(mailIssueTask, ({ issueId }) => mailIssue(services, issueId), {
      memory: '1GiB',
      concurrency: 4,
      timeoutSeconds: MAIL_TASK_TIMEOUT_SECONDS,
      // `scheduleIssueMails` enqueues unfinished deliveries again.
      retryConfig: { maxAttempts: 2, minBackoffSeconds: 30 },
      // Each task holds one connection to the SMTP server at a time.
      rateLimits: { maxConcurrentDispatches: 20 },
    }),
  };
}
