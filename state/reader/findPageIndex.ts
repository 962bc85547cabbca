import { findPageByAnchor, findPageByPosition } from '@inkfold/core/typesetting/findPage';

import type { ReadingPosition } from './readingPositionStore';
import type { PageLayout } from './startLayout';

/** The position to display, independent of text size and style. */
export interface PageTarget extends ReadingPosition {
  /** Takes precedence over `text`. */
  anchorId?: string;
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

/** Returns undefined until `layout` has reached `target`. */
export function findPageIndex(layout: PageLayout, target: PageTarget): number | undefined {
  const { content, options, pages, isComplete } = layout;
  const { anchorId, text, pageIndex, source } = target;
  const isExact = source?.content === content && source.options === options;
  if (!isExact && (anchorId || text)) {
    const page = anchorId
      ? findPageByAnchor(pages, anchorId)
      : text && findPageByPosition(pages, text);
    if (page) return page.number - 1;
  } else if (pageIndex < pages.length) {
    return pageIndex;
  }
  return isComplete ? Math.min(pageIndex, pages.length - 1) : undefined;
}
