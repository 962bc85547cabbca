import { LIMITS } from '../../limits';
import { getBankQuestion } from './getBankQuestion';

function listQuestions(circle, firstNumber = 1) {
  return Array.from({ length: 64 }, (_, index) => getBankQuestion(circle, firstNumber + index));
}

describe.each(['family', 'friends', 'club', 'company'])('kind %s', (kind) => {
  it.each(['en', 'de'])('repeats no question within 64 issues in %s', (language) => {
    expect(new Set(listQuestions({ id: 'circle', kind, language }, 30)).size).toBe(64);
  });

  it.each(['en', 'de'])('keeps every question within questionLength in %s', (language) => {
    const lengths = listQuestions({ id: 'circle', kind, language }).map(({ length }) => length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(LIMITS.questionLength);
  });
});

it('orders the questions differently for two circles', () => {
  const circle = { kind: 'family', language: 'en' };

  expect(listQuestions({ ...circle, id: 'a' })).not.toEqual(listQuestions({ ...circle, id: 'b' }));
});
