import type { ItemReference } from '@inkfold/core/participation/findPrintedItem';
import {
  findPageByAnchor,
  findPageByItem,
  findPageByPosition,
} from '@inkfold/core/typesetting/findPage';

import type { ReadingPosition } from './readingPositionStore';
import type { PageLayout } from './startLayout';

/** The position to display, independent of text size and style. */
export interface PageTarget extends ReadingPosition {
  /** Takes precedence over `text`. */
  anchorId?: string;
  /** Takes precedence over `text`. */
  item?: ItemReference;
  /** The layout in which `pageIndex` is exact. */
  source?: Pick<PageLayout, 'content' | 'options'>;
}

export function createPageTarget(layout: PageLayout, pageIndex: number): PageTarget {
  const paragraph = pageIndex === 0 ? undefined : layout.pages[pageIndex]?.paragraphs[0];
  return {
    text: paragraph ? { passageId: paragraph.passageId, offset: paragraph.offset } : null,
    pageIndex,
    source: { content: layout.content, options: layout.options },
  };
}

function findTargetPage({ pages }: PageLayout, { anchorId, item, text }: PageTarget) {
  if (anchorId) return findPageByAnchor(pages, anchorId);
  if (item) return findPageByItem(pages, item);
  return text && findPageByPosition(pages, text);
}

/** Returns undefined until `layout` has reached `target`. */
export function findPageIndex(layout: PageLayout, target: PageTarget): number | undefined {
  const { content, options, pages, isComplete } = layout;
  const { anchorId, item, text, pageIndex, source } = target;
  const isExact = source?.content === content && source.options === options;
  if (!isExact && (anchorId || item || text)) {
    const page = findTargetPage(layout, target);
    if (page) return page.number - 1;
  } else if (pageIndex < pages.length) {
    return pageIndex;
  }
  return isComplete ? Math.min(pageIndex, pages.length - 1) : undefined;
}
