import { omitMissingPhotos } from './omitMissingPhotos';

const RULE = { kind: 'rect' };
const PHOTO = { kind: 'photo', photo: { key: 'cat' } };

it.each([
  ['keeps a photo that loads', async () => 'file:///cat.jpg', [RULE, PHOTO], 0],
  ['omits and counts a photo that fails', () => Promise.reject(new Error('Failed')), [RULE], 1],
  ['omits a photo that no longer exists', async () => null, [RULE], 0],
])('%s', async (_title, loadPhoto, expectedElements, expectedCount) => {
  const result = await omitMissingPhotos([{ elements: [RULE, PHOTO] }], loadPhoto);

  expect(result).toEqual({
    pages: [{ elements: expectedElements }],
    missingPhotoCount: expectedCount,
  });
});
