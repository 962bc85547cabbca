import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Rect } from './Page';

/** Absorbs floating-point error when lengths are compared. */
export const EPSILON = 0.001;

/** Returns the `count` items of lowest `cost`, in ascending order. */
export function selectLowestCost<Item extends { cost: number }>(
  items: Item[],
  count: number,
): Item[] {
  return [...items].sort((first, second) => first.cost - second.cost).slice(0, count);
}

/** Returns a rectangle of `width` by `height` at the centre of `outer`. */
export function getCenteredRect(outer: Rect, width: number, height: number): Rect {
  const x = outer.x + (outer.width - width) / 2;
  return { x, y: outer.y + (outer.height - height) / 2, width, height };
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
