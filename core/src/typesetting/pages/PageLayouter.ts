import type { IssueContent } from '../../issue/IssueContent';
import type { Article, ArticleSection } from '../articles/Article';
import { wrapArticles } from '../articles/createArticle';
import { isFrontSection } from '../articles/listSections';
import type { LayoutContext } from '../LayoutContext';
import { createHeaderRows } from '../modules/createHeaderRows';
import type { Page } from '../Page';
import type { PageBuilder } from '../PageBuilder';
import { PuzzleLayouter } from '../puzzles/PuzzleLayouter';
import { drawRows } from '../text/Row';
import { getMainPlacement, hasTone, listPlacements, type Placement } from './Band';
import { drawBands } from './drawBands';
import { drawIndex, getIndexHeight, type IndexEntry } from './drawIndex';
import { drawMasthead, hasMastheadBoxes, type MastheadOptions } from './drawMasthead';
import { drawNoteLines, fillGaps, getGapRect } from './fillers';
import {
  drawPageFooter,
  drawPageHeader,
  getPageHeaderHeight,
  createPageBuilder,
} from './headerFooter';
import { ItemQueue } from './ItemQueue';
import {
  createArticleItem,
  createContinuationItem,
  createContinuedFromRow,
  type LayoutItem,
} from './LayoutItem';
import { getQueueLimits } from './listCandidates';
import { listSectionEntries, listStoryEntries } from './listIndexEntries';
import { selectMastheadBoxes } from './mastheadBoxes';
import { planPage, type PageRequest } from './planPage';

/** The upcoming items whose headlines the index may list. */
const INDEX_STORY_COUNT = 10;
/** Puzzles that need more of a page get their own. */
const MAX_SHARED_PUZZLE_RATIO = 0.65;
/** A shorter page needs all its height for the photos of a picture story. */
const MIN_SEQUENCE_TITLE_FRAME_EM = 24;

function isSerious(article: Article | null | undefined): boolean {
  return article?.tone === 'serious';
}

/** Lays out an issue's sections one page at a time. */
export class PageLayouter {
  private readonly queue: ItemQueue;
  private readonly puzzles: PuzzleLayouter;
  private readonly sections: ArticleSection[];
  private readonly masthead: MastheadOptions;
  private readonly anchoredIds = new Set<string>();
  /** The article that started the most recent picture story. */
  private sequenceStart: Article | null = null;
  /** Whether a page so far has held serious news, after which no filler is playful. */
  private hasSensitiveArticle = false;

  constructor(
    private readonly context: LayoutContext,
    private readonly content: IssueContent,
    sections: ArticleSection[],
  ) {
    const [firstArticle] = sections[0]?.listArticles() ?? [];
    const isSober = isSerious(firstArticle);
    const floatingArticles = sections.flatMap((section) =>
      section.placement === 'floating' ? [...section.listArticles()] : [],
    );
    const boxes = hasMastheadBoxes(context, content)
      ? selectMastheadBoxes(context, content, floatingArticles, isSober)
      : {};
    this.masthead = { boxes, isSober };
    const isInMasthead = ({ id }: Article) => id === boxes.left?.id || id === boxes.right?.id;
    this.sections = sections
      .map((section) =>
        section.placement === 'floating'
          ? wrapArticles(
              section,
              [...section.listArticles()].filter((article) => !isInMasthead(article)),
            )
          : section,
      )
      .filter((section) => section.articleCount > 0);
    const queuedSections = this.sections.filter((section) => section.placement !== 'separate');
    this.queue = new ItemQueue(context, queuedSections, isSober);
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
    const top = this.drawBanner(builder, drawMasthead(context, builder, content, this.masthead));
    const sectionEntries = listSectionEntries(context, content, this.sections);
    const entryCount = sectionEntries.length;
    const indexHeight = getIndexHeight(context, entryCount);
    const bottom = context.frame.y + context.frame.height - indexHeight;
    this.fillPage(builder, top, bottom);
    if (indexHeight > 0) {
      const isAhead = ({ anchorId }: IndexEntry) => !this.anchoredIds.has(anchorId);
      const upcomingItems = context.isWide ? this.queue.peekItems(INDEX_STORY_COUNT) : [];
      const stories = listStoryEntries(upcomingItems, this.masthead.isSober).filter(isAhead);
      const sections = sectionEntries.filter(isAhead);
      drawIndex(context, builder, { sections, stories, top: bottom, entryCount });
    }
    drawPageFooter(context, builder, content);
    return builder.page;
  }

  layoutInsidePage(pageNumber: number): Page {
    if (!this.hasItems()) return this.puzzles.layoutPage(pageNumber);
    const { context, content } = this;
    const { y } = context.frame;
    const builder = createPageBuilder(context, pageNumber);
    const { bands, item } = this.fillBelow(builder, y + getPageHeaderHeight(context));
    // Floating boxes of several sections share a page, and no one title is true of them all.
    const isMixed =
      item.section.placement === 'floating' &&
      listPlacements(bands).some((placement) => placement.item.section !== item.section);
    const isTitled = item.kind !== 'heading' && !isFrontSection(item.section) && !isMixed;
    drawPageHeader(context, builder, content, isTitled ? item.section.title : '');
    drawPageFooter(context, builder, content);
    return builder.page;
  }

  /** Places the next articles below `top`. Returns their bands, their bottom edge and the first item. */
  fillBelow(builder: PageBuilder, top: number) {
    const { y, height } = this.context.frame;
    const filled = this.fillPage(builder, this.drawSequenceTitle(builder, top), y + height);
    const item = getMainPlacement(filled.bands[0])?.item;
    if (!item) {
      throw new RangeError(
        `No row fits on page ${builder.page.number} with frame height ${height}`,
      );
    }
    return { ...filled, item };
  }

  /** Names the picture story that continues at `top`, if one does. Returns the bottom edge. */
  private drawSequenceTitle(builder: PageBuilder, top: number): number {
    const { context } = this;
    const [item] = this.queue.peekItems(1);
    const { x, width, height } = context.frame;
    if (!item?.isAttached || height < MIN_SEQUENCE_TITLE_FRAME_EM * context.bodySize) return top;
    const row = createContinuedFromRow(context, this.sequenceStart, width);
    return drawRows(builder, [row], x, top) + 0.5 * context.bodySize;
  }

  /** Draws the lead's headline across the page, if the style has a banner. Returns its bottom edge. */
  private drawBanner(builder: PageBuilder, top: number): number {
    const { context, queue } = this;
    const [item] = queue.peekItems(1);
    const hasBanner = context.style.hasBanner && !context.isScreen;
    const isStory = item?.article?.variant === 'story' || item?.article?.variant === 'short';
    if (!hasBanner || !isStory || !item.article?.headline) return top;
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

  private createPageRequest(top: number, bottom: number): PageRequest {
    const { context, content, queue } = this;
    const { items, hasMoreItems } = queue.peekPageItems(getQueueLimits(context));
    const { y, height } = context.frame;
    const firstItem = items.find(({ article }) => article);
    const isSober =
      firstItem !== undefined && isSerious(firstItem.article) && isFrontSection(firstItem.section);
    return {
      items,
      floatingItems: queue.floatingItems,
      hasMoreItems,
      hasFiller: content.edition === 'weekly' && !context.isScreen && context.isWide,
      isSober,
      puzzleHeight: hasMoreItems
        ? null
        : this.puzzles.getSharedHeight(MAX_SHARED_PUZZLE_RATIO * height),
      allowsPuzzles: bottom === y + height,
      height: bottom - top,
    };
  }

  private fillPage(builder: PageBuilder, top: number, bottom: number) {
    const { context, content, puzzles } = this;
    const request = this.createPageRequest(top, bottom);
    const { bands, height } = planPage(context, request);
    const isSober = request.isSober || hasTone(bands, 'serious');
    const allowsPuzzles = request.allowsPuzzles && !isSober;
    const drawn = drawBands(context, builder, bands, { top, height }, (placement, y) =>
      this.recordPlacement(builder, placement, y),
    );
    const hasPuzzles =
      allowsPuzzles && !this.hasItems() && puzzles.drawBelow(builder, drawn.bottom);

    const gap = getGapRect(context, hasPuzzles ? bottom : drawn.bottom, bottom);
    const isLastPage = !this.hasPages();
    if (request.hasFiller) {
      const notesTitle = isSober ? 'sober' : 'weekly';
      const options = { notesTitle, allowsCall: !this.hasSensitiveArticle, isLastPage } as const;
      fillGaps(context, builder, { bottom: gap, holes: drawn.holes }, options);
    } else if (isLastPage && (content.edition === 'weekly' || content.edition === 'special')) {
      drawNoteLines(context, builder, gap, isSober ? 'sober' : content.edition);
    }
    return { bands, bottom: drawn.bottom };
  }

  private recordPlacement(builder: PageBuilder, { item, module }: Placement, y: number): void {
    const { context, queue } = this;
    this.addAnchors(builder, item, y);
    this.hasSensitiveArticle ||= isSerious(item.article) || item.article?.tone === 'sensitive';
    if (item.article?.sequence === 'first') this.sequenceStart = item.article;
    queue.removeItem(item);
    if (module.remainder)
      queue.prependItem(createContinuationItem(context, item, module.remainder));
  }

  private addAnchors(builder: PageBuilder, { section, article }: LayoutItem, y: number): void {
    const addAnchor = (kind: 'section' | 'story', id: string, title: string) => {
      if (!this.anchoredIds.has(id)) builder.page.anchors.push({ kind, id, title, y });
      this.anchoredIds.add(id);
    };
    const hasAnchor = section.placement !== 'labelled' && section.placement !== 'chapter';
    if (hasAnchor) addAnchor('section', section.id, section.title);
    for (const { id, title } of article?.posts ?? []) addAnchor('story', id, title);
  }
}
