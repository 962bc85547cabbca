import { uniq } from 'es-toolkit/array/uniq';

/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul, in which a word can start at any character. */
const UNSPACED_RANGES =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f';
const UNSPACED = new RegExp(`[${UNSPACED_RANGES}]`);
const SCRIPT_RUN = new RegExp(`[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`, 'g');
/** An emoji, or letters and digits with the apostrophes, hyphens and soft hyphens between them. */
const WORD =
  /\p{Extended_Pictographic}|[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|['’‘`´\u00ad\u2010\u2011-](?=[\p{L}\p{N}]))*/gu;
const APOSTROPHE = /['’‘`´ʼ]/g;
const HYPHEN = /[\u2010\u2011-]/g;
const POSSESSIVE = /['’‘`´ʼ]s$/i;
const PLAIN_WORD = /^[a-z\d]+$/i;
/** Accents, Hebrew and Arabic vowel signs, and the soft hyphen. Other marks spell a different word. */
const IGNORED_MARK = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u00ad/g;
const UMLAUT = /([aou])\u0308/g;
/** The letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export interface Word {
  text: string;
  offset: number;
}

export function isUnspaced(word: string): boolean {
  return UNSPACED.test(word);
}

/** Splits at spaces, at punctuation, and where a script without spaces starts or ends. */
export function listWords(text: string): Word[] {
  return [...text.matchAll(SCRIPT_RUN)].flatMap((run) =>
    Array.from(run[0].matchAll(WORD), (word) => ({
      text: word[0],
      offset: run.index + word.index,
    })),
  );
}

function removeAccents(decomposed: string): string {
  return decomposed
    .replace(IGNORED_MARK, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** Returns `text` in lower case and without accents. An umlaut gives a second spelling: `muller`, `mueller`. */
export function listSpellings(text: string): string[] {
  if (PLAIN_WORD.test(text)) return [text.toLowerCase()];
  const decomposed = text.replace(APOSTROPHE, '').normalize('NFKD').toLowerCase();
  return uniq([decomposed, decomposed.replace(UMLAUT, '$1e')]).map(removeAccents);
}

/** Returns the terms under which a word is indexed. `O’Brien` gives `obrien`, `o` and `brien`. */
export function listWordTerms(word: string): string[] {
  if (PLAIN_WORD.test(word)) return listSpellings(word);
  const parts = word.replace(APOSTROPHE, '-').split(HYPHEN);
  return uniq(uniq([parts.join(''), ...parts]).flatMap(listSpellings)).filter(Boolean);
}

/**
 * Returns the spellings of each word, of which a document must match one. `Grandma’s` counts as
 * `Grandma`, and `e-mail` as two words that `email` also matches.
 */
export function parseQuery(query: string): string[][] {
  return listWords(query)
    .flatMap(({ text }) => {
      const parts = text.replace(POSSESSIVE, '').split(HYPHEN);
      return parts.map((part) =>
        uniq([part, parts.join('')].flatMap(listSpellings)).filter(Boolean),
      );
    })
    .filter((spellings) => spellings.length > 0);
}
