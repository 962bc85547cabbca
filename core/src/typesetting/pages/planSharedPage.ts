import { sumBy } from 'es-toolkit';

import type { LayoutContext } from '../LayoutContext';
import type { PuzzleLayouter } from '../puzzles/PuzzleLayouter';
import { PAGE_COSTS } from '../tuning';
import type { Band } from './Band';
import { planPage, type PageRequest } from './planPage';

interface PagePlan {
  bands: Band[];
  /** The height that the bands are stretched towards. */
  height: number;
}

/** The stories keep at least this fraction of a page that they share with the puzzles. */
const MIN_STORY_HEIGHT_RATIO = 0.4;

function placesAllItems(bands: Band[], { items, hasMoreItems }: PageRequest): boolean {
  const placedItems = bands
    .flatMap(({ stacks }) => stacks.flatMap(({ placements }) => placements))
    .filter(({ module }) => !module.remainder)
    .map(({ item }) => item);
  return (
    !hasMoreItems && items.every((item) => item.kind === 'heading' || placedItems.includes(item))
  );
}

/**
 * Plans the last page of stories again with room for the puzzles, which would otherwise leave most
 * of a page of their own empty. Returns null if `bands` are not the last, or look much better.
 */
export function planSharedPage(
  context: LayoutContext,
  request: PageRequest,
  bands: Band[],
  puzzles: PuzzleLayouter,
): PagePlan | null {
  if (!placesAllItems(bands, request)) return null;
  const puzzleHeight = puzzles.getSharedHeight((1 - MIN_STORY_HEIGHT_RATIO) * request.height);
  if (puzzleHeight === null) return null;
  const height = request.height - puzzleHeight;
  const sharedBands = planPage(context, { ...request, height });
  const getCost = (pageBands: Band[]) => sumBy(pageBands, (band) => band.cost);
  const isAcceptable = getCost(sharedBands) <= getCost(bands) + PAGE_COSTS.sharedPuzzlePage;
  return isAcceptable && placesAllItems(sharedBands, request)
    ? { bands: sharedBands, height }
    : null;
}
