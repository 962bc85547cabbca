import type { Language } from '../primitives';
import { isUsableWord, listWords, type Word } from './puzzleWords';

const ENGLISH_DETERMINER = /\b(?:the|an?|my|your|his|her|our|their) $/i;
/** Punctuation, the end of the sentence, or a word that cannot continue a noun phrase. */
const ENGLISH_PHRASE_END =
  /^(?:[.,;:!?]|$| (?:and|at|but|by|for|from|had|has|in|is|of|on|to|was|were|with)\b)/;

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
