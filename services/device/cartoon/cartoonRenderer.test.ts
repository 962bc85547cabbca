/** @jest-environment @shopify/react-native-skia/jestEnv.js */
// The library's own setup runs its API on CanvasKit, so the shaders are executed.
import '@shopify/react-native-skia/jestSetup.js';

import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

import { cartoonRenderer } from './cartoonRenderer';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));

const SIZE = 48;
const FULL_CROP = { zoom: 1, x: 0, y: 0 };
const FONT_PATH =
  'node_modules/@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf';

function setFileBytes(bytes) {
  jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(Skia.Data.fromBytes(Uint8Array.from(bytes)));
}

function createPng(size, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Returns a function from coordinates to `[red, green, blue]`. */
async function decodePixels(base64) {
  const { data, info } = await sharp(Buffer.from(base64, 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => [0, 1, 2].map((channel) => data[(y * info.width + x) * info.channels + channel]);
}

async function drawShapes(shapes, { crop = FULL_CROP, lineStrength = 'medium' } = {}) {
  setFileBytes(await createPng(SIZE, shapes));
  return decodePixels(
    await cartoonRenderer.drawCartoon('file:///photo.png', crop, lineStrength, SIZE),
  );
}

/** A white wall, and skin with a horizontal crease at y = 24 that is 35% darker. */
function createFace(skinColor) {
  return `<rect width="48" height="48" fill="white"/><rect x="14" width="34" height="48" fill="${skinColor}"/>
    <rect x="14" y="22" width="34" height="4" opacity="0.35"/>`;
}

function countInkRows(getPixel) {
  const rows = Array.from({ length: SIZE }, (_, y) => getPixel(36, y));
  return rows.filter((pixel) => Math.max(...pixel) < 45).length;
}

it.each([
  ['light', '#f0c8aa'],
  ['medium', '#a06e4b'],
  ['dark', '#50321f'],
])('draws a crease on %s skin as an ink line', async (_title, skinColor) => {
  const inkRowCount = countInkRows(await drawShapes(createFace(skinColor)));
  expect(inkRowCount).toBeGreaterThanOrEqual(2);
  expect(inkRowCount).toBeLessThanOrEqual(8);
});

it('keeps dark skin dark and brown', async () => {
  const [red, green, blue] = (await drawShapes(createFace('#50321f')))(36, 6);
  expect(red).toBeLessThan(125);
  expect(red - green).toBeGreaterThan(25);
  expect(green - blue).toBeGreaterThan(15);
});

it('brightens a dark scene without turning it grey', async () => {
  const getPixel = await drawShapes(
    '<rect width="48" height="48" fill="#08200a"/><rect width="12" height="48" fill="#383838"/>',
  );
  const [red, green] = getPixel(36, 24);
  expect(green).toBeGreaterThan(110);
  expect(green - red).toBeGreaterThan(70);
});

it('draws wider lines at the strength bold than at fine', async () => {
  const shapes =
    '<rect width="48" height="48" fill="white"/><rect y="24" width="48" height="24" fill="#888"/>';
  const fineRowCount = countInkRows(await drawShapes(shapes, { lineStrength: 'fine' }));
  expect(countInkRows(await drawShapes(shapes, { lineStrength: 'bold' }))).toBeGreaterThan(
    fineRowCount,
  );
});

it('draws only the cropped square', async () => {
  const shapes =
    '<rect width="48" height="48" fill="red"/><rect x="24" width="24" height="48" fill="blue"/>';
  const [red, , blue] = (await drawShapes(shapes, { crop: { zoom: 2, x: 1, y: 0 } }))(12, 24);
  expect(blue - red).toBeGreaterThan(150);
});

it('rejects bytes that are no image with photoUnreadable', async () => {
  setFileBytes([1, 2, 3]);
  await expect(
    cartoonRenderer.drawCartoon('file:///photo.jpg', FULL_CROP, 'fine', SIZE),
  ).rejects.toMatchObject({ code: 'photoUnreadable' });
});

it.each([
  ['topLeft', [true, false]],
  ['bottomRight', [false, true]],
])('draws the speech bubble only at %s', async (position, expectedIsWhite) => {
  const cartoon = await createPng(400, '<rect width="400" height="400" fill="blue"/>');
  setFileBytes(readFileSync(FONT_PATH));
  const getPixel = await decodePixels(
    await cartoonRenderer.addSpeechBubble(
      cartoon.toString('base64'),
      'Is it Sunday yet?',
      position,
    ),
  );
  expect([getPixel(50, 19), getPixel(350, 381)].map(([red]) => red > 220)).toEqual(expectedIsWhite);
});
