import type { ReportTargetType } from '../documents/report';
import { listStories, type IssueContent, type Message, type Story } from '../issue/IssueContent';

export interface ItemReference {
  type: ReportTargetType;
  id: string;
}

interface PrintedMessage extends Message {
  /** The headline or the question that the message responds to. Empty for a question. */
  heading: string;
}

export type PrintedItem =
  (Story & { type: 'post' }) | (PrintedMessage & { type: Exclude<ReportTargetType, 'post'> });

function addHeading(messages: Message[], heading: string): PrintedMessage[] {
  return messages.map((message) => ({ ...message, heading }));
}

function listMessages(content: IssueContent, type: ReportTargetType): PrintedMessage[] {
  const { letterGroups, leadershipQuestions, weeklyQuestion } = content;
  if (type === 'letter') {
    return letterGroups.flatMap(({ letters, headline }) => addHeading(letters, headline));
  }
  if (type === 'question') return addHeading(leadershipQuestions, '');
  const questions = weeklyQuestion ? [weeklyQuestion, ...leadershipQuestions] : leadershipQuestions;
  return questions.flatMap(({ answers, text }) => addHeading(answers, text));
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
