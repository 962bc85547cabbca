import { partition } from 'es-toolkit';

import type { IssueContent } from '../../issue/IssueContent';
import type { Article, ArticleSection } from '../articles/Article';
import { wrapArticles } from '../articles/createArticle';
import { FRONT_SECTION_ID } from '../articles/listSections';
import type { LayoutContext } from '../LayoutContext';
import { createHeaderRows } from '../modules/createHeaderRows';
import type { Page } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { PuzzleLayouter } from '../puzzles/PuzzleLayouter';
import { drawRows } from '../text/Row';
import { getMainPlacement, type Band } from './Band';
import { drawBands } from './drawBands';
import { drawIndex, getIndexTop, MAX_INDEX_ENTRY_COUNT, type IndexEntry } from './drawIndex';
import { drawMasthead, listMastheadBoxIds } from './drawMasthead';
import { drawCallForStories, drawNoteLines } from './fillers';
import {
  drawPageFooter,
  drawPageHeader,
  getPageHeaderHeight,
  createPageBuilder,
} from './headerFooter';
import { ItemQueue } from './ItemQueue';
import { createArticleItem, createContinuationItem, type LayoutItem } from './LayoutItem';
import { getQueueLimits, planPage } from './planPage';

/** Lays out an issue's sections one page at a time. */
export class PageLayouter {
  private readonly queue: ItemQueue;
  private readonly puzzles: PuzzleLayouter;
  private readonly sections: ArticleSection[];
  private readonly mastheadBoxes: Article[] = [];
  private readonly anchoredIds = new Set<string>();

  constructor(
    private readonly context: LayoutContext,
    private readonly content: IssueContent,
    sections: ArticleSection[],
  ) {
    this.sections = sections
      .map((section) =>
        section.placement === 'floating' ? this.extractMastheadBoxes(section) : section,
      )
      .filter((section) => section.articleCount > 0);
    const queuedSections = this.sections.filter((section) => section.placement !== 'separate');
    this.queue = new ItemQueue(context, queuedSections);
    this.puzzles = new PuzzleLayouter(context, content);
  }

  hasPages(): boolean {
    return this.hasItems() || this.puzzles.hasPages();
  }

  private hasItems(): boolean {
    return this.queue.peekItems(1).length > 0;
  }

  layoutFrontPage(): Page {
    const { context, content } = this;
    const builder = createPageBuilder(context, 1);
    const top = this.drawBanner(
      builder,
      drawMasthead(context, builder, content, this.mastheadBoxes),
    );
    const hasIndex = content.edition !== 'special' && !(context.isLargePrint && context.isScreen);
    const bottom = context.frame.y + context.frame.height;
    this.fillPage(builder, top, hasIndex ? getIndexTop(context) : bottom);
    if (hasIndex) drawIndex(context, builder, this.listIndexEntries());
    drawPageFooter(context, builder, content);
    return builder.page;
  }

  layoutInsidePage(pageNumber: number): Page {
    if (!this.hasItems()) return this.puzzles.layoutPage(pageNumber);
    const { context, content } = this;
    const { y, height } = context.frame;
    const builder = createPageBuilder(context, pageNumber);
    const bands = this.fillPage(builder, y + getPageHeaderHeight(context), y + height);
    const item = getMainPlacement(bands[0])?.item;
    if (!item)
      throw new RangeError(`No row fits on page ${pageNumber} with frame height ${height}`);
    const isTitled = item.kind !== 'heading' && item.section.id !== FRONT_SECTION_ID;
    drawPageHeader(context, builder, content, isTitled ? item.section.title : '');
    drawPageFooter(context, builder, content);
    return builder.page;
  }

  /** Moves the articles that the masthead prints out of `section`. */
  private extractMastheadBoxes(section: ArticleSection): ArticleSection {
    const boxIds = listMastheadBoxIds(this.context, this.content);
    const articles = [...section.listArticles()];
    const [boxes, otherArticles] = partition(articles, ({ id }) => boxIds.includes(id));
    this.mastheadBoxes.push(...boxes);
    return wrapArticles(section, otherArticles);
  }

  /** Draws the lead's headline across the page, if the style has a banner. Returns its bottom edge. */
  private drawBanner(builder: PageBuilder, top: number): number {
    const { context, queue } = this;
    const [item] = queue.peekItems(1);
    const hasBanner = context.style.hasBanner && !context.isScreen;
    if (!hasBanner || item?.article?.variant !== 'story') return top;
    const { article, section } = item;
    const { x, width } = context.frame;
    this.addAnchors(builder, item, top);
    const bottom = drawRows(builder, createHeaderRows(context, article, width, true).title, x, top);
    queue.removeItem(item);
    queue.prependItem(
      createArticleItem(context, section, { ...article, isTitleDrawn: true }, true),
    );
    return bottom + 0.7 * context.bodySize;
  }

  private fillPage(builder: PageBuilder, top: number, bottom: number): Band[] {
    const { context, queue } = this;
    const { lookaheadCount } = getQueueLimits(context);
    const items = queue.peekItems(lookaheadCount);
    const height = bottom - top;
    const hasFiller = this.content.edition === 'weekly' && !context.isScreen && context.isWide;
    const hasMoreItems = items.length === lookaheadCount;
    const { floatingItems } = queue;
    const bands = planPage(context, { items, floatingItems, hasMoreItems, hasFiller, height });
    const bounds = { top, height };
    const bandsBottom = drawBands(context, builder, bands, bounds, ({ item, module }, y) => {
      this.addAnchors(builder, item, y);
      queue.removeItem(item);
      if (module.remainder) {
        queue.prependItem(createContinuationItem(context, item, module.remainder));
      }
    });
    const sharesPage = builder.page.number > 1 && !this.hasItems();
    if (sharesPage && this.puzzles.drawBelow(builder, bandsBottom)) return bands;
    if (!this.hasPages()) drawNoteLines(context, builder, this.content, bandsBottom);
    else if (hasFiller) drawCallForStories(context, builder, bandsBottom, bottom);
    return bands;
  }

  private addAnchors(builder: PageBuilder, { section, article }: LayoutItem, y: number): void {
    const addAnchor = (kind: 'section' | 'story', id: string, title: string) => {
      if (!this.anchoredIds.has(id)) builder.page.anchors.push({ kind, id, title, y });
      this.anchoredIds.add(id);
    };
    addAnchor('section', section.id, section.title);
    if (article?.target?.kind !== 'post') return;
    addAnchor('story', article.id, (article.headline ?? article.byline)?.text ?? section.title);
  }

  /** The sections that start after the front page; on a wide page, upcoming headlines fill the rest. */
  private listIndexEntries(): IndexEntry[] {
    const sectionEntries = this.sections
      .filter((section) => !this.anchoredIds.has(section.id))
      .map(({ id, title }) => ({ anchorId: id, title }));
    if (!this.context.isWide && sectionEntries.length > 0) return sectionEntries;
    const storyEntries = this.queue
      .peekItems(MAX_INDEX_ENTRY_COUNT + 1)
      .flatMap(({ article }) =>
        article?.target?.kind === 'post' && article.headline && !this.anchoredIds.has(article.id)
          ? [{ anchorId: article.id, title: article.headline.text }]
          : [],
      );
    const freeCount = Math.max(0, MAX_INDEX_ENTRY_COUNT - sectionEntries.length);
    return [...storyEntries.slice(0, freeCount), ...sectionEntries];
  }
}
