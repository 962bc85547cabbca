import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

/** Deletes every document and stored object of a circle, including `circles/{circleId}` itself. */
export const deleteCircleTask = {
  name: 'deleteCircleData',
  payload: z.object({ circleId: idSchema }),
} satisfies TaskContract;
