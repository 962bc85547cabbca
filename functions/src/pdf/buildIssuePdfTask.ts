import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

/** Builds the default PDF of a published issue ahead of the first export. */
export const buildIssuePdfTask = {
  name: 'buildIssuePdf',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;
