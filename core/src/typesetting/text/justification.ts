import { clamp } from 'es-toolkit/math/clamp';

import { JUSTIFICATION, LINE_COSTS } from '../tuning';

// All widths in this file are in em. `spacesWidth` is the sum of a line's natural spaces, and `slack`
// is the available width minus the line's natural width.
const { minSpace, untrackedSpace, looseSpace, maxSpace, minTracking, maxTracking } = JUSTIFICATION;

export function getShrinkLimit(spacesWidth: number, characterCount: number): number {
  return spacesWidth * (1 - minSpace) - characterCount * minTracking;
}

function getStretchLimit(spacesWidth: number, characterCount: number, space: number): number {
  return spacesWidth * (space - 1) + characterCount * maxTracking;
}

/** Whether spaces and tracking can absorb `slack`. If not, the line stays ragged. */
export function canJustify(slack: number, spacesWidth: number, characterCount: number): boolean {
  return slack <= getStretchLimit(spacesWidth, characterCount, maxSpace);
}

/** Returns a justified line's cost: 0 at natural spacing, 100 at `looseSpace` or the shrink limit. */
export function getJustificationCost(
  slack: number,
  spacesWidth: number,
  characterCount: number,
): number {
  const limit =
    slack < 0
      ? -getShrinkLimit(spacesWidth, characterCount)
      : getStretchLimit(spacesWidth, characterCount, looseSpace);
  const ratio = slack / limit;
  if (ratio <= 1) return 100 * ratio * ratio * ratio;
  return canJustify(slack, spacesWidth, characterCount)
    ? LINE_COSTS.looseLine * ratio
    : LINE_COSTS.shortLine + 100 * slack * slack;
}

/** Returns the tracking that absorbs a part of `slack`. Word spaces absorb the remainder. */
export function getTracking(slack: number, spacesWidth: number, characterCount: number): number {
  if (characterCount === 0) return 0;
  if (slack < 0) return Math.min(0, (slack + spacesWidth * (1 - minSpace)) / characterCount);
  const untrackedSlack = spacesWidth * (untrackedSpace - 1);
  const sharedSlack = getStretchLimit(spacesWidth, characterCount, looseSpace) - untrackedSlack;
  return maxTracking * clamp((slack - untrackedSlack) / sharedSlack, 0, 1);
}

/** Returns the horizontal scale that brings a line closest to `width`. Spacing does the remainder. */
export function getLineScale(naturalWidth: number, width: number, maxExpansion: number): number {
  return Math.min(1 + maxExpansion, Math.max(1 - maxExpansion, width / naturalWidth));
}
