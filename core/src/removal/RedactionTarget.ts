import { z } from 'zod/v4';

import { reportTargetTypeSchema } from '../documents/report';
import { idSchema } from '../primitives';

/** One item, or with type `author` everything by the user `id`. */
export const redactionTargetSchema = z.object({
  type: z.enum([...reportTargetTypeSchema.options, 'portrait', 'author']),
  id: idSchema,
  /** With type `author`: the user's events stay, and only lose their creator. */
  keepsEvents: z.boolean().optional(),
});
export type RedactionTarget = z.infer<typeof redactionTargetSchema>;
