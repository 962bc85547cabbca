import { compact } from 'es-toolkit/array/compact';

import type { Language } from '../primitives';
import { shuffleItems, type Random } from '../random';
import { createAnagram } from './createAnagram';
import { findDefinition } from './definitions/findDefinition';
import type { SourceSentence } from './indexSentences';
import type { QuoteSource } from './puzzleSchemas';
import { findExcerpt, findFragment, insertGaps } from './puzzleSentences';
import type { PuzzleSource } from './puzzleSources';
import { PUZZLE_TEXT } from './puzzleText';
import { hasUsableWord, isUsableWord, listWords } from './puzzleWords';

export type ClueKind =
  | 'weeklyAnswer'
  | 'definition'
  | 'sentence'
  | 'otherStory'
  | 'headline'
  | 'anagram'
  | 'position'
  | 'fallback';

export interface ClueOption {
  text: string;
  /** The sentence or headline that `text` quotes. */
  quotedText?: string;
  source?: QuoteSource;
}

/** A word of the title of `source`. */
export interface AnswerWord {
  answer: string;
  source: PuzzleSource;
  /** The sentences of all stories and weekly answers that have the word. */
  sentences: SourceSentence[];
}

export interface ClueContext {
  language: Language;
  /** Tests whether a text gives away any answer of the grid. */
  revealsAnswer(text: string): boolean;
  getRandom: Random;
}

/** Bounds the sentences that are tried for one word and kind. */
const MAX_SENTENCE_COUNT = 12;
/** A shorter anagram is trivial, and a longer one tedious, so they are only fallbacks. */
const ANAGRAM_LENGTHS = { min: 4, max: 10 };

function getLocation({ name, hasHeadline }: PuzzleSource, language: Language): string {
  const text = PUZZLE_TEXT[language];
  return hasHeadline ? text.formatHeadlineLocation(name) : text.formatOpeningLocation(name);
}

function getSentenceKind({ source }: SourceSentence, word: AnswerWord): ClueKind {
  if (source.reference.type === 'answer') return 'weeklyAnswer';
  return source === word.source ? 'sentence' : 'otherStory';
}

/** Quotes `sentence` with a gap for the answer. Returns null if no part of it makes a fair clue. */
function formatSentenceClue(
  answer: string,
  { text: sentence, source }: SourceSentence,
  { language, revealsAnswer }: ClueContext,
): string | null {
  const gapped = insertGaps(sentence, answer);
  if (gapped === sentence) return null;
  const excerpt =
    findExcerpt(gapped, source.language, revealsAnswer) ??
    findFragment(gapped, source.language, revealsAnswer);
  if (!excerpt) return null;
  const text = PUZZLE_TEXT[language];
  if (source.reference.type === 'answer') return text.formatAnswerQuotation(source.name, excerpt);
  return revealsAnswer(source.name)
    ? text.formatQuotation(excerpt)
    : text.formatAuthorQuotation(source.name, excerpt);
}

function* listSentenceOptions(
  word: AnswerWord,
  context: ClueContext,
  kind: ClueKind,
): Iterable<ClueOption> {
  const sentences = word.sentences.filter((sentence) => getSentenceKind(sentence, word) === kind);
  for (const sentence of sentences.slice(0, MAX_SENTENCE_COUNT)) {
    const text = formatSentenceClue(word.answer, sentence, context);
    if (!text) continue;
    const option = { text, quotedText: sentence.text };
    yield kind === 'sentence' ? option : { ...option, source: sentence.source.reference };
  }
}

function listDefinitionOptions(
  { answer, source }: AnswerWord,
  { language }: ClueContext,
): ClueOption[] {
  const text = source.language === language && findDefinition(answer, language);
  return text ? [{ text }] : [];
}

function listHeadlineOptions(
  { answer, source }: AnswerWord,
  { language }: ClueContext,
): ClueOption[] {
  if (!source.hasHeadline) return [];
  const gapped = insertGaps(source.title, answer);
  if (!hasUsableWord(gapped, source.language)) return [];
  const text = PUZZLE_TEXT[language].formatHeadlineClue(source.name, gapped);
  return [{ text, quotedText: source.title }];
}

/** A hint that needs no position can fall back on other words, if the usual ones hold an answer. */
function getHintLocation(source: PuzzleSource, { language, revealsAnswer }: ClueContext): string {
  const location = getLocation(source, language);
  return revealsAnswer(location) ? PUZZLE_TEXT[language].formatPostLocation(source.name) : location;
}

function formatAnagramClues({ answer, source }: AnswerWord, context: ClueContext): string[] {
  const { language, getRandom, revealsAnswer } = context;
  const anagram = createAnagram(answer, getRandom);
  if (!anagram) return [];
  const { anagramFormats, formatInitialAnagram } = PUZZLE_TEXT[language];
  const location = getHintLocation(source, context);
  return revealsAnswer(location)
    ? [formatInitialAnagram(anagram, answer.charAt(0))]
    : anagramFormats.map((formatAnagram) => formatAnagram(anagram, location));
}

function hasAnagramLength({ answer }: AnswerWord): boolean {
  return answer.length >= ANAGRAM_LENGTHS.min && answer.length <= ANAGRAM_LENGTHS.max;
}

/** Returns options that quote nothing, in random order. */
function createPlainOptions(texts: string[], { getRandom }: ClueContext): ClueOption[] {
  return shuffleItems(texts, getRandom).map((text) => ({ text }));
}

function listAnagramOptions(word: AnswerWord, context: ClueContext): ClueOption[] {
  return hasAnagramLength(word)
    ? createPlainOptions(formatAnagramClues(word, context), context)
    : [];
}

/** Clues that say whose story it was, and where in its title the word stands. */
function listPositionOptions({ answer, source }: AnswerWord, context: ClueContext): ClueOption[] {
  const text = PUZZLE_TEXT[context.language];
  const location = getLocation(source, context.language);
  const words = listWords(source.title);
  if (words.length === 1) return [{ text: text.formatOnlyWordClue(location) }];
  const index = words.findIndex(({ letters }) => letters === answer);
  const previousWord = words[index - 1];
  const texts = compact([
    index === 0 && text.formatFirstWordClue(location),
    index === words.length - 1 && text.formatLastWordClue(location),
    previousWord &&
      isUsableWord(previousWord, source.language) &&
      text.formatFollowerClue(previousWord.text, location),
  ]);
  return createPlainOptions(texts, context);
}

function listFallbackOptions(word: AnswerWord, context: ClueContext): ClueOption[] {
  const location = getHintLocation(word.source, context);
  const initialClue = PUZZLE_TEXT[context.language].formatInitialClue(
    word.answer.charAt(0),
    location,
  );
  const anagramClues = hasAnagramLength(word) ? [] : formatAnagramClues(word, context);
  return createPlainOptions([initialClue, ...anagramClues], context);
}

type OptionLister = (
  word: AnswerWord,
  context: ClueContext,
  kind: ClueKind,
) => Iterable<ClueOption>;

const OPTION_LISTERS: Record<ClueKind, OptionLister> = {
  weeklyAnswer: listSentenceOptions,
  sentence: listSentenceOptions,
  otherStory: listSentenceOptions,
  definition: listDefinitionOptions,
  anagram: listAnagramOptions,
  headline: listHeadlineOptions,
  position: listPositionOptions,
  fallback: listFallbackOptions,
};

/** Returns a clue of `kind` for `word` that gives away no answer of the grid, or null. */
export function findClueOption(
  word: AnswerWord,
  kind: ClueKind,
  context: ClueContext,
  isUnused: (option: ClueOption) => boolean,
): ClueOption | null {
  for (const option of OPTION_LISTERS[kind](word, context, kind)) {
    if (isUnused(option) && !context.revealsAnswer(option.text)) return option;
  }
  return null;
}
