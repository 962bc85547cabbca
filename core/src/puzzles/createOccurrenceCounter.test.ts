import { createOccurrenceCounter } from './createOccurrenceCounter';

it.each([
  ['case, punctuation and markup', 'We *met*, at last,\nthe Vicar!', 'we met at last the vicar'],
  ['the form of an apostrophe', "It isn't Ruth's hat", 'It isn’t Ruth’s hat'],
  ['an ellipsis', 'First we ate, then we slept', '… then we slept'],
])('ignores %s', (_title, text, phrase) => {
  expect(createOccurrenceCounter([text])(phrase, 2)).toBe(1);
});

it('does not count a text that has the words in another order', () => {
  expect(createOccurrenceCounter(['The dog bit the man'])('The man bit the dog', 2)).toBe(0);
});

it('stops at maxCount', () => {
  expect(createOccurrenceCounter(['Plum cake', 'Plum cake', 'Plum cake'])('plum', 2)).toBe(2);
});
