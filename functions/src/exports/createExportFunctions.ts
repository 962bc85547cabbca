import { REGION } from '@inkfold/core/appIdentity';
import {
  getDataExportUrlContract,
  requestDataExportContract,
} from '@inkfold/core/contracts/dataExports';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable, createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { buildDataExport } from './buildDataExport';
import { expireDataExports } from './deleteExports';
import { MAX_ATTEMPT_COUNT } from './exportAttempts';
import { buildDataExportTask, renderExportPdfsTask } from './exportRecords';
import { getDataExportUrl } from './getDataExportUrl';
import { renderExportPdfs } from './paper/renderExportPdfs';
import { requestDataExport } from './requestDataExport';

const TASK_OPTIONS = {
  // `buildDataExport` also renders a PDF, if its source has changed since `renderExportPdfs`.
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: 1800,
  retryConfig: { maxAttempts: MAX_ATTEMPT_COUNT, minBackoffSeconds: 30 },
  rateLimits: { maxConcurrentDispatches: 4, maxDispatchesPerSecond: 10 },
} as const;

export function createExportFunctions(services: FunctionServices) {
  return {
    requestDataExport: createCommand(requestDataExportContract, (call) =>
      requestDataExport(services, call),
    ),
    getDataExportUrl: createCallable(getDataExportUrlContract, (call) =>
      getDataExportUrl(services, call),
    ),
    renderExportPdfs: createTaskFunction(
      renderExportPdfsTask,
      (request) => renderExportPdfs(services, request),
      TASK_OPTIONS,
    ),
    buildDataExport: createTaskFunction(
      buildDataExportTask,
      (request) => buildDataExport(services, request),
      TASK_OPTIONS,
    ),
    expireDataExports: onSchedule(
      { region: REGION, schedule: 'every 5 minutes', timeoutSeconds: 240 },
      () => expireDataExports(services),
    ),
  };
}
