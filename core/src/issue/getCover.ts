import type { Cover } from '../documents/issue';
import { isSensitivePost } from '../posts/seriousNews';
import { getPostTitle } from '../text/getPostTitle';
import { listStories, type IssueContent, type Story } from './IssueContent';

function getTone(stories: Story[]): Cover['tone'] {
  if (stories[0]?.kind === 'serious') return 'serious';
  return stories.some(isSensitivePost) ? 'quiet' : 'regular';
}

/** A special edition shows its honoree and cover photo; a weekly issue, its first remaining story. */
export function getCover(content: IssueContent): Cover {
  const { title, date, language, style, keepsake, intervalWeekCount } = content;
  if (keepsake) {
    return {
      title,
      date,
      language,
      style,
      postId: null,
      headline: keepsake.honoree,
      photo: keepsake.coverPhoto,
      tone: 'regular',
    };
  }
  const stories = listStories(content).filter(({ isRemoved }) => !isRemoved);
  const [story] = stories;
  const headline = story ? getPostTitle(story, language) || story.authorName : null;
  return {
    title,
    date,
    language,
    style,
    ...(content.accentColor && { accentColor: content.accentColor }),
    postId: story?.id ?? null,
    ...(story && { authorId: story.authorId }),
    headline,
    photo: story?.photos[0] ?? null,
    tone: getTone(stories),
    ...(intervalWeekCount > 1 && { intervalWeekCount }),
  };
}
