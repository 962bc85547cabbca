const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters, lone surrogates, bidi overrides, zero-width spaces and dictation placeholders. */
const UNPRINTABLE = /(?![\s\u0085])[\p{Cc}\p{Cs}]|[\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffc]/gu;
/** Any run of white space other than one plain space. */
const IRREGULAR_SPACE = /[\s\u0085]{2,}|[^\S ]|\u0085/g;

/** Returns `text` as one trimmed NFC line with single spaces. */
export function normalizeLine(text: string): string {
  return text.replace(UNPRINTABLE, '').replace(IRREGULAR_SPACE, ' ').normalize('NFC').trim();
}

/** Like `normalizeLine`, but keeps line breaks as `\n`, with at most one blank line in a row. */
export function normalizeText(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(normalizeLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
