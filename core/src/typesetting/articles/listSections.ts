import { partition } from 'es-toolkit/array/partition';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import { listStories, type IssueContent, type Section } from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import { punctuateLines } from '../../text/punctuateLines';
import { arrangeStories, type ArrangedStories } from './arrangeStories';
import type { Article, ArticleSection } from './Article';
import {
  cleanText,
  createArticle,
  createBlocks,
  getBoxPlacement,
  wrapArticles,
} from './createArticle';
import { createCircleSection } from './createCircleSection';
import { createPuzzleSection } from './createPuzzleSection';
import { listMessageSections } from './listMessageSections';
import { FIXTURES_SECTION_ID, listNoticeSections } from './listNoticeSections';
import { listStoryArticles } from './listStoryArticles';

export const FRONT_SECTION_ID = 'front';
const DEMOTED_LEAD_SECTION_ID = 'demotedLead';

/** Such a section has no heading and no index entry. */
export function isFrontSection({ id }: ArticleSection): boolean {
  return id === FRONT_SECTION_ID || id === DEMOTED_LEAD_SECTION_ID;
}

function createStorySection(
  { kind, name, stories }: Section,
  index: number,
  content: IssueContent,
): ArticleSection {
  const text = getPaperText(content.language, content.intervalWeekCount);
  const kindPlacement =
    kind === 'applause' || kind === 'events' ? getBoxPlacement(stories.length) : 'news';
  const placement = kind === 'named' ? 'named' : kindPlacement;
  const remainingCount = stories.filter((story) => !story.isRemoved).length;
  return {
    id: `section/${index}`,
    title: kind === 'named' ? cleanText(name) || text.sections.stories : text.sections[kind],
    // Notes on removed stories get no heading of their own.
    placement: remainingCount === 0 && stories.length > 0 ? 'news' : placement,
    articleCount: remainingCount || Math.min(1, stories.length),
    listArticles: () =>
      listStoryArticles(stories, content, {
        sectionName: name,
        // The results box also lists a match that leads the issue.
        resultStories: kind === 'matches' ? listStories(content) : stories,
      }),
  };
}

function createDedicationArticle({ keepsake, language }: IssueContent): Article | null {
  if (!keepsake || (!keepsake.coverPhoto && keepsake.dedication.trim() === '')) return null;
  return createArticle('dedication', 'quote', {
    figure: keepsake.coverPhoto && {
      kind: 'photos',
      photos: [keepsake.coverPhoto],
      postId: null,
      isDrawing: false,
    },
    blocks: createBlocks('dedication/text', 'body', punctuateLines(keepsake.dedication, language)),
  });
}

function createQuietWeekArticle({ edition }: IssueContent, text: PaperText): Article {
  const { headline, body } = edition === 'special' ? text.emptyEdition : text.quietWeek;
  return createArticle('quietWeek', 'story', {
    headline,
    figure: { kind: 'quietWeek' },
    blocks: createBlocks('quietWeek/body', 'body', body),
  });
}

/** Serious news opens the front page. The lead then follows as an ordinary story. */
function listFrontSections(
  content: IssueContent,
  { notices, leadStories, removedStories, sections }: ArrangedStories,
): ArticleSection[] {
  const text = getPaperText(content.language, content.intervalWeekCount);
  const hasNotices = notices.length > 0;
  const hasStories = sections.some(({ stories }) => stories.some((story) => !story.isRemoved));
  const openingArticles = [
    createDedicationArticle(content),
    ...listStoryArticles(hasNotices ? notices : leadStories, content, { prefersHeadline: true }),
  ].filter((article) => article !== null);
  const isEmpty = !hasStories && openingArticles.length === 0;
  return [
    wrapArticles({ id: FRONT_SECTION_ID, title: text.sections.front, placement: 'news' }, [
      ...(isEmpty ? [createQuietWeekArticle(content, text)] : openingArticles),
      ...listStoryArticles(removedStories, content),
    ]),
    wrapArticles({ id: DEMOTED_LEAD_SECTION_ID, title: text.sections.stories, placement: 'news' }, [
      ...listStoryArticles(hasNotices ? leadStories : [], content),
    ]),
  ];
}

/** The fixtures precede the teams' sections, so that they print near the results. */
function listInnerSections(
  content: IssueContent,
  storySections: ArticleSection[],
  text: PaperText,
): ArticleSection[] {
  const [fixtureSections, noticeSections] = partition(
    listNoticeSections(content, text),
    ({ id }) => id === FIXTURES_SECTION_ID,
  );
  const openingSections = takeWhile(storySections, ({ placement }) => placement !== 'named');
  return [
    ...openingSections,
    ...fixtureSections,
    ...storySections.slice(openingSections.length),
    ...listMessageSections(content, text),
    ...noticeSections,
  ];
}

/** Returns the non-empty sections in reading order: the input of both layout and read-aloud. */
export function listSections(content: IssueContent): ArticleSection[] {
  const text = getPaperText(content.language, content.intervalWeekCount);
  const stories = arrangeStories(content);
  const storySections = stories.sections.map((section, index) =>
    createStorySection(section, index, content),
  );
  const innerSections =
    content.edition === 'personal'
      ? storySections.map((section, index) => createCircleSection(section, index, content))
      : listInnerSections(content, storySections, text);
  return [
    ...listFrontSections(content, stories),
    ...innerSections,
    createPuzzleSection(content, text),
  ].filter((section) => section.articleCount > 0);
}
