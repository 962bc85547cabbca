import { colord } from 'colord';

import { hexColorSchema } from '../primitives';
import { getPalette } from './paperStyles';

const CHANNELS = ['00', '33', '66', '99', 'CC', 'FF'];
const COLORS = CHANNELS.flatMap((red) =>
  CHANNELS.flatMap((green) => CHANNELS.map((blue) => `#${red}${green}${blue}`)),
);

describe.each(['light', 'dark', 'print'])('a circle’s colour in the scheme %s', (scheme) => {
  const palettes = COLORS.map((color) => getPalette('sport', scheme, color));

  it.each([
    ['accent', 'background', 4.5],
    ['accent', 'tint', 4.5],
    ['text', 'tint', 4.5],
    ['muted', 'tint', 4.5],
    ['onBand', 'band', 4.5],
    ['onBand', 'scoreboard', 4.5],
    ['onBadge', 'badge', 4.5],
    ['badge', 'band', 3],
    ['band', 'background', 1.25],
    ['tint', 'background', 1.12],
  ])('gives %s on %s a contrast of at least %d', (foreground, background, minContrast) => {
    const contrasts = palettes.map((palette) =>
      colord(palette[foreground]).contrast(palette[background]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(minContrast);
  });
});

it('keeps a colour that has enough contrast', () => {
  expect(getPalette('sport', 'print', '#1D428A')).toMatchObject({
    accent: '#1D428A',
    band: '#1D428A',
  });
});

it('keeps a yellow band, with dark text on it', () => {
  expect(getPalette('sport', 'print', '#FFCD00')).toMatchObject({
    band: '#FFCD00',
    onBand: '#1C1A17',
  });
});

it('ignores the colour in Large Print', () => {
  expect(getPalette('largePrint', 'print', '#C8102E')).toEqual(getPalette('largePrint', 'print'));
});

it.each([
  ['#0B6B3A', '#0B6B3A'],
  [' 0b6b3a\n', '#0B6B3A'],
  ['#06c', '#0066CC'],
  ['#0B6B3', undefined],
  ['green', undefined],
  ['#0B6B3A;}', undefined],
])('parses the colour %j as %s', (text, expectedColor) => {
  expect(hexColorSchema.safeParse(text).data).toBe(expectedColor);
});
