import type { Language } from '../primitives';
import { ENGLISH_TEXT } from './english';
import { GERMAN_TEXT } from './german';
import { ENGLISH_MULTIWEEK_TEXT, GERMAN_MULTIWEEK_TEXT } from './multiweekTexts';

/** The paper's fixed texts and formats. Dates are `YYYY-MM-DD`. */
export type PaperText = typeof ENGLISH_TEXT;

const PAPER_TEXTS: Record<Language, PaperText> = { en: ENGLISH_TEXT, de: GERMAN_TEXT };
const MULTIWEEK_TEXTS: Record<Language, PaperText> = {
  en: ENGLISH_MULTIWEEK_TEXT,
  de: GERMAN_MULTIWEEK_TEXT,
};

/** Pass the issue's `intervalWeekCount` wherever a text that names a week can print. */
export function getPaperText(language: Language, intervalWeekCount = 1): PaperText {
  return (intervalWeekCount > 1 ? MULTIWEEK_TEXTS : PAPER_TEXTS)[language];
}
