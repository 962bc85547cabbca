import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import { EPSILON } from '../arithmetic';

/** In points. */
export interface ColumnExtent {
  /** The width of the column's widest word. */
  minWidth: number;
  /** The width at which no cell of the column wraps. */
  maxWidth: number;
  isNumeric: boolean;
}

export interface TableColumn {
  index: number;
  x: number;
  width: number;
}

/** The most that every column widens, as a multiple of the gap. */
const MAX_BASE_GROWTH = 4;
/** Where cells wrap, the most that the gap widens, as a multiple of itself. */
const MAX_GAP_GROWTH = 2;
/** The width that the widest column keeps before the gap widens, as a multiple of the gap. */
const MIN_WRAPPED_WIDTH = 36;

/** Returns the narrowest width of `extents` side by side. */
export function getMinTableWidth(extents: readonly ColumnExtent[], gap: number): number {
  return sumBy(extents, (extent) => extent.minWidth + gap) - gap;
}

/** The narrowest columns get their full width first, so that dates and scores do not wrap. */
function shrinkColumns(extents: readonly ColumnExtent[], width: number): number[] {
  const widths = extents.map((extent) => Math.min(extent.minWidth, width));
  let spareWidth = width - sum(widths);
  extents
    .map(({ minWidth, maxWidth }, index) => ({ index, minWidth, deficit: maxWidth - minWidth }))
    .sort((first, second) => first.deficit - second.deficit)
    .forEach(({ index, minWidth, deficit }, rank) => {
      const growth = Math.min(deficit, spareWidth / (extents.length - rank));
      widths[index] = Math.min(minWidth, width) + growth;
      spareWidth -= growth;
    });
  return widths;
}

/** Every column gains a little, and the text columns share the remainder in proportion to their widths. */
function growColumns(extents: readonly ColumnExtent[], spareWidth: number, gap: number): number[] {
  const textWidth = sumBy(extents, (extent) => (extent.isNumeric ? 0 : extent.maxWidth));
  const share = spareWidth / extents.length;
  const baseGrowth = textWidth === 0 ? share : Math.min(share, MAX_BASE_GROWTH * gap);
  const remainder = spareWidth - baseGrowth * extents.length;
  return extents.map(
    ({ maxWidth, isNumeric }) =>
      maxWidth + baseGrowth + (isNumeric ? 0 : (remainder * maxWidth) / textWidth),
  );
}

/** Returns the gap of a table whose cells wrap. It widens where the widest column has width to spare. */
function getWrappedGap(extents: readonly ColumnExtent[], width: number, gap: number): number {
  const gapCount = extents.length - 1;
  if (gapCount === 0) return gap;
  const widestWidth = Math.max(...shrinkColumns(extents, width - gap * gapCount));
  return gap + clamp((widestWidth - MIN_WRAPPED_WIDTH * gap) / gapCount, 0, MAX_GAP_GROWTH * gap);
}

function fitTier(
  extents: readonly ColumnExtent[],
  firstIndex: number,
  width: number,
  minGap: number,
): TableColumn[] {
  const gapCount = extents.length - 1;
  const spareWidth = width - minGap * gapCount - sumBy(extents, (extent) => extent.maxWidth);
  const isWrapped = spareWidth < 0;
  const gap = isWrapped ? getWrappedGap(extents, width, minGap) : minGap;
  const widths = isWrapped
    ? shrinkColumns(extents, width - gap * gapCount)
    : growColumns(extents, spareWidth, gap);
  return widths.map((columnWidth, index) => ({
    index: firstIndex + index,
    x: sum(widths.slice(0, index)) + index * gap,
    width: columnWidth,
  }));
}

/**
 * Returns the columns of each tier, which is one line of cells. A table has one tier unless its words
 * cannot fit `width`. Then the first column stands alone, over as many tiers as the others need.
 */
export function fitTableColumns(
  extents: readonly ColumnExtent[],
  width: number,
  gap: number,
): TableColumn[][] {
  const fits = (start: number, end: number) =>
    getMinTableWidth(extents.slice(start, end), gap) <= width + EPSILON;
  if (fits(0, extents.length)) return [fitTier(extents, 0, width, gap)];
  const starts = [0];
  for (const index of range(1, extents.length)) {
    if (index === 1 || !fits(starts.at(-1) ?? 0, index + 1)) starts.push(index);
  }
  return starts.map((start, tierIndex) =>
    fitTier(extents.slice(start, starts[tierIndex + 1]), start, width, gap),
  );
}
