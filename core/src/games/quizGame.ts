import type { Quiz, QuizQuestion } from '../puzzles/puzzleSchemas';
import { createRandom } from '../random';

/** The index of the chosen option by question key. */
export type QuizChoices = Record<string, number>;

/** A hash, so that a choice follows its question when a removal drops others, and stores none of its text. */
export function getQuestionKey({ text, options, optionSources }: QuizQuestion): string {
  // With `optionSources`, a removal can change `options`, and no two questions have the same `text`.
  return createRandom(JSON.stringify(optionSources ? [text] : [text, options]))().toString(36);
}

/** Returns the options that no removal has emptied. `index` refers to `question.options`. */
export function listOptions({ options }: QuizQuestion): { text: string; index: number }[] {
  return options.map((text, index) => ({ text, index })).filter(({ text }) => text !== '');
}

export function getChoice(choices: QuizChoices, question: QuizQuestion): number | undefined {
  return choices[getQuestionKey(question)];
}

/** The first choice for a question is final. */
export function chooseOption(
  choices: QuizChoices,
  question: QuizQuestion,
  optionIndex: number,
): QuizChoices {
  return { [getQuestionKey(question)]: optionIndex, ...choices };
}

export function isAnsweredCorrectly(choices: QuizChoices, question: QuizQuestion): boolean {
  return getChoice(choices, question) === question.answerIndex;
}

export function getQuizStatus({ questions }: Quiz, choices: QuizChoices) {
  const openQuestions = questions.filter((question) => getChoice(choices, question) === undefined);
  return {
    nextQuestion: openQuestions[0],
    progress: 1 - openQuestions.length / questions.length,
    score: questions.filter((question) => isAnsweredCorrectly(choices, question)).length,
    isSolved: openQuestions.length === 0,
  };
}
