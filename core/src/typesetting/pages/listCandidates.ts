import type { LayoutContext } from '../LayoutContext';
import { BAND_COSTS, QUEUE_LIMITS, SEARCH } from '../tuning';
import { getMainPlacement, hasTone, listNearbyBands, type Band, type Candidate } from './Band';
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

/** An author's posts keep their order, and so do a thread's articles and the boxes of one section. */
function listPredecessors(item: LayoutItem, items: LayoutItem[]): LayoutItem[] {
  const isBox = item.section.placement === 'floating';
  return items
    .slice(0, items.indexOf(item))
    .filter((other) => (isBox ? other.section === item.section : other.keepsOrderWith(item)));
}

/** Serious news is neither passed nor moved up. */
function isPinned({ article }: LayoutItem): boolean {
  return article?.variant === 'notice';
}

function isPuzzle({ article }: LayoutItem): boolean {
  return article?.target?.kind === 'puzzle';
}

/** Returns the ordered and the floating items that may come next, other than a picture story's later parts. */
function listFreeCandidates(context: LayoutContext, page: PageState, isSober: boolean) {
  const { orderedCount, floatingCount, skipCost, floatingCost } = getQueueLimits(context);
  const { bands, items, floatingItems } = page;
  const [nextItem] = items;
  const isAllowed = ({ article }: LayoutItem) =>
    article?.tone === 'serious'
      ? !hasTone(listNearbyBands(context, bands), 'light')
      : !isSober || article?.tone !== 'light';
  const canMoveUp = (item: LayoutItem) => !item.article?.sequence && !isPinned(item);
  const orderedItems: LayoutItem[] = [];
  for (const item of nextItem && isPinned(nextItem) ? [nextItem] : items) {
    if (item.kind === 'heading' || orderedItems.length === orderedCount) break;
    const canComeNext = item === nextItem ? !item.isAttached : canMoveUp(item);
    if (canComeNext && isAllowed(item)) orderedItems.push(item);
  }
  const isInTeamSection =
    (getMainPlacement(bands.at(-1))?.item ?? nextItem)?.section.placement === 'named';
  const boxItems = (isInTeamSection ? [] : floatingItems)
    .filter((item) => !orderedItems.includes(item) && isAllowed(item))
    .slice(0, floatingCount);
  const createCandidate = (item: LayoutItem, cost: number, queue: LayoutItem[]): Candidate => ({
    item,
    cost,
    // A Sudoku never precedes a member's post.
    predecessors: isPuzzle(item)
      ? items.filter(({ article }) => article?.posts.length)
      : listPredecessors(item, queue),
  });
  return {
    ordered: orderedItems.map((item, index) => createCandidate(item, index * skipCost, items)),
    floating: boxItems.map((item) => createCandidate(item, floatingCost, floatingItems)),
  };
}

/** Returns the candidates that may share a band with `main`. Serious news never joins a light article. */
export function listSideCandidates(
  candidates: Candidate[],
  main: Candidate,
  isSober: boolean,
): Candidate[] {
  const excludedTone = isSober || main.item.article?.tone === 'serious' ? 'light' : 'serious';
  return candidates.filter(({ item }) => item !== main.item && item.article?.tone !== excludedTone);
}

/**
 * Returns the items that the next band may hold, and those of them that may be its main item.
 * `isSober` excludes light articles, and a nearby light article excludes serious ones.
 * `height` is what remains of the page.
 */
export function listCandidates(
  context: LayoutContext,
  page: PageState,
  { isSober, height }: { isSober: boolean; height: number },
): { all: Candidate[]; main: Candidate[] } {
  const [nextItem] = page.items;
  const lastItem = getMainPlacement(page.bands.at(-1))?.item;
  const { ordered, floating } = listFreeCandidates(context, page, isSober);
  const isReady = ({ predecessors }: Candidate) => predecessors.length === 0;
  const mustPlaceFirstItem = !lastItem || lastItem.kind === 'heading';
  const { mainCount } = getQueueLimits(context);
  // The last few articles share a wide page, so any of them may start it.
  const isLastPage =
    context.isWide && !lastItem && nextItem?.kind === 'article' && page.items.length <= mainCount;
  const all = [...ordered, ...floating];
  const main = [
    ...ordered.filter(isReady).slice(0, mustPlaceFirstItem && !isLastPage ? 1 : mainCount),
    ...floating.filter(isReady).slice(0, mustPlaceFirstItem ? 0 : SEARCH.floatingMainCount),
  ];
  if (!nextItem?.isAttached) return { all, main };

  // Other articles may fill the foot of a wide page. The picture story then resumes on the next.
  const isInterrupted = lastItem !== undefined && !lastItem.article?.sequence;
  const canInterrupt =
    lastItem !== undefined &&
    context.isWide &&
    height < SEARCH.maxInterruptionRatio * context.frame.height;
  const interruptions = main.map((candidate) => ({
    ...candidate,
    cost: candidate.cost + BAND_COSTS.interruption,
  }));
  return {
    all,
    main: [
      ...(isInterrupted ? [] : [{ item: nextItem, cost: 0, predecessors: [] }]),
      ...(canInterrupt ? interruptions : []),
    ],
  };
}
