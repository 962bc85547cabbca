import { listStories, type IssueContent } from '../../issue/IssueContent';
import type { ArticleSection } from '../articles/Article';
import { FIXTURES_SECTION_ID } from '../articles/listNoticeSections';
import { isFrontSection } from '../articles/listSections';
import type { LayoutContext } from '../LayoutContext';
import type { IndexEntry } from './drawIndex';
import type { LayoutItem } from './LayoutItem';

/** So few stories and one more section make two or three wide pages, which need no index. */
const MAX_UNINDEXED_STORY_COUNT = 10;

/** The stories that simply follow the lead need no entry, nor does any floating box but the fixtures. */
function hasIndexEntry({ id, placement }: ArticleSection, index: number): boolean {
  if (placement === 'floating') return id === FIXTURES_SECTION_ID;
  return index > 0 || placement !== 'news';
}

export function listSectionEntries(
  context: LayoutContext,
  content: IssueContent,
  sections: ArticleSection[],
): IndexEntry[] {
  const listedSections = sections
    .filter((section) => !isFrontSection(section))
    .filter(hasIndexEntry);
  const isShortIssue =
    context.isWide &&
    listedSections.filter(({ placement }) => placement !== 'floating').length < 2 &&
    listStories(content).length <= MAX_UNINDEXED_STORY_COUNT;
  if (isShortIssue || content.edition === 'special') return [];
  return listedSections.map(({ id, title }) => ({ anchorId: id, title }));
}

/** Returns the headlines of `items`. Serious news is no teaser, and has no light one under it. */
export function listStoryEntries(items: LayoutItem[], isSober: boolean): IndexEntry[] {
  return items.flatMap(({ article }) => {
    if (article?.target?.kind !== 'post' || !article.headline) return [];
    const isListed = article.tone === 'neutral' || (article.tone === 'light' && !isSober);
    return isListed ? { anchorId: article.id, title: article.headline.text } : [];
  });
}
