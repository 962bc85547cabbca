import { listOptions } from '../games/quizGame';
import type { Quiz, QuizQuestion, QuoteSource } from './puzzleSchemas';

const MIN_OPTION_COUNT = 2;

function filterOptions(
  question: QuizQuestion,
  isKept: (source: QuoteSource) => boolean,
): QuizQuestion {
  if (!question.optionSources) return question;
  const keptFlags = question.optionSources.map((source) => source === null || isKept(source));
  return {
    ...question,
    options: question.options.map((text, index) => (keptFlags[index] ? text : '')),
    optionSources: question.optionSources.map((source, index) =>
      keptFlags[index] ? source : null,
    ),
  };
}

/** Drops the questions about a source that fails `isKept`, and empties its options in the others. */
export function filterQuizQuestions(
  quiz: Quiz | null,
  isPostKept: (postId: string) => boolean,
  isKept: (source: QuoteSource) => boolean,
): Quiz | null {
  const questions = (quiz?.questions ?? [])
    .filter(({ postIds }) => postIds.every(isPostKept))
    .map((question) => filterOptions(question, isKept))
    .filter((question) => question.options[question.answerIndex] !== '')
    .filter((question) => listOptions(question).length >= MIN_OPTION_COUNT);
  return questions.length > 0 ? { questions } : null;
}
