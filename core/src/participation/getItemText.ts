import { getPaperText } from '../paperText/getPaperText';
import { formatMatchTitle } from '../paperText/matchFormats';
import { findMatchResult } from '../posts/matchResult';
import type { Language } from '../primitives';
import { repeatsOpening } from '../text/repeatsOpening';
import type { PrintedItem } from './findPrintedItem';

/**
 * Returns what the author of `item` wrote, for the clipboard. It is the text as typed, so that a
 * messenger shows its emphasis again and a spreadsheet takes its table.
 */
export function getItemText(item: PrintedItem, language: Language): string {
  if (item.type !== 'post') return item.text.trim();
  const { headline, ingredients, body, captions } = item;
  const result = findMatchResult(item);
  const resultText = result ? formatMatchTitle(result, getPaperText(language)) : '';
  return [
    resultText,
    repeatsOpening(headline, body) ? '' : headline,
    ingredients,
    body,
    ...captions,
  ]
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .join('\n\n');
}
