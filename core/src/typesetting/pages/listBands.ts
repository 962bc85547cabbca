import { EPSILON } from '../arithmetic';
import type { LayoutContext } from '../LayoutContext';
import type { Module } from '../modules/Module';
import { splitTemplate } from '../modules/splitTemplate';
import { BAND_COSTS, SEARCH, SPLIT } from '../tuning';
import { createSingleBand, type Band, type Candidate, type Placement } from './Band';
import { completeBand } from './completeBand';
import type { LayoutItem } from './LayoutItem';

/** The ways to divide the columns beside a main item into stacks, by the count of those columns. */
const SIDE_SPAN_OPTIONS = [[[]], [[1]], [[2], [1, 1]]];

function getMinSplitCost({ isWide }: LayoutContext): number {
  return SPLIT.costs[isWide ? 'wide' : 'narrow'];
}

/** Returns the modules of `item` within `height`. None is split if a split costs `maxCost` or more. */
function listMainModules(
  context: LayoutContext,
  item: LayoutItem,
  span: number,
  height: number,
  maxCost: number,
) {
  const modules = item.getModules(span);
  const isFitting = (module: Module) => module.minHeight <= height + EPSILON;
  const unsplitModules = modules.filter(isFitting).slice(0, SEARCH.mainModuleCount);
  if (getMinSplitCost(context) >= maxCost) return unsplitModules;
  const areShortBriefs =
    item.article?.variant === 'briefs' &&
    modules.some(({ minHeight }) => minHeight < SPLIT.minBriefsHeightRatio * context.frame.height);
  // On a wide page, an article that fits unsplit is never split.
  const canSplit =
    !areShortBriefs &&
    (context.isWide ? unsplitModules.length === 0 : span === context.columnCount) &&
    height >= SPLIT.minHeightRatio * context.frame.height;
  const splitModules: Module[] = [];
  for (const module of modules) {
    if (!canSplit || splitModules.length === SEARCH.splitModuleCount) break;
    const splitModule = isFitting(module) ? null : splitTemplate(context, module.template, height);
    if (splitModule) splitModules.push(splitModule);
  }
  return [...unsplitModules, ...splitModules];
}

/** Returns the cost of splitting a band's main item, and of a lead's deviation from its span. */
function getMainCost(
  context: LayoutContext,
  item: LayoutItem,
  module: Module,
  hasOtherStory: boolean,
): number {
  const { columnCount, isWide, style } = context;
  const { template, remainder } = module;
  const rowCount = template.body.length + (remainder?.body.length ?? 0);
  const isLongStory = item.article?.variant === 'story' && rowCount >= SPLIT.minLongRowCount;
  const splitCostFactor = isLongStory ? 1 : SPLIT.shortArticleFactor;
  const splitCost = remainder ? getMinSplitCost(context) * splitCostFactor : 0;
  const isFullWidth = item.article?.variant === 'notice' || Boolean(item.article?.sequence);
  if (item.kind !== 'lead' || isFullWidth) return splitCost;
  // A week's only story takes the span that suits its photo.
  if (isWide && !hasOtherStory && template.span > 1) return splitCost;
  const leadSpan =
    isWide && style.sidebar !== 'none' && item.article?.tone !== 'serious' ? 2 : columnCount;
  const spanCostFactor = template.span < leadSpan ? BAND_COSTS.narrowLeadFactor : 1;
  return splitCost + BAND_COSTS.leadSpan * Math.abs(template.span - leadSpan) * spanCostFactor;
}

/** A lead's sidebar, or a photo beside a few words, is often taller than the main module alone. */
function canHaveStoryBelow({ isWide }: LayoutContext, { item, module }: Placement): boolean {
  const { span, figure } = module.template;
  if (!isWide || module.remainder) return false;
  if (item.kind === 'lead') return span === 2;
  const variant = item.article?.variant;
  return span === 1 && !figure && (variant === 'short' || variant === 'briefs');
}

/** Returns bands of one stack, with a story that has a figure under `main`. */
function listMainStacks(
  context: LayoutContext,
  main: Placement,
  others: Candidate[],
  height: number,
): Band[] {
  const { span } = main.module.template;
  const isReady = ({ item, predecessors }: Candidate) =>
    item.article?.figure &&
    item.article.posts.length > 0 &&
    predecessors.every((other) => other === main.item);
  return others
    .filter(isReady)
    .slice(0, SEARCH.underMainCount)
    .flatMap(({ item, cost }) => {
      const top = main.module.minHeight + context.moduleGap;
      const module = item.getModules(span).find(({ minHeight }) => top + minHeight <= height);
      if (!module) return [];
      const size = {
        minHeight: top + module.minHeight,
        maxHeight: main.module.maxHeight + context.moduleGap + module.maxHeight,
        cost: main.module.cost + cost + module.cost,
      };
      return { ...size, stacks: [{ ...size, span, placements: [main, { item, module }] }] };
    });
}

interface BandConstraints {
  height: number;
  maxCost: number;
  isSober: boolean;
  hasFiller: boolean;
}

function isRivalPhoto(
  { isWide, columnCount }: LayoutContext,
  { item, module }: Placement,
): boolean {
  const { figure, span, figureWidth, width } = module.template;
  const isWidePhoto = figure !== null && span === columnCount && figureWidth > 0.8 * width;
  return isWide && isWidePhoto && item.article?.tone !== 'serious';
}

function addSidebarCost(candidate: Candidate): Candidate {
  const isBox = candidate.item.article?.variant === 'box';
  return isBox ? candidate : { ...candidate, cost: candidate.cost + BAND_COSTS.sidebarStory };
}

/** Returns `main` beside empty columns, which a filler takes when the page is drawn. */
function addFillerStack(main: Band, span: number, mainCost: number): Band {
  const cost = BAND_COSTS.fillerBesidePuzzle;
  const stack = { span, placements: [], minHeight: 0, maxHeight: 0, cost };
  return { ...main, stacks: [...main.stacks, stack], cost: main.cost + mainCost + cost };
}

/** Returns the bands, within `height` and `maxCost`, that place `main` beside a subset of `others`. */
export function listBands(
  context: LayoutContext,
  main: Candidate,
  others: Candidate[],
  { height, maxCost, isSober, hasFiller }: BandConstraints,
): Band[] {
  if (main.cost >= maxCost) return [];
  const { item } = main;
  const prefersBoxes = item.kind === 'lead' && context.style.sidebar === 'boxes';
  const sideCandidates = prefersBoxes ? others.map(addSidebarCost) : others;
  // A thread continues only after the remainder of its split article, which is on the next page.
  const listCandidatesBesideSplit = () =>
    sideCandidates.filter((other) => !other.item.sharesThreadWith(item));
  const hasOtherStory = others.some((other) => other.item.article?.posts.length);
  // A Sudoku is square, so a filler beside it looks better than a panel across the page.
  const takesFiller = hasFiller && item.article?.figure?.kind === 'sudoku';
  const bands: Band[] = [];
  for (let span = context.columnCount - (takesFiller ? 1 : 0); span >= 1; span--) {
    const freeSpan = context.columnCount - span;
    const sideSpanOptions = SIDE_SPAN_OPTIONS[freeSpan] ?? [];
    for (const module of listMainModules(context, item, span, height, maxCost - main.cost)) {
      const placement = { item, module };
      const mainCost =
        main.cost +
        getMainCost(context, item, module, hasOtherStory) +
        (isSober && isRivalPhoto(context, placement) ? BAND_COSTS.widePhotoOnSoberPage : 0);
      if (mainCost + module.cost >= maxCost) continue;
      const singleBand = createSingleBand(item, module);
      const mainBands = canHaveStoryBelow(context, placement)
        ? listMainStacks(context, placement, others, height)
        : [];
      const candidates = module.remainder ? listCandidatesBesideSplit() : sideCandidates;
      for (const mainBand of [singleBand, ...mainBands]) {
        if (mainCost + mainBand.cost >= maxCost) continue;
        for (const sideSpans of sideSpanOptions) {
          const band = completeBand(context, mainBand, sideSpans, candidates, height);
          band.cost += mainCost;
          bands.push(band);
        }
      }
      if (takesFiller) bands.push(addFillerStack(singleBand, freeSpan, mainCost));
    }
  }
  return bands;
}
