import { sortBy } from 'es-toolkit/array/sortBy';

import { groupItems } from '../composition/groupItems';
import type { Page } from '../typesetting/Page';
import type { Utterance } from './listUtterances';

export interface PagedUtterance extends Utterance {
  /** The page on which the sentence starts; the count of pages if that is not laid out yet. */
  pageIndex: number;
  /** The index in the unsorted list, which identifies the sentence in any layout. */
  sourceIndex: number;
}

function locateUtterances(utterances: Utterance[], pages: readonly Page[]) {
  const paragraphs = pages.flatMap((page, pageIndex) =>
    page.paragraphs.map(({ passageId, offset, text }, paragraphIndex) => ({
      passageId,
      end: offset + text.length,
      pageIndex,
      paragraphIndex,
    })),
  );
  const paragraphsByPassage = groupItems(paragraphs, ({ passageId }) => passageId);
  return utterances.map((utterance, sourceIndex) => {
    const { pageIndex = pages.length, paragraphIndex = sourceIndex } =
      paragraphsByPassage.get(utterance.passageId)?.find(({ end }) => utterance.offset < end) ?? {};
    return { utterance: { ...utterance, pageIndex, sourceIndex }, paragraphIndex };
  });
}

/**
 * Sorts `utterances` by page, and on a page by article. An article that continues from the previous
 * page comes first, and one that continues on the next page last, so that no box interrupts it.
 */
export function sortByPage(utterances: Utterance[], pages: readonly Page[]): PagedUtterance[] {
  const located = locateUtterances(utterances, pages);
  const articles = groupItems(located, ({ utterance }) => utterance.articleId);
  const articleParts = [...articles.values()].flatMap((entries) => {
    const entriesByPage = groupItems(entries, ({ utterance }) => utterance.pageIndex);
    const firstPageIndex = Math.min(...entriesByPage.keys());
    const lastPageIndex = Math.max(...entriesByPage.keys());
    return [...entriesByPage].map(([pageIndex, pageEntries]) => ({
      pageIndex,
      rank: Number(pageIndex < lastPageIndex) - Number(pageIndex > firstPageIndex),
      paragraphIndex: Math.min(...pageEntries.map((entry) => entry.paragraphIndex)),
      utterances: pageEntries.map((entry) => entry.utterance),
    }));
  });
  return sortBy(articleParts, ['pageIndex', 'rank', 'paragraphIndex']).flatMap(
    (part) => part.utterances,
  );
}
