import { sumBy } from 'es-toolkit';

import { EPSILON, type HeightRange } from '../arithmetic';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { getBlankCost, type Module } from '../modules/Module';
import { splitTemplate } from '../modules/splitTemplate';
import { BAND_COSTS, MAX_GAP_SCALE, SEARCH, SPLIT } from '../tuning';
import { createSingleBand, type Band, type Candidate, type Placement, type Stack } from './Band';
import type { LayoutItem } from './LayoutItem';

/**
 * Returns the lowest-cost stack of `candidates`, in their order, beside modules of height `target`.
 * A depth-first branch-and-bound search: a branch ends once its cost reaches the best found so far.
 */
function findSideStack(
  context: LayoutContext,
  candidates: Candidate[],
  span: number,
  target: HeightRange,
  { heightLimit, bandItems }: { heightLimit: number; bandItems: LayoutItem[] },
): Stack {
  const width = getSpanWidth(context, span);
  const otherWidth = context.frame.width - width;
  const emptyStack = BAND_COSTS.emptyStack[context.isScreen ? 'screen' : 'print'];
  const placements: Placement[] = [];
  let best: Stack = { span, placements: [], minHeight: 0, maxHeight: 0, cost: emptyStack };
  let bestCost = best.cost + getBlankCost(context, width, target.minHeight);

  const isPlaced = (item: LayoutItem) =>
    bandItems.includes(item) || placements.some((placement) => placement.item === item);

  function extendStack(startIndex: number, stack: HeightRange, stackCost: number): void {
    const gap = placements.length > 0 ? context.moduleGap : 0;
    for (let index = startIndex; index < candidates.length; index++) {
      const candidate = candidates[index];
      if (!candidate) return;
      if (!candidate.predecessors.every(isPlaced)) continue;
      let evaluatedCount = 0;
      for (const module of candidate.item.getModules(span)) {
        const minHeight = stack.minHeight + gap + module.minHeight;
        if (minHeight > heightLimit + EPSILON) continue;
        if (++evaluatedCount > SEARCH.sideModuleCount) break;
        const maxHeight = stack.maxHeight + MAX_GAP_SCALE.inStack * gap + module.maxHeight;
        const cost = stackCost + candidate.cost + module.cost;
        const excessCost = getBlankCost(context, otherWidth, minHeight - target.maxHeight);
        if (cost + excessCost >= bestCost) continue;
        placements.push({ item: candidate.item, module });
        const totalCost =
          cost + excessCost + getBlankCost(context, width, target.minHeight - maxHeight);
        if (totalCost < bestCost) {
          bestCost = totalCost;
          best = { span, placements: [...placements], minHeight, maxHeight, cost };
        }
        if (placements.length < SEARCH.maxStackModuleCount && minHeight < target.maxHeight) {
          extendStack(index + 1, { minHeight, maxHeight }, cost);
        }
        placements.pop();
      }
    }
  }

  extendStack(0, best, 0);
  return best;
}

/** Adds a stack of each of `sideSpans` beside the main module. */
function completeBand(
  context: LayoutContext,
  main: Band,
  sideSpans: number[],
  candidates: Candidate[],
  heightLimit: number,
): Band {
  const stacks = [...main.stacks];
  let { minHeight, maxHeight } = main;
  for (const span of sideSpans) {
    const target = { minHeight, maxHeight };
    const bandItems = stacks.flatMap(({ placements }) => placements.map(({ item }) => item));
    const unusedCandidates = candidates.filter(({ item }) => !bandItems.includes(item));
    const stack = findSideStack(context, unusedCandidates, span, target, {
      heightLimit,
      bandItems,
    });
    stacks.push(stack);
    minHeight = Math.max(minHeight, stack.minHeight);
    maxHeight = Math.max(minHeight, Math.min(maxHeight, stack.maxHeight));
  }
  const cost = sumBy(
    stacks,
    (stack) =>
      stack.cost +
      getBlankCost(context, getSpanWidth(context, stack.span), minHeight - stack.maxHeight),
  );
  return { stacks, minHeight, maxHeight, cost };
}

function listMainModules(context: LayoutContext, item: LayoutItem, span: number, height: number) {
  const modules = item.getModules(span);
  const isFitting = (module: Module) => module.minHeight <= height + EPSILON;
  const unsplitModules = modules.filter(isFitting).slice(0, SEARCH.mainModuleCount);
  // On a wide page, an article that fits unsplit is never split.
  const canSplit =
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
  const splitCost = remainder ? SPLIT.costs[isWide ? 'wide' : 'narrow'] * splitCostFactor : 0;
  const isFullWidth = item.article?.variant === 'notice' || Boolean(item.article?.sequence);
  if (item.kind !== 'lead' || isFullWidth) return splitCost;
  // A week's only story takes the span that suits its photo.
  if (isWide && !hasOtherStory && template.span > 1) return splitCost;
  const leadSpan =
    isWide && style.sidebar !== 'none' && item.article?.tone !== 'serious' ? 2 : columnCount;
  const spanCostFactor = template.span < leadSpan ? BAND_COSTS.narrowLeadFactor : 1;
  return splitCost + BAND_COSTS.leadSpan * Math.abs(template.span - leadSpan) * spanCostFactor;
}

/** Returns bands of one stack, with another story under `lead`, so that the sidebar can be longer. */
function listLeadStacks(context: LayoutContext, lead: Placement, others: Candidate[], height: number): Band[] {
  const { span } = lead.module.template;
  const isReady = ({ item, predecessors }: Candidate) =>
    item.article?.figure && item.article.posts.length > 0 && predecessors.every((other) => other === lead.item);
  return others
    .filter(isReady)
    .slice(0, SEARCH.underLeadCount)
    .flatMap(({ item, cost }) => {
      const top = lead.module.minHeight + context.moduleGap;
      const module = item.getModules(span).find(({ minHeight }) => top + minHeight <= height);
      if (!module) return [];
      const size = {
        minHeight: top + module.minHeight,
        maxHeight: lead.module.maxHeight + context.moduleGap + module.maxHeight,
        cost: lead.module.cost + cost + module.cost,
      };
      return { ...size, stacks: [{ ...size, span, placements: [lead, { item, module }] }] };
    });
}

/** Returns the bands, within `height` and `maxCost`, that place `main` beside a subset of `others`. */
export function listBands(
  context: LayoutContext,
  main: Candidate,
  others: Candidate[],
  { height, maxCost }: { height: number; maxCost: number },
): Band[] {
  const prefersBoxes = main.item.kind === 'lead' && context.style.sidebar === 'boxes';
  const sideCandidates = others.map(({ item, cost, predecessors }) => ({
    item,
    predecessors,
    cost: cost + (prefersBoxes && item.article?.variant !== 'box' ? BAND_COSTS.sidebarStory : 0),
  }));
  const hasOtherStory = others.some(({ item }) => item.article?.posts.length);
  const bands: Band[] = [];
  for (let span = context.columnCount; span >= 1; span--) {
    const freeSpan = context.columnCount - span;
    const sideSpanOptions = freeSpan === 2 ? [[2], [1, 1]] : [freeSpan === 1 ? [1] : []];
    for (const module of listMainModules(context, main.item, span, height)) {
      const mainCost = main.cost + getMainCost(context, main.item, module, hasOtherStory);
      if (mainCost + module.cost >= maxCost) continue;
      const singleBand = createSingleBand(main.item, module);
      const isBesideSidebar = main.item.kind === 'lead' && context.isWide && freeSpan === 1;
      const mainBands = isBesideSidebar && !module.remainder
        ? [singleBand, ...listLeadStacks(context, { item: main.item, module }, others, height)]
        : [singleBand];
      for (const mainBand of mainBands) {
        for (const sideSpans of sideSpanOptions) {
          const band = completeBand(context, mainBand, sideSpans, sideCandidates, height);
          band.cost += mainCost;
          bands.push(band);
        }
      }
    }
  }
  return bands;
}
