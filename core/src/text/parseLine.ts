import { normalizeLine } from '../composition/normalizeText';
import type { TextLanguage } from './detectLanguage';
import { findEmphasis } from './findEmphasis';
import { findLinks } from './findLinks';
import { curlQuotes, replaceDashes } from './punctuation';
import { replaceStyledLetters } from './replaceStyledLetters';
import type { RichText, TextSpan } from './RichText';

type Format = Omit<TextSpan, 'start' | 'end'>;

/** From `index` on, `format` applies. The `markerLength` characters at `index` do not print. */
interface FormatChange {
  index: number;
  markerLength: number;
  format: Format;
}

/** What links, emphasis, dashes, ellipses and straight quotes have. Many lines have none of it. */
const TYPED_MARK = /[*_"'´`-]|\.\S|:\/\//;

/** Overwrites each link with letters, so that no rule reads its characters as markup or quotes. */
function maskLinks(text: string, links: TextSpan[]): string {
  if (links.length === 0) return text;
  const parts = links.map(
    ({ start, end }, index) =>
      text.slice(links[index - 1]?.end ?? 0, start) + 'x'.repeat(end - start),
  );
  return parts.join('') + text.slice(links.at(-1)?.end ?? 0);
}

function listFormatChanges(line: string): FormatChange[] {
  const links = findLinks(line);
  const emphasisChanges = findEmphasis(maskLinks(line, links)).flatMap(
    ({ style, start, end, markerLength }) => [
      { index: start, markerLength, format: { [style]: true } },
      { index: end - markerLength, markerLength, format: { [style]: undefined } },
    ],
  );
  const linkChanges = links.flatMap(({ start, end, url }) => [
    { index: start, markerLength: 0, format: { url } },
    { index: end, markerLength: 0, format: { url: undefined } },
  ]);
  return [...linkChanges, ...emphasisChanges].sort((first, second) => first.index - second.index);
}

/** Removes the emphasis markers, and replaces the dashes outside links. */
function applyFormats(line: string, language: TextLanguage): RichText {
  const lastChange = { index: line.length, markerLength: 0, format: {} };
  const spans: TextSpan[] = [];
  let text = '';
  let format: Format = {};
  let offset = 0;
  for (const change of [...listFormatChanges(line), lastChange]) {
    const part = line.slice(offset, change.index);
    const start = text.length;
    text += format.url ? part : replaceDashes(part, language);
    if (part !== '' && Object.values(format).some(Boolean)) {
      spans.push({ start, end: text.length, ...format });
    }
    format = { ...format, ...change.format };
    offset = change.index + change.markerLength;
  }
  return { text, spans };
}

/** Converts typed text to one printed line, with its emphasis, links, quotes and dashes. */
export function parseLine(line: string, language: TextLanguage): RichText {
  const normalizedLine = normalizeLine(replaceStyledLetters(line));
  if (!TYPED_MARK.test(normalizedLine)) return { text: normalizedLine, spans: [] };
  const { text, spans } = applyFormats(normalizedLine, language);
  const links = spans.filter(({ url }) => url);
  const curledText = curlQuotes(maskLinks(text, links), language);
  const parts = links.map(
    ({ start, end }, index) =>
      curledText.slice(links[index - 1]?.end ?? 0, start) + text.slice(start, end),
  );
  return { text: parts.join('') + curledText.slice(links.at(-1)?.end ?? 0), spans };
}
