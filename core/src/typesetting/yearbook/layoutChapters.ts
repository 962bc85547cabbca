import { wrapArticles } from '../articles/createArticle';
import { PageLayouter } from '../pages/PageLayouter';
import type { BookPages, PageCursor } from './BookPages';
import type { Chapter } from './listChapters';

/** Returns the end of the chapter. */
function fillChapter(book: BookPages, chapter: Chapter, start: PageCursor): PageCursor {
  const { id, title, articles } = chapter;
  const section = wrapArticles({ id, title, placement: 'chapter' }, articles);
  const layouter = new PageLayouter(book.context, book.paper, [section]);
  for (let { builder, top } = start; ; { builder, top } = book.addInsidePage(title)) {
    const { bottom } = layouter.fillBelow(builder, top);
    if (!layouter.hasPages()) return { builder, top: bottom };
  }
}

export function layoutChapters(book: BookPages, chapters: Chapter[]): void {
  let end: PageCursor | null = null;
  for (const chapter of chapters) end = fillChapter(book, chapter, book.openChapter(chapter, end));
}
