import { EPSILON, type HeightRange } from '../arithmetic';
import { getSpanWidth, type LayoutContext } from '../LayoutContext';
import { getBlankCost } from '../modules/Module';
import { BAND_COSTS, MAX_GAP_SCALE, SEARCH } from '../tuning';
import type { Band, Candidate, Placement, Stack } from './Band';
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
      if (bandItems.includes(candidate.item) || !candidate.predecessors.every(isPlaced)) continue;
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
export function completeBand(
  context: LayoutContext,
  main: Band,
  sideSpans: number[],
  candidates: Candidate[],
  heightLimit: number,
): Band {
  const stacks = [...main.stacks];
  let { minHeight, maxHeight } = main;
  const bandItems: LayoutItem[] = [];
  for (const span of sideSpans) {
    for (const { item } of stacks.at(-1)?.placements ?? []) bandItems.push(item);
    const target = { minHeight, maxHeight };
    const stack = findSideStack(context, candidates, span, target, {
      heightLimit,
      bandItems,
    });
    stacks.push(stack);
    minHeight = Math.max(minHeight, stack.minHeight);
    maxHeight = Math.max(minHeight, Math.min(maxHeight, stack.maxHeight));
  }
  let cost = 0;
  for (const stack of stacks) {
    const width = getSpanWidth(context, stack.span);
    cost += stack.cost + getBlankCost(context, width, minHeight - stack.maxHeight);
  }
  return { stacks, minHeight, maxHeight, cost };
}
