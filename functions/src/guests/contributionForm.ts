import { randomBytes } from 'node:crypto';

import { normalizeLine } from '@inkfold/core/composition/normalizeText';
import { AppError } from '@inkfold/core/errors';
import { LIMITS } from '@inkfold/core/limits';
import { createLineSchema, textSchema } from '@inkfold/core/primitives';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

const TOKEN_BYTE_COUNT = 16;
export const TOKEN_PATTERN = `[0-9a-f]{${TOKEN_BYTE_COUNT * 2}}`;

/** Each new form carries a token, so a repeated request addresses the same contribution. */
export function createGuestToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

/** Has no length limits, so that a refused form can be rendered again with its text. */
const formFieldsSchema = z.object({
  token: z.string().regex(new RegExp(`^${TOKEN_PATTERN}$`)),
  displayName: textSchema,
  kind: z.enum(['wish', 'memory']),
  // A form encodes each line break as CRLF.
  body: textSchema.overwrite((text) => text.replaceAll('\r\n', '\n').trim()),
  keptPhotoKeys: z.array(z.string()),
});
export type FormFields = z.infer<typeof formFieldsSchema>;

export interface ContributionForm extends FormFields {
  newPhotos: Buffer[];
}

export const guestNameSchema = createLineSchema(LIMITS.displayNameLength);

/** Returns null unless the request's body is a complete form. */
export async function parseContributionForm(request: Request): Promise<ContributionForm | null> {
  const headers = { 'Content-Type': request.get('Content-Type') ?? '' };
  const formData = await new Response(new Uint8Array(request.rawBody), { headers })
    .formData()
    .catch(() => null);
  if (!formData) return null;
  const { data: fields } = formFieldsSchema.safeParse({
    ...Object.fromEntries(formData),
    keptPhotoKeys: formData.getAll('keptPhotoKeys'),
  });
  if (!fields) return null;
  const files = formData.getAll('photos').filter((value) => typeof value !== 'string');
  const newPhotos = await Promise.all(
    files.map(async (file) => Buffer.from(await file.arrayBuffer())),
  );
  return { ...fields, newPhotos };
}

/** Returns why the form's text cannot be saved, or null if it can. */
export function getFormError({ displayName, body, keptPhotoKeys, newPhotos }: ContributionForm) {
  if (!guestNameSchema.safeParse(displayName).success) return 'nameInvalid';
  if (body.length > LIMITS.bodyLength) return 'bodyTooLong';
  const hasPhoto = keptPhotoKeys.length + newPhotos.length > 0;
  return hasPhoto || normalizeLine(body) !== '' ? null : 'bodyMissing';
}

export function assertPhotoLimits({ keptPhotoKeys, newPhotos }: ContributionForm): void {
  const photoCount = keptPhotoKeys.length + newPhotos.length;
  if (photoCount > LIMITS.photosPerPost) {
    throw new AppError('photoLimit', `photoCount ${photoCount} exceeds ${LIMITS.photosPerPost}`);
  }
  if (newPhotos.some(({ length }) => length > LIMITS.uploadBytes)) {
    throw new AppError('photoTooLarge', `A photo exceeds ${LIMITS.uploadBytes} bytes`);
  }
}
