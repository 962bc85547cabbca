import type { Language } from '../primitives';
import { ENGLISH_TEXT } from './english';
import { GERMAN_TEXT } from './german';

/** The paper's fixed texts and formats. Dates are `YYYY-MM-DD`. */
export type PaperText = typeof ENGLISH_TEXT;

const PAPER_TEXTS: Record<Language, PaperText> = { en: ENGLISH_TEXT, de: GERMAN_TEXT };

export function getPaperText(language: Language): PaperText {
  return PAPER_TEXTS[language];
}
