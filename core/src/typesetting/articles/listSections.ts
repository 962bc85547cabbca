import type { IssueContent, Section } from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import type { Article, ArticleSection, Block } from './Article';
import {
  cleanText,
  createArticle,
  createBlocks,
  createSection,
  getBoxPlacement,
  wrapArticles,
} from './createArticle';
import { createCircleSection } from './createCircleSection';
import { createPuzzleSection } from './createPuzzleSection';
import { createStoryArticle } from './createStoryArticle';
import { listMessageSections } from './listMessageSections';
import { listNoticeSections } from './listNoticeSections';

export const FRONT_SECTION_ID = 'front';

function createStorySection(
  { kind, name, stories }: Section,
  index: number,
  content: IssueContent,
): ArticleSection {
  const text = getPaperText(content.language);
  const namedPlacement = content.edition === 'yearbook' ? 'chapter' : 'named';
  const kindPlacement =
    kind === 'applause' || kind === 'events' ? getBoxPlacement(stories.length) : 'news';
  return createSection(
    {
      id: `section/${index}`,
      title: kind === 'named' ? cleanText(name) || text.sections.stories : text.sections[kind],
      placement: kind === 'named' ? namedPlacement : kindPlacement,
    },
    stories,
    (story) => createStoryArticle(story, text, name),
  );
}

function createDedicationArticle({ keepsake }: IssueContent): Article | null {
  if (!keepsake || (!keepsake.coverPhoto && keepsake.dedication.trim() === '')) return null;
  return createArticle('dedication', 'quote', {
    figure: keepsake.coverPhoto && {
      kind: 'photos',
      photos: [keepsake.coverPhoto],
      postId: null,
      isDrawing: false,
    },
    blocks: createBlocks('dedication/text', 'body', keepsake.dedication),
  });
}

function createContentsArticle(chapters: ArticleSection[], text: PaperText): Article {
  return createArticle('contents', 'story', {
    headline: text.contents,
    blocks: chapters.map(({ id, title }): Block => ({
      kind: 'link',
      passage: { id: `contents/${id}`, text: title, speech: '' },
      anchorId: id,
    })),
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

function createFrontSection(content: IssueContent, storySections: ArticleSection[]) {
  const text = getPaperText(content.language);
  const hasStories = storySections.length > 0;
  const articles = [
    createDedicationArticle(content),
    content.edition === 'yearbook' && hasStories
      ? createContentsArticle(storySections, text)
      : null,
    content.lead && createStoryArticle(content.lead, text),
  ];
  const isEmpty = !hasStories && articles.every((article) => article === null);
  return wrapArticles(
    { id: FRONT_SECTION_ID, title: text.sections.front, placement: 'news' },
    isEmpty ? [createQuietWeekArticle(content, text)] : articles,
  );
}

/** Returns the non-empty sections in reading order: the input of both layout and read-aloud. */
export function listSections(content: IssueContent): ArticleSection[] {
  const text = getPaperText(content.language);
  const hasArticles = (section: ArticleSection) => section.articleCount > 0;
  const storySections = content.sections.map((section, index) =>
    createStorySection(section, index, content),
  );
  const innerSections =
    content.edition === 'personal'
      ? storySections.map((section, index) => createCircleSection(section, index, content))
      : [
          ...storySections,
          ...listMessageSections(content, text),
          ...listNoticeSections(content, text),
        ];
  return [
    createFrontSection(content, storySections.filter(hasArticles)),
    ...innerSections,
    createPuzzleSection(content, text),
  ].filter(hasArticles);
}
