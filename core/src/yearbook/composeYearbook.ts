import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { groupItems } from '../composition/groupItems';
import type { Circle } from '../documents/circle';
import { createIssueContent } from '../issue/createIssueContent';
import {
  listStories,
  type IssueContent,
  type LetterGroup,
  type Message,
} from '../issue/IssueContent';
import type { StoryResponse, Yearbook, YearbookIssue } from './Yearbook';

type YearbookCircle = Pick<Circle, 'name' | 'kind' | 'language' | 'style' | 'logo' | 'accentColor'>;

function omitRemoved<Item extends { isRemoved: boolean }>(items: readonly Item[]): Item[] {
  return items.filter(({ isRemoved }) => !isRemoved);
}

function listAnsweredQuestions<Question extends { answers: Message[] }>(
  questions: readonly Question[],
): Question[] {
  return questions
    .map((question) => ({ ...question, isHidden: false, answers: omitRemoved(question.answers) }))
    .filter(({ answers }) => answers.length > 0);
}

/** A yearbook is passed on, so no heading says that a post was removed or hidden. */
function listUnattachedGroups(groups: LetterGroup[], postIds: ReadonlySet<string>): LetterGroup[] {
  return groups
    .filter(({ postId }) => !postIds.has(postId))
    .map((group) => ({
      ...group,
      isRemoved: false,
      letters: omitRemoved(group.letters),
      heartCount: 0,
      hearts: [],
    }))
    .filter(({ letters }) => letters.length > 0);
}

function composeYearbookIssue(content: IssueContent, postIds: ReadonlySet<string>): YearbookIssue {
  const [recipes, stories] = partition(
    omitRemoved(listStories(content)),
    ({ kind }) => kind === 'recipe',
  );
  const [weeklyQuestion = null, ...extraQuestions] = listAnsweredQuestions(
    [content.weeklyQuestion, ...content.extraQuestions].filter((question) => question !== null),
  );
  return {
    content: {
      ...content,
      letterGroups: listUnattachedGroups(content.letterGroups, postIds),
      weeklyQuestion,
      extraQuestions,
      leadershipQuestions: listAnsweredQuestions(content.leadershipQuestions),
    },
    stories,
    recipes,
  };
}

function collectResponses(issues: readonly IssueContent[], postIds: ReadonlySet<string>) {
  const groups = issues
    .flatMap(({ letterGroups }) => letterGroups)
    .filter(({ postId }) => postIds.has(postId));
  const entries = [...groupItems(groups, ({ postId }) => postId)].map(([postId, postGroups]) => {
    const response: StoryResponse = {
      letters: omitRemoved(postGroups.flatMap(({ letters }) => letters)),
      heartCount: sumBy(postGroups, ({ heartCount }) => heartCount),
    };
    return [postId, response] as const;
  });
  return new Map(entries);
}

/**
 * Combines a circle's `issues` of one year. Of `laterIssues`, it takes only the letters and hearts
 * for that year's stories. Returns null if no issue has a story.
 */
export function composeYearbook(
  circle: YearbookCircle,
  issues: readonly IssueContent[],
  laterIssues: readonly IssueContent[] = [],
): Yearbook | null {
  const sortedIssues = sortBy(issues, ['date']);
  const postIds = new Set(omitRemoved(sortedIssues.flatMap(listStories)).map(({ id }) => id));
  const lastIssue = sortedIssues.at(-1);
  if (!lastIssue || postIds.size === 0) return null;
  return {
    paper: createIssueContent({
      edition: 'yearbook',
      title: circle.name,
      date: lastIssue.date,
      language: circle.language,
      circleKind: circle.kind,
      style: circle.style,
      logo: circle.logo,
      accentColor: circle.accentColor ?? null,
    }),
    issues: sortedIssues.map((content) => composeYearbookIssue(content, postIds)),
    responsesByPostId: collectResponses([...sortedIssues, ...laterIssues], postIds),
  };
}
