import { mailOperatorReportTask } from '../removal/reports';
import type { FunctionServices } from '../services/FunctionServices';
import { createTaskFunction } from '../shared/createTaskFunction';
import { mailOperatorReport } from './mailOperatorReport';

/** Retries for about two days. */
const QUEUE_OPTIONS = {
  timeoutSeconds: 60,
  retryConfig: { maxAttempts: 60, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
  rateLimits: { maxConcurrentDispatches: 1 },
} as const;

export function createModerationFunctions(services: FunctionServices) {
  return {
    mailOperatorReport: createTaskFunction(
      mailOperatorReportTask,
      ({ reportId }) => mailOperatorReport(services, reportId),
      QUEUE_OPTIONS,
    ),
  };
}
