import { z } from 'zod/v4';

import { idSchema } from '../primitives';
import type { Contract } from './Contract';

const issueProgressSchema = z.object({
  /** A picture story counts as one. */
  storyCount: z.number(),
  authorCount: z.number(),
  /** `authorCount` is a lower bound, because the exact number could identify the authors. */
  isAuthorCountCapped: z.boolean(),
});
export type IssueProgress = z.infer<typeof issueProgressSchema>;

/**
 * Counts the submitted posts of the open issue. `progress` is null if `canShowProgress` is false.
 * Errors: invalidInput (special edition).
 */
export const getIssueProgressContract = {
  name: 'getIssueProgress',
  request: z.object({ circleId: idSchema }),
  response: z.object({ progress: issueProgressSchema.nullable() }),
} satisfies Contract;

/**
 * Pushes a reminder to the other members who have sent nothing. Later calls for the same issue have
 * no effect. Errors: editorRequired, publicationInProgress, invalidInput (special edition).
 */
export const nudgeMembersContract = {
  name: 'nudgeMembers',
  request: z.object({ circleId: idSchema }),
  response: z.object({}),
} satisfies Contract;
