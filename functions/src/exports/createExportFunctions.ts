import { REGION } from '@inkfold/core/appIdentity';
import {
  getDataExportUrlContract,
  requestDataExportContract,
} from '@inkfold/core/contracts/dataExports';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { buildDataExport, MAX_ATTEMPT_COUNT } from './buildDataExport';
import { expireDataExports } from './deleteExports';
import { buildDataExportTask } from './exportRecords';
import { getDataExportUrl } from './getDataExportUrl';
import { requestDataExport } from './requestDataExport';

export function createExportFunctions(services: FunctionServices) {
  return {
    requestDataExport: createCommand(requestDataExportContract, (call) =>
      requestDataExport(services, call),
    ),
    getDataExportUrl: createCallable(getDataExportUrlContract, (call) =>
      getDataExportUrl(services, call),
    ),
    buildDataExport: createTaskFunction(
      buildDataExportTask,
      (request) => buildDataExport(services, request),
      {
        // For rendering the PDFs that are not stored yet.
        memory: '2GiB',
        concurrency: 1,
        timeoutSeconds: 1800,
        retryConfig: { maxAttempts: MAX_ATTEMPT_COUNT, minBackoffSeconds: 30 },
        rateLimits: { maxConcurrentDispatches: 4, maxDispatchesPerSecond: 10 },
      },
    ),
    expireDataExports: onSchedule(
      { region: REGION, schedule: 'every 5 minutes', timeoutSeconds: 240 },
      () => expireDataExports(services),
    ),
  };
}
