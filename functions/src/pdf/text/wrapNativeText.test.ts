import { sumWidths } from './shapeText';
import { wrapNativeText } from './wrapNativeText';

function wrapText(text, height = 300, fields = {}) {
  const style = {
    fontId: 'SourceSerif4_400Regular',
    fontSize: 10,
    lineHeight: 15,
    direction: 'rtl',
    spans: [],
  };
  return wrapNativeText({ ...style, text, width: 100, height, ...fields });
}

describe('wrapNativeText', () => {
  it.each([
    ['words', 'שלום עולם '.repeat(10)],
    ['a URL', `https://example.org/${'a'.repeat(180)}`],
  ])('keeps %s inside the width', (_description, text) => {
    const { lines, fontSize } = wrapText(text);

    expect(Math.max(...lines.map(sumWidths)) * fontSize).toBeLessThanOrEqual(100);
  });

  it('keeps every character of a split word', () => {
    const { lines } = wrapText('a'.repeat(200));

    expect(
      lines
        .flat()
        .map(({ text }) => text)
        .join(''),
    ).toBe('a'.repeat(200));
  });

  it('breaks Thai between words, although it has no spaces', () => {
    const { lines } = wrapText('คิดถึงครอบครัวโรงเรียน', 300, { width: 50, direction: 'ltr' });

    expect(lines.map(([{ text }]) => text)).toEqual(['คิดถึง', 'ครอบครัว', 'โรงเรียน']);
  });

  it('sets a span in its own font and colour', () => {
    const spans = [{ start: 5, end: 9, fontId: 'SourceSerif4_700Bold', color: 'accent' }];

    const [[segment]] = wrapText('שלום עולם', 300, { spans }).lines;

    expect([segment.text, segment.font.postscriptName, segment.color]).toEqual([
      'עולם',
      'NotoSerifHebrew-Bold',
      'accent',
    ]);
  });

  it('keeps the font size of text that fits', () => {
    expect(wrapText('שלום').fontSize).toBe(10);
  });

  it('shrinks text that would overflow the height', () => {
    const { lines, lineHeight } = wrapText('שלום עולם '.repeat(10), 30);

    expect(lines.length * lineHeight).toBeLessThanOrEqual(30.2);
  });
});
