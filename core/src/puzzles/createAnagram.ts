import type { Random } from '../random';

const ATTEMPT_COUNT = 12;
/** The terms of an anagram's score. */
const SCORES = { alternation: 1, keptPosition: -1.5, keptNeighbor: -0.75 };
/** Random letters must not spell these in a family's paper. */
const OFFENSIVE_PATTERN =
  /ANAL|ANUS|ARSCH|ARSE|ASS|COCK|CUM|CUNT|DEAD|DICK|DIE|FAG|FICK|FOTZ|FU[CK]|HURE|KACK|KILL|NAZI|NEGER|NIG|PENIS|PISS|PORN|RAPE|SEX|SHIT|SLUT|TIT|TO[DT]|TWAT|WANK|WHORE/;

interface Anagram {
  text: string;
  score: number;
}

/**
 * Draws the letters of `answer` at random, and alternates vowels and consonants as evenly as their
 * counts allow. The score is high if they alternate, and if few keep their position or neighbour.
 */
function drawAnagram(
  answer: string,
  vowels: string,
  consonants: string,
  getRandom: Random,
): Anagram {
  // The undrawn letters of the previous letter's class, and of the other class.
  let current = vowels;
  let other = consonants;
  let text = '';
  let score = 0;
  let previousLetter = '';
  for (let index = 0; index < answer.length; index++) {
    const switchProbability = other.length / (index === 0 ? answer.length : current.length);
    if (getRandom() < switchProbability) {
      const previous = current;
      current = other;
      other = previous;
      if (index > 0) score += SCORES.alternation;
    }
    const letter = current.charAt(Math.floor(getRandom() * current.length));
    current = current.replace(letter, '');
    if (letter === answer[index]) score += SCORES.keptPosition;
    if (index > 0 && answer.includes(previousLetter + letter)) score += SCORES.keptNeighbor;
    text += letter;
    previousLetter = letter;
  }
  return { text, score };
}

/** Returns the letters of `answer` in another, pronounceable order. */
export function createAnagram(answer: string, getRandom: Random): string | undefined {
  const vowels = answer.replace(/[^AEIOUY]/g, '');
  const consonants = answer.replace(/[AEIOUY]/g, '');
  const maxAlternationCount = Math.min(2 * vowels.length, 2 * consonants.length, answer.length - 1);
  const maxScore = maxAlternationCount * SCORES.alternation;
  let best: Anagram | undefined;
  for (let attempt = 0; attempt < ATTEMPT_COUNT && best?.score !== maxScore; attempt++) {
    const anagram = drawAnagram(answer, vowels, consonants, getRandom);
    if (best && anagram.score <= best.score) continue;
    if (anagram.text !== answer && !OFFENSIVE_PATTERN.test(anagram.text)) best = anagram;
  }
  return best?.text;
}
