import { clamp } from 'es-toolkit';

/** Word spaces, as multiples of their natural width. */
const MIN_SPACE = 0.75;
const UNTRACKED_SPACE = 1.35;
const LOOSE_SPACE = 1.9;
const MAX_SPACE = 2.5;
/** Tracking, in em. */
const MIN_TRACKING = -0.012;
const MAX_TRACKING = 0.03;

const LOOSE_LINE_COST = 400;
export const SHORT_LINE_COST = 2000;

/** All widths in this module are in em. `spacesWidth` is the sum of a line's natural spaces. */
export function getShrinkLimit(spacesWidth: number, characterCount: number): number {
  return spacesWidth * (1 - MIN_SPACE) - characterCount * MIN_TRACKING;
}

function getStretchLimit(spacesWidth: number, characterCount: number, space: number): number {
  return spacesWidth * (space - 1) + characterCount * MAX_TRACKING;
}

/** Whether a line that lacks `slack` can be justified. If not, it stays short. */
export function canJustify(slack: number, spacesWidth: number, characterCount: number): boolean {
  return slack <= getStretchLimit(spacesWidth, characterCount, MAX_SPACE);
}

/** Rates a justified line: 0 at natural spacing, 100 at the limit of good spacing. */
export function getJustificationCost(
  slack: number,
  spacesWidth: number,
  characterCount: number,
): number {
  const limit =
    slack < 0
      ? -getShrinkLimit(spacesWidth, characterCount)
      : getStretchLimit(spacesWidth, characterCount, LOOSE_SPACE);
  const ratio = slack / limit;
  if (ratio <= 1) return 100 * ratio * ratio * ratio;
  return canJustify(slack, spacesWidth, characterCount)
    ? LOOSE_LINE_COST * ratio
    : SHORT_LINE_COST + 100 * slack * slack;
}

/** Returns the tracking that takes its share of `slack`. Word spaces take the rest. */
export function getTracking(slack: number, spacesWidth: number, characterCount: number): number {
  if (characterCount === 0) return 0;
  if (slack < 0) return Math.min(0, (slack + spacesWidth * (1 - MIN_SPACE)) / characterCount);
  const untrackedSlack = spacesWidth * (UNTRACKED_SPACE - 1);
  const sharedSlack = getStretchLimit(spacesWidth, characterCount, LOOSE_SPACE) - untrackedSlack;
  return MAX_TRACKING * clamp((slack - untrackedSlack) / sharedSlack, 0, 1);
}
