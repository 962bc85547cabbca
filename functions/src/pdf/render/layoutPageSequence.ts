import { resolvePageReferences } from '@inkfold/core/typesetting/layoutPages';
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
 * Returns the pages of `layoutPages` with their references resolved. That needs the whole layout, so
 * more than `maxRetainedPageCount` pages are not kept, but laid out a second time during iteration.
 */
export function layoutPageSequence(
  layoutPages: () => Iterable<Page>,
  maxRetainedPageCount = MAX_RETAINED_PAGE_COUNT,
): PageSequence {
  let firstPassPages: Page[] = [];
  for (const page of layoutPages()) {
    if (page.number === maxRetainedPageCount + 1) firstPassPages = firstPassPages.map(omitContent);
    firstPassPages.push(page.number <= maxRetainedPageCount ? page : omitContent(page));
  }
  const resolvedPages = resolvePageReferences(firstPassPages);
  if (resolvedPages.length <= maxRetainedPageCount) return resolvedPages;

  return {
    length: resolvedPages.length,
    *[Symbol.iterator]() {
      for (const page of layoutPages()) {
        yield page.references.length > 0 ? (resolvedPages[page.number - 1] ?? page) : page;
      }
    },
  };
}
