import { without } from 'es-toolkit/array/without';

import { getTextLength, type ArticleSection } from '../articles/Article';
import { MIN_HEADED_ARTICLE_COUNT, wrapArticles } from '../articles/createArticle';
import { FRONT_SECTION_ID, isFrontSection } from '../articles/listSections';
import type { LayoutContext } from '../LayoutContext';
import type { QUEUE_LIMITS } from '../tuning';
import { createArticleItem, createHeadingItem, type LayoutItem } from './LayoutItem';
import { listLayoutArticles } from './listLayoutArticles';

type QueueLimits = (typeof QUEUE_LIMITS)['wide'];

function hasHeading(context: LayoutContext, section: ArticleSection, isFirst: boolean): boolean {
  const { placement, articleCount } = section;
  if (placement !== 'news') return placement !== 'floating' && placement !== 'chapter';
  const minCount = MIN_HEADED_ARTICLE_COUNT[context.isScreen ? 'screen' : 'print'];
  return !isFirst && !isFrontSection(section) && articleCount >= minCount;
}

/** Returns `items` without the headings that no article follows, because it has moved forward. */
export function omitEmptyHeadings(items: LayoutItem[]): LayoutItem[] {
  return items.filter(
    (item, index) => item.kind !== 'heading' || (items[index + 1]?.kind ?? 'heading') !== 'heading',
  );
}

function* generateArticleItems(context: LayoutContext, section: ArticleSection) {
  let isFirst = section.id === FRONT_SECTION_ID || section.placement === 'chapter';
  for (const article of section.listArticles()) {
    for (const part of listLayoutArticles(context, article, isFirst)) {
      yield createArticleItem(context, section, part, isFirst);
      isFirst = false;
    }
  }
}

function* generateItems(
  context: LayoutContext,
  sections: ArticleSection[],
  boxItems: LayoutItem[],
  isSober: boolean,
) {
  const { text } = context;
  const createHeading = (id: string, title: string, placement: ArticleSection['placement']) =>
    createHeadingItem(context, wrapArticles({ id, title, placement }, []));
  const firstSection = sections.find((section) => !isFrontSection(section));
  for (const [index, section] of sections.entries()) {
    if (hasHeading(context, section, section === firstSection)) {
      yield createHeadingItem(context, section);
    } else if (sections[index - 1]?.placement === 'named') {
      // What follows a team's section is for the whole circle, and must not appear to be the team's.
      yield createHeading('circle', text.forEveryone, 'news');
    } else if (index === 1 && isSober && section.placement !== 'floating') {
      yield createHeading('afterSeriousNews', text.alsoThisWeek, 'labelled');
    }
    yield* section.placement === 'floating'
      ? boxItems.filter((item) => item.section === section)
      : generateArticleItems(context, section);
  }
}

/** The unplaced items, in reading order. Ordered items are created lazily by `peekItems`. */
export class ItemQueue {
  /** Boxes that may be placed ahead of their section, to fill a gap. */
  floatingItems: LayoutItem[];
  private pendingItems: LayoutItem[] = [];
  private readonly placedItems = new WeakSet<LayoutItem>();
  private readonly source: Iterator<LayoutItem>;

  /** `isSober`: the issue opens with serious news, from which a label separates the other stories. */
  constructor(context: LayoutContext, sections: ArticleSection[], isSober: boolean) {
    const floatingSections = sections.filter((section) => section.placement === 'floating');
    const boxItems = floatingSections.flatMap((section) => [
      ...generateArticleItems(context, section),
    ]);
    this.floatingItems = boxItems.filter(({ article }) => !article?.sequence);
    this.source = generateItems(context, sections, boxItems, isSober);
  }

  /** Returns the next `count` items, or all of them if there are fewer. */
  peekItems(count: number): LayoutItem[] {
    while (this.pendingItems.length < count || this.pendingItems.at(-1)?.kind === 'heading') {
      const next = this.source.next();
      if (next.done) break;
      if (!this.placedItems.has(next.value)) this.pendingItems.push(next.value);
    }
    this.pendingItems = omitEmptyHeadings(this.pendingItems);
    return this.pendingItems.slice(0, count);
  }

  /** Returns more items than one page can hold, or all of them, and converts no more than that. */
  peekPageItems({ lookaheadCount, lookaheadLength, orderedCount }: QueueLimits) {
    let textLength = 0;
    let items = this.peekItems(1);
    for (let count = 1; ; count++) {
      if (items.length < count) items = this.peekItems(Math.max(count, this.pendingItems.length));
      if (items.length < count) return { items, hasMoreItems: false };
      const article = items[count - 1]?.article;
      textLength += article ? getTextLength(article) : 0;
      if (count === lookaheadCount || (count > orderedCount && textLength > lookaheadLength)) {
        return { items: items.slice(0, count), hasMoreItems: true };
      }
    }
  }

  removeItem(item: LayoutItem): void {
    this.placedItems.add(item);
    this.pendingItems = without(this.pendingItems, item);
    this.floatingItems = without(this.floatingItems, item);
  }

  prependItem(item: LayoutItem): void {
    this.pendingItems.unshift(item);
  }
}
