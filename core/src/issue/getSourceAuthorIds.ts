import { listStories, type IssueContent } from './IssueContent';

/** Returns the sorted ids of all users whose text, name or photo `content` prints or quotes. */
export function getSourceAuthorIds(content: IssueContent): string[] {
  const { letterGroups, weeklyQuestion, leadershipQuestions } = content;
  const items = [
    ...listStories(content),
    ...letterGroups.flatMap((group) => [group, ...group.letters]),
    weeklyQuestion,
    ...(weeklyQuestion?.answers ?? []),
    ...leadershipQuestions.flatMap((question) => [question, ...question.answers]),
    ...content.calendar,
    content.holiday?.event,
    content.recall,
    ...(content.crossword?.clues ?? []),
    ...(content.previousCrossword?.clues ?? []),
  ];
  return [...new Set(items.flatMap((item) => (item?.authorId ? [item.authorId] : [])))].sort();
}
