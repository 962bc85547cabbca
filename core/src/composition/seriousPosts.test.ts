import {
  composeTestIssue,
  createPhotoRecords,
  createPost,
} from '../../../test/support/compositionInput';

import { getCover } from '../issue/getCover';
import { listStories } from '../issue/IssueContent';
import { redactIssueContent } from '../removal/redactIssueContent';

const PARTY = createPost('party', {
  authorId: 'cleo',
  headline: 'Best Party',
  photoKeys: ['party'],
});
const DEATH = createPost('death', {
  headline: 'Uncle Peter',
  body: 'He died on Tuesday.',
  submittedAt: 2,
});

function composePosts(posts) {
  return composeTestIssue({ posts, photoRecords: createPhotoRecords(posts) });
}

it('lists a post of the kind serious before the lead', () => {
  const content = composePosts([PARTY, { ...DEATH, kind: 'serious' }]);

  expect(listStories(content).map(({ id }) => id)).toEqual(['death', 'party']);
});

it('does not change the kind of a post that matches the word check', () => {
  expect(composePosts([PARTY, DEATH]).lead).toMatchObject({ id: 'death', kind: 'story' });
});

it('does not feature a photo that matches the word check', () => {
  const content = composePosts([{ ...DEATH, kind: 'photo', photoKeys: ['peter'] }]);

  expect(content.lead.isFeatured).toBe(false);
});

it.each([
  ['serious', [PARTY, { ...DEATH, kind: 'serious' }], 'death'],
  ['quiet', [PARTY, DEATH], 'death'],
  ['regular', [PARTY], 'party'],
])('gives the cover the tone %s', (tone, posts, postId) => {
  expect(getCover(composePosts(posts))).toMatchObject({ tone, postId });
});

it('restores the regular cover when the serious post is removed', () => {
  const content = composePosts([PARTY, { ...DEATH, kind: 'serious' }]);

  const redactedContent = redactIssueContent(content, [{ type: 'post', id: 'death' }]);

  expect(getCover(redactedContent)).toMatchObject({ tone: 'regular', postId: 'party' });
});
