import type { IssueContent, Message, Story } from '../issue/IssueContent';

/** The letters and hearts that one story received, in any later issue. */
export interface StoryResponse {
  letters: Message[];
  heartCount: number;
}

export interface YearbookIssue {
  /**
   * The back issue without removed messages. Its `letterGroups` are only those whose story is not in
   * the yearbook, and its `leadershipQuestions` only the answered ones.
   */
  content: IssueContent;
  /** In reading order, without removed stories and recipes. */
  stories: Story[];
  recipes: Story[];
}

/** A circle's issues of one year: the output of `composeYearbook` and the input of `layoutYearbook`. */
export interface Yearbook {
  /** The circle's current title, language and design. It has no stories, and the last issue's date. */
  paper: IssueContent;
  /** In order of date. */
  issues: YearbookIssue[];
  responsesByPostId: ReadonlyMap<string, StoryResponse>;
}

export function listIssueStories({ stories, recipes }: YearbookIssue): Story[] {
  return [...stories, ...recipes];
}

export function listAnswers({ content }: YearbookIssue): Message[] {
  const { weeklyQuestion, extraQuestions, leadershipQuestions } = content;
  return [weeklyQuestion, ...extraQuestions, ...leadershipQuestions].flatMap(
    (question) => question?.answers ?? [],
  );
}

export function listLetters({ issues, responsesByPostId }: Yearbook): Message[] {
  const unattachedGroups = issues.flatMap(({ content }) => content.letterGroups);
  return [...responsesByPostId.values(), ...unattachedGroups].flatMap(({ letters }) => letters);
}

/** `date` is `YYYY-MM-DD`. Returns `YYYY-MM`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}
