import { sumBy } from 'es-toolkit/math/sumBy';

import type { IssueContent } from '../../issue/IssueContent';
import { getPaperText } from '../../paperText/getPaperText';
import type { ArticleSection } from './Article';
import { createArticle, createBlocks, wrapArticles } from './createArticle';
import { listMessageSections } from './listMessageSections';
import { listNoticeSections } from './listNoticeSections';

/**
 * Returns all that My Paper prints of one circle, under its name: `storySection`, which is made
 * from `content.sections[index]`, and then its letters and dates. Without any, it prints a note.
 */
export function createCircleSection(
  storySection: ArticleSection,
  index: number,
  content: IssueContent,
): ArticleSection {
  const text = getPaperText(content.language, content.intervalWeekCount);
  const circleContent = {
    ...content,
    letterGroups: content.letterGroups.filter(({ sectionIndex }) => sectionIndex === index),
    calendar: content.calendar.filter(({ sectionIndex }) => sectionIndex === index),
    fixtures: content.fixtures.filter(({ sectionIndex }) => sectionIndex === index),
  };
  const parts = [
    storySection,
    ...listMessageSections(circleContent, text),
    ...listNoticeSections(circleContent, text),
  ];
  const articleCount = sumBy(parts, (part) => part.articleCount);
  if (articleCount === 0) {
    const id = `${storySection.id}/quiet`;
    const blocks = createBlocks(`${id}/body`, 'body', text.quietCircle);
    return wrapArticles(storySection, [createArticle(id, 'note', { blocks })]);
  }
  return {
    ...storySection,
    articleCount,
    *listArticles() {
      for (const part of parts) yield* part.listArticles();
    },
  };
}
