import type { Language } from '../primitives';
import type { OccurrenceCounter } from './createOccurrenceCounter';
import { listNouns, type Noun } from './listNouns';
import type { QuoteSource } from './puzzleSchemas';
import { findExcerpt, GAP, insertGaps } from './puzzleSentences';
import type { PuzzleSource } from './puzzleSources';
import { PUZZLE_TEXT } from './puzzleText';
import { normalizeLetters } from './puzzleWords';

export interface QuizOption {
  text: string;
  /** Null for an option that quotes nothing. */
  source: QuoteSource | null;
}

interface NounOption extends QuizOption, Noun {
  sentence: string;
}

export interface QuizCandidate {
  text: string;
  answer: string;
  /** Wrong options. None is a spoiler, but they may repeat each other or `answer`. */
  distractors: QuizOption[];
  /** Tests whether a distractor is right too. Absent if none can be. */
  isAlsoRight?: (option: string) => boolean;
  /** The sentence or headline that `text` quotes. */
  quotedText: string;
}

type Choice = Pick<QuizCandidate, 'answer' | 'distractors'>;

export interface QuizContext {
  language: Language;
  /** The other stories and answers that questions are about, shuffled. */
  otherSources: PuzzleSource[];
  /** The sentences and headlines of earlier questions, which no candidate quotes again. */
  quotedTexts: ReadonlySet<string>;
  /** Counts among all of the stories and answers. */
  countOccurrences: OccurrenceCounter;
  /** `listNounOptions`, memoized. */
  listNouns(source: PuzzleSource): NounOption[];
  /** Tests whether a text gives away an answer of the crossword. */
  isSpoiler(text: string): boolean;
}

/** Yields the possible questions of one kind about `source`. The quiz stops at the first fair one. */
export type CandidateLister = (
  source: PuzzleSource,
  context: QuizContext,
) => Iterable<QuizCandidate>;

export const DISTRACTOR_COUNT = 2;
const STANDALONE_NUMBER = /(?:^| )([1-9]\d{0,3})(?= |[.,!?]$|, )/;
const FIRST_YEAR = 1900;
const MAX_WORD_OPTION_COUNT = 8;

/** A question about a text has one answer only if a single story or answer contains it. */
function isUnique(text: string, context: QuizContext): boolean {
  return context.countOccurrences(text, 2) === 1;
}

function* listExcerptCandidates(
  source: PuzzleSource,
  context: QuizContext,
  { answer, distractors }: Choice,
  formatQuestion: (excerpt: string) => string,
): Iterable<QuizCandidate> {
  for (const sentence of source.sentences) {
    if (context.quotedTexts.has(sentence)) continue;
    const excerpt = findExcerpt(sentence, source.language, context.isSpoiler);
    if (!excerpt || !isUnique(excerpt, context)) continue;
    yield { text: formatQuestion(excerpt), answer, distractors, quotedText: sentence };
  }
}

/** Returns null if `answer` or too many options are spoilers. Calls `listOptions` only if needed. */
function createChoice(
  answer: string,
  listOptions: () => QuizOption[],
  { isSpoiler }: QuizContext,
): Choice | null {
  if (isSpoiler(answer)) return null;
  const distractors = listOptions().filter(({ text }) => text !== answer && !isSpoiler(text));
  return distractors.length >= DISTRACTOR_COUNT ? { answer, distractors } : null;
}

function createNameChoice(source: PuzzleSource, context: QuizContext): Choice | null {
  const listOptions = () =>
    context.otherSources.map(({ name, reference }) => ({
      text: name,
      source: reference,
    }));
  return createChoice(source.name, listOptions, context);
}

function hasTitle({ hasHeadline, title }: PuzzleSource): boolean {
  return hasHeadline && title !== '';
}

export function* listAuthorCandidates(
  source: PuzzleSource,
  context: QuizContext,
): Iterable<QuizCandidate> {
  // With two names in the byline, either would be right.
  if (source.hasProxy || source.reference.type !== 'post') return;
  const choice = createNameChoice(source, context);
  if (!choice) return;
  const { formatAuthorQuestion, formatHeadlineAuthorQuestion } = PUZZLE_TEXT[context.language];
  yield* listExcerptCandidates(source, context, choice, formatAuthorQuestion);
  const { title } = source;
  if (!hasTitle(source) || context.quotedTexts.has(title)) return;
  if (context.isSpoiler(title) || !isUnique(title, context)) return;
  const { answer, distractors } = choice;
  yield { text: formatHeadlineAuthorQuestion(title), answer, distractors, quotedText: title };
}

export function listWeeklyAnswerCandidates(
  source: PuzzleSource,
  context: QuizContext,
): Iterable<QuizCandidate> {
  const choice = source.reference.type === 'answer' && createNameChoice(source, context);
  const { formatAnswerQuestion } = PUZZLE_TEXT[context.language];
  return choice ? listExcerptCandidates(source, context, choice, formatAnswerQuestion) : [];
}

export function listSourceCandidates(
  source: PuzzleSource,
  context: QuizContext,
): Iterable<QuizCandidate> {
  const listOptions = () =>
    context.otherSources
      .filter(hasTitle)
      .map(({ title, reference }) => ({ text: title, source: reference }));
  const choice = hasTitle(source) && createChoice(source.title, listOptions, context);
  const { formatSourceQuestion } = PUZZLE_TEXT[context.language];
  return choice ? listExcerptCandidates(source, context, choice, formatSourceQuestion) : [];
}

interface Gap {
  sentence: string;
  /** The word or number that the gap replaces. */
  answer: string;
  listOptions: () => QuizOption[];
}

/** A gap has one right option only if no text of the issue has another option in its place. */
function createGapCandidate(
  source: PuzzleSource,
  context: QuizContext,
  { sentence, answer, listOptions }: Gap,
  formatQuestion: (name: string, sentence: string) => string,
): QuizCandidate | null {
  if (context.quotedTexts.has(sentence)) return null;
  const choice = createChoice(answer, listOptions, context);
  if (!choice) return null;
  const gapped = insertGaps(sentence, normalizeLetters(answer));
  const excerpt = findExcerpt(gapped, source.language, context.isSpoiler);
  if (!excerpt?.includes(GAP)) return null;
  return {
    text: formatQuestion(source.name, excerpt),
    answer,
    distractors: choice.distractors,
    isAlsoRight: (option) => context.countOccurrences(excerpt.replaceAll(GAP, option), 1) > 0,
    quotedText: sentence,
  };
}

export function listNounOptions({ sentences, language, reference }: PuzzleSource): NounOption[] {
  return sentences.flatMap((sentence) =>
    listNouns(sentence, language).map(({ text, agreementKey }) => ({
      text,
      agreementKey,
      sentence,
      source: reference,
    })),
  );
}

/** Returns the first nouns of `sources` that have `agreementKey`. */
function listAgreeingNouns(
  agreementKey: string,
  sources: PuzzleSource[],
  context: QuizContext,
): NounOption[] {
  const nouns: NounOption[] = [];
  for (const source of sources) {
    if (nouns.length >= MAX_WORD_OPTION_COUNT) break;
    nouns.push(...context.listNouns(source).filter((noun) => noun.agreementKey === agreementKey));
  }
  return nouns.slice(0, MAX_WORD_OPTION_COUNT);
}

export function* listWordCandidates(
  source: PuzzleSource,
  context: QuizContext,
): Iterable<QuizCandidate> {
  const sources = [...context.otherSources, source].filter(
    ({ language }) => language === source.language,
  );
  const { formatWordQuestion } = PUZZLE_TEXT[context.language];
  for (const { sentence, text: answer, agreementKey } of context.listNouns(source)) {
    const listOptions = () => listAgreeingNouns(agreementKey, sources, context);
    const gap = { sentence, answer, listOptions };
    const candidate = createGapCandidate(source, context, gap, formatWordQuestion);
    if (candidate) yield candidate;
  }
}

function listNearbyNumbers(value: number): number[] {
  const isYear = value >= FIRST_YEAR;
  const isRound = value >= 20 && value % 10 === 0;
  const roundStep = value % 100 === 0 ? 50 : 10;
  const step = isRound && !isYear ? roundStep : 1;
  return [-2, -1, 1, 2].map((factor) => value + factor * step).filter((nearby) => nearby > 1);
}

export function* listNumberCandidates(
  source: PuzzleSource,
  context: QuizContext,
): Iterable<QuizCandidate> {
  const { formatNumberQuestion } = PUZZLE_TEXT[context.language];
  for (const sentence of source.sentences) {
    const answer = STANDALONE_NUMBER.exec(sentence)?.[1];
    if (answer === undefined) continue;
    const listOptions = () =>
      listNearbyNumbers(Number(answer)).map((value) => ({
        text: String(value),
        source: null,
      }));
    const gap = { sentence, answer, listOptions };
    const candidate = createGapCandidate(source, context, gap, formatNumberQuestion);
    if (candidate) yield candidate;
  }
}
