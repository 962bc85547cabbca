import { compact } from 'es-toolkit';

import type { Language } from '../primitives';
import type { Random } from '../random';
import { createAnagram } from './createAnagram';
import { findDefinition } from './definitions/findDefinition';
import type { QuoteSource } from './puzzleSchemas';
import { findExcerpt, findFragment, insertGaps } from './puzzleSentences';
import type { PuzzleSource } from './puzzleSources';
import { PUZZLE_TEXT } from './puzzleText';
import { isUsableWord, listUsableWords, listWords, normalizeLetters } from './puzzleWords';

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
  kind: ClueKind;
  text: string;
  /** The sentence or headline that `text` quotes. */
  quotedText?: string;
  source?: QuoteSource;
}

/** A word of the title of `source`. */
export interface AnswerWord {
  answer: string;
  source: PuzzleSource;
}

export interface ClueContext {
  language: Language;
  /** The stories, and its answers to the question of the week. */
  sources: PuzzleSource[];
  /** Tests whether a text gives away any answer of the grid. */
  revealsAnswer(text: string): boolean;
  getRandom: Random;
}

/** A shorter anagram is trivial, and a longer one tedious, so they are only fallbacks. */
const ANAGRAM_LENGTHS = { min: 4, max: 10 };

function getLocation({ name, hasHeadline }: PuzzleSource, language: Language): string {
  const text = PUZZLE_TEXT[language];
  return hasHeadline ? text.formatHeadlineLocation(name) : text.formatOpeningLocation(name);
}

/** Returns each sentence of `source` that has `answer`, with a gap in its place. */
function listGappedSentences(answer: string, source: PuzzleSource, context: ClueContext) {
  return source.sentences.flatMap((sentence) => {
    if (!normalizeLetters(sentence).includes(answer)) return [];
    const gapped = insertGaps(sentence, answer);
    if (gapped === sentence) return [];
    const excerpt =
      findExcerpt(gapped, source.language, context.revealsAnswer) ??
      findFragment(gapped, source.language, context.revealsAnswer);
    return excerpt ? [{ sentence, excerpt }] : [];
  });
}

function listSentenceOptions(word: AnswerWord, context: ClueContext): ClueOption[] {
  const text = PUZZLE_TEXT[context.language];
  return context.sources.flatMap((source) =>
    listGappedSentences(word.answer, source, context).map(({ sentence, excerpt }): ClueOption => {
      const { name, reference } = source;
      const quote = { quotedText: sentence, ...(source !== word.source && { source: reference }) };
      if (reference.type === 'answer') {
        return { ...quote, kind: 'weeklyAnswer', text: text.formatAnswerQuotation(name, excerpt) };
      }
      return {
        ...quote,
        kind: source === word.source ? 'sentence' : 'otherStory',
        text: context.revealsAnswer(name)
          ? text.formatQuotation(excerpt)
          : text.formatAuthorQuotation(name, excerpt),
      };
    }),
  );
}

function listHeadlineOptions({ answer, source }: AnswerWord, language: Language): ClueOption[] {
  const gapped = insertGaps(source.title, answer);
  if (!source.hasHeadline || listUsableWords(gapped, source.language).length === 0) return [];
  const text = PUZZLE_TEXT[language].formatHeadlineClue(source.name, gapped);
  return [{ kind: 'headline', text, quotedText: source.title }];
}

/** A hint that needs no position can fall back on other words, if the usual ones hold an answer. */
function getHintLocation(source: PuzzleSource, { language, revealsAnswer }: ClueContext): string {
  const location = getLocation(source, language);
  return revealsAnswer(location) ? PUZZLE_TEXT[language].formatPostLocation(source.name) : location;
}

function listAnagramOptions({ answer, source }: AnswerWord, context: ClueContext): ClueOption[] {
  const { language, getRandom, revealsAnswer } = context;
  const hasLength = answer.length >= ANAGRAM_LENGTHS.min && answer.length <= ANAGRAM_LENGTHS.max;
  const anagram = createAnagram(answer, getRandom);
  if (!anagram) return [];
  const { anagramFormats, formatInitialAnagram } = PUZZLE_TEXT[language];
  const location = getHintLocation(source, context);
  const texts = revealsAnswer(location)
    ? [formatInitialAnagram(anagram, answer.charAt(0))]
    : anagramFormats.map((formatAnagram) => formatAnagram(anagram, location));
  return texts.map((text) => ({ kind: hasLength ? 'anagram' : 'fallback', text }));
}

/** Clues that say whose story it was, and where in its title the word stands. */
function listPositionOptions({ answer, source }: AnswerWord, language: Language): ClueOption[] {
  const text = PUZZLE_TEXT[language];
  const location = getLocation(source, language);
  const words = listWords(source.title);
  if (words.length === 1) return [{ kind: 'position', text: text.formatOnlyWordClue(location) }];
  const index = words.findIndex(({ letters }) => letters === answer);
  const previousWord = words[index - 1];
  return compact([
    index === 0 && text.formatFirstWordClue(location),
    index === words.length - 1 && text.formatLastWordClue(location),
    previousWord &&
      isUsableWord(previousWord, source.language) &&
      text.formatFollowerClue(previousWord.text, location),
  ]).map((clueText) => ({ kind: 'position', text: clueText }));
}

/** Returns the possible clues for `word`. None of them gives away an answer of the grid. */
export function listClueOptions(word: AnswerWord, context: ClueContext): ClueOption[] {
  const { answer, source } = word;
  const { language } = context;
  const definition = source.language === language && findDefinition(answer, language);
  const location = getHintLocation(source, context);
  const options: ClueOption[] = [
    ...listSentenceOptions(word, context),
    ...(definition ? [{ kind: 'definition', text: definition } as const] : []),
    ...listHeadlineOptions(word, language),
    ...listAnagramOptions(word, context),
    ...listPositionOptions(word, language),
    { kind: 'fallback', text: PUZZLE_TEXT[language].formatInitialClue(answer.charAt(0), location) },
  ];
  return options.filter(({ text }) => !context.revealsAnswer(text));
}
