import { listStories, type IssueContent, type Recall, type Story } from '../issue/IssueContent';
import { findMatchResult } from '../posts/matchResult';
import { isSensitivePost } from '../posts/seriousNews';
import type { Language } from '../primitives';
import { getPlainText } from '../text/getPlainText';
import { getPostTitle } from '../text/getPostTitle';
import { splitPost } from '../text/splitPost';
import { truncateText } from '../text/truncateText';
import { normalizeLine } from './normalizeText';

const MAX_EXCERPT_LENGTH = 220;

function isRecallable(story: Story, language: Language): boolean {
  return !story.isRemoved && !isSensitivePost(story) && getPostTitle(story, language) !== '';
}

/** Quotes the first story with a title in `content`, the issue of one year ago, but no sad news. */
export function composeRecall(content: IssueContent, hasExpiredPhotos: boolean): Recall | null {
  const story = listStories(content).find((story) => isRecallable(story, content.language));
  if (!story || content.number === null) return null;
  const { headline, blocks } = splitPost(story, content.language);
  const textBlocks = blocks.filter(({ kind }) => kind !== 'table');
  return {
    postId: story.id,
    authorId: story.authorId,
    authorName: story.authorName,
    isRemoved: false,
    headline:
      headline?.text ?? (findMatchResult(story) ? getPostTitle(story, content.language) : ''),
    excerpt: truncateText(normalizeLine(getPlainText(textBlocks)), MAX_EXCERPT_LENGTH),
    photo: hasExpiredPhotos ? null : (story.photos[0] ?? null),
    issueNumber: content.number,
    date: content.date,
  };
}
