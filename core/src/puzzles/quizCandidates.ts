import type { Language } from '../primitives';
import { getAgreementKey, listNouns } from './listNouns';
import type { QuoteSource } from './puzzleSchemas';
import { findExcerpt, GAP, insertGaps } from './puzzleSentences';
import type { PuzzleSource } from './puzzleSources';
import { PUZZLE_TEXT } from './puzzleText';
import { collapseWhitespace, listWords, normalizeLetters } from './puzzleWords';

export interface QuizOption {
  text: string;
  /** Null for an option that quotes nothing. */
  source: QuoteSource | null;
}

export interface QuizCandidate {
  text: string;
  answer: string;
  /** Wrong options. They may repeat each other or `answer`. */
  distractors: QuizOption[];
  /** The sentence or headline that `text` quotes. */
  quotedText: string;
}

export interface QuizContext {
  language: Language;
  /** The other stories and answers that questions are about, shuffled. */
  otherSources: PuzzleSource[];
  /** Returns how many of the stories and answers contain `text`. */
  countOccurrences(text: string): number;
  /** Tests whether a text gives away an answer of the crossword. */
  isSpoiler(text: string): boolean;
}

/** Returns the possible questions of one kind about `source`. */
export type CandidateLister = (source: PuzzleSource, context: QuizContext) => QuizCandidate[];

const STANDALONE_NUMBER = /(?:^| )([1-9]\d{0,3})(?= |[.,!?]$|, )/;
const FIRST_YEAR = 1900;
const MAX_WORD_OPTION_COUNT = 8;

/** Options with the same key count as duplicates. */
export function getComparisonKey(text: string): string {
  const wordLetters = listWords(text).map((word) => word.letters);
  return wordLetters.join(' ') || collapseWhitespace(text);
}

/** Returns excerpts that occur in `source` alone, so that a question about them has one answer. */
function listUniqueExcerpts(source: PuzzleSource, context: QuizContext) {
  return source.sentences.flatMap((sentence) => {
    const excerpt = findExcerpt(sentence, source.language, context.isSpoiler);
    return excerpt && context.countOccurrences(excerpt) === 1 ? [{ sentence, excerpt }] : [];
  });
}

function listNameOptions({ otherSources }: QuizContext): QuizOption[] {
  return otherSources.map(({ name, reference }) => ({ text: name, source: reference }));
}

export const listAuthorCandidates: CandidateLister = (source, context) => {
  // With two names in the byline, either would be right.
  if (source.hasProxy || source.reference.type !== 'post') return [];
  const { formatAuthorQuestion, formatHeadlineAuthorQuestion } = PUZZLE_TEXT[context.language];
  const { name: answer, title, hasHeadline } = source;
  const distractors = listNameOptions(context);
  const quotes = listUniqueExcerpts(source, context).map(({ sentence, excerpt }) => ({
    text: formatAuthorQuestion(excerpt),
    quotedText: sentence,
  }));
  if (hasHeadline && title !== '' && context.countOccurrences(title) === 1) {
    quotes.push({ text: formatHeadlineAuthorQuestion(title), quotedText: title });
  }
  return quotes.map((quote) => ({ ...quote, answer, distractors }));
};

export const listWeeklyAnswerCandidates: CandidateLister = (source, context) => {
  if (source.reference.type !== 'answer') return [];
  return listUniqueExcerpts(source, context).map(({ sentence, excerpt }) => ({
    text: PUZZLE_TEXT[context.language].formatAnswerQuestion(excerpt),
    answer: source.name,
    distractors: listNameOptions(context),
    quotedText: sentence,
  }));
};

export const listSourceCandidates: CandidateLister = (source, context) => {
  const hasTitle = ({ hasHeadline, title }: PuzzleSource) => hasHeadline && title !== '';
  if (!hasTitle(source)) return [];
  const distractors = context.otherSources
    .filter(hasTitle)
    .map(({ title, reference }) => ({ text: title, source: reference }));
  return listUniqueExcerpts(source, context).map(({ sentence, excerpt }) => ({
    text: PUZZLE_TEXT[context.language].formatSourceQuestion(excerpt),
    answer: source.title,
    distractors,
    quotedText: sentence,
  }));
};

/** A gap has one right option only if no text of the issue has another option in its place. */
function createGapCandidate(
  source: PuzzleSource,
  context: QuizContext,
  { sentence, answer, options }: { sentence: string; answer: string; options: QuizOption[] },
  formatQuestion: (name: string, sentence: string) => string,
): QuizCandidate[] {
  const gapped = insertGaps(sentence, normalizeLetters(answer));
  const excerpt = findExcerpt(gapped, source.language, context.isSpoiler);
  if (!excerpt?.includes(GAP)) return [];
  const distractors = options.filter(
    ({ text }) => context.countOccurrences(excerpt.replaceAll(GAP, text)) === 0,
  );
  return [
    { text: formatQuestion(source.name, excerpt), answer, distractors, quotedText: sentence },
  ];
}

function listNounOptions(source: PuzzleSource) {
  return source.sentences.flatMap((sentence) =>
    listNouns(sentence, source.language).map((noun) => ({
      sentence,
      text: noun.text,
      source: source.reference,
      agreementKey: getAgreementKey(sentence, noun, source.language),
    })),
  );
}

export const listWordCandidates: CandidateLister = (source, context) => {
  const nouns = [...context.otherSources, source]
    .filter(({ language }) => language === source.language)
    .flatMap(listNounOptions);
  const { formatWordQuestion } = PUZZLE_TEXT[context.language];
  return listNounOptions(source).flatMap(({ sentence, text: answer, agreementKey }) => {
    const options = nouns
      .filter((noun) => noun.agreementKey === agreementKey)
      .slice(0, MAX_WORD_OPTION_COUNT);
    return createGapCandidate(source, context, { sentence, answer, options }, formatWordQuestion);
  });
};

function listNearbyNumbers(value: number): number[] {
  const isYear = value >= FIRST_YEAR;
  const isRound = value >= 20 && value % 10 === 0;
  const roundStep = value % 100 === 0 ? 50 : 10;
  const step = isRound && !isYear ? roundStep : 1;
  return [-2, -1, 1, 2].map((factor) => value + factor * step).filter((nearby) => nearby > 1);
}

export const listNumberCandidates: CandidateLister = (source, context) =>
  source.sentences.flatMap((sentence) => {
    const answer = STANDALONE_NUMBER.exec(sentence)?.[1];
    if (answer === undefined) return [];
    const options = listNearbyNumbers(Number(answer)).map((value) => ({
      text: String(value),
      source: null,
    }));
    const { formatNumberQuestion } = PUZZLE_TEXT[context.language];
    return createGapCandidate(source, context, { sentence, answer, options }, formatNumberQuestion);
  });
