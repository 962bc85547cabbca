import { redactCover } from './redactCover';

const COVER = { language: 'en', postId: 'roof', photo: { key: 'roof' }, tone: 'regular' };

it.each(['Dear all', 'more', 'Capt'])('replaces the headline %j of a back issue', (headline) => {
  expect(redactCover({ ...COVER, headline }, [])).toEqual({
    ...COVER,
    headline: 'News from the Week',
  });
});

it('keeps a headline that names the post', () => {
  expect(redactCover({ ...COVER, headline: 'New Roof' }, []).headline).toBe('New Roof');
});

it.each([
  ['by a blocked author', { authorId: 'ben' }, 'News from the Week'],
  ['by another author', { authorId: 'ida' }, 'New Roof'],
  ['of release 1.0, which names no author', {}, 'News from the Week'],
  ['without a post', { postId: null }, 'New Roof'],
])('gives a cover %s the headline for a blocker', (_title, fields, expectedHeadline) => {
  const cover = { ...COVER, headline: 'New Roof', ...fields };

  expect(redactCover(cover, [{ type: 'author', id: 'ben' }]).headline).toBe(expectedHeadline);
});

it('shows nothing of the post while hiddenItems is loading', () => {
  expect(redactCover({ ...COVER, headline: 'New Roof' }, undefined)).toMatchObject({
    headline: '',
    photo: null,
  });
});
