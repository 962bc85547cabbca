import type { Language } from '../primitives';
import { isUsableWord, listWords, type Word } from './puzzleWords';

const ENGLISH_DETERMINER = /\b(?:the|an?|my|your|his|her|our|their) $/i;
/** Punctuation, the end of the sentence, or a word that cannot continue a noun phrase. */
const ENGLISH_PHRASE_END =
  /^(?:[.,;:!?]|$| (?:and|at|but|by|for|from|had|has|in|is|of|on|to|was|were|with)\b)/;

/** German words before a noun that is masculine or neuter, masculine, neuter, and feminine. */
const GERMAN_DETERMINERS = [
  /^(?:DEM|[AI]M|BEIM|VOM|ZUM|[MS]?EIN(?:EM)?)$/,
  /^(?:DEN|[MS]?EINEN)$/,
  /^(?:DAS|INS)$/,
  /^(?:DIE|ZUR|[MS]?EINER?)$/,
];

function isNoun(word: Word, sentence: string, language: Language): boolean {
  const textBefore = sentence.slice(0, word.index);
  const textAfter = sentence.slice(word.index + word.text.length);
  if (language === 'de') {
    return /^\p{Lu}\p{Ll}/u.test(word.text) && /\p{L} $/u.test(textBefore) && textAfter[0] !== '-';
  }
  return ENGLISH_DETERMINER.test(textBefore) && ENGLISH_PHRASE_END.test(textAfter);
}

/** Returns the words that are probably nouns, so that each option of a gap reads as plausible. */
export function listNouns(sentence: string, language: Language): Word[] {
  return listWords(sentence).filter(
    (word) => isUsableWord(word, language) && isNoun(word, sentence, language),
  );
}

/** Nouns with the same key can replace each other, so grammar alone rules out no option. */
export function getAgreementKey(sentence: string, noun: Word, language: Language): string {
  if (language === 'en') {
    return [/^[aeiou]/i, /[^s]s$/i, /^\p{Lu}/u].map((pattern) => pattern.test(noun.text)).join();
  }
  const previousWord = listWords(sentence.slice(0, noun.index)).at(-1)?.letters ?? '';
  const index = GERMAN_DETERMINERS.findIndex((pattern) => pattern.test(previousWord));
  // The ending tells most plurals from singulars.
  return [index === -1 ? previousWord : index, noun.text.endsWith('n')].join();
}
