import type { Language } from '../primitives';
import { isUsableWord, normalizeLetters } from './puzzleWords';

export interface Noun {
  text: string;
  /** Nouns with the same key can replace each other, so grammar alone rules out no option. */
  agreementKey: string;
}

/** Each pattern captures the word before a noun, and the noun. */
const NOUN_PATTERNS: Record<Language, RegExp> = {
  // After a determiner; before punctuation, the end, or a word that cannot continue a noun phrase.
  en: /\b(the|an?|my|your|his|her|our|their) ([^ .,;:!?]+)(?=[.,;:!?]|$| (?:and|at|but|by|for|from|had|has|in|is|of|on|to|was|were|with)\b)/gi,
  // Capitalized, after another word, and not the first part of a hyphenated compound.
  de: /(\p{L}+) (?=(\p{Lu}\p{Ll}+)(?![\p{L}\d-]))/gu,
};

/** German words before a noun that is masculine or neuter, masculine, neuter, and feminine. */
const GERMAN_DETERMINERS = [
  /^(?:DEM|[AI]M|BEIM|VOM|ZUM|[MS]?EIN(?:EM)?)$/,
  /^(?:DEN|[MS]?EINEN)$/,
  /^(?:DAS|INS)$/,
  /^(?:DIE|ZUR|[MS]?EINER?)$/,
];

function getEnglishAgreementKey(noun: string): string {
  const isCapitalized = noun[0] !== noun[0]?.toLowerCase();
  return `${/^[aeiou]/i.test(noun)},${/[^s]s$/i.test(noun)},${isCapitalized}`;
}

function getGermanAgreementKey(noun: string, previousWord: string): string {
  const letters = normalizeLetters(previousWord);
  const index = GERMAN_DETERMINERS.findIndex((pattern) => pattern.test(letters));
  // The ending tells most plurals from singulars.
  return `${index === -1 ? letters : index},${noun.endsWith('n')}`;
}

/** Returns the words that are probably nouns, so that each option of a gap reads as plausible. */
export function listNouns(sentence: string, language: Language): Noun[] {
  const getAgreementKey = language === 'de' ? getGermanAgreementKey : getEnglishAgreementKey;
  const nouns: Noun[] = [];
  for (const { 1: previousWord = '', 2: text = '' } of sentence.matchAll(NOUN_PATTERNS[language])) {
    if (!isUsableWord({ text, letters: normalizeLetters(text) }, language)) continue;
    nouns.push({ text, agreementKey: getAgreementKey(text, previousWord) });
  }
  return nouns;
}
