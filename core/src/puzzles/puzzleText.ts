import type { Language } from '../primitives';

/** A `location` is the result of one of the first three formats. */
const ENGLISH_TEXT = {
  formatHeadlineLocation: (name: string) => `a headline by ${name}`,
  formatOpeningLocation: (name: string) => `an opening sentence by ${name}`,
  formatPostLocation: (name: string) => `a post by ${name}`,
  formatQuotation: (text: string) => `“${text}”`,
  formatAuthorQuotation: (name: string, text: string) => `${name}: “${text}”`,
  formatAnswerQuotation: (name: string, text: string) => `${name} answers: “${text}”`,
  formatHeadlineClue: (name: string, text: string) => `${name} reports: “${text}”`,
  anagramFormats: [
    (letters: string, location: string) => `Anagram of ${letters}, in ${location}`,
    (letters: string, location: string) => `Unscramble ${letters} for a word in ${location}`,
  ],
  formatInitialAnagram: (letters: string, initial: string) =>
    `Anagram of ${letters}, beginning with ${initial}`,
  formatOnlyWordClue: (location: string) => `The only word in ${location}`,
  formatFirstWordClue: (location: string) => `First word in ${location}`,
  formatLastWordClue: (location: string) => `Last word in ${location}`,
  formatFollowerClue: (word: string, location: string) => `Follows “${word}” in ${location}`,
  formatInitialClue: (initial: string, location: string) =>
    `Begins with ${initial}, in ${location}`,
  formatAuthorQuestion: (sentence: string) => `Who wrote this? “${sentence}”`,
  formatHeadlineAuthorQuestion: (headline: string) => `Who wrote “${headline}”?`,
  formatAnswerQuestion: (sentence: string) => `Who gave this answer? “${sentence}”`,
  formatSourceQuestion: (sentence: string) => `Which story says this? “${sentence}”`,
  formatWordQuestion: (name: string, sentence: string) =>
    `Which word did ${name} use? “${sentence}”`,
  formatNumberQuestion: (name: string, sentence: string) =>
    `Which number did ${name} give? “${sentence}”`,
};

const GERMAN_TEXT: typeof ENGLISH_TEXT = {
  formatHeadlineLocation: (name) => `einer Überschrift von ${name}`,
  formatOpeningLocation: (name) => `einem ersten Satz von ${name}`,
  formatPostLocation: (name) => `einem Beitrag von ${name}`,
  formatQuotation: (text) => `„${text}“`,
  formatAuthorQuotation: (name, text) => `${name}: „${text}“`,
  formatAnswerQuotation: (name, text) => `${name} antwortet: „${text}“`,
  formatHeadlineClue: (name, text) => `${name} meldet: „${text}“`,
  anagramFormats: [
    (letters, location) => `Anagramm von ${letters}, aus ${location}`,
    (letters, location) => `${letters}, richtig sortiert, steht in ${location}`,
  ],
  formatInitialAnagram: (letters, initial) => `Anagramm von ${letters}, beginnt mit ${initial}`,
  formatOnlyWordClue: (location) => `Einziges Wort in ${location}`,
  formatFirstWordClue: (location) => `Erstes Wort in ${location}`,
  formatLastWordClue: (location) => `Letztes Wort in ${location}`,
  formatFollowerClue: (word, location) => `Folgt auf „${word}“ in ${location}`,
  formatInitialClue: (initial, location) => `Beginnt mit ${initial}, in ${location}`,
  formatAuthorQuestion: (sentence) => `Wer schrieb das? „${sentence}“`,
  formatHeadlineAuthorQuestion: (headline) => `Wer schrieb „${headline}“?`,
  formatAnswerQuestion: (sentence) => `Wer gab diese Antwort? „${sentence}“`,
  formatSourceQuestion: (sentence) => `In welchem Beitrag steht das? „${sentence}“`,
  formatWordQuestion: (name, sentence) => `Welches Wort steht bei ${name}? „${sentence}“`,
  formatNumberQuestion: (name, sentence) => `Welche Zahl nennt ${name}? „${sentence}“`,
};

export type PuzzleText = typeof ENGLISH_TEXT;

export const PUZZLE_TEXT: Record<Language, PuzzleText> = { en: ENGLISH_TEXT, de: GERMAN_TEXT };
