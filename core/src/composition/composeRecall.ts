import { listStories, type IssueContent, type Recall } from '../issue/IssueContent';
import { normalizeLine } from './normalizeText';
import { truncateText } from './truncateText';

const MAX_EXCERPT_LENGTH = 220;

/** Quotes the first remaining story with a headline in `content`, the issue of one year ago. */
export function composeRecall(content: IssueContent, hasExpiredPhotos: boolean): Recall | null {
  const story = listStories(content).find(({ isRemoved, headline }) => !isRemoved && headline);
  if (!story || content.number === null) return null;
  return {
    postId: story.id,
    authorId: story.authorId,
    authorName: story.authorName,
    isRemoved: false,
    headline: story.headline,
    excerpt: truncateText(normalizeLine(story.body), MAX_EXCERPT_LENGTH),
    photo: hasExpiredPhotos ? null : (story.photos[0] ?? null),
    issueNumber: content.number,
    date: content.date,
  };
}
