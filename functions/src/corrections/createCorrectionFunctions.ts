import { correctPostContract } from '@inkfold/core/contracts/corrections';

import { REVISION_CALLABLE_OPTIONS, REVISION_QUEUE_OPTIONS } from '../removal/revisionOptions';
import type { FunctionServices } from '../services/FunctionServices';
import { createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { applyCorrection, applyCorrectionTask } from './applyCorrection';
import { correctPost } from './correctPost';

export function createCorrectionFunctions(services: FunctionServices) {
  return {
    correctPost: createCommand(
      correctPostContract,
      (call) => correctPost(services, call),
      REVISION_CALLABLE_OPTIONS,
    ),
    applyCorrection: createTaskFunction(
      applyCorrectionTask,
      (correction) => applyCorrection(services, correction),
      REVISION_QUEUE_OPTIONS,
    ),
  };
}
