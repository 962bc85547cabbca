import { formatByteCount } from './formatByteCount';

it.each([
  [900, 'en-GB', '0.1\u00a0MB'],
  [12_460_000, 'en-GB', '12.5\u00a0MB'],
  [2_140_000_000, 'de-DE', '2,1\u00a0GB'],
])('formats %i bytes in %s as %s', (byteCount, locale, expectedText) => {
  expect(formatByteCount(byteCount, locale)).toBe(expectedText);
});
