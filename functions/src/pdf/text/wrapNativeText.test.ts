import { sumWidths } from './shapeText';
import { wrapNativeText } from './wrapNativeText';

function wrapText(text, height = 300) {
  const style = {
    fontId: 'SourceSerif4_400Regular',
    fontSize: 10,
    lineHeight: 15,
    direction: 'rtl',
    spans: [],
  };
  return wrapNativeText({ ...style, text, width: 100, height });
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

  it('keeps the font size of text that fits', () => {
    expect(wrapText('שלום').fontSize).toBe(10);
  });

  it('shrinks text that would overflow the height', () => {
    const { lines, lineHeight } = wrapText('שלום עולם '.repeat(10), 30);

    expect(lines.length * lineHeight).toBeLessThanOrEqual(30.2);
  });
});
