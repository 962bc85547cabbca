import type { Cover } from '../documents/issue';
import { listStories, type IssueContent } from './IssueContent';

/** A special edition shows its honoree and cover photo; a weekly issue, its first remaining story. */
export function getCover(content: IssueContent): Cover {
  const { title, date, language, style, keepsake } = content;
  if (keepsake) {
    return {
      title,
      date,
      language,
      style,
      postId: null,
      headline: keepsake.honoree,
      photo: keepsake.coverPhoto,
    };
  }
  const story = listStories(content).find(({ isRemoved }) => !isRemoved);
  const headline = story ? story.headline || story.authorName : null;
  return {
    title,
    date,
    language,
    style,
    postId: story?.id ?? null,
    headline,
    photo: story?.photos[0] ?? null,
  };
}
