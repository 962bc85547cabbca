import { maxBy } from 'es-toolkit';

import { shuffleItems, type Random } from '../random';

const ATTEMPT_COUNT = 24;
/** Random letters must not spell these in a family's paper. */
const OFFENSIVE_PATTERN =
  /ANAL|ANUS|ARSCH|ARSE|ASS|COCK|CUM|CUNT|DEAD|DICK|DIE|FAG|FICK|FOTZ|FU[CK]|HURE|KACK|KILL|NAZI|NEGER|NIG|PENIS|PISS|PORN|RAPE|SEX|SHIT|SLUT|TIT|TO[DT]|TWAT|WANK|WHORE/;

/** High if vowels and consonants alternate, and if few letters keep their position or neighbour. */
function scoreAnagram(anagram: string, answer: string): number {
  const isVowel = (index: number) => 'AEIOUY'.includes(anagram.charAt(index));
  let score = 0;
  for (let index = 0; index < anagram.length; index++) {
    if (anagram[index] === answer[index]) score -= 1.5;
    if (index === 0) continue;
    if (isVowel(index) !== isVowel(index - 1)) score += 1;
    if (answer.includes(anagram.slice(index - 1, index + 1))) score -= 0.75;
  }
  return score;
}

/** Returns the letters of `answer` in another, pronounceable order. */
export function createAnagram(answer: string, getRandom: Random): string | undefined {
  const anagrams = Array.from({ length: ATTEMPT_COUNT }, () =>
    shuffleItems([...answer], getRandom).join(''),
  ).filter((anagram) => anagram !== answer && !OFFENSIVE_PATTERN.test(anagram));
  return maxBy(anagrams, (anagram) => scoreAnagram(anagram, answer));
}
