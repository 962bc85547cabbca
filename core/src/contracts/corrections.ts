import { z } from 'zod/v4';

import { postChangeSchema } from '../corrections/PostChange';
import { LIMITS } from '../limits';
import { idSchema } from '../primitives';
import { MINUTE_MS } from '../time/durations';
import type { Contract } from './Contract';

/**
 * The author replaces texts of a printed post, for `LIMITS.correctionDays` and while it has no undecided
 * report. Idempotent: a request that changes nothing succeeds also after that.
 */
export const correctPostContract = {
  name: 'correctPost',
  request: z.object({
    circleId: idSchema,
    postId: idSchema,
    /** For `postId`, and for other posts of its picture story. */
    changes: z.array(postChangeSchema).min(1).max(LIMITS.postsPerMemberAndIssue),
  }),
  response: z.object({}),
  timeoutMs: 2 * MINUTE_MS,
} satisfies Contract;
