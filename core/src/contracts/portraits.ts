import { z } from 'zod/v4';

import { LIMITS } from '../limits';
import { idSchema } from '../primitives';
import { MINUTE_MS } from '../time/durations';
import type { Contract } from './Contract';

/** Sets the caller's portrait in each circle. A task takes the earlier one out of its issues. */
export const setPortraitContract = {
  name: 'setPortrait',
  request: z.object({
    circleIds: z.array(idSchema).min(1).max(LIMITS.circlesPerUser),
    base64: z.string(),
  }),
  response: z.object({}),
  timeoutMs: 2 * MINUTE_MS,
} satisfies Contract;

/** A member removes their own portrait; an editor removes any. Idempotent. */
export const removePortraitContract = {
  name: 'removePortrait',
  request: z.object({ circleId: idSchema, memberId: idSchema }),
  response: z.object({}),
} satisfies Contract;
