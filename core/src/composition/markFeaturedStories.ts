import type { Story } from '../issue/IssueContent';
import { isSensitivePost } from '../posts/seriousNews';
import { FEATURED_KINDS, type FeaturedKind, type PublicationHistory } from './PublicationHistory';

function selectFeaturedStory(
  stories: Story[],
  kind: FeaturedKind,
  history: PublicationHistory,
): Story | undefined {
  const getLastNumber = (story: Story) => history.featureIssueNumbers[kind][story.authorId] ?? 0;
  return stories
    .filter((story) => story.kind === kind && (kind !== 'photo' || story.photos.length > 0))
    .filter((story) => !isSensitivePost(story))
    .sort((first, second) => getLastNumber(first) - getLastNumber(second))[0];
}

/**
 * Sets `isFeatured` on the recipe, photo and applause of the week: the entry whose author was
 * featured least recently, and among equals the first in `stories`.
 */
export function markFeaturedStories(stories: Story[], history: PublicationHistory): Story[] {
  const featuredStories = FEATURED_KINDS.map((kind) => selectFeaturedStory(stories, kind, history));
  return stories.map((story) =>
    featuredStories.includes(story) ? { ...story, isFeatured: true } : story,
  );
}
