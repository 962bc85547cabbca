import { memoize } from 'es-toolkit/function/memoize';

import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { createRandom, shuffleItems, type Random } from '../random';
import { createOccurrenceCounter } from './createOccurrenceCounter';
import type { Crossword, Quiz, QuizQuestion } from './puzzleSchemas';
import {
  listAnswerSources,
  listStorySources,
  type PuzzleSource,
  type WeeklyAnswers,
} from './puzzleSources';
import {
  createRevealTest,
  getComparisonKey,
  listUsableWords,
  normalizeLetters,
} from './puzzleWords';
import {
  DISTRACTOR_COUNT,
  listAuthorCandidates,
  listNounOptions,
  listNumberCandidates,
  listSourceCandidates,
  listWeeklyAnswerCandidates,
  listWordCandidates,
  type CandidateLister,
  type QuizCandidate,
  type QuizContext,
  type QuizOption,
} from './quizCandidates';

const MAX_QUESTION_COUNT = 5;
/** To reach this many questions, the quiz may print answers of the crossword. */
const MIN_SPOILER_FREE_COUNT = 3;
const MAX_STORY_COUNT = 10;
const MAX_ANSWER_COUNT = 4;
const MAX_SENTENCES_PER_SOURCE = 6;
/** Each round asks one question of each kind, if it can. */
const FIRST_ROUND: CandidateLister[] = [
  listWordCandidates,
  listAuthorCandidates,
  listNumberCandidates,
  listSourceCandidates,
  listWeeklyAnswerCandidates,
];
const LATER_ROUND = FIRST_ROUND.filter((lister) => lister !== listWeeklyAnswerCandidates);

interface QuestionKind {
  listCandidates: CandidateLister;
  /** The sources that have no further question of this kind. */
  exhaustedSources: Set<PuzzleSource>;
}

/** An option is fair if `questionText` has neither it nor one of its content words. */
function isFairOption(option: string, questionText: string, language: Language): boolean {
  const words = listUsableWords(option, language).map(({ letters }) => letters);
  return option !== '' && !createRevealTest([normalizeLetters(option), ...words])(questionText);
}

/** Returns up to `DISTRACTOR_COUNT` random distractors that are fair, wrong and distinct. */
function selectWrongOptions(
  { text, answer, distractors, isAlsoRight }: QuizCandidate,
  { reference }: PuzzleSource,
  language: Language,
  getRandom: Random,
): QuizOption[] {
  const wrongOptions: QuizOption[] = [];
  const seenKeys = new Set([getComparisonKey(answer)]);
  for (const option of shuffleItems(distractors, getRandom)) {
    if (wrongOptions.length === DISTRACTOR_COUNT) break;
    // Wrong options from different sources leave a choice when any one source is removed.
    const isOtherSource = option.source !== null && option.source !== reference;
    if (isOtherSource && wrongOptions.some(({ source }) => source === option.source)) continue;
    const key = getComparisonKey(option.text);
    if (seenKeys.has(key)) continue;
    seenKeys.add(key);
    if (isFairOption(option.text, text, language) && !isAlsoRight?.(option.text))
      wrongOptions.push(option);
  }
  return wrongOptions;
}

/** Returns null if `candidate` gives an answer away or has too few distractors. */
function createQuestion(
  candidate: QuizCandidate,
  source: PuzzleSource,
  { language, isSpoiler }: QuizContext,
  getRandom: Random,
): QuizQuestion | null {
  const { text, answer } = candidate;
  if (isSpoiler(text) || !isFairOption(answer, text, language)) return null;
  const wrongOptions = selectWrongOptions(candidate, source, language, getRandom);
  if (wrongOptions.length < DISTRACTOR_COUNT) return null;
  const { reference } = source;
  const rightOption = { text: answer, source: reference };
  const options = shuffleItems([rightOption, ...wrongOptions], getRandom);
  return {
    text,
    options: options.map((option) => option.text),
    answerIndex: options.indexOf(rightOption),
    postIds: reference.type === 'post' ? [reference.id] : [],
    optionSources: options.map((option) => option.source),
  };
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
  const storySources = listStorySources(
    shuffleItems(stories, getRandom),
    language,
    MAX_STORY_COUNT,
  );
  const shuffledAnswers = weeklyAnswers && {
    ...weeklyAnswers,
    answers: shuffleItems(weeklyAnswers.answers, getRandom),
  };
  const answerSources = listAnswerSources(shuffledAnswers, language, MAX_ANSWER_COUNT);
  /** Ordered from the least to the most recently asked about. */
  let sources = [...storySources, ...answerSources].map((source) => ({
    ...source,
    sentences: shuffleItems(source.sentences, getRandom).slice(0, MAX_SENTENCES_PER_SOURCE),
  }));
  const countOccurrences = createOccurrenceCounter([
    ...stories.map(({ headline, body }) => `${headline}\n${body}`),
    ...(weeklyAnswers?.answers.map(({ text }) => text) ?? []),
  ]);
  const listNouns = memoize(listNounOptions);
  const questions: QuizQuestion[] = [];
  const quotedTexts = new Set<string>();

  /** Returns false if no source has a fair question of that kind. */
  function addQuestion(
    { listCandidates, exhaustedSources }: QuestionKind,
    isSpoiler: QuizContext['isSpoiler'],
  ): boolean {
    for (const source of sources) {
      if (exhaustedSources.has(source)) continue;
      const otherSources = sources.filter((other) => other !== source);
      const context = {
        language,
        otherSources,
        quotedTexts,
        countOccurrences,
        listNouns,
        isSpoiler,
      };
      for (const candidate of listCandidates(source, context)) {
        const question = createQuestion(candidate, source, context, getRandom);
        if (!question || questions.some(({ text }) => text === question.text)) continue;
        questions.push(question);
        quotedTexts.add(candidate.quotedText);
        sources = [...otherSources, source];
        return true;
      }
      exhaustedSources.add(source);
    }
    return false;
  }

  /** The kinds take turns. One that has no question left leaves the queue. */
  function addQuestions(questionCount: number, isSpoiler: QuizContext['isSpoiler']): void {
    const queue = (questions.length === 0 ? FIRST_ROUND : LATER_ROUND).map(
      (listCandidates): QuestionKind => ({ listCandidates, exhaustedSources: new Set() }),
    );
    while (questions.length < questionCount) {
      const kind = queue.shift();
      if (!kind) return;
      const isAdded = addQuestion(kind, isSpoiler);
      if (isAdded && LATER_ROUND.includes(kind.listCandidates)) queue.push(kind);
    }
  }

  const crosswordAnswers = crossword?.clues.map(({ answer }) => answer) ?? [];
  addQuestions(MAX_QUESTION_COUNT, memoize(createRevealTest(crosswordAnswers)));
  addQuestions(MIN_SPOILER_FREE_COUNT, () => false);
  return questions.length > 0 ? { questions } : null;
}
