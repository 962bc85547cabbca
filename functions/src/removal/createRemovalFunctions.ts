import { REGION } from '@inkfold/core/appIdentity';
import {
  deleteAccountContract,
  listReportsContract,
  removeEventContract,
  removeItemContract,
  reportItemContract,
  resolveReportContract,
} from '@inkfold/core/contracts/removal';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteCircleTask } from '../circles/deleteCircle';
import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { deleteAccountTask, enqueueDueAccountDeletions } from './accountDeletions';
import { deleteAccount } from './deleteAccount';
import { deleteAccountData } from './deleteAccountData';
import { deleteCircleData } from './deleteCircleData';
import { eraseItem, eraseItemTask } from './eraseItem';
import { listReports } from './listReports';
import { removeEvent } from './removeEvent';
import { removeItem } from './removeItem';
import { reportItem, resolveReport } from './reports';

/** A redaction holds two copies of an issue's content in memory. */
const CALLABLE_OPTIONS = { memory: '1GiB', concurrency: 8, timeoutSeconds: 120 } as const;

/** Retries for about two days. */
const QUEUE_OPTIONS = {
  ...CALLABLE_OPTIONS,
  timeoutSeconds: 1800,
  retryConfig: { maxAttempts: 60, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
  rateLimits: { maxConcurrentDispatches: 50 },
} as const;

export function createRemovalFunctions(services: FunctionServices) {
  return {
    reportItem: createCallable(reportItemContract, (call) => reportItem(services, call)),
    listReports: createCallable(
      listReportsContract,
      (call) => listReports(services, call),
      CALLABLE_OPTIONS,
    ),
    resolveReport: createCommand(
      resolveReportContract,
      (call) => resolveReport(services, call),
      CALLABLE_OPTIONS,
    ),
    removeItem: createCommand(
      removeItemContract,
      (call) => removeItem(services, call),
      CALLABLE_OPTIONS,
    ),
    removeEvent: createCommand(
      removeEventContract,
      (call) => removeEvent(services, call),
      CALLABLE_OPTIONS,
    ),
    deleteAccount: createCommand(deleteAccountContract, (call) => deleteAccount(services, call), {
      timeoutSeconds: CALLABLE_OPTIONS.timeoutSeconds,
    }),
    eraseItem: createTaskFunction(
      eraseItemTask,
      (erasure) => eraseItem(services, erasure),
      QUEUE_OPTIONS,
    ),
    deleteAccountData: createTaskFunction(
      deleteAccountTask,
      ({ userId }) => deleteAccountData(services, userId),
      QUEUE_OPTIONS,
    ),
    deleteCircleData: createTaskFunction(
      deleteCircleTask,
      ({ circleId }) => deleteCircleData(services, circleId),
      QUEUE_OPTIONS,
    ),
    enqueueDueAccountDeletions: onSchedule({ region: REGION, schedule: 'every 1 hours' }, () =>
      enqueueDueAccountDeletions(services),
    ),
  };
}
