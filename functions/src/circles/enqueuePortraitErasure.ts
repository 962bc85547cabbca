import type { Membership } from '@inkfold/core/documents/membership';
import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import type { FunctionServices } from '../services/FunctionServices';
import type { TaskContract } from '../services/TaskQueue';

export const erasePortraitTask = {
  name: 'erasePortrait',
  payload: z.object({ circleId: idSchema, userId: idSchema, key: idSchema }),
} satisfies TaskContract;

/** Call it before the commit that takes the portrait from `membership`. The task retries until then. */
export async function enqueuePortraitErasure(
  { taskQueue }: FunctionServices,
  { circleId, userId, portrait }: Membership,
): Promise<void> {
  if (portrait) await taskQueue.enqueue(erasePortraitTask, { circleId, userId, key: portrait.key });
}
