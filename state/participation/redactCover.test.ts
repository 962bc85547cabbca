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
