import type { ReportTargetType } from '../documents/report';
import { listStories, type IssueContent, type Message, type Story } from '../issue/IssueContent';

export interface ItemReference {
  type: ReportTargetType;
  id: string;
}

export type PrintedItem =
  (Story & { type: 'post' }) | (Message & { type: Exclude<ReportTargetType, 'post'> });

function listMessages(content: IssueContent, type: ReportTargetType): Message[] {
  if (type === 'letter') return content.letterGroups.flatMap(({ letters }) => letters);
  if (type === 'question') return content.leadershipQuestions;
  return [
    ...(content.weeklyQuestion?.answers ?? []),
    ...content.leadershipQuestions.flatMap(({ answers }) => answers),
  ];
}

/** Returns null if `content` does not print the item, or prints it as removed. */
export function findPrintedItem(
  content: IssueContent,
  { type, id }: ItemReference,
): PrintedItem | null {
  const isMatch = (item: Story | Message) => item.id === id && !item.isRemoved;
  if (type === 'post') {
    const story = listStories(content).find(isMatch);
    return story ? { ...story, type } : null;
  }
  const message = listMessages(content, type).find(isMatch);
  return message ? { ...message, type } : null;
}
