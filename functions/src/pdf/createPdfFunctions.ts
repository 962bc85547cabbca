import {
  getGiftCardPdfContract,
  getIssuePdfContract,
  getMyPaperPdfContract,
  getYearbookPdfContract,
} from '@inkfold/core/contracts/pdf';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { deletePdfsTask } from '../media/deletePdfs';
import { getMyPaperPdf } from './getMyPaperPdf';
import { getGiftCardPdf } from './giftCard/getGiftCardPdf';
import { buildIssuePdf, buildIssuePdfTask, getIssuePdf } from './issuePdf';
import { buildYearbook } from './yearbook/buildYearbook';
import { getYearbookPdf } from './yearbook/getYearbookPdf';
import { buildYearbookTask } from './yearbook/yearbookBuilds';

/** Rendering is CPU-bound, so an instance takes few requests at once. */
const RENDER_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 } as const;

export function createPdfFunctions(services: FunctionServices) {
  return {
    getIssuePdf: createCallable(
      getIssuePdfContract,
      (call) => getIssuePdf(services, call),
      RENDER_OPTIONS,
    ),
    getMyPaperPdf: createCallable(
      getMyPaperPdfContract,
      (call) => getMyPaperPdf(services, call),
      RENDER_OPTIONS,
    ),
    getGiftCardPdf: createCallable(
      getGiftCardPdfContract,
      (call) => getGiftCardPdf(services, call),
      RENDER_OPTIONS,
    ),
    getYearbookPdf: createCallable(getYearbookPdfContract, (call) =>
      getYearbookPdf(services, call),
    ),
    buildIssuePdf: createTaskFunction(
      buildIssuePdfTask,
      ({ issueId }) => buildIssuePdf(services, issueId),
      {
        ...RENDER_OPTIONS,
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 30 },
        rateLimits: { maxConcurrentDispatches: 16 },
      },
    ),
    deletePdfs: createTaskFunction(
      deletePdfsTask,
      ({ prefix }) => services.mediaStore.deleteByPrefix(prefix),
      {
        timeoutSeconds: 60,
        // Retries for about two days.
        retryConfig: { maxAttempts: 60, minBackoffSeconds: 10, maxBackoffSeconds: 3600 },
        rateLimits: { maxConcurrentDispatches: 20 },
      },
    ),
    buildYearbook: createTaskFunction(
      buildYearbookTask,
      (request) => buildYearbook(services, request),
      {
        memory: '2GiB',
        concurrency: 1,
        timeoutSeconds: 1800,
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 30 },
        rateLimits: { maxConcurrentDispatches: 4 },
      },
    ),
  };
}
