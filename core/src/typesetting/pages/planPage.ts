import { sumBy } from 'es-toolkit';

import { takeCheapest } from '../arithmetic';
import { getAreaPercent, type LayoutContext } from '../LayoutContext';
import { getBlankCost } from '../modules/Module';
import { forceSplit } from '../modules/splitTemplate';
import { createSingleBand, getMainPlacement, type Band, type Candidate } from './Band';
import type { LayoutItem } from './LayoutItem';
import { listBands } from './listBands';

export interface PageRequest {
  /** The next items in order. The first of them must start this page. */
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  /** Whether more items follow `items`. */
  hasMoreItems: boolean;
  /** Whether a notice will fill a gap at the foot of the page. */
  hasFiller: boolean;
  height: number;
}

/** The top of a page. `minHeight` and `maxHeight` include a gap after each band. */
interface PartialPage {
  bands: Band[];
  items: LayoutItem[];
  floatingItems: LayoutItem[];
  minHeight: number;
  maxHeight: number;
  cost: number;
}

/** How far a page may depart from the queue's order. A narrow page reads in sequence. */
const SEARCH_LIMITS = {
  wide: { candidateCount: 6, mainCount: 3, floatingCount: 5, skipCost: 0.4, floatingCost: 0 },
  narrow: { candidateCount: 3, mainCount: 2, floatingCount: 3, skipCost: 5, floatingCost: 7 },
};
const BEAM_WIDTH = 4;
const BANDS_PER_ITEM = 10;
const REPEATED_BAND_COST = 2;
/** The cost of each empty percent on the last page of an issue or a chapter. */
const LAST_PAGE_BLANK_COST = 0.25;
/** Boxes that no page takes early end up together, without stories between them. */
const WAITING_BOX_COST = 2;
const FILLER_COST = 45;
const LONE_LEAD_COST = 15;
const MIN_LAST_PAGE_PERCENT = 55;

function getSearchLimits({ columnCount }: LayoutContext) {
  return SEARCH_LIMITS[columnCount < 3 ? 'narrow' : 'wide'];
}

/** Returns the items up to the next heading, and the floating items that are not among them. */
function listCandidates(context: LayoutContext, page: PartialPage) {
  const { candidateCount, floatingCount, skipCost, floatingCost } = getSearchLimits(context);
  const nextItems = page.items.slice(0, candidateCount);
  const headingIndex = nextItems.findIndex((item) => item.kind === 'heading');
  const items = headingIndex < 0 ? nextItems : nextItems.slice(0, headingIndex);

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
  const isRepeated = context.columnCount === 3 && isSameShape(band, page.bands.at(-1));
  return {
    bands: [...page.bands, band],
    items: page.items.filter(isUnplaced),
    floatingItems: page.floatingItems.filter(isUnplaced),
    minHeight: page.minHeight + band.minHeight + context.moduleGap,
    maxHeight: page.maxHeight + band.maxHeight + 1.3 * context.moduleGap,
    cost: page.cost + band.cost + (isRepeated ? REPEATED_BAND_COST : 0),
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

/** Returns the pages that have one more band of articles than `start` and may beat `bestCost`. */
function extendPage(
  context: LayoutContext,
  start: PartialPage,
  request: PageRequest,
  bestCost: number,
) {
  const page = appendHeading(context, start);
  const height = request.height - page.minHeight;
  if (height < 3 * context.bodySize) return [];
  const { ordered, floating } = listCandidates(context, page);
  const mustTakeFirst = start.bands.length === 0 || page !== start;
  const mains = mustTakeFirst
    ? ordered.slice(0, 1)
    : [...ordered.slice(0, getSearchLimits(context).mainCount), ...floating.slice(0, 2)];
  const candidates = [...ordered, ...floating];
  return mains.flatMap((main) => {
    const others = candidates.filter((candidate) => candidate !== main);
    const maxCost = bestCost - page.cost;
    const bands = listBands(context, main, others, { height, maxCost });
    return takeCheapest(
      bands.filter((band) => band.cost < maxCost),
      BANDS_PER_ITEM,
    ).map((band) => appendBand(context, page, band));
  });
}

/** Estimates the share of a page that `items` need. */
function estimateAreaPercent(context: LayoutContext, items: LayoutItem[]): number {
  return sumBy(items, (item) => {
    const module = item.getModules(1)[0] ?? item.getModules(context.columnCount)[0];
    return module ? getAreaPercent(context, module.template.width, module.maxHeight) : 0;
  });
}

/** A wide front page should offer a second story beside or below the lead. */
function getLoneLeadCost(
  context: LayoutContext,
  page: PartialPage,
  { items }: PageRequest,
): number {
  if (items[0]?.kind !== 'lead' || context.columnCount < 3) return 0;
  const hasSecondStory = items.some(
    (item) =>
      item.kind === 'article' && item.article?.variant === 'story' && !page.items.includes(item),
  );
  return hasSecondStory || context.style.sidebar === 'none' ? 0 : LONE_LEAD_COST;
}

/** Returns the cost of ending the page after the bands that it has. */
function getFinalCost(context: LayoutContext, page: PartialPage, request: PageRequest): number {
  const { width } = context.frame;
  const blankHeight = Math.max(0, request.height - page.maxHeight + context.moduleGap);
  const isQueueShort = !request.hasMoreItems && page.items.length <= 3;
  const isLast = (isQueueShort && page.items.length === 0) || isAtChapterStart(page);
  if (isLast && !isSplit(page)) {
    return page.cost + LAST_PAGE_BLANK_COST * getAreaPercent(context, width, blankHeight);
  }
  const restPercent = isQueueShort ? estimateAreaPercent(context, page.items) : 100;
  const waitingCost = context.columnCount === 3 ? WAITING_BOX_COST * page.floatingItems.length : 0;
  const thinLastPageCost = 0.7 * Math.max(0, MIN_LAST_PAGE_PERCENT - restPercent);
  const fillerCost = request.hasFiller
    ? FILLER_COST + 1.5 * getAreaPercent(context, width, blankHeight)
    : Infinity;
  return (
    page.cost +
    Math.min(getBlankCost(context, width, blankHeight), fillerCost) +
    thinLastPageCost +
    waitingCost
  );
}

/** Sets as much of the first item as fits, when none of its modules can start the page. */
function forceFirstItem(context: LayoutContext, start: PartialPage, height: number): Band[] {
  const page = appendHeading(context, start);
  const [item] = page.items;
  if (!item) return page.bands;
  const modules = Array.from({ length: context.columnCount }, (_, index) =>
    item.getModules(context.columnCount - index),
  ).flat();
  const [lowest] = modules
    .filter(({ template }) => template.columns.every((column) => column.isUnderFigure))
    .sort((first, second) => first.minHeight - second.minHeight);
  const module = lowest && forceSplit(context, lowest.template, height - page.minHeight);
  return module ? [...page.bands, createSingleBand(item, module)] : page.bands;
}

/** Chooses the bands of one page by beam search over the cost of blank space, photo sizes and order. */
export function planPage(context: LayoutContext, request: PageRequest): Band[] {
  const { items, floatingItems, height } = request;
  const start: PartialPage = {
    bands: [],
    items,
    floatingItems,
    minHeight: 0,
    maxHeight: 0,
    cost: 0,
  };
  let bestPage: PartialPage | null = null;
  let bestCost = Infinity;
  for (let beam = [start]; beam.length > 0;) {
    const pages: PartialPage[] = [];
    for (const parent of beam) {
      for (const page of extendPage(context, parent, request, bestCost)) {
        pages.push(page);
        const cost = getFinalCost(context, page, request) + getLoneLeadCost(context, page, request);
        if (cost < bestCost) {
          bestCost = cost;
          bestPage = page;
        }
      }
    }
    const rankedPages = pages
      .filter((page) => page.cost < bestCost && !isSplit(page) && !isAtChapterStart(page))
      .filter((page) => page.minHeight < 0.92 * height)
      .map((page) => ({ page, cost: (page.cost + 1) / page.maxHeight }));
    beam = takeCheapest(rankedPages, BEAM_WIDTH).map(({ page }) => page);
  }
  return bestPage?.bands ?? forceFirstItem(context, start, height);
}
