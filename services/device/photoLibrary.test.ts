import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///exports/cat.jpg';

function setPlatform(system, version) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe('photoLibrary.savePhoto', () => {
  beforeEach(() => {
    Asset.create.mockReset();
    requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', '26.0'],
    ['android', 29],
  ])('requests only write access on %s %s', async (system, version) => {
    setPlatform(system, version);

    await photoLibrary.savePhoto(PHOTO_URI);

    expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  });

  it('saves without a permission request from Android 11', async () => {
    setPlatform('android', 30);

    await photoLibrary.savePhoto(PHOTO_URI);

    expect([requestPermissionsAsync.mock.calls, Asset.create.mock.calls]).toEqual([
      [],
      [[PHOTO_URI]],
    ]);
  });

  it('saves nothing after a denial', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    const result = await photoLibrary.savePhoto(PHOTO_URI);

    expect([result, Asset.create.mock.calls]).toEqual(['permissionDenied', []]);
  });
});
