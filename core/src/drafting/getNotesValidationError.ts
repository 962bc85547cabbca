import { normalizeLine } from '../composition/normalizeText';
import { LIMITS } from '../limits';
import type { ArticleText } from './parseAiDraft';

/** Notes below this word count hold too few facts, so the model would invent some. */
const MIN_WORD_COUNT = 3;

export type NotesValidationError = 'tooShort' | 'tooLong';

export function getNotesValidationError({
  headline,
  body,
}: ArticleText): NotesValidationError | null {
  const text = normalizeLine(`${headline} ${body}`);
  if (text.split(' ').length < MIN_WORD_COUNT) return 'tooShort';
  return text.length > LIMITS.headlineLength + 1 + LIMITS.bodyLength ? 'tooLong' : null;
}
