import type { IssueContent } from '../../issue/IssueContent';
import type { LayoutContext } from '../LayoutContext';
import type { Page } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import {
  createPageBuilder,
  drawPageFooter,
  drawPageHeader,
  getPageHeaderHeight,
} from '../pages/headerFooter';
import { drawOpener } from './drawOpener';
import type { ChapterHeading } from './listChapters';

/** With this share of a page free, as after a quiet month, the next chapter opens on it. */
const MIN_SHARED_PAGE_RATIO = 0.6;

/** A page that is being filled, and the top of its free area. */
export interface PageCursor {
  builder: PageBuilder;
  top: number;
}

/** Numbers the pages of a yearbook as they are added, and holds each only until it is taken. */
export class BookPages {
  pageCount = 0;
  private readonly pages: Page[] = [];

  constructor(
    readonly context: LayoutContext,
    readonly paper: IssueContent,
  ) {}

  /** Returns the pages that have not been taken, apart from the last one, which may still be filled. */
  takeFinishedPages(): Page[] {
    return this.pages.splice(0, this.pages.length - 1);
  }

  takeAllPages(): Page[] {
    return this.pages.splice(0);
  }

  /** Adds a page without a header or a footer. */
  addBlankPage(): PageBuilder {
    const builder = createPageBuilder(this.context, ++this.pageCount);
    this.pages.push(builder.page);
    return builder;
  }

  addNumberedPage(): PageBuilder {
    const builder = this.addBlankPage();
    drawPageFooter(this.context, builder, this.paper);
    return builder;
  }

  addOpeningPage(heading: ChapterHeading): PageCursor {
    const builder = this.addNumberedPage();
    return { builder, top: drawOpener(this.context, builder, heading, this.context.frame.y) };
  }

  /** Opens a chapter below `end`, the end of the previous one, if enough of that page is free. */
  openChapter(heading: ChapterHeading, end: PageCursor | null): PageCursor {
    const { frame, moduleGap } = this.context;
    const top = (end?.top ?? Infinity) + 1.5 * moduleGap;
    const freeRatio = (frame.y + frame.height - top) / frame.height;
    if (!end || freeRatio < MIN_SHARED_PAGE_RATIO) return this.addOpeningPage(heading);
    return { builder: end.builder, top: drawOpener(this.context, end.builder, heading, top) };
  }

  addInsidePage(chapterTitle: string): PageCursor {
    const { context, paper } = this;
    const builder = this.addNumberedPage();
    drawPageHeader(context, builder, paper, chapterTitle);
    return { builder, top: context.frame.y + getPageHeaderHeight(context) };
  }
}
