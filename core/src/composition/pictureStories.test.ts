import {
  composeTestIssue,
  createPhotoRecords,
  createPost,
} from '../../../test/support/compositionInput';

import { listStories } from '../issue/IssueContent';

function composeStories(posts) {
  return listStories(composeTestIssue({ posts, photoRecords: createPhotoRecords(posts) }));
}

function createPhotoPost(id, photoCount, fields = {}) {
  const photoKeys = Array.from({ length: photoCount }, (_, index) => `${id}-${index}`);
  return createPost(id, { headline: '', body: '', photoKeys, ...fields });
}

function listSeriesIds(posts) {
  return composeStories(posts).map(({ id, seriesId }) => [id, seriesId]);
}

it("prints an author's posts in the order written, although they arrived in another", () => {
  const posts = [
    createPost('second', { writtenAt: 20, submittedAt: 100 }),
    createPost('first', { writtenAt: 10, submittedAt: 200 }),
  ];

  expect(composeStories(posts).map(({ id }) => id)).toEqual(['first', 'second']);
});

it("does not let writtenAt move a post before another author's", () => {
  const posts = [
    createPhotoPost('lead', 1, { authorId: 'anna' }),
    createPost('early', { authorId: 'cleo', writtenAt: 90, submittedAt: 100 }),
    createPost('backdated', { writtenAt: 0, submittedAt: 200 }),
  ];

  expect(composeStories(posts).map(({ id }) => id)).toEqual(['lead', 'early', 'backdated']);
});

it('makes the posts of a series adjacent', () => {
  const posts = [
    createPhotoPost('first', 6, { seriesId: 'trip', submittedAt: 1 }),
    createPost('other', { authorId: 'cleo', submittedAt: 2 }),
    createPhotoPost('second', 1, { seriesId: 'trip', submittedAt: 3 }),
  ];

  expect(listSeriesIds(posts)).toEqual([
    ['first', 'first'],
    ['second', 'first'],
    ['other', ''],
  ]);
});

it("does not join another author's post with the same seriesId", () => {
  const posts = [
    createPhotoPost('first', 6, { seriesId: 'trip' }),
    createPhotoPost('foreign', 2, { seriesId: 'trip', authorId: 'cleo' }),
  ];

  expect(listSeriesIds(posts)).toEqual([
    ['first', ''],
    ['foreign', ''],
  ]);
});

it.each([
  ['more photos with a short note', { body: 'last day' }, 'first'],
  ['photos with a headline', { headline: 'The Garden' }, ''],
  ['photos with a story', { body: 'Back home, the garden had grown into a jungle.' }, ''],
])('decides the series of a full post followed by %s', (_title, fields, expectedSeriesId) => {
  const posts = [
    createPhotoPost('first', 6),
    createPhotoPost('second', 3, { ...fields, submittedAt: 2 }),
  ];

  expect(composeStories(posts)[1].seriesId).toBe(expectedSeriesId);
});

it('keeps each caption with its photo when an earlier photo is rejected', () => {
  const post = createPhotoPost('post', 2, { photoCaptions: ['Lost', ' The  harbour '] });
  const photoRecords = createPhotoRecords([post]);
  photoRecords.delete('post-0');

  expect(composeTestIssue({ posts: [post], photoRecords }).lead).toMatchObject({
    photos: [{ key: 'post-1' }],
    captions: ['The harbour'],
  });
});
