import { z } from 'zod/v4';

import { idSchema, instantSchema } from '../primitives';

/** `photos/{key}`: the server's record of an upload. Clients cannot read it. */
export const photoRecordSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  ownerId: idSchema,
  /** Null for a circle's logo or cover photo, and for a portrait. */
  postId: idSchema.nullable(),
  isPortrait: z.boolean().optional(),
  width: z.number(),
  height: z.number(),
  /** When `cleanUpPhotos` next checks that the photo is in use. Absent once it is printed. */
  nextCheckAt: instantSchema.optional(),
  createdAt: instantSchema,
});
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
