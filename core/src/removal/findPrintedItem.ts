import type { Report } from '../documents/report';
import { listStories, type IssueContent, type Message } from '../issue/IssueContent';
import type { Photo } from '../primitives';

export interface PrintedItem extends Message {
  /** A post's headline, or the headline or question that a letter or an answer responds to. */
  heading: string;
  photos: Photo[];
}

function toItems(messages: Message[], heading: string): PrintedItem[] {
  return messages.map((message) => ({ ...message, heading, photos: [] }));
}

function listItems(content: IssueContent, targetType: Report['targetType']): PrintedItem[] {
  const { letterGroups, leadershipQuestions, weeklyQuestion } = content;
  switch (targetType) {
    case 'post':
      return listStories(content).map((story) => ({
        ...story,
        heading: story.headline,
        text: [story.recipientName, story.eventTime, story.ingredients, story.body]
          .filter(Boolean)
          .join('\n\n'),
      }));
    case 'letter':
      return letterGroups.flatMap(({ letters, headline }) => toItems(letters, headline));
    case 'answer':
      return [...leadershipQuestions, ...(weeklyQuestion ? [weeklyQuestion] : [])].flatMap(
        ({ answers, text }) => toItems(answers, text),
      );
    case 'question':
      return toItems(leadershipQuestions, '');
  }
}

/** Returns the reported item as `content` prints it, or null if it has been removed. */
export function findPrintedItem(
  content: IssueContent,
  { targetType, targetId }: Pick<Report, 'targetType' | 'targetId'>,
): PrintedItem | null {
  const item = listItems(content, targetType).find(({ id }) => id === targetId);
  return item && !item.isRemoved ? item : null;
}
