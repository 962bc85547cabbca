import { removePortraitContract, setPortraitContract } from '@inkfold/core/contracts/portraits';

import { erasePortraitTask } from '../circles/enqueuePortraitErasure';
import { UPLOAD_OPTIONS } from '../media/uploadPhoto';
import { REVISION_QUEUE_OPTIONS } from '../removal/revisionOptions';
import type { FunctionServices } from '../services/FunctionServices';
import { createCommand } from '../shared/createCallable';
import { createTaskFunction } from '../shared/createTaskFunction';
import { erasePortrait } from './erasePortrait';
import { removePortrait, setPortrait } from './setPortrait';

export function createPortraitFunctions(services: FunctionServices) {
  return {
    setPortrait: createCommand(
      setPortraitContract,
      (call) => setPortrait(services, call),
      UPLOAD_OPTIONS,
    ),
    removePortrait: createCommand(removePortraitContract, (call) => removePortrait(services, call)),
    erasePortrait: createTaskFunction(
      erasePortraitTask,
      (erasure) => erasePortrait(services, erasure),
      REVISION_QUEUE_OPTIONS,
    ),
  };
}
