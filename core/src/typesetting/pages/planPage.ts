import { minBy, range, sumBy, takeWhile } from 'es-toolkit';

import { selectLowestCost } from '../arithmetic';
import { getAreaPercent, type LayoutContext } from '../LayoutContext';
import { getBlankCost } from '../modules/Module';
import { forceSplit } from '../modules/splitTemplate';
import { BLANK_COSTS, MAX_GAP_SCALE, PAGE_COSTS, QUEUE_LIMITS, SEARCH } from '../tuning';
import { createSingleBand, getMainPlacement, type Band, type Candidate } from './Band';
import type { LayoutItem } from './LayoutItem';
import { listBands } from './listBands';

export interface PageRequest {
  /** The next items in order. The first of them must start this page. */
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  /** Whether more items follow `items`. */
  hasMoreItems: boolean;
  /** Whether the call for stories will fill a gap at the bottom of the page. */
  hasFiller: boolean;
  height: number;
}

/** The upper part of a page. `minHeight` and `maxHeight` include a gap after each band. */
interface PartialPage {
  bands: Band[];
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  minHeight: number;
  maxHeight: number;
  cost: number;
}

export function getQueueLimits({ isWide }: LayoutContext) {
  return QUEUE_LIMITS[isWide ? 'wide' : 'narrow'];
}

/** Returns the items up to the next heading, and the floating items that are not among them. */
function listCandidates(context: LayoutContext, page: PartialPage) {
  const { orderedCount, floatingCount, skipCost, floatingCost } = getQueueLimits(context);
  const items = takeWhile(page.items.slice(0, orderedCount), (item) => item.kind !== 'heading');
  return {
    ordered: items.map((item, index): Candidate => ({ item, cost: index * skipCost })),
    floating: page.floatingItems
      .filter((item) => !items.includes(item))
      .slice(0, floatingCount)
      .map((item): Candidate => ({ item, cost: floatingCost })),
  };
}

function isSameShape(band: Band, other: Band | undefined): boolean {
  const template = getMainPlacement(band)?.module.template;
  const otherTemplate = getMainPlacement(other)?.module.template;
  return (
    band.stacks.length === other?.stacks.length &&
    template?.span === otherTemplate?.span &&
    template?.isSideBySide === otherTemplate?.isSideBySide
  );
}

function appendBand(context: LayoutContext, page: PartialPage, band: Band): PartialPage {
  const placedItems: LayoutItem[] = [];
  for (const stack of band.stacks) for (const { item } of stack.placements) placedItems.push(item);
  const isUnplaced = (item: LayoutItem) => !placedItems.includes(item);
  const isRepeated = context.isWide && isSameShape(band, page.bands.at(-1));
  return {
    bands: [...page.bands, band],
    items: page.items.filter(isUnplaced),
    floatingItems: page.floatingItems.filter(isUnplaced),
    minHeight: page.minHeight + band.minHeight + context.moduleGap,
    maxHeight: page.maxHeight + band.maxHeight + MAX_GAP_SCALE.betweenBands * context.moduleGap,
    cost: page.cost + band.cost + (isRepeated ? PAGE_COSTS.repeatedBand : 0),
  };
}

/** Returns `page` with the heading that is next in the queue, if there is one. */
function appendHeading(context: LayoutContext, page: PartialPage): PartialPage {
  const [item] = page.items;
  const module = item?.kind === 'heading' && item.getModules(context.columnCount)[0];
  return item && module ? appendBand(context, page, createSingleBand(item, module)) : page;
}

function isSplit({ bands }: PartialPage): boolean {
  return Boolean(getMainPlacement(bands.at(-1))?.module.remainder);
}

function isAtChapterStart({ items: [next], bands }: PartialPage): boolean {
  return bands.length > 0 && next?.kind === 'heading' && next.section.placement === 'chapter';
}

/** Returns the pages with one more band of articles than `start` that cost less than `bestCost`. */
function extendPage(
  context: LayoutContext,
  start: PartialPage,
  request: PageRequest,
  bestCost: number,
) {
  const page = appendHeading(context, start);
  const height = request.height - page.minHeight;
  if (height < SEARCH.minBandHeightEm * context.bodySize) return [];
  const { ordered, floating } = listCandidates(context, page);
  const { mainCount } = getQueueLimits(context);
  const mustPlaceFirstItem = start.bands.length === 0 || page !== start;
  const mainCandidates = mustPlaceFirstItem
    ? ordered.slice(0, 1)
    : [...ordered.slice(0, mainCount), ...floating.slice(0, SEARCH.floatingMainCount)];
  const candidates = [...ordered, ...floating];
  const maxCost = bestCost - page.cost;
  return mainCandidates.flatMap((main) => {
    const others = candidates.filter((candidate) => candidate !== main);
    const allBands = listBands(context, main, others, { height, maxCost });
    const bands = selectLowestCost(allBands, SEARCH.bandsPerMainItem);
    return bands
      .filter(({ cost }) => cost < maxCost)
      .map((band) => appendBand(context, page, band));
  });
}

/** Estimates the percentage of a page that `items` need. */
function estimateAreaPercent(context: LayoutContext, items: LayoutItem[]): number {
  return sumBy(items, (item) => {
    const module = item.getModules(1)[0] ?? item.getModules(context.columnCount)[0];
    return module ? getAreaPercent(context, module.template.width, module.maxHeight) : 0;
  });
}

/** Returns the cost of a wide front page that has a sidebar but no story other than the lead. */
function getSingleStoryCost(
  context: LayoutContext,
  page: PartialPage,
  items: LayoutItem[],
): number {
  if (items[0]?.kind !== 'lead' || !context.isWide || context.style.sidebar === 'none') return 0;
  const isStory = (item: LayoutItem) =>
    item.kind === 'article' && item.article?.variant === 'story';
  const hasSecondStory = items.some((item) => isStory(item) && !page.items.includes(item));
  return hasSecondStory ? 0 : PAGE_COSTS.singleStoryFrontPage;
}

/** Returns the cost of `page` if it ends after its current bands. */
function getFinalCost(context: LayoutContext, page: PartialPage, request: PageRequest): number {
  const { filler, fillerPerPercent, pendingBox, underfullLastPage } = PAGE_COSTS;
  const { maxItemCount, minPercent, perPercent } = underfullLastPage;
  const blankHeight = Math.max(0, request.height - page.maxHeight + context.moduleGap);
  const blankPercent = getAreaPercent(context, context.frame.width, blankHeight);
  const isQueueShort = !request.hasMoreItems && page.items.length <= maxItemCount;
  const isLast = (isQueueShort && page.items.length === 0) || isAtChapterStart(page);
  if (isLast && !isSplit(page)) return page.cost + BLANK_COSTS.lastPage * blankPercent;

  const fillerCost = request.hasFiller ? filler + fillerPerPercent * blankPercent : Infinity;
  const blankCost = Math.min(getBlankCost(context, context.frame.width, blankHeight), fillerCost);
  const remainingPercent = isQueueShort ? estimateAreaPercent(context, page.items) : 100;
  const underfullCost = perPercent * Math.max(0, minPercent - remainingPercent);
  const pendingCost = context.isWide ? pendingBox * page.floatingItems.length : 0;
  return page.cost + blankCost + underfullCost + pendingCost;
}

/** Places as much of the first item as fits in `height`, when none of its modules can start the page. */
function forceFirstItem(context: LayoutContext, start: PartialPage, height: number): Band[] {
  const page = appendHeading(context, start);
  const [item] = page.items;
  if (!item) return page.bands;
  const stackedModules = range(context.columnCount, 0, -1)
    .flatMap((span) => item.getModules(span))
    .filter(({ template }) => template.columns.every((column) => column.isUnderFigure));
  const shortest = minBy(stackedModules, (module) => module.minHeight);
  const module = shortest && forceSplit(context, shortest.template, height - page.minHeight);
  return module ? [...page.bands, createSingleBand(item, module)] : page.bands;
}

/**
 * Chooses the bands of one page, from top to bottom, by beam search.
 *
 * A state is a `PartialPage`: the bands so far, their summed cost and the unplaced items. Comparing
 * every sequence of bands would take exponential time, and choosing the best band at each step
 * often leaves a height that no remaining item fits. So the search keeps a few states, the beam,
 * and repeats three steps until the beam is empty:
 *
 * 1. Extend each state by one band, in each of the ways that `extendPage` returns.
 * 2. Score each result as a finished page, which adds the cost of the blank space below it, and
 *    record the best so far.
 * 3. Drop the results that cannot be extended: those that are full, end in a split article or reach
 *    a new chapter. Also drop those whose bands alone cost as much as the best finished page, since
 *    no cost is negative. Keep `SEARCH.beamWidth` of the others.
 *
 * Step 3 ranks by cost per height, because total cost would favour the states that hold least. It
 * adds 1 to each cost, so that the taller of two states without cost ranks first.
 *
 * The result is not always the optimum, and earlier pages are never revised. In return the work for
 * one page is bounded, so layout is linear in the number of posts. `tuning.ts` has the numbers.
 */
export function planPage(context: LayoutContext, request: PageRequest): Band[] {
  const { items, floatingItems, height } = request;
  const start = { bands: [], items, floatingItems, minHeight: 0, maxHeight: 0, cost: 0 };
  let beam: PartialPage[] = [start];
  let bestPage: PartialPage | null = null;
  let bestCost = Infinity;
  while (beam.length > 0) {
    const pages: PartialPage[] = [];
    for (const parent of beam) {
      for (const page of extendPage(context, parent, request, bestCost)) {
        pages.push(page);
        const cost =
          getFinalCost(context, page, request) + getSingleStoryCost(context, page, items);
        if (cost < bestCost) {
          bestCost = cost;
          bestPage = page;
        }
      }
    }
    const rankedPages = pages
      .filter((page) => page.cost < bestCost && !isSplit(page) && !isAtChapterStart(page))
      .filter((page) => page.minHeight < SEARCH.fullPageRatio * height)
      .map((page) => ({ page, cost: (page.cost + 1) / page.maxHeight }));
    beam = selectLowestCost(rankedPages, SEARCH.beamWidth).map(({ page }) => page);
  }
  return bestPage?.bands ?? forceFirstItem(context, start, height);
}
