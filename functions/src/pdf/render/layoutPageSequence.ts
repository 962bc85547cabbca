import type { IssueContent } from '@inkfold/core/issue/IssueContent';
import type { LayoutOptions } from '@inkfold/core/typesetting/LayoutOptions';
import { layoutPages, resolvePageReferences } from '@inkfold/core/typesetting/layoutPages';
import type { Page } from '@inkfold/core/typesetting/Page';

/** A laid-out page takes about 80 KB. 500 posts fill about half as many pages. */
const MAX_RETAINED_PAGE_COUNT = 400;

/** An array of pages, or a sequence that creates them during iteration. */
export interface PageSequence extends Iterable<Page> {
  length: number;
}

/** Keeps what `resolvePageReferences` reads. */
function omitContent(page: Page): Page {
  return page.references.length > 0 ? page : { ...page, elements: [], regions: [], paragraphs: [] };
}

/**
 * Returns the same pages as `layoutAllPages`. The index on the first page needs the whole layout, so
 * an issue with more than `maxRetainedPageCount` pages is laid out a second time during iteration.
 */
export function layoutPageSequence(
  content: IssueContent,
  options: LayoutOptions,
  maxRetainedPageCount = MAX_RETAINED_PAGE_COUNT,
): PageSequence {
  const firstPassPages: Page[] = [];
  for (const page of layoutPages(content, options)) {
    firstPassPages.push(page.number <= maxRetainedPageCount ? page : omitContent(page));
  }
  const resolvedPages = resolvePageReferences(firstPassPages);
  if (resolvedPages.length <= maxRetainedPageCount) return resolvedPages;

  return {
    length: resolvedPages.length,
    *[Symbol.iterator]() {
      for (const page of layoutPages(content, options)) {
        yield page.references.length > 0 ? (resolvedPages[page.number - 1] ?? page) : page;
      }
    },
  };
}
