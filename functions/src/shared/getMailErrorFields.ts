import { z } from 'zod';

const mailErrorSchema = z
  .object({ code: z.string().optional(), responseCode: z.number().optional() })
  .catch({});

/** Returns the loggable fields of a mail error. Its message can quote the recipient's address. */
export function getMailErrorFields(error: unknown): z.infer<typeof mailErrorSchema> {
  return mailErrorSchema.parse(error);
}
