import { createHash } from 'node:crypto';

/** Returns a short hash of the JSON of `value`, for the media key of a PDF that depends on it. */
export function getDigest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}
