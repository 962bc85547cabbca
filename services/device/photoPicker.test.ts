import { Skia } from '@shopify/react-native-skia';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front' },
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    uri = 'flattened.jpeg';
    write() {}
  },
}));
jest.mock('@shopify/react-native-skia', () => ({
  ImageFormat: {},
  Skia: {
    Color: (name) => name,
    Data: { fromURI: async (uri) => uri },
    Image: { MakeImageFromEncoded: (data) => data },
    Surface: { Make: jest.fn() },
  },
}));

/** An asset without a size cannot be decoded. */
function mockLibrary(assets) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
  ImageManipulator.manipulate.mockImplementation((uri) => {
    let { size } = assets.find((asset) => asset.uri === uri);
    const context = {
      release() {},
      resize(nextSize) {
        size = nextSize;
        return context;
      },
      async renderAsync() {
        if (!size) throw new Error(`${uri} cannot be decoded`);
        const saveAsync = async ({ format }) => ({ uri: `encoded.${format}`, ...size });
        return { ...size, saveAsync, release() {} };
      },
    };
    return context;
  });
}

it.each([
  ['a HEIC photo', 'image/heic', [4032, 3024], [1600, 1200]],
  ['a panorama', 'image/jpeg', [16_000, 2000], [1600, 200]],
  ['a long screenshot', 'image/jpeg', [1000, 20_000], [80, 1600]],
  ['a small photo, which drops its location', 'image/jpeg', [640, 480], [640, 480]],
])('re-encodes the whole of %s', async (_name, mimeType, [width, height], expectedSize) => {
  mockLibrary([{ uri: 'a.jpg', mimeType, size: { width, height } }]);

  const { photos } = await photoPicker.pickPhotos('library', 6);

  expect(photos).toEqual([
    { uri: 'encoded.jpeg', width: expectedSize[0], height: expectedSize[1] },
  ]);
});

it('draws a PNG on white', async () => {
  const layers = [];
  const addLayer = (layer) => layers.push(layer);
  Skia.Surface.Make.mockReturnValue({
    getCanvas: () => ({ drawColor: addLayer, drawImage: addLayer }),
    makeImageSnapshot: () => ({ encodeToBytes: () => [] }),
  });
  mockLibrary([{ uri: 'logo.png', mimeType: 'image/png', size: { width: 400, height: 200 } }]);

  const { photos } = await photoPicker.pickPhotos('library', 1);

  expect(layers).toEqual(['white', 'encoded.png']);
  expect(photos[0].uri).toBe('flattened.jpeg');
});

it('keeps the readable photos when one cannot be decoded', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  mockLibrary([
    { uri: 'broken.jpg', mimeType: 'image/jpeg' },
    { uri: 'a.jpg', mimeType: 'image/jpeg', size: { width: 640, height: 480 } },
  ]);

  const result = await photoPicker.pickPhotos('library', 6);

  expect(result).toMatchObject({ photos: [{ width: 640 }], unreadableCount: 1 });
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhotos('camera', 6)).toEqual({ status: 'permissionDenied' });
});

it('reports a canceled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos('library', 6)).toEqual({ status: 'canceled' });
});

it('re-encodes the pending result', async () => {
  const assets = [{ uri: 'a.jpg', mimeType: 'image/jpeg', size: { width: 4000, height: 3000 } }];
  mockLibrary(assets);
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets });

  const { photos } = await photoPicker.recoverPhotos();

  expect(photos).toEqual([{ uri: 'encoded.jpeg', width: 1600, height: 1200 }]);
});

it.each([null, { code: 'ERR_FAILED' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.recoverPhotos()).toEqual({ status: 'canceled' });
  },
);

it('lets the user crop a portrait to a square', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickPortrait('library');

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ allowsEditing: true, aspect: [1, 1] });
});
