import { z } from 'zod/v4';

import { idSchema } from '../primitives';

/** `teams/{id}`. Only the server writes it. */
export const teamSchema = z.object({ id: idSchema, circleId: idSchema, name: z.string() });
export type Team = z.infer<typeof teamSchema>;
