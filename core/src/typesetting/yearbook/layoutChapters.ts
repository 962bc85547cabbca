import { wrapArticles } from '../articles/createArticle';
import type { Page } from '../Page';
import { PageLayouter } from '../pages/PageLayouter';
import type { BookPages, PageCursor } from './BookPages';
import type { Chapter } from './listChapters';

/** Yields the pages as they are finished, and returns the end of the chapter. */
function* fillChapter(
  book: BookPages,
  chapter: Chapter,
  start: PageCursor,
): Generator<Page, PageCursor> {
  const { id, title, articles } = chapter;
  const section = wrapArticles({ id, title, placement: 'chapter' }, articles);
  const layouter = new PageLayouter(book.context, book.paper, [section]);
  for (let { builder, top } = start; ; { builder, top } = book.addInsidePage(title)) {
    yield* book.takeFinishedPages();
    const { bottom } = layouter.fillBelow(builder, top);
    if (!layouter.hasPages()) return { builder, top: bottom };
  }
}

/** Yields the pages of `book` as they are finished. */
export function* layoutChapters(book: BookPages, chapters: Chapter[]): Generator<Page> {
  let end: PageCursor | null = null;
  for (const chapter of chapters) {
    end = yield* fillChapter(book, chapter, book.openChapter(chapter, end));
  }
  yield* book.takeAllPages();
}
