import { chooseOption, getChoice, getQuizStatus } from './quizGame';

const FIRST = { text: 'Who?', options: ['Anna', 'Ben'], answerIndex: 0, postIds: ['a'] };
const SECOND = { text: 'How many?', options: ['2', '3'], answerIndex: 1, postIds: ['b'] };
const QUIZ = { questions: [FIRST, SECOND] };

describe('quizGame', () => {
  it('continues at the first unanswered question', () => {
    expect(getQuizStatus(QUIZ, chooseOption({}, FIRST, 0)).nextQuestion).toBe(SECOND);
  });

  it('scores only right choices', () => {
    const choices = chooseOption(chooseOption({}, FIRST, 0), SECOND, 0);

    expect(getQuizStatus(QUIZ, choices)).toMatchObject({ score: 1, isSolved: true });
  });

  it('keeps the first choice for a question', () => {
    expect(getChoice(chooseOption(chooseOption({}, FIRST, 1), FIRST, 0), FIRST)).toBe(1);
  });

  it('keeps a choice with its question after a revision drops an earlier one', () => {
    const choices = chooseOption(chooseOption({}, FIRST, 0), SECOND, 1);

    expect(getQuizStatus({ questions: [SECOND] }, choices).score).toBe(1);
  });
});
