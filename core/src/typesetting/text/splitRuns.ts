import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { FontId } from '../fonts';
import type { TextRun } from '../Page';
import { sumBy } from '../arithmetic';
import { measureText } from './measureText';
import { estimateFallbackWidth, isEmoji } from './scripts';

/** A run before it is scaled and spaced. `width` is in em. */
export type MeasuredRun = Omit<TextRun, 'x'>;

const EMOJI_WIDTH = 1.25;

/** Source Serif covers Greek, Cyrillic and extended Latin, which most display fonts lack. */
function getSubstituteFont(fontId: FontId): FontId {
  return /_[45]00/.test(fontId) ? 'SourceSerif4_400Regular' : 'SourceSerif4_700Bold';
}

function measureGrapheme(text: string, fontId: FontId): MeasuredRun {
  for (const candidateId of [fontId, getSubstituteFont(fontId)]) {
    const width = measureText(text, candidateId);
    if (width !== null) return { kind: 'text', text, width, fontId: candidateId };
  }
  return isEmoji(text)
    ? { kind: 'emoji', text, width: EMOJI_WIDTH, fontId }
    : { kind: 'fallback', text, width: estimateFallbackWidth(text), fontId };
}

/** Splits `text` wherever the font changes, and around each emoji. */
export function splitRuns(text: string, fontId: FontId): MeasuredRun[] {
  const width = measureText(text, fontId);
  if (width !== null) return [{ kind: 'text', text, width, fontId }];
  const runs: MeasuredRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const run = measureGrapheme(grapheme, fontId);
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
