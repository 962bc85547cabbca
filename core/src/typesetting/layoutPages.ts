import type { IssueContent } from '../issue/IssueContent';
import { omitHiddenNotes } from '../removal/omitHiddenNotes';
import { listSections } from './articles/listSections';
import { findPageByAnchor } from './findPage';
import { createLayoutContext } from './LayoutContext';
import type { LayoutOptions } from './LayoutOptions';
import type { Page } from './Page';
import { PageLayouter } from './pages/PageLayouter';
import { createLine } from './text/createLine';

/** Lays out one page for each iteration. Index entries have no page numbers yet. */
export function* layoutPages(issue: IssueContent, options: LayoutOptions): Generator<Page> {
  const content = options.geometry.medium === 'print' ? omitHiddenNotes(issue) : issue;
  const context = createLayoutContext(content, options);
  const sections = listSections({ ...content, style: options.style ?? content.style });
  const layouter = new PageLayouter(context, content, sections);
  yield layouter.layoutFrontPage();
  for (let pageNumber = 2; layouter.hasPages(); pageNumber++) {
    yield layouter.layoutInsidePage(pageNumber);
  }
}

/** Returns the complete `pages` with page numbers in the index. Other pages keep their identity. */
export function resolvePageReferences(pages: readonly Page[]): Page[] {
  return pages.map((page) => {
    if (page.references.length === 0) return page;
    const numberLines = page.references.flatMap(({ anchorId, style, box }) => {
      const target = findPageByAnchor(pages, anchorId);
      return target ? [createLine(String(target.number), style, box)] : [];
    });
    return { ...page, elements: [...page.elements, ...numberLines], references: [] };
  });
}

/** Lays out the whole issue, with page numbers in the index. */
export function layoutAllPages(content: IssueContent, options: LayoutOptions): Page[] {
  return resolvePageReferences([...layoutPages(content, options)]);
}
