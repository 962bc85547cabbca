import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { selectLowestCost } from '../arithmetic';
import { getAreaPercent, type LayoutContext } from '../LayoutContext';
import { getBlankCost } from '../modules/Module';
import { forceSplit } from '../modules/splitTemplate';
import { BLANK_COSTS, MAX_GAP_SCALE, PAGE_COSTS, SEARCH } from '../tuning';
import {
  createSingleBand,
  getFixedGap,
  getMainPlacement,
  hasTone,
  listNearbyBands,
  type Band,
} from './Band';
import { omitEmptyHeadings } from './ItemQueue';
import type { LayoutItem } from './LayoutItem';
import { listBands } from './listBands';
import { listCandidates, listSideCandidates } from './listCandidates';

export interface PageRequest {
  /** The next items in order. The first of them starts this page, unless they are the last few. */
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  /** Whether more items follow `items`. */
  hasMoreItems: boolean;
  /** Whether the call for stories will fill a gap at the bottom of the page. */
  hasFiller: boolean;
  /** Whether the page starts with the opening serious news, and so holds no light article. */
  isSober: boolean;
  /** The height of the puzzles, if they are too short for a page of their own; otherwise null. */
  puzzleHeight: number | null;
  /** Whether those puzzles may follow the last article on this page. */
  allowsPuzzles: boolean;
  height: number;
}

interface PagePlan {
  bands: Band[];
  /** The height that the bands are stretched towards. */
  height: number;
}

/** The upper part of a page. `minHeight` and `maxHeight` include the gaps between its bands. */
interface PartialPage {
  bands: Band[];
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  hasSeriousArticle: boolean;
  hasLightArticle: boolean;
  minHeight: number;
  maxHeight: number;
  cost: number;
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

/** Returns the range of the gap between `page` and a band whose main item is `item`. */
function getGapRange(context: LayoutContext, page: PartialPage, item: LayoutItem | undefined) {
  const previous = page.bands.at(-1);
  const fixedGap = previous ? getFixedGap(context, previous, item) : 0;
  const { moduleGap } = context;
  return { min: fixedGap ?? moduleGap, max: fixedGap ?? MAX_GAP_SCALE.betweenBands * moduleGap };
}

function appendBand(context: LayoutContext, page: PartialPage, band: Band): PartialPage {
  const placedItems: LayoutItem[] = [];
  for (const stack of band.stacks) for (const { item } of stack.placements) placedItems.push(item);
  const isUnplaced = (item: LayoutItem) => !placedItems.includes(item);
  const isRepeated = context.isWide && isSameShape(band, page.bands.at(-1));
  const gap = getGapRange(context, page, placedItems[0]);
  let { hasSeriousArticle, hasLightArticle } = page;
  const hadMixedTones = hasSeriousArticle && hasLightArticle;
  for (const { article } of placedItems) {
    hasSeriousArticle ||= article?.tone === 'serious';
    hasLightArticle ||= article?.tone === 'light';
  }
  const mixesTones = hasSeriousArticle && hasLightArticle && !hadMixedTones;
  return {
    bands: [...page.bands, band],
    items: omitEmptyHeadings(page.items.filter(isUnplaced)),
    floatingItems: page.floatingItems.filter(isUnplaced),
    hasSeriousArticle,
    hasLightArticle,
    minHeight: page.minHeight + gap.min + band.minHeight,
    maxHeight: page.maxHeight + gap.max + band.maxHeight,
    cost:
      page.cost +
      band.cost +
      (isRepeated ? PAGE_COSTS.repeatedBand : 0) +
      (mixesTones ? PAGE_COSTS.mixedTones : 0),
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

/** Returns the pages with one more band of articles than `start` that cost less than `bestCost`. */
function extendPage(
  context: LayoutContext,
  start: PartialPage,
  request: PageRequest,
  bestCost: number,
) {
  const page = appendHeading(context, start);
  const freeHeight = request.height - page.minHeight;
  if (freeHeight < SEARCH.minBandHeightEm * context.bodySize) return [];
  const isSober =
    request.isSober ||
    (page.hasSeriousArticle && hasTone(listNearbyBands(context, page.bands), 'serious'));
  const candidates = listCandidates(context, page, { isSober, height: freeHeight });
  const maxCost = bestCost - page.cost;
  return candidates.main.flatMap((main) => {
    const others = listSideCandidates(candidates.all, main, isSober);
    const height = freeHeight - getGapRange(context, page, main.item).min;
    const allBands = listBands(context, main, others, {
      height,
      maxCost,
      isSober,
      hasFiller: request.hasFiller,
    });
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
    item.kind === 'article' && Boolean(item.article?.posts.length);
  if (!items.some(isStory)) return 0;
  const hasSecondStory = items.some((item) => isStory(item) && !page.items.includes(item));
  return hasSecondStory ? 0 : PAGE_COSTS.singleStoryFrontPage;
}

function getPercentCost(rates: { linear: number; quadratic: number }, percent: number): number {
  return percent * (rates.linear + rates.quadratic * percent);
}

function getBottomBlankCost(context: LayoutContext, height: number): number {
  const { width } = context.frame;
  if (context.isWide) return getBlankCost(context, width, height);
  return getPercentCost(BLANK_COSTS.narrowPageBottom, getAreaPercent(context, width, height));
}

/** Whether `page` holds the last articles, and the puzzles fit under them. */
function hasRoomForPuzzles(page: PartialPage, request: PageRequest): boolean {
  const { puzzleHeight, allowsPuzzles, hasMoreItems, height } = request;
  const isLast = !hasMoreItems && page.items.length === 0 && !isSplit(page);
  if (!isLast || !allowsPuzzles || page.hasSeriousArticle) return false;
  return puzzleHeight !== null && page.minHeight + puzzleHeight <= height;
}

/** Returns the cost of `page` if it ends after its current bands. */
function getFinalCost(context: LayoutContext, page: PartialPage, request: PageRequest): number {
  const { filler, pendingBox, underfullLastPage } = PAGE_COSTS;
  const { maxItemCount, minPercent, perPercent } = underfullLastPage;
  const puzzleHeight = request.puzzleHeight ?? 0;
  const hasPuzzles = hasRoomForPuzzles(page, request);
  const blankHeight = Math.max(
    0,
    request.height - page.maxHeight - (hasPuzzles ? puzzleHeight : 0),
  );
  const blankPercent = getAreaPercent(context, context.frame.width, blankHeight);
  const isQueueShort = !request.hasMoreItems && page.items.length <= maxItemCount;
  const isLast = isQueueShort && page.items.length === 0 && (hasPuzzles || puzzleHeight === 0);
  if (isLast && !isSplit(page)) {
    const rates = BLANK_COSTS.lastPage[context.isScreen ? 'screen' : 'print'];
    return page.cost + getPercentCost(rates, blankPercent);
  }

  const fillerFactor = request.hasFiller ? 1 : BLANK_COSTS.unfilledFactor;
  const fillerCost = fillerFactor * (filler + getPercentCost(BLANK_COSTS.filler, blankPercent));
  const blankCost = Math.min(getBottomBlankCost(context, blankHeight), fillerCost);
  const remainingPercent = isQueueShort
    ? estimateAreaPercent(context, page.items) +
      getAreaPercent(context, context.frame.width, puzzleHeight)
    : 100;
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
  const availableHeight = height - page.minHeight - getGapRange(context, page, item).min;
  const module = shortest && forceSplit(context, shortest.template, availableHeight);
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
 * 3. Drop the results that cannot be extended: those that are full or end in a split article.
 *    Also drop those whose bands alone cost as much as the best finished page, since no cost is
 *    negative. Keep `SEARCH.beamWidth` of the others.
 *
 * Step 3 ranks by cost per height, because total cost would favour the states that hold least. It
 * adds 1 to each cost, so that the taller of two states without cost ranks first.
 *
 * The result is not always the optimum, and earlier pages are never revised. In return the work for
 * one page is bounded, so layout is linear in the number of posts. `tuning.ts` has the numbers.
 */
export function planPage(context: LayoutContext, request: PageRequest): PagePlan {
  const { items, floatingItems, height } = request;
  const start: PartialPage = {
    bands: [],
    items,
    floatingItems,
    hasSeriousArticle: false,
    hasLightArticle: false,
    minHeight: 0,
    maxHeight: 0,
    cost: 0,
  };
  const isQueueShort = context.isWide && items.length <= SEARCH.shortQueue.maxItemCount;
  const { beamWidth } = isQueueShort ? SEARCH.shortQueue : SEARCH;
  let beam: PartialPage[] = [start];
  let bestPage: PartialPage | null = null;
  let bestCost = Infinity;
  while (beam.length > 0) {
    const pages: PartialPage[] = [];
    for (const parent of beam) {
      for (const page of extendPage(context, parent, request, bestCost)) {
        if (page.cost >= bestCost) continue;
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
      .filter((page) => page.cost < bestCost && !isSplit(page))
      .filter((page) => page.minHeight < SEARCH.fullPageRatio * height)
      .map((page) => ({ page, cost: (page.cost + 1) / page.maxHeight }));
    beam = selectLowestCost(rankedPages, beamWidth).map(({ page }) => page);
  }
  if (!bestPage) return { bands: forceFirstItem(context, start, height), height };
  const reservedHeight = hasRoomForPuzzles(bestPage, request) ? (request.puzzleHeight ?? 0) : 0;
  return { bands: bestPage.bands, height: height - reservedHeight };
}
