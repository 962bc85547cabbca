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
import { REVISION_CALLABLE_OPTIONS, REVISION_QUEUE_OPTIONS } from './revisionOptions';

export function createRemovalFunctions(services: FunctionServices) {
  return {
    reportItem: createCallable(reportItemContract, (call) => reportItem(services, call)),
    listReports: createCallable(
      listReportsContract,
      (call) => listReports(services, call),
      REVISION_CALLABLE_OPTIONS,
    ),
    resolveReport: createCommand(
      resolveReportContract,
      (call) => resolveReport(services, call),
      REVISION_CALLABLE_OPTIONS,
    ),
    removeItem: createCommand(
      removeItemContract,
      (call) => removeItem(services, call),
      REVISION_CALLABLE_OPTIONS,
    ),
    removeEvent: createCommand(
      removeEventContract,
      (call) => removeEvent(services, call),
      REVISION_CALLABLE_OPTIONS,
    ),
    deleteAccount: createCommand(deleteAccountContract, (call) => deleteAccount(services, call), {
      timeoutSeconds: REVISION_CALLABLE_OPTIONS.timeoutSeconds,
    }),
    eraseItem: createTaskFunction(
      eraseItemTask,
      (erasure) => eraseItem(services, erasure),
      REVISION_QUEUE_OPTIONS,
    ),
    deleteAccountData: createTaskFunction(
      deleteAccountTask,
      ({ userId }) => deleteAccountData(services, userId),
      REVISION_QUEUE_OPTIONS,
    ),
    deleteCircleData: createTaskFunction(
      deleteCircleTask,
      ({ circleId }) => deleteCircleData(services, circleId),
      REVISION_QUEUE_OPTIONS,
    ),
    enqueueDueAccountDeletions: onSchedule({ region: REGION, schedule: 'every 1 hours' }, () =>
      enqueueDueAccountDeletions(services),
    ),
  };
}
