import { idSchema } from '@inkfold/core/primitives';
import { z } from 'zod';

import type { TaskContract } from '../services/TaskQueue';

export const publishIssueTask = {
  name: 'publishIssue',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;

export const remindMembersTask = {
  name: 'remindMembers',
  payload: z.object({ issueId: idSchema }),
} satisfies TaskContract;
