import { takeWhile } from 'es-toolkit';

import type { LayoutContext } from '../LayoutContext';
import { BAND_COSTS, QUEUE_LIMITS, SEARCH } from '../tuning';
import { getMainPlacement, type Band, type Candidate } from './Band';
import type { LayoutItem } from './LayoutItem';

interface PageState {
  bands: Band[];
  /** The unplaced items, in order. */
  items: LayoutItem[];
  floatingItems: LayoutItem[];
}

export function getQueueLimits({ isWide }: LayoutContext) {
  return QUEUE_LIMITS[isWide ? 'wide' : 'narrow'];
}

/** An author's posts keep their order, and so do the boxes of one section, such as its dates. */
function listPredecessors(item: LayoutItem, items: LayoutItem[]): LayoutItem[] {
  const isBox = item.section.placement === 'floating';
  return items
    .slice(0, items.indexOf(item))
    .filter((other) => (isBox ? other.section === item.section : other.sharesAuthorWith(item)));
}

/**
 * Returns the items that the next band may hold, and those of them that may be its main item.
 * `isSober` excludes light articles.
 */
export function listCandidates(
  context: LayoutContext,
  { bands, items, floatingItems }: PageState,
  isSober: boolean,
): { all: Candidate[]; main: Candidate[] } {
  const { orderedCount, floatingCount, mainCount, skipCost, floatingCost } =
    getQueueLimits(context);
  const [nextItem] = items;
  if (nextItem?.isAttached) {
    const candidates = [{ item: nextItem, cost: 0, predecessors: [] }];
    return { all: candidates, main: candidates };
  }
  const isAllowed = ({ article }: LayoutItem) => !isSober || article?.tone !== 'light';
  const sectionItems = takeWhile(items, (item) => item.kind !== 'heading');
  // Serious news is neither passed nor moved up, and a picture story is not moved up.
  const isPinned = ({ article }: LayoutItem) => article?.variant === 'notice';
  const orderedItems = (nextItem && isPinned(nextItem) ? [nextItem] : sectionItems)
    .filter((item) => item === nextItem || !(item.article?.sequence || isPinned(item)))
    .filter(isAllowed)
    .slice(0, orderedCount);
  const ordered = orderedItems.map((item, index) => ({
    item,
    cost: index * skipCost,
    predecessors: listPredecessors(item, sectionItems),
  }));

  const lastItem = getMainPlacement(bands.at(-1))?.item;
  const isInTeamSection = (lastItem ?? nextItem)?.section.placement === 'named';
  const floating = (isInTeamSection ? [] : floatingItems)
    .filter((item) => !orderedItems.includes(item) && isAllowed(item))
    .slice(0, floatingCount)
    .map((item) => ({
      item,
      cost: floatingCost + (item.article?.target?.kind === 'puzzle' ? BAND_COSTS.earlyPuzzle : 0),
      predecessors: listPredecessors(item, floatingItems),
    }));

  const isReady = ({ predecessors }: Candidate) => predecessors.length === 0;
  const mustPlaceFirstItem = !lastItem || lastItem.kind === 'heading';
  const main = [
    ...ordered.filter(isReady).slice(0, mustPlaceFirstItem ? 1 : mainCount),
    ...floating.filter(isReady).slice(0, mustPlaceFirstItem ? 0 : SEARCH.floatingMainCount),
  ];
  return { all: [...ordered, ...floating], main };
}
