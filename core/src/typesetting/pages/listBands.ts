import { sumBy } from 'es-toolkit';

import { EPSILON, type HeightRange } from '../arithmetic';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { getBlankCost, type Module } from '../modules/Module';
import { splitTemplate } from '../modules/splitTemplate';
import { createSingleBand, type Band, type Candidate, type Placement, type Stack } from './Band';
import type { LayoutItem } from './LayoutItem';

const MAX_STACK_LENGTH = 5;
/** How many of an item's modules are tried for each span. */
const MAIN_MODULE_COUNT = 4;
const SIDE_MODULE_COUNT = 3;
const SPLIT_MODULE_COUNT = 2;
const MIN_SPLIT_HEIGHT_RATIO = 0.18;
const SPLIT_COST = { wide: 14, narrow: 7 };
const MIN_LONG_ROW_COUNT = 16;
const LEAD_SPAN_COST = 28;
const EMPTY_STACK_COST = 40;
const SIDEBAR_STORY_COST = 14;

/** Returns the stack of `candidates`, in their order, whose height best matches `target`. */
function findSideStack(
  context: LayoutContext,
  candidates: Candidate[],
  span: number,
  target: HeightRange,
  heightLimit: number,
): Stack {
  const width = getSpanWidth(context, span);
  const otherWidth = context.frame.width - width;
  const placements: Placement[] = [];
  let best: Stack = { span, placements: [], minHeight: 0, maxHeight: 0, cost: EMPTY_STACK_COST };
  let bestCost = best.cost + getBlankCost(context, width, target.minHeight);

  function extendStack(startIndex: number, stack: HeightRange, stackCost: number): void {
    const gap = placements.length > 0 ? context.moduleGap : 0;
    for (let index = startIndex; index < candidates.length; index++) {
      const candidate = candidates[index];
      if (!candidate) return;
      let triedCount = 0;
      for (const module of candidate.item.getModules(span)) {
        const minHeight = stack.minHeight + gap + module.minHeight;
        if (minHeight > heightLimit + EPSILON) continue;
        if (++triedCount > SIDE_MODULE_COUNT) break;
        const maxHeight = stack.maxHeight + 1.5 * gap + module.maxHeight;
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
        if (placements.length < MAX_STACK_LENGTH && minHeight < target.maxHeight) {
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
  let unusedCandidates = candidates;
  for (const span of sideSpans) {
    const target = { minHeight, maxHeight };
    const stack = findSideStack(context, unusedCandidates, span, target, heightLimit);
    stacks.push(stack);
    minHeight = Math.max(minHeight, stack.minHeight);
    maxHeight = Math.max(minHeight, Math.min(maxHeight, stack.maxHeight));
    unusedCandidates = unusedCandidates.filter(({ item }) =>
      stack.placements.every((placement) => placement.item !== item),
    );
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
  const wholeModules = modules.filter(isFitting).slice(0, MAIN_MODULE_COUNT);
  // On a wide page, an article that can be set whole is never split.
  const canSplit =
    (context.columnCount < 3 || wholeModules.length === 0) &&
    height >= MIN_SPLIT_HEIGHT_RATIO * context.frame.height;
  const splitModules: Module[] = [];
  for (const module of modules) {
    if (!canSplit || splitModules.length === SPLIT_MODULE_COUNT) break;
    const splitModule = isFitting(module) ? null : splitTemplate(context, module.template, height);
    if (splitModule) splitModules.push(splitModule);
  }
  return [...wholeModules, ...splitModules];
}

function getMainCost(context: LayoutContext, item: LayoutItem, module: Module): number {
  const { columnCount, style } = context;
  const splitCost = module.remainder ? SPLIT_COST[columnCount < 3 ? 'narrow' : 'wide'] : 0;
  const rowCount = module.template.body.length + (module.remainder?.body.length ?? 0);
  const isLongStory = item.article?.variant === 'story' && rowCount >= MIN_LONG_ROW_COUNT;
  const leadSpan = columnCount === 3 && style.sidebar !== 'none' ? 2 : columnCount;
  const spanError = item.kind === 'lead' ? Math.abs(module.template.span - leadSpan) : 0;
  const narrowness = item.kind === 'lead' && module.template.span < leadSpan ? 2 : 1;
  return splitCost * (isLongStory ? 1 : 2.5) + LEAD_SPAN_COST * spanError * narrowness;
}

/** Returns the bands, within `height` and `maxCost`, that set `main` beside some of `others`. */
export function listBands(
  context: LayoutContext,
  main: Candidate,
  others: Candidate[],
  { height, maxCost }: { height: number; maxCost: number },
): Band[] {
  const prefersBoxes = main.item.kind === 'lead' && context.style.sidebar === 'boxes';
  const sideCandidates = others.map(({ item, cost }) => ({
    item,
    cost: cost + (prefersBoxes && item.article?.variant !== 'box' ? SIDEBAR_STORY_COST : 0),
  }));
  const bands: Band[] = [];
  for (let span = context.columnCount; span >= 1; span--) {
    const freeSpan = context.columnCount - span;
    const sideSpanOptions = freeSpan === 2 ? [[2], [1, 1]] : [freeSpan === 1 ? [1] : []];
    for (const module of listMainModules(context, main.item, span, height)) {
      const mainCost = main.cost + getMainCost(context, main.item, module);
      if (mainCost + module.cost >= maxCost) continue;
      const mainBand = createSingleBand(main.item, module);
      for (const sideSpans of sideSpanOptions) {
        const band = completeBand(context, mainBand, sideSpans, sideCandidates, height);
        band.cost += mainCost;
        bands.push(band);
      }
    }
  }
  return bands;
}
