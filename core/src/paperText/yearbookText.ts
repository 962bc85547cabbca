import dayjs from 'dayjs';

import type { Language } from '../primitives';
import { createCountFormat } from './formats';

function createMonthFormats(language: Language, dayAndMonth: string) {
  const createFormat = (pattern: string) => (date: string) =>
    dayjs(date).locale(language).format(pattern);
  return {
    formatMonth: createFormat('MMMM'),
    formatShortMonth: createFormat('MMM'),
    formatDayAndMonth: createFormat(dayAndMonth),
    formatNumber: (count: number) => count.toLocaleString(language),
  };
}

const ENGLISH_TEXT = {
  ...createMonthFormats('en', 'D MMMM'),
  /** From Monday. */
  weekdayInitials: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
  contents: 'Contents',
  recipes: 'Recipes',
  questions: 'Questions and answers',
  people: 'Index of people',
  peopleNote: 'The pages with each person’s stories, letters and answers',
  numbers: 'The year in numbers',
  storiesByMonth: 'Stories, month by month',
  owner: 'This book belongs to',
  letterLabels: ['Letter', 'Letters'],
  /** The singular and the plural under each figure. */
  countLabels: {
    issues: ['issue', 'issues'],
    stories: ['story', 'stories'],
    matches: ['match', 'matches'],
    photos: ['picture', 'pictures'],
    people: ['person wrote', 'people wrote'],
    words: ['word', 'words'],
    hearts: ['heart', 'hearts'],
    letters: ['letter', 'letters'],
    answers: ['answer', 'answers'],
    recipes: ['recipe', 'recipes'],
  },
  formatRecipeCount: createCountFormat('recipe', 'recipes'),
  formatAnswerCount: createCountFormat('answer', 'answers'),
  formatIssueRange: (first: number, last: number): string =>
    first === last ? `No. ${first}` : `Nos. ${first}–${last}`,
  formatPeriod: (first: string, last: string): string =>
    first === last ? `As published on ${first}` : `As published from ${first} to ${last}`,
};

export type YearbookText = typeof ENGLISH_TEXT;

const GERMAN_TEXT: YearbookText = {
  ...createMonthFormats('de', 'D. MMMM'),
  weekdayInitials: ['M', 'D', 'M', 'D', 'F', 'S', 'S'],
  contents: 'Inhalt',
  recipes: 'Rezepte',
  questions: 'Fragen und Antworten',
  people: 'Personenregister',
  peopleNote: 'Die Seiten mit den Beiträgen, Leserbriefen und Antworten jeder Person',
  numbers: 'Das Jahr in Zahlen',
  storiesByMonth: 'Beiträge, Monat für Monat',
  owner: 'Dieses Buch gehört',
  letterLabels: ['Leserbrief', 'Leserbriefe'],
  countLabels: {
    issues: ['Ausgabe', 'Ausgaben'],
    stories: ['Beitrag', 'Beiträge'],
    matches: ['Spiel', 'Spiele'],
    photos: ['Bild', 'Bilder'],
    people: ['Person schrieb', 'Personen schrieben'],
    words: ['Wort', 'Wörter'],
    hearts: ['Herz', 'Herzen'],
    letters: ['Leserbrief', 'Leserbriefe'],
    answers: ['Antwort', 'Antworten'],
    recipes: ['Rezept', 'Rezepte'],
  },
  formatRecipeCount: createCountFormat('Rezept', 'Rezepte'),
  formatAnswerCount: createCountFormat('Antwort', 'Antworten'),
  formatIssueRange: (first, last) => (first === last ? `Nr. ${first}` : `Nr. ${first}–${last}`),
  formatPeriod: (first, last) =>
    first === last ? `Erschienen am ${first}` : `Erschienen vom ${first} bis zum ${last}`,
};

/** The yearbook's own fixed texts. They are apart from `PaperText`, because no phone needs them. */
export function getYearbookText(language: Language): YearbookText {
  return { en: ENGLISH_TEXT, de: GERMAN_TEXT }[language];
}

/** `labels` are a singular and a plural. */
export function selectLabel(labels: readonly string[], count: number): string {
  return labels[count === 1 ? 0 : 1] ?? '';
}
