import { sumBy } from 'es-toolkit';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { FontId } from '../fonts';
import type { TextRun } from '../Page';
import { measureText } from './measureText';
import { estimateFallbackWidth, isEmoji } from './scripts';

/** A run before it is scaled and spaced. `width` is in em. */
export type MeasuredRun = Omit<TextRun, 'x'>;

const EMOJI_WIDTH = 1.25;

/** Source Serif covers Greek, Cyrillic and extended Latin, which most display fonts lack. */
function getSubstituteFont(fontId: FontId): FontId {
  return /_[45]00/.test(fontId) ? 'SourceSerif4_400Regular' : 'SourceSerif4_700Bold';
}

function measureInPaperFont(text: string, fontId: FontId): MeasuredRun | null {
  for (const candidateId of [fontId, getSubstituteFont(fontId)]) {
    const width = measureText(text, candidateId);
    if (width !== null) return { kind: 'text', text, width, fontId: candidateId };
  }
  return null;
}

function measureGrapheme(text: string, fontId: FontId): MeasuredRun {
  const run = measureInPaperFont(text, fontId);
  if (run) return run;
  return isEmoji(text)
    ? { kind: 'emoji', text, width: EMOJI_WIDTH, fontId }
    : { kind: 'fallback', text, width: estimateFallbackWidth(text), fontId };
}

/** A word that one font covers stays in that font, even if `fontId` has some of its letters. */
function measureWord(word: string, fontId: FontId): MeasuredRun[] {
  const run = measureInPaperFont(word, fontId);
  if (run) return word === '' ? [] : [run];
  return Array.from(splitGraphemes(word), (grapheme) => measureGrapheme(grapheme, fontId));
}

/** Splits `text` wherever the font changes, and around each emoji. */
export function splitRuns(text: string, fontId: FontId): MeasuredRun[] {
  const width = measureText(text, fontId);
  if (width !== null) return [{ kind: 'text', text, width, fontId }];
  const runs: MeasuredRun[] = [];
  for (const run of text
    .split(' ')
    .flatMap((word, index) => measureWord(index > 0 ? ` ${word}` : word, fontId))) {
    const previous = runs.at(-1);
    if (run.kind !== 'emoji' && previous?.kind === run.kind && previous.fontId === run.fontId) {
      previous.text += run.text;
      previous.width += run.width;
    } else {
      runs.push(run);
    }
  }
  return runs.map((run) =>
    run.kind === 'text' ? { ...run, width: measureText(run.text, run.fontId) ?? run.width } : run,
  );
}

/** Returns the width in em of any text, including emoji and characters that `fontId` lacks. */
export function measureRuns(text: string, fontId: FontId): number {
  return measureText(text, fontId) ?? sumBy(splitRuns(text, fontId), (run) => run.width);
}
