import { pick } from 'es-toolkit/object/pick';

import { EMPTY_POST_CONTENT, type PostContent } from '../documents/post';
import type { Story } from '../issue/IssueContent';
import { TEXT_FIELD_NAMES } from '../posts/getPostValidationError';

export type StoryContent = PostContent & Pick<Story, 'id'>;

/** Returns the printed texts of `story` in the form of a post, which `applyPostChanges` takes. */
export function getStoryContent(story: Story): StoryContent {
  return {
    ...EMPTY_POST_CONTENT,
    ...pick(story, ['id', 'kind', ...TEXT_FIELD_NAMES]),
    photoKeys: story.photos.map(({ key }) => key),
    photoCaptions: story.photos.map((_photo, index) => story.captions[index] ?? ''),
  };
}
