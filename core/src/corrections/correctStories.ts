import { pick } from 'es-toolkit/object/pick';

import { composeStory } from '../composition/composeStory';
import { getCaption, type Post } from '../documents/post';
import type { IssueContent, Story } from '../issue/IssueContent';
import { TEXT_FIELD_NAMES } from '../posts/getPostValidationError';
import { isSensitivePost } from '../posts/seriousNews';
import { listSeriesStories } from '../removal/hideItems';
import { correctPuzzles } from './correctPuzzles';

function correctStory(story: Story, post: Post): Story {
  const captions = story.photos.map(({ key }) => getCaption(post, key));
  const texts = pick(composeStory(post, { ...story, captions }), [...TEXT_FIELD_NAMES, 'captions']);
  const corrected = { ...story, ...texts };
  return {
    ...corrected,
    isFeatured: story.isFeatured && !isSensitivePost(corrected),
    ...(post.correctedAt !== undefined && { correctedAt: post.correctedAt }),
  };
}

/**
 * Returns `content` with the texts of `posts` in the story of `postId` and in the rest of its picture
 * story, and without the puzzle entries that quote the earlier texts. No story changes its position.
 */
export function correctStories(
  content: IssueContent,
  postId: string,
  posts: ReadonlyMap<string, Post>,
): IssueContent {
  const previousStories = listSeriesStories(content, postId).filter(({ isRemoved }) => !isRemoved);
  const stories = previousStories.map((story) => {
    const post = posts.get(story.id);
    return post?.status === 'published' ? correctStory(story, post) : story;
  });
  const [firstStory] = stories;
  if (!firstStory) return content;
  // As in `markSeries`, all parts of a picture story have the `eventTime` of the first.
  const { eventTime } = firstStory;
  const storiesById = new Map(stories.map((story) => [story.id, { ...story, eventTime }]));
  const replaceStory = (story: Story) => storiesById.get(story.id) ?? story;
  return {
    ...content,
    lead: content.lead && replaceStory(content.lead),
    sections: content.sections.map((section) => ({
      ...section,
      stories: section.stories.map(replaceStory),
    })),
    ...correctPuzzles(content, previousStories, stories),
  };
}
