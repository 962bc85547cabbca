import { DELETED_USER_ID } from '../documents/user';
import type { IssueContent } from '../issue/IssueContent';
import { walkIssueContent } from '../issue/walkIssueContent';
import type { RedactionTarget } from './RedactionTarget';

/** Profile birthdays and Event posts are not events, so they keep their author. */
function clearEventCreator(content: IssueContent, userId: string): IssueContent {
  const { calendar, fixtures, holiday } = content;
  const clearCreator = <Entry extends { id: string; authorId: string }>(entry: Entry): Entry =>
    entry.authorId === userId && entry.id !== userId
      ? { ...entry, authorId: DELETED_USER_ID }
      : entry;
  return {
    ...content,
    calendar: calendar.map((entry) => (entry.isPost ? entry : clearCreator(entry))),
    fixtures: fixtures.map(clearCreator),
    holiday: holiday?.event ? { ...holiday, event: clearCreator(holiday.event) } : holiday,
  };
}

/** Returns `content` without the text, names and photos of `targets`. */
export function redactIssueContent(
  content: IssueContent,
  targets: readonly RedactionTarget[],
): IssueContent {
  const targetKeys = new Set(targets.map(({ type, id }) => `${type}:${id}`));
  const keptContent = targets
    .filter(({ keepsEvents }) => keepsEvents)
    .map(({ id }) => id)
    .reduce(clearEventCreator, content);
  return walkIssueContent(keptContent, ({ type, id, authorId }) => {
    if (targetKeys.has(`author:${authorId}`)) return 'anonymize';
    return targetKeys.has(`${type}:${id}`) ? 'remove' : 'keep';
  });
}
