import { maxBy, sortBy } from 'es-toolkit';

import {
  listClueOptions,
  type AnswerWord,
  type ClueContext,
  type ClueKind,
  type ClueOption,
} from './listClueOptions';

/** A kind's score for its first clue in a grid, and what each clue takes off that score. */
const KIND_SCORES: Record<ClueKind, { first: number; repeatCost: number }> = {
  weeklyAnswer: { first: 9, repeatCost: 2.5 },
  sentence: { first: 7, repeatCost: 1 },
  definition: { first: 6, repeatCost: 0.55 },
  otherStory: { first: 5, repeatCost: 1.5 },
  anagram: { first: 4, repeatCost: 1.5 },
  headline: { first: 3.5, repeatCost: 1.5 },
  position: { first: 3, repeatCost: 2 },
  fallback: { first: -6, repeatCost: 1 },
};

/** The last resort, which has no word that could be an answer: `T _ O _ H`. */
function createPatternClue(answer: string): ClueOption {
  const text = [...answer].map((letter, index) => (index % 2 === 0 ? letter : '_')).join(' ');
  return { kind: 'fallback', text };
}

/** Returns a clue by answer. The kinds are mixed, and no sentence is quoted twice. */
export function selectClues(words: AnswerWord[], context: ClueContext): Map<string, ClueOption> {
  const clues = new Map<string, ClueOption>();

  function scoreOption({ kind }: ClueOption): number {
    const useCount = [...clues.values()].filter((clue) => clue.kind === kind).length;
    const { first, repeatCost } = KIND_SCORES[kind];
    return first - useCount * repeatCost;
  }

  function isUnused({ quotedText }: ClueOption): boolean {
    return !quotedText || [...clues.values()].every((clue) => clue.quotedText !== quotedText);
  }

  const entries = words.map((word) => ({ ...word, options: listClueOptions(word, context) }));
  // A word whose best option is weak chooses first, so that the others can avoid its kind.
  const orderedEntries = sortBy(entries, [({ options }) => Math.max(...options.map(scoreOption))]);
  for (const { answer, options } of orderedEntries) {
    const option = maxBy(
      options.filter(isUnused),
      (candidate) => scoreOption(candidate) + context.getRandom(),
    );
    clues.set(answer, option ?? createPatternClue(answer));
  }
  return clues;
}
