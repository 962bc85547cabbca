import { getSharedPayloads } from 'expo-sharing';

import { shareSource } from './shareSource';

// Lacks `getResolvedSharedPayloadsAsync`, so a call that would request a shared URL fails these tests.
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('./encodeImage', () => ({}));

it('returns null without a payload', () => {
  getSharedPayloads.mockReturnValue([]);
  expect(shareSource.readShare()).toBeNull();
});

it('joins texts and links, and keeps the order of images', () => {
  getSharedPayloads.mockReturnValue([
    { shareType: 'image', value: 'file:///2.heic', mimeType: 'image/heic' },
    { shareType: 'text', value: ' Match report\n' },
    { shareType: 'image', value: 'file:///1.png', mimeType: 'image/png' },
    { shareType: 'url', value: 'https://club.example/' },
  ]);
  expect(shareSource.readShare()).toEqual({
    text: 'Match report\n\nhttps://club.example/',
    images: [
      { uri: 'file:///2.heic', mimeType: 'image/heic' },
      { uri: 'file:///1.png', mimeType: 'image/png' },
    ],
    unsupportedCount: 0,
  });
});

it.each([
  ['a video', { shareType: 'video', value: 'file:///1.mov' }],
  ['a text file on Android', { shareType: 'text', value: 'content://files/notes.txt' }],
])('counts %s as unsupported', (_name, payload) => {
  getSharedPayloads.mockReturnValue([payload]);
  expect(shareSource.readShare()).toEqual({ text: '', images: [], unsupportedCount: 1 });
});
