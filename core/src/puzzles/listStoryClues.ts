import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import type { CrosswordClue } from './puzzleSchemas';
import { getExcerpt, insertGaps, listSentences, sortByHeadlineOverlap } from './puzzleSentences';
import { PUZZLE_TEXT } from './puzzleText';
import {
  collapseWhitespace,
  containsAddress,
  isUsableWord,
  listWords,
  normalizeLetters,
} from './puzzleWords';

export interface StoryClue extends Pick<CrosswordClue, 'answer' | 'text' | 'postId' | 'authorId'> {
  source: 'body' | 'headline';
}

/** Also finds `answer` inside a longer word. */
function revealsAnswer(text: string, answer: string): boolean {
  return normalizeLetters(text).includes(answer);
}

function canServeAsClue(sentence: string, answer: string): boolean {
  return revealsAnswer(sentence, answer) && !revealsAnswer(insertGaps(sentence, answer), answer);
}

function getHeadlineClue(story: Story, answer: string, language: Language): string {
  const gapped = insertGaps(collapseWhitespace(story.headline), answer);
  return listWords(gapped).length > 0
    ? PUZZLE_TEXT[language].formatHeadlineClue(gapped)
    : PUZZLE_TEXT[language].formatOneWordClue(story.authorName);
}

/**
 * Returns a clue for each usable headline word: a body sentence with a gap, else the headline with
 * a gap. A sentence serves once, because two clues from one sentence would solve each other.
 */
export function listStoryClues(story: Story, language: Language): StoryClue[] {
  if (containsAddress(story.headline)) return [];
  const usableWords = listWords(story.headline).filter((word) => isUsableWord(word, language));
  if (usableWords.length === 0) return [];

  let unusedSentences = sortByHeadlineOverlap(listSentences(story.body), story.headline);
  const clues: StoryClue[] = [];
  for (const answer of new Set(usableWords.map((word) => word.letters))) {
    const sentence = unusedSentences.find((unused) => canServeAsClue(unused, answer));
    unusedSentences = unusedSentences.filter((unused) => unused !== sentence);
    const text = sentence
      ? getExcerpt(insertGaps(sentence, answer))
      : getHeadlineClue(story, answer, language);
    if (revealsAnswer(text, answer)) continue;
    const source = sentence ? 'body' : 'headline';
    clues.push({ answer, text, source, postId: story.id, authorId: story.authorId });
  }
  return clues;
}
