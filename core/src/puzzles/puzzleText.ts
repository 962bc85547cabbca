import type { Language } from '../primitives';

interface PuzzleText {
  formatHeadlineClue(headline: string): string;
  formatOneWordClue(authorName: string): string;
  formatAuthorQuestion(headline: string): string;
  formatSourceQuestion(sentence: string): string;
  formatWordQuestion(headline: string, sentence: string): string;
  formatNumberQuestion(headline: string, sentence: string): string;
}

export const PUZZLE_TEXT: Record<Language, PuzzleText> = {
  en: {
    formatHeadlineClue: (headline) => `Headline: “${headline}”`,
    formatOneWordClue: (authorName) => `A one-word headline by ${authorName}`,
    formatAuthorQuestion: (headline) => `Who wrote “${headline}”?`,
    formatSourceQuestion: (sentence) => `Which story says this? “${sentence}”`,
    formatWordQuestion: (headline, sentence) =>
      `Which word is missing from “${headline}”? “${sentence}”`,
    formatNumberQuestion: (headline, sentence) =>
      `Which number is missing from “${headline}”? “${sentence}”`,
  },
  de: {
    formatHeadlineClue: (headline) => `Schlagzeile: „${headline}“`,
    formatOneWordClue: (authorName) => `Ein-Wort-Schlagzeile von ${authorName}`,
    formatAuthorQuestion: (headline) => `Wer hat „${headline}“ geschrieben?`,
    formatSourceQuestion: (sentence) => `In welchem Beitrag steht das? „${sentence}“`,
    formatWordQuestion: (headline, sentence) =>
      `Welches Wort fehlt in „${headline}“? „${sentence}“`,
    formatNumberQuestion: (headline, sentence) =>
      `Welche Zahl fehlt in „${headline}“? „${sentence}“`,
  },
};
