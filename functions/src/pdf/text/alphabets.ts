import { escapeRegExp } from 'es-toolkit';

function addCapitals(letters: string): string {
  return letters + letters.toUpperCase();
}

/** Every alphabet has these, so that its sentences need no change of font. */
const SEPARATORS = ' ,.-';

/** The characters of each paper font's generated subsets. After a change, run `npm run fonts`. */
export const ALPHABETS = {
  // English and German, and the accents that are frequent in names and loanwords.
  latin:
    `${SEPARATORS}0123456789!"#$%&'()*+/:;=?@_\u00a0£€°·•×½‐–—‘’‚“”„«»…` +
    addCapitals('abcdefghijklmnopqrstuvwxyzäöüßáàâãçćčéèëğíıłñóøşšúž'),
  greek: SEPARATORS + addCapitals('αβγδεζηθικλμνξοπρσςτυφχψωάέήίόύώ'),
  cyrillic: SEPARATORS + addCapitals('абвгдеёжзийклмнопрстуфхцчшщъыьэюяєії'),
};

export type AlphabetName = keyof typeof ALPHABETS;

/** A part of a run that one font subset sets. */
export interface TextRange {
  start: number;
  end: number;
  /** Null for characters that are in no alphabet. */
  alphabetName: AlphabetName | null;
}

function escapeCharacterClass(characters: string): string {
  return escapeRegExp(characters).replaceAll('-', '\\-');
}

const LATIN = escapeCharacterClass(ALPHABETS.latin);
const GREEK = escapeCharacterClass(ALPHABETS.greek);
const CYRILLIC = escapeCharacterClass(ALPHABETS.cyrillic);
const NON_LATIN_CHARACTER = new RegExp(`[^${LATIN}]`);
const RANGE = new RegExp(
  `([${LATIN}]+)|([${GREEK}]+)|([${CYRILLIC}]+)|[^${LATIN}${GREEK}${CYRILLIC}]+`,
  'g',
);

function getAlphabetName([, latin, greek, cyrillic]: RegExpExecArray): AlphabetName | null {
  if (latin) return 'latin';
  if (greek) return 'greek';
  return cyrillic ? 'cyrillic' : null;
}

export function splitByAlphabet(text: string): TextRange[] {
  if (!NON_LATIN_CHARACTER.test(text))
    return [{ start: 0, end: text.length, alphabetName: 'latin' }];
  return Array.from(text.matchAll(RANGE), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    alphabetName: getAlphabetName(match),
  }));
}
