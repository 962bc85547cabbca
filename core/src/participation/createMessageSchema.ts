import { z } from 'zod/v4';

import { normalizeText } from '../composition/normalizeText';

/** Non-empty text that may have line breaks, normalized as it will be printed. */
export function createMessageSchema(maxLength: number) {
  return z.string().overwrite(normalizeText).min(1).max(maxLength);
}
