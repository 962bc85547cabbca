import { compact } from 'es-toolkit/array/compact';
import { without } from 'es-toolkit/array/without';

import { groupItems } from '../../composition/groupItems';
import type { IssueContent, Story } from '../../issue/IssueContent';
import { getPaperText } from '../../paperText/getPaperText';
import { getYearbookText } from '../../paperText/yearbookText';
import { isBareResult } from '../../posts/matchResult';
import { countPhotos, countStories } from '../../yearbook/countYear';
import { getMonth, listAnswers, type Yearbook, type YearbookIssue } from '../../yearbook/Yearbook';
import type { Article } from '../articles/Article';
import { createPassage } from '../articles/createArticle';
import { createLettersSection, listQuestionSections } from '../articles/listMessageSections';
import { groupSeries, listStoryArticles } from '../articles/listStoryArticles';
import { addLetters } from './addLetters';

/** What a chapter's opener and its entry in the contents show. */
export interface ChapterHeading {
  id: string;
  title: string;
  subtitle: string;
  /** The publication dates of a month. Empty for any other chapter. */
  issueDates: string[];
}

export interface Chapter extends ChapterHeading {
  articles: Article[];
}

/** Fixed texts print in the circle's current language, and each event is as past as it is today. */
function getCurrentContent({ paper }: Yearbook, { content }: YearbookIssue): IssueContent {
  return { ...content, language: paper.language, date: paper.date };
}

/** Starts each kicker with the issue's date. `keepsKicker` is false where the chapter's title says the rest. */
function addDates(
  { paper }: Yearbook,
  { content }: YearbookIssue,
  articles: Article[],
  keepsKicker: boolean,
): Article[] {
  const date = getYearbookText(paper.language).formatDayAndMonth(content.date);
  return articles.map((article) => {
    if (article.sequence === 'next') return article;
    // A table has a title bar in place of a kicker.
    const field = article.variant === 'table' ? 'headline' : 'kicker';
    const text = compact([date, keepsKicker && article[field]?.text]).join(' · ');
    return { ...article, [field]: createPassage(`${article.id}/${field}`, text) };
  });
}

function listDatedStories(
  yearbook: Yearbook,
  issue: YearbookIssue,
  stories: Story[],
  options: Parameters<typeof listStoryArticles>[2],
): Article[] {
  const articles = [...listStoryArticles(stories, getCurrentContent(yearbook, issue), options)];
  return addDates(yearbook, issue, addLetters(yearbook, articles), true);
}

/** An issue's first story has a headline if it can, as on its front page. */
function listMonthArticles(yearbook: Yearbook, issue: YearbookIssue): Article[] {
  const content = getCurrentContent(yearbook, issue);
  const { stories } = issue;
  const [openingParts = []] = groupSeries(stories.filter((story) => !isBareResult(story)));
  const otherStories = without(stories, ...openingParts);
  const letters = createLettersSection(content, getPaperText(content.language)).listArticles();
  return [
    ...listDatedStories(yearbook, issue, openingParts, {
      prefersHeadline: true,
      resultStories: [],
    }),
    ...listDatedStories(yearbook, issue, otherStories, { resultStories: stories }),
    ...addDates(yearbook, issue, [...letters], true),
  ];
}

/** Returns a label such as `Nos. 5–8`, or the empty string if `issues` have no numbers. */
export function formatIssueRange({ paper }: Yearbook, issues: YearbookIssue[]): string {
  const first = issues[0]?.content.number;
  const last = issues.at(-1)?.content.number;
  return first && last ? getYearbookText(paper.language).formatIssueRange(first, last) : '';
}

function createMonthChapter(yearbook: Yearbook, month: string, issues: YearbookIssue[]): Chapter {
  const { language } = yearbook.paper;
  const text = getPaperText(language);
  const stories = issues.flatMap((issue) => issue.stories);
  const photoCount = countPhotos(stories);
  return {
    id: `month/${month}`,
    title: getYearbookText(language).formatMonth(month),
    subtitle: compact([
      formatIssueRange(yearbook, issues),
      stories.length > 0 && text.formatStoryCount(countStories(stories)),
      photoCount > 0 && text.formatPictureCount(photoCount),
    ]).join(' · '),
    issueDates: issues.map(({ content }) => content.date),
    articles: issues.flatMap((issue) => listMonthArticles(yearbook, issue)),
  };
}

function createRecipeChapter(yearbook: Yearbook): Chapter {
  const { issues, paper } = yearbook;
  const text = getYearbookText(paper.language);
  return {
    id: 'recipes',
    title: text.recipes,
    subtitle: text.formatRecipeCount(countStories(issues.flatMap(({ recipes }) => recipes))),
    issueDates: [],
    articles: issues.flatMap((issue) =>
      listDatedStories(yearbook, issue, issue.recipes, { kicker: '' }),
    ),
  };
}

function createQuestionChapter(yearbook: Yearbook): Chapter {
  const { issues, paper } = yearbook;
  const text = getYearbookText(paper.language);
  const articles = issues.flatMap((issue) => {
    const [weeklySection, leadershipSection] = listQuestionSections(
      getCurrentContent(yearbook, issue),
      getPaperText(paper.language),
    );
    return [
      ...addDates(yearbook, issue, [...weeklySection.listArticles()], false),
      ...addDates(yearbook, issue, [...leadershipSection.listArticles()], true),
    ];
  });
  return {
    id: 'questions',
    title: text.questions,
    subtitle: text.formatAnswerCount(issues.flatMap(listAnswers).length),
    issueDates: [],
    articles,
  };
}

/** Returns the months, the recipes and the questions, without the empty ones. */
export function listChapters(yearbook: Yearbook): Chapter[] {
  const issuesByMonth = groupItems(yearbook.issues, ({ content }) => getMonth(content.date));
  return [
    ...[...issuesByMonth].map(([month, issues]) => createMonthChapter(yearbook, month, issues)),
    createRecipeChapter(yearbook),
    createQuestionChapter(yearbook),
  ].filter(({ articles }) => articles.length > 0);
}
