import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

/** Deletes every document and stored object of a circle that has a `deletedCircles` tombstone. */
export const deleteCircleTask = {
  name: 'deleteCircleData',
  payload: z.object({ circleId: idSchema }),
} satisfies TaskContract;
