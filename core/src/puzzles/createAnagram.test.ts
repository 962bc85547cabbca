import { createRandom } from '../random';
import { createAnagram } from './createAnagram';

function listAnagrams(answer) {
  return Array.from({ length: 50 }, (_value, seed) =>
    createAnagram(answer, createRandom(`${seed}`)),
  );
}

it.each(['CAT', 'IDEA', 'SCREWS', 'GREENHOUSE'])('keeps the letters of %s', (answer) => {
  const sortLetters = (text) => [...text].sort().join('');
  expect(new Set(listAnagrams(answer).map(sortLetters))).toEqual(new Set([sortLetters(answer)]));
});

it('never returns the answer', () => {
  expect(listAnagrams('DAD')).not.toContain('DAD');
});

it('never spells an offensive word', () => {
  expect(listAnagrams('PEAR')).not.toContain('RAPE');
});
