import { sumBy } from 'es-toolkit/math/sumBy';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isBoldFont, type FontId } from '../fonts';
import type { TextRun } from '../Page';
import { estimateFallbackWidth } from './estimateFallbackWidth';
import { measureText } from './measureText';
import { hasRightToLeftScript, isEmoji } from './scripts';

/** A run before it is scaled and spaced. `width` is in em. */
export type MeasuredRun = Omit<TextRun, 'x'>;
type Run = Omit<MeasuredRun, 'width'>;

const EMOJI_WIDTH = 1.25;
const NON_LETTERS = /[^\p{L}\p{M}]/gu;

/** Source Serif covers Greek, Cyrillic and extended Latin, which most display fonts lack. */
function getSubstituteFont(fontId: FontId): FontId {
  return isBoldFont(fontId) ? 'SourceSerif4_700Bold' : 'SourceSerif4_400Regular';
}

function findPaperFontRun(text: string, fontId: FontId): Run | null {
  const candidateIds = [fontId, getSubstituteFont(fontId)];
  const paperFontId = candidateIds.find((candidateId) => measureText(text, candidateId) !== null);
  return paperFontId ? { kind: 'text', text, fontId: paperFontId } : null;
}

function createGraphemeRun(text: string, fontId: FontId): Run {
  return (
    findPaperFontRun(text, fontId) ?? { kind: isEmoji(text) ? 'emoji' : 'fallback', text, fontId }
  );
}

function hasAllLetters(word: string, fontId: FontId): boolean {
  return measureText(word.replace(NON_LETTERS, ''), fontId) !== null;
}

/** A missing letter moves the whole word to the substitute font. A missing sign moves only itself. */
function splitWord(word: string, fontId: FontId): Run[] {
  const run = findPaperFontRun(word, fontId);
  if (run && (run.fontId === fontId || !hasAllLetters(word, fontId)))
    return word === '' ? [] : [run];
  return Array.from(splitGraphemes(word), (grapheme) => createGraphemeRun(grapheme, fontId));
}

function isRightToLeft(run: Run | undefined): boolean {
  return run?.kind === 'fallback' && hasRightToLeftScript(run.text);
}

function isNeutral({ kind, text }: Run): boolean {
  return kind === 'emoji' || (kind === 'text' && !/\p{L}/u.test(text));
}

/** Makes one run of right-to-left words and the spaces, signs and emoji between them, so that it is reordered whole. */
function joinRightToLeftPhrases(runs: readonly MeasuredRun[]): MeasuredRun[] {
  const joinedRuns: MeasuredRun[] = [];
  let previousWordIndex = 0;
  for (const run of runs) {
    if (isRightToLeft(run) && isRightToLeft(joinedRuns[previousWordIndex])) {
      const parts = [...joinedRuns.splice(previousWordIndex), run];
      const text = parts.map((part) => part.text).join('');
      joinedRuns.push({ ...run, text, width: sumBy(parts, (part) => part.width) });
    } else {
      if (!isNeutral(run)) previousWordIndex = joinedRuns.length;
      joinedRuns.push(run);
    }
  }
  return joinedRuns;
}

function getRunWidth({ kind, text, fontId }: Run): number {
  if (kind === 'emoji') return EMOJI_WIDTH;
  return (
    (kind === 'text' ? measureText(text, fontId) : null) ?? estimateFallbackWidth(text, fontId)
  );
}

function measureRun(run: Run): MeasuredRun {
  return { kind: run.kind, text: run.text, width: getRunWidth(run), fontId: run.fontId };
}

function splitMixedRuns(text: string, fontId: FontId): MeasuredRun[] {
  const runs: Run[] = [];
  for (const run of text
    .split(' ')
    .flatMap((word, index) => splitWord(index > 0 ? ` ${word}` : word, fontId))) {
    const previous = runs.at(-1);
    if (run.kind !== 'emoji' && previous?.kind === run.kind && previous.fontId === run.fontId) {
      previous.text += run.text;
    } else {
      runs.push(run);
    }
  }
  return joinRightToLeftPhrases(runs.map(measureRun));
}

/** Splits `text` wherever the font changes, and around each emoji. */
export function splitRuns(text: string, fontId: FontId): MeasuredRun[] {
  const width = measureText(text, fontId);
  if (width === null) return splitMixedRuns(text, fontId);
  const run: MeasuredRun = { kind: 'text', text, width, fontId };
  return [run];
}

/** Returns the width in em of any text, including emoji and characters that `fontId` lacks. */
export function measureRuns(text: string, fontId: FontId): number {
  return measureText(text, fontId) ?? sumBy(splitMixedRuns(text, fontId), (run) => run.width);
}
