import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { zip } from 'es-toolkit/array/zip';

import { groupItems } from '../composition/groupItems';
import type { Story } from '../issue/IssueContent';
import { POST_KINDS } from '../posts/postKinds';
import { isSensitivePost } from '../posts/seriousNews';
import type { Photo } from '../primitives';
import { getMonth, listIssueStories, type Yearbook } from './Yearbook';

/** A narrower photo prints below 130 dpi across a cover. */
const MIN_PHOTO_WIDTH = 1000;
/** Panoramas and screenshots leave no room for other photos in their row. */
const ASPECT_RATIOS = { min: 0.6, max: 1.9 };
/** In a story's rank, a letter counts as this many hearts. */
const HEARTS_PER_LETTER = 2;

function isCoverSize({ width, height }: Photo): boolean {
  const ratio = width / height;
  return width >= MIN_PHOTO_WIDTH && ratio >= ASPECT_RATIOS.min && ratio <= ASPECT_RATIOS.max;
}

function isCoverStory(story: Story): boolean {
  const isDrawing = POST_KINDS[story.kind].isServerWritten;
  return story.photos.some(isCoverSize) && !isDrawing && !isSensitivePost(story);
}

/**
 * Returns the photos that suit a cover, the best first: each month's most answered story, then each
 * month's second, and so on. Sad news and drawings are left out.
 */
export function listCoverPhotos({ issues, responsesByPostId }: Yearbook): Photo[] {
  function rankStories(stories: Story[]): Story[] {
    const getRank = ({ id }: Story) => {
      const { heartCount = 0, letters = [] } = responsesByPostId.get(id) ?? {};
      return -(heartCount + HEARTS_PER_LETTER * letters.length);
    };
    return sortBy(stories, [getRank]);
  }
  const storiesByMonth = [
    ...groupItems(issues, ({ content }) => getMonth(content.date)).values(),
  ].map((monthIssues) => rankStories(monthIssues.flatMap(listIssueStories).filter(isCoverStory)));
  const stories = zip(...storiesByMonth).flatMap((round) =>
    rankStories(round.filter((story) => story !== undefined)),
  );
  const photosByStory = stories.map(({ photos }) => photos.filter(isCoverSize));
  const mainPhotos = photosByStory.flatMap((photos) => photos.slice(0, 1));
  return uniqBy([...mainPhotos, ...photosByStory.flat()], ({ key }) => key);
}
