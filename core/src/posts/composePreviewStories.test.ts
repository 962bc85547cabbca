import { range } from 'es-toolkit';

import { CIRCLE_FIELDS } from '../../../test/support/defaultFields';
import { EMPTY_POST_CONTENT } from '../documents/post';
import { composePreviewStories } from './composePreviewStories';

function composeStories(fields, photoCount = 0) {
  const photoKeys = range(photoCount).map(String);
  return composePreviewStories(
    { ...EMPTY_POST_CONTENT, kind: 'story', photoKeys, ...fields },
    {
      circle: { ...CIRCLE_FIELDS, id: 'home' },
      membership: { userId: 'anna', displayName: 'Anna', role: 'member' },
      teams: [],
      photos: photoKeys.map((key) => ({ key, width: 1600, height: 1200 })),
    },
  );
}

it('composes eight photos as one series of two stories with their captions', () => {
  const photoCaptions = ['Arrival', '', '', '', '', '', '', 'Last day'];

  const stories = composeStories({ headline: 'Holiday', photoCaptions }, 8);

  expect(stories).toMatchObject([
    { headline: 'Holiday', seriesId: stories[0].id, captions: ['Arrival', '', '', '', '', ''] },
    { headline: '', seriesId: stories[0].id, captions: ['', 'Last day'] },
  ]);
});

it('omits the ingredients of a recipe that has become a story', () => {
  expect(composeStories({ body: 'Bake.', ingredients: '4 eggs' })).toMatchObject([
    { ingredients: '' },
  ]);
});

it('keeps the kind serious', () => {
  expect(composeStories({ kind: 'serious', body: 'We will miss him.' })).toMatchObject([
    { kind: 'serious' },
  ]);
});
