import { sortBy, uniqBy } from 'es-toolkit';

import type { Language } from '../primitives';
import type { Random } from '../random';
import { findDefinition } from './definitions/findDefinition';
import type { AnswerWord } from './listClueOptions';
import type { PuzzleSource } from './puzzleSources';
import { createRevealTest, listUsableWords, listWords, type Word } from './puzzleWords';
import type { GridWord } from './searchGrid';

/** Tests whether `word` is spelled correctly. */
export type SpellChecker = (word: string, language: Language) => boolean;

const MAX_CANDIDATE_COUNT = 36;
/** What makes a word a good answer, in the unit of a grid's score. */
const VALUES = { definition: 2, sentence: 2, weeklyAnswer: 3, inflectedForm: -4, jitter: 0.5 };
/** Several answers from one title block each other's best clues, so each after the second loses this. */
const FURTHER_WORD_COST = 3;

/** Verb forms, adverbs and German genitives make dull answers. German nouns are capitalized. */
function isInflectedForm({ text, letters }: Word, language: Language): boolean {
  return language === 'de' ? /^\p{Ll}|[aio]s$/u.test(text) : /[^E]ED$|..ING$|LY$/.test(letters);
}

/** A headless post repeats its title among its sentences, which is no second use of a word. */
function createBodyWordSet(sources: PuzzleSource[]): Set<string> {
  const sentences = sources.flatMap(({ title, sentences }) =>
    sentences.filter((sentence) => sentence !== title),
  );
  return new Set(sentences.flatMap(listWords).map(({ letters }) => letters));
}

function listTitleWords(
  { title, language }: PuzzleSource,
  isSpelledCorrectly: SpellChecker,
): Word[] {
  return listUsableWords(title, language).filter(({ text }) => isSpelledCorrectly(text, language));
}

export function countUsableWords(
  storySources: PuzzleSource[],
  isSpelledCorrectly: SpellChecker,
): number {
  const words = storySources.flatMap((source) => listTitleWords(source, isSpelledCorrectly));
  return new Set(words.map(({ letters }) => letters)).size;
}

/**
 * Returns the candidates for a grid: each story's best word, then each one's second best, and so
 * on. Of two words that would give each other away (PLUM, PLUMS), only the first is kept.
 */
export function listAnswerWords(
  storySources: PuzzleSource[],
  answerSources: PuzzleSource[],
  isSpelledCorrectly: SpellChecker,
  getRandom: Random,
): (AnswerWord & GridWord)[] {
  const bodyWords = createBodyWordSet(storySources);
  const weeklyWords = createBodyWordSet(answerSources);

  function getValue(word: Word, language: Language): number {
    const isDefined = findDefinition(word.letters, language) !== undefined;
    return (
      (isDefined ? VALUES.definition : 0) +
      (bodyWords.has(word.letters) ? VALUES.sentence : 0) +
      (weeklyWords.has(word.letters) ? VALUES.weeklyAnswer : 0) +
      (!isDefined && isInflectedForm(word, language) ? VALUES.inflectedForm : 0) +
      getRandom() * VALUES.jitter
    );
  }

  const rankedWords = storySources.flatMap((source) =>
    uniqBy(listTitleWords(source, isSpelledCorrectly), ({ letters }) => letters)
      .map((word) => ({ answer: word.letters, value: getValue(word, source.language) }))
      .sort((first, second) => second.value - first.value)
      .map(({ answer, value }, rank) => ({
        answer,
        value: value - Math.max(0, rank - 1) * FURTHER_WORD_COST,
        rank,
        source,
        postId: source.reference.id,
      })),
  );
  const words: (AnswerWord & GridWord)[] = [];
  for (const word of sortBy(rankedWords, ['rank'])) {
    if (words.length === MAX_CANDIDATE_COUNT) break;
    const answers = words.map(({ answer }) => answer);
    const isRelated =
      createRevealTest(answers)(word.answer) || answers.some(createRevealTest([word.answer]));
    if (!isRelated) words.push(word);
  }
  return words;
}
