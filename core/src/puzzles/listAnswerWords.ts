import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { zip } from 'es-toolkit/array/zip';

import type { Language } from '../primitives';
import type { Random } from '../random';
import { startsWithLowerCase } from '../text/words';
import { findDefinition } from './definitions/findDefinition';
import { indexSentences, type SentenceIndex, type SourceSentence } from './indexSentences';
import type { AnswerWord } from './findClueOption';
import type { PuzzleSource } from './puzzleSources';
import { getStem, listUsableWords, type Word } from './puzzleWords';
import type { GridWord } from './searchGrid';

/** Tests whether `word` is spelled correctly. */
export type SpellChecker = (word: string, language: Language) => boolean;

type Candidate = AnswerWord & GridWord;

const MAX_CANDIDATE_COUNT = 36;
/** What makes a word a good answer, in the unit of a grid's score. */
const VALUES = { definition: 2, sentence: 2, weeklyAnswer: 3, inflectedForm: -4, jitter: 0.5 };
/** Several answers from one title block each other's best clues, so each after the second loses this. */
const FURTHER_WORD_COST = 3;

/** Verb forms, adverbs and German genitives make dull answers. German nouns are capitalized. */
function isInflectedForm({ text, letters }: Word, language: Language): boolean {
  if (language === 'en') return /[^E]ED$|..ING$|LY$/.test(letters);
  return startsWithLowerCase(text) || /[aio]s$/.test(text);
}

/** A story, and the distinct words of its title that can be answers. */
export interface Title {
  source: PuzzleSource;
  words: Word[];
}

export function listTitles(
  storySources: PuzzleSource[],
  isSpelledCorrectly: SpellChecker,
): Title[] {
  return storySources.map((source) => {
    const { title, language } = source;
    const words = listUsableWords(title, language).filter(({ text }) =>
      isSpelledCorrectly(text, language),
    );
    return { source, words: uniqBy(words, ({ letters }) => letters) };
  });
}

export function listDistinctWords(titles: Title[]): string[] {
  return uniq(titles.flatMap(({ words }) => words.map(({ letters }) => letters)));
}

/** A headless post repeats its title among its sentences, which is no second use of a word. */
function isBodySentence({ text, source }: SourceSentence): boolean {
  return source.reference.type === 'post' && text !== source.title;
}

function isWeeklyAnswer({ source }: SourceSentence): boolean {
  return source.reference.type === 'answer';
}

function getWordValue(word: Word, language: Language, sentences: SourceSentence[]): number {
  const isDefined = findDefinition(word.letters, language) !== undefined;
  return (
    (isDefined ? VALUES.definition : 0) +
    (sentences.some(isBodySentence) ? VALUES.sentence : 0) +
    (sentences.some(isWeeklyAnswer) ? VALUES.weeklyAnswer : 0) +
    (!isDefined && isInflectedForm(word, language) ? VALUES.inflectedForm : 0)
  );
}

/** Returns the words of `title` by falling value. */
function rankWords({ source, words }: Title, index: SentenceIndex, getRandom: Random): Candidate[] {
  const candidates = words.map((word) => {
    const sentences = index.get(word.letters) ?? [];
    const value = getWordValue(word, source.language, sentences) + getRandom() * VALUES.jitter;
    return { answer: word.letters, value, sentences, source, postId: source.reference.id };
  });
  candidates.sort((first, second) => second.value - first.value);
  candidates.forEach((candidate, rank) => {
    candidate.value -= Math.max(0, rank - 1) * FURTHER_WORD_COST;
  });
  return candidates;
}

/**
 * Returns the candidates for a grid: each story's best word, then each one's second best, and so
 * on. Of two words that would give each other away (PLUM, PLUMS), only the first is kept.
 */
export function listAnswerWords(
  titles: Title[],
  answerSources: PuzzleSource[],
  getRandom: Random,
): Candidate[] {
  const sources = [...titles.map(({ source }) => source), ...answerSources];
  const index = indexSentences(sources, listDistinctWords(titles));
  const rankings = titles.map((title) => rankWords(title, index, getRandom));
  const words: Candidate[] = [];
  const stems: string[] = [];
  for (const word of compact(zip(...rankings).flat())) {
    if (words.length === MAX_CANDIDATE_COUNT) break;
    const stem = getStem(word.answer);
    const isRelated =
      stems.some((other) => word.answer.includes(other)) ||
      words.some(({ answer }) => answer.includes(stem));
    if (isRelated) continue;
    words.push(word);
    stems.push(stem);
  }
  return words;
}
