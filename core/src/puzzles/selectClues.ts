import { sortBy } from 'es-toolkit/array/sortBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import {
  findClueOption,
  type AnswerWord,
  type ClueContext,
  type ClueKind,
  type ClueOption,
} from './findClueOption';

/** A kind's score for its first clue in a grid, and what each clue takes off that score. Best first. */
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

const KINDS = Object.keys(KIND_SCORES) as ClueKind[];

type OptionFinder = (kind: ClueKind) => ClueOption | null;

/** The last resort, which has no word that could be an answer: `T _ O _ H`. */
function createPatternClue(answer: string): ClueOption {
  const text = [...answer].map((letter, index) => (index % 2 === 0 ? letter : '_')).join(' ');
  return { text };
}

/** Returns a clue by answer. The kinds are mixed, and no sentence is quoted twice. */
export function selectClues(words: AnswerWord[], context: ClueContext): Map<string, ClueOption> {
  const scores = mapValues(KIND_SCORES, ({ first }) => first);
  const quotedTexts = new Set<string>();
  const isUnused = ({ quotedText }: ClueOption) => !quotedText || !quotedTexts.has(quotedText);

  /** Builds an option only for a kind that is asked for, and again only once its quote is used. */
  function createOptionFinder(word: AnswerWord): OptionFinder {
    const options = new Map<ClueKind, ClueOption | null>();
    return (kind) => {
      const option = options.get(kind);
      if (option === null || (option && isUnused(option))) return option;
      const nextOption = findClueOption(word, kind, context, isUnused);
      options.set(kind, nextOption);
      return nextOption;
    };
  }

  function takeClue(findOption: OptionFinder): ClueOption | null {
    const rankedKinds = KINDS.map((kind) => ({ kind, score: scores[kind] + context.getRandom() }));
    rankedKinds.sort((first, second) => second.score - first.score);
    for (const { kind } of rankedKinds) {
      const option = findOption(kind);
      if (!option) continue;
      scores[kind] -= KIND_SCORES[kind].repeatCost;
      if (option.quotedText) quotedTexts.add(option.quotedText);
      return option;
    }
    return null;
  }

  const entries = words.map((word) => {
    const findOption = createOptionFinder(word);
    const bestKind = KINDS.find(findOption);
    return { answer: word.answer, findOption, bestScore: bestKind ? scores[bestKind] : -Infinity };
  });
  // A word whose best option is weak chooses first, so that the others can avoid its kind.
  return new Map(
    sortBy(entries, ['bestScore']).map(({ answer, findOption }) => [
      answer,
      takeClue(findOption) ?? createPatternClue(answer),
    ]),
  );
}
