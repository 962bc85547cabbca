import { createWeekPost, generatePuzzleWeek } from '../../../test/support/generatePuzzleWeek';
import { composeIssue } from './composeIssue';

function composeWeek(headlines, isSpelledCorrectly) {
  const posts = headlines.map((headline, index) => createWeekPost(index, { headline }));
  return composeIssue({ ...generatePuzzleWeek(0, 'en'), posts, isSpelledCorrectly });
}

function listAnswers({ crossword }) {
  return crossword.clues.map(({ answer }) => answer);
}

const HEADLINES = ['Gardn', 'Walter', 'Summer Picnic', 'Orange Cake', 'Winter Market'];

it('omits an answer that fails isSpelledCorrectly', () => {
  const unchecked = composeWeek(HEADLINES, undefined);
  const checked = composeWeek(HEADLINES, (word) => word !== 'Gardn');

  expect(listAnswers(unchecked)).toContain('GARDN');
  expect(listAnswers(checked)).not.toContain('GARDN');
});

it("keeps a member's name that fails isSpelledCorrectly", () => {
  const content = composeWeek(HEADLINES, (word) => word !== 'Walter');

  expect(listAnswers(content)).toContain('WALTER');
});

it('reports fewWords when fewer than six words pass isSpelledCorrectly', () => {
  expect(composeWeek(HEADLINES, () => false).crosswordOmission).toBe('fewWords');
});
