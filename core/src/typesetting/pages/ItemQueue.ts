import { without } from 'es-toolkit';

import type { ArticleSection } from '../articles/Article';
import { MIN_HEADED_ARTICLE_COUNT } from '../articles/createArticle';
import { FRONT_SECTION_ID } from '../articles/listSections';
import type { LayoutContext } from '../LayoutContext';
import { createArticleItem, createHeadingItem, type LayoutItem } from './LayoutItem';

function hasHeading(context: LayoutContext, section: ArticleSection, isFirst: boolean): boolean {
  const { placement, articleCount } = section;
  if (placement !== 'news') return placement !== 'floating';
  const minCount = MIN_HEADED_ARTICLE_COUNT[context.isScreen ? 'screen' : 'print'];
  return !isFirst && articleCount >= minCount;
}

/** The unplaced items, in reading order. Ordered items are created lazily by `peekItems`. */
export class ItemQueue {
  /** Boxes that may be placed ahead of their section, to fill a gap. */
  floatingItems: LayoutItem[];
  private pendingItems: LayoutItem[] = [];
  private readonly placedItems = new WeakSet<LayoutItem>();
  private readonly source: Iterator<LayoutItem>;

  constructor(context: LayoutContext, sections: ArticleSection[]) {
    const floatingSections = sections.filter((section) => section.placement === 'floating');
    this.floatingItems = floatingSections.flatMap((section) =>
      Array.from(section.listArticles(), (article) =>
        createArticleItem(context, section, article, false),
      ),
    );
    this.source = this.generateItems(context, sections);
  }

  private *generateItems(context: LayoutContext, sections: ArticleSection[]) {
    const firstSection = sections.find((section) => section.id !== FRONT_SECTION_ID);
    let isLead = true;
    for (const section of sections) {
      if (section.placement === 'floating') {
        yield* this.floatingItems.filter((item) => item.section === section);
        continue;
      }
      if (hasHeading(context, section, section === firstSection)) {
        yield createHeadingItem(context, section);
      }
      for (const article of section.listArticles()) {
        yield createArticleItem(context, section, article, isLead);
        isLead = false;
      }
    }
  }

  /** Returns the next `count` items, or all of them if there are fewer. */
  peekItems(count: number): LayoutItem[] {
    while (this.pendingItems.length < count) {
      const next = this.source.next();
      if (next.done) break;
      if (!this.placedItems.has(next.value)) this.pendingItems.push(next.value);
    }
    return this.pendingItems.slice(0, count);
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
