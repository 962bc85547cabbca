import type { IssueContent } from '../issue/IssueContent';
import type { LayoutOptions } from './LayoutOptions';
import type { Page } from './Page';

/** Lays out one page for each iteration. Index entries have no page numbers yet. */
export function* layoutPages(_content: IssueContent, _options: LayoutOptions): Generator<Page> {}

/** Returns the complete `pages` with page numbers in the index. Other pages keep their identity. */
export function resolvePageReferences(pages: readonly Page[]): Page[] {
  return [...pages];
}

/** Lays out the whole issue, with page numbers in the index. */
export function layoutAllPages(content: IssueContent, options: LayoutOptions): Page[] {
  return resolvePageReferences([...layoutPages(content, options)]);
}
