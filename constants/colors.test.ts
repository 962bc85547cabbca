import { AVATAR_COLORS, COLORS } from './colors';

function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['text', 'muted', 'primary', 'danger'].flatMap((text) =>
    ['background', 'card', 'tint'].map((fill) => [text, fill]),
  ),
  ...['onHeader', 'onHeaderMuted', 'onHeaderDanger'].map((text) => [text, 'header']),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onPage', 'page'],
  ['onSheet', 'sheet'],
  ['onSheetMuted', 'sheet'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
];

describe.each(['light', 'dark'])('%s colours', (scheme) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, fill) => {
    expect(getContrast(COLORS[scheme][text], COLORS[scheme][fill])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(AVATAR_COLORS)('gives an initial on %s a contrast of at least 4.5', (fill) => {
  expect(getContrast(COLORS.light.onAvatar, fill)).toBeGreaterThanOrEqual(4.5);
});
