import type { Story } from '../issue/IssueContent';
import type { Language } from '../primitives';
import { getExcerpt, insertGaps, listSentences } from './puzzleSentences';
import { PUZZLE_TEXT } from './puzzleText';
import { collapseWhitespace, listWords, normalizeLetters } from './puzzleWords';

/** Returns the body sentences that contain `answer`, those that reveal the least of the headline first. */
function listSentenceClues(story: Story, answer: string): string[] {
  const headlineLetters = new Set(listWords(story.headline).map((word) => word.letters));
  return listSentences(story.body)
    .filter((sentence) => normalizeLetters(sentence).includes(answer))
    .map((sentence) => ({ sentence, gapped: insertGaps(sentence, answer) }))
    .filter(({ sentence, gapped }) => gapped !== sentence)
    .map(({ gapped }) => getExcerpt(gapped))
    .map((text) => ({
      text,
      revealedCount: listWords(text).filter((word) => headlineLetters.has(word.letters)).length,
    }))
    .sort((first, second) => first.revealedCount - second.revealedCount)
    .map(({ text }) => text);
}

function getHeadlineClue(story: Story, answer: string, language: Language): string {
  const gapped = insertGaps(collapseWhitespace(story.headline), answer);
  return listWords(gapped).length > 0
    ? PUZZLE_TEXT[language].formatHeadlineClue(gapped)
    : PUZZLE_TEXT[language].formatOneWordClue(story.authorName);
}

/**
 * Returns a body sentence with a gap, else the headline with a gap. Returns null if each of them
 * would still contain `answer`, for example inside a longer word.
 */
export function findClueText(story: Story, answer: string, language: Language): string | null {
  const texts = [...listSentenceClues(story, answer), getHeadlineClue(story, answer, language)];
  return texts.find((text) => !normalizeLetters(text).includes(answer)) ?? null;
}
