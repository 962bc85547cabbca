import { z } from 'zod/v4';

import { normalizeLine, normalizeText } from '../composition/normalizeText';
import { LIMITS } from '../limits';

const MARKDOWN_MARKERS = /\*\*|^#+ /gm;
const THOUSANDS_SEPARATOR = /(\d)[.,](?=\d{3}\b)/g;

/** A member's notes, or the draft that a model has written from them. */
export interface ArticleText {
  headline: string;
  body: string;
}

function removeMarkdown(text: string): string {
  return text.replace(MARKDOWN_MARKERS, '');
}

const aiDraftSchema = z.object({
  headline: z
    .string()
    .overwrite((text) => normalizeLine(removeMarkdown(text)))
    .min(1)
    .max(LIMITS.headlineLength),
  body: z
    .string()
    .overwrite((text) => normalizeText(removeMarkdown(text)))
    .min(1)
    .max(LIMITS.bodyLength),
});

function listNumbers({ headline, body }: ArticleText): number[] {
  const text = `${headline}\n${body}`.replace(THOUSANDS_SEPARATOR, '$1');
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** Returns null if `response` is malformed, exceeds a limit, or has a number that `notes` lacks. */
export function parseAiDraft(response: unknown, notes: ArticleText): ArticleText | null {
  const aiDraft = aiDraftSchema.safeParse(response).data;
  if (!aiDraft) return null;
  const knownNumbers = new Set(listNumbers(notes));
  return listNumbers(aiDraft).every((number) => knownNumbers.has(number)) ? aiDraft : null;
}
