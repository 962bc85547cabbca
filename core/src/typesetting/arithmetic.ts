import { clamp, sumBy } from 'es-toolkit';

/** Absorbs floating-point error when lengths are compared. */
export const EPSILON = 0.001;

/** Returns the `count` items of lowest `cost`, lowest first. */
export function takeCheapest<Item extends { cost: number }>(items: Item[], count: number): Item[] {
  return [...items].sort((first, second) => first.cost - second.cost).slice(0, count);
}

export interface HeightRange {
  minHeight: number;
  maxHeight: number;
}

/** Returns how far (0-1) each of `ranges` must stretch for their sum to approach `totalHeight`. */
export function getStretchRatio(ranges: readonly HeightRange[], totalHeight: number): number {
  const minHeight = sumBy(ranges, (range) => range.minHeight);
  const stretch = sumBy(ranges, (range) => range.maxHeight) - minHeight;
  return stretch > 0 ? clamp((totalHeight - minHeight) / stretch, 0, 1) : 0;
}

export function getStretchedHeight(range: HeightRange, stretchRatio: number): number {
  return range.minHeight + (range.maxHeight - range.minHeight) * stretchRatio;
}
