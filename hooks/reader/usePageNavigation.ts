import type { ItemReference } from '@inkfold/core/participation/findPrintedItem';
import type { TextPosition } from '@inkfold/core/typesetting/Page';
import { useCallback, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { createPageTarget, findPageIndex, type PageTarget } from '@/state/reader/findPageIndex';
import {
  getReadingPosition,
  saveReadingPosition,
  type ReadingPosition,
} from '@/state/reader/readingPositionStore';
import type { PageLayout } from '@/state/reader/startLayout';

export interface VisiblePage {
  layout: PageLayout;
  pageIndex: number;
}

export interface PositionStore {
  initialPosition: Partial<PageTarget> | undefined;
  savePosition(position: ReadingPosition): void;
}

/** Tracks the visible page. The previous one stays visible until a new layout has reached the same text. */
export function usePageNavigation(layout: PageLayout | undefined, positionStore?: PositionStore) {
  const [target, setTarget] = useState<Partial<PageTarget>>(positionStore?.initialPosition ?? {});
  const [visible, setVisible] = useState<VisiblePage>();
  const visibleIndex = visible?.pageIndex ?? 0;
  const pageIndex = useMemo(
    () => layout && findPageIndex(layout, { text: null, pageIndex: visibleIndex, ...target }),
    [layout, target, visibleIndex],
  );
  if (layout && pageIndex !== undefined) {
    if (visible?.layout !== layout || visible.pageIndex !== pageIndex)
      setVisible({ layout, pageIndex });
  }

  const visiblePage = visible?.layout.pages[visible.pageIndex];
  const savePosition = useEffectEvent(() => {
    if (!visible) return;
    const { text } = createPageTarget(visible.layout, visible.pageIndex);
    positionStore?.savePosition({ text, pageIndex: visible.pageIndex });
  });
  // A passive effect can be deferred past the end of the process while layout is still running.
  useLayoutEffect(() => savePosition(), [visiblePage]);

  return {
    visible,
    showPage(index: number) {
      if (visible) setTarget(createPageTarget(visible.layout, index));
    },
    showAnchor: useCallback((anchorId: string) => setTarget({ anchorId }), []),
    showText: useCallback((text: TextPosition) => setTarget({ text }), []),
  };
}

/** With `initialItem`, the paper opens at that item instead of the stored position. */
export function usePositionStore(
  circleId: string | null,
  paperId: string,
  initialItem?: ItemReference,
): PositionStore {
  const { readingPositions } = useSession();
  return {
    initialPosition: initialItem
      ? { item: initialItem }
      : getReadingPosition(readingPositions, paperId),
    savePosition: (position) =>
      saveReadingPosition(readingPositions, { paperId, circleId, position }),
  };
}
