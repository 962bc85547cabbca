import { memoize, uniqBy } from 'es-toolkit';

import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { createRandom, shuffleItems, type Random } from '../random';
import type { Crossword, Quiz, QuizQuestion } from './puzzleSchemas';
import {
  listAnswerSources,
  listStorySources,
  type PuzzleSource,
  type WeeklyAnswers,
} from './puzzleSources';
import { createRevealTest, listUsableWords, normalizeLetters } from './puzzleWords';
import {
  getComparisonKey,
  listAuthorCandidates,
  listNumberCandidates,
  listSourceCandidates,
  listWeeklyAnswerCandidates,
  listWordCandidates,
  type CandidateLister,
  type QuizCandidate,
  type QuizContext,
} from './quizCandidates';

const MAX_QUESTION_COUNT = 5;
/** To reach this many questions, the quiz may print answers of the crossword. */
const MIN_SPOILER_FREE_COUNT = 3;
const DISTRACTOR_COUNT = 2;
const MAX_STORY_COUNT = 10;
const MAX_ANSWER_COUNT = 4;
const MAX_SENTENCES_PER_SOURCE = 6;
/** Each round asks one question of each kind, if it can. */
const FIRST_ROUND = [
  listWordCandidates,
  listAuthorCandidates,
  listNumberCandidates,
  listSourceCandidates,
  listWeeklyAnswerCandidates,
];
const LATER_ROUND = FIRST_ROUND.filter((lister) => lister !== listWeeklyAnswerCandidates);

/** Tests whether `text` has `option`, or one of its content words. */
function mentionsOption(text: string, option: string, language: Language): boolean {
  const words = listUsableWords(option, language).map(({ letters }) => letters);
  return createRevealTest([normalizeLetters(option), ...words])(text);
}

/** Returns null if `candidate` gives an answer away or has too few distractors. */
function createQuestion(
  { text, answer, distractors }: QuizCandidate,
  { reference }: PuzzleSource,
  { language, isSpoiler }: QuizContext,
  getRandom: Random,
): QuizQuestion | null {
  const isFairOption = (option: string) =>
    option !== '' && !isSpoiler(option) && !mentionsOption(text, option, language);
  if (isSpoiler(text) || !isFairOption(answer)) return null;
  const rightOption = { text: answer, source: reference };
  const fairOptions = shuffleItems(distractors, getRandom).filter(({ text }) => isFairOption(text));
  const distinctOptions = uniqBy([rightOption, ...fairOptions], ({ text }) =>
    getComparisonKey(text),
  );
  // Wrong options from different sources leave a choice when any one source is removed.
  const wrongOptions = uniqBy(distinctOptions.slice(1), (option) =>
    option.source && option.source !== reference ? option.source : option,
  ).slice(0, DISTRACTOR_COUNT);
  if (wrongOptions.length < DISTRACTOR_COUNT) return null;
  const options = shuffleItems([rightOption, ...wrongOptions], getRandom);
  return {
    text,
    options: options.map((option) => option.text),
    answerIndex: options.indexOf(rightOption),
    postIds: reference.type === 'post' ? [reference.id] : [],
    optionSources: options.map((option) => option.source),
  };
}

/** Markup and punctuation make no difference to a key, so the stored texts serve as they are. */
function createOccurrenceCounter(texts: string[]): QuizContext['countOccurrences'] {
  const keys = texts.map(getComparisonKey);
  return memoize((text: string) => {
    const key = getComparisonKey(text);
    return keys.filter((textKey) => textKey.includes(key)).length;
  });
}

/** Returns up to five questions of alternating kinds, or null if the stories support none. */
export function generateQuiz(
  stories: Story[],
  language: Language,
  seed: string,
  {
    weeklyAnswers = null,
    crossword = null,
  }: { weeklyAnswers?: WeeklyAnswers | null; crossword?: Crossword | null } = {},
): Quiz | null {
  const getRandom = createRandom(`quiz:${seed}`);
  const storySources = listStorySources(shuffleItems(stories, getRandom), language);
  const answerSources = shuffleItems(listAnswerSources(weeklyAnswers, language), getRandom);
  /** Ordered from the least to the most recently asked about. */
  let sources = [
    ...storySources.slice(0, MAX_STORY_COUNT),
    ...answerSources.slice(0, MAX_ANSWER_COUNT),
  ].map((source) => ({
    ...source,
    sentences: shuffleItems(source.sentences, getRandom).slice(0, MAX_SENTENCES_PER_SOURCE),
  }));
  const countOccurrences = createOccurrenceCounter([
    ...stories.map(({ headline, body }) => `${headline}\n${body}`),
    ...(weeklyAnswers?.answers.map(({ text }) => text) ?? []),
  ]);
  const questions: QuizQuestion[] = [];
  const quotedTexts = new Set<string>();

  function addQuestion(listCandidates: CandidateLister, isSpoiler: QuizContext['isSpoiler']): void {
    for (const source of sources) {
      const otherSources = sources.filter((other) => other !== source);
      const context = { language, otherSources, countOccurrences, isSpoiler };
      for (const candidate of listCandidates(source, context)) {
        if (quotedTexts.has(candidate.quotedText)) continue;
        const question = createQuestion(candidate, source, context, getRandom);
        if (!question || questions.some(({ text }) => text === question.text)) continue;
        questions.push(question);
        quotedTexts.add(candidate.quotedText);
        sources = [...otherSources, source];
        return;
      }
    }
  }

  function addQuestions(questionCount: number, isSpoiler: QuizContext['isSpoiler']): void {
    let previousCount: number;
    do {
      previousCount = questions.length;
      for (const listCandidates of previousCount === 0 ? FIRST_ROUND : LATER_ROUND) {
        if (questions.length < questionCount) addQuestion(listCandidates, isSpoiler);
      }
    } while (questions.length > previousCount);
  }

  const crosswordAnswers = crossword?.clues.map(({ answer }) => answer) ?? [];
  addQuestions(MAX_QUESTION_COUNT, createRevealTest(crosswordAnswers));
  addQuestions(MIN_SPOILER_FREE_COUNT, () => false);
  return questions.length > 0 ? { questions } : null;
}
