import { range } from 'es-toolkit';

import { generateIssue } from '../../../../test/support/generateIssue';
import { readDeclaration } from '../../../../test/support/udhr';
import { listStories } from '../../issue/IssueContent';
import { breakLines } from './breakLines';
import { createLine } from './createLine';
import { measureText } from './measureText';

const PRINT_COLUMN_WIDTH = 165;
const BODY_STYLE = {
  fontId: 'SourceSerif4_400Regular',
  fontSize: 10.5,
  lineHeight: 13.65,
  color: 'text',
  align: 'justify',
  tracking: 0,
  isUppercase: false,
  language: 'en',
  isHyphenated: true,
  isHeading: false,
  maxExpansion: 0.02,
};

function listLineTexts(text, width, style = BODY_STYLE) {
  return breakLines(text, style, width).map(
    ({ start, end, hasHyphen }) => text.slice(start, end) + (hasHyphen ? '-' : ''),
  );
}

/** Returns the non-final lines of 60 generated posts in a print column. */
function createJustifiedLines(language) {
  const style = { ...BODY_STYLE, language };
  const box = { x: 0, y: 0, width: PRINT_COLUMN_WIDTH };
  return listStories(generateIssue({ seed: 'justification', postCount: 60, language }))
    .flatMap((story) => story.body.split('\n'))
    .flatMap((paragraph) => listLineTexts(paragraph, box.width, style).slice(0, -1))
    .map((text) => createLine(text, style, box, true));
}

describe('breakLines', () => {
  it('hyphenates by the rules of the language', () => {
    const style = { ...BODY_STYLE, language: 'de' };
    expect(listLineTexts('Geburtstagskuchen', 70, style)).toEqual(['Geburtstags-', 'kuchen']);
  });

  it.each([
    ['We met at St. Mary today', 'en', ['We met at', 'St. Mary today']],
    ['We met a Dr. Lee today', 'en', ['We met a', 'Dr. Lee today']],
    ['Es war am 22. Mai so kalt', 'de', ['Es war am', '22. Mai so kalt']],
  ])('keeps a title or an ordinal with the next word in %j', (text, language, expectedLines) => {
    const style = { ...BODY_STYLE, language, align: 'left', isHyphenated: false };
    expect(listLineTexts(text, 72, style)).toEqual(expectedLines);
  });

  it.each(['200 g', '2,5 kg', '½ TL', '180 °C', '12 €', '14 Uhr', '7 pm'])(
    'keeps the number and the unit of %j on one line',
    (quantity) => {
      const style = { ...BODY_STYLE, align: 'left', isHyphenated: false };
      const text = `Then we add some ${quantity} of it to the bowl and stir`;

      const lineLists = range(70, 130).map((width) => listLineTexts(text, width, style));

      expect(lineLists.filter((lines) => !lines.some((line) => line.includes(quantity)))).toEqual(
        [],
      );
    },
  );

  it.each([',', '!', '?!', ':', '.'])('starts no line with a detached "%s"', (punctuation) => {
    const style = { ...BODY_STYLE, language: 'de', align: 'left', isHyphenated: false };
    const text = `Viel zu früh ${punctuation} sagt Herr Meier von nebenan`;

    const lines = range(45, 90).flatMap((width) => listLineTexts(text, width, style));

    expect(lines.filter((line) => line.startsWith(punctuation))).toEqual([]);
  });

  it('keeps words whole when isHyphenated is false', () => {
    const style = { ...BODY_STYLE, align: 'left', isHyphenated: false };
    expect(listLineTexts('A wonderful celebration', 90, style)).toEqual([
      'A wonderful',
      'celebration',
    ]);
  });

  it('wraps a URL of 200 characters without adding a hyphen', () => {
    const url = `https://example.org/${'photographs'.repeat(20)}`.slice(0, 200);
    expect(listLineTexts(url, PRINT_COLUMN_WIDTH).join('')).toBe(url);
  });

  it('keeps each line of a long URL inside its column', () => {
    const box = { x: 0, y: 0, width: PRINT_COLUMN_WIDTH };
    const widths = listLineTexts(`https://example.org/${'x'.repeat(180)}`, box.width).map(
      (text) => createLine(text, BODY_STYLE, box).width,
    );
    expect(Math.max(...widths)).toBeLessThanOrEqual(PRINT_COLUMN_WIDTH + 0.01);
  });

  it('never breaks inside an emoji sequence', () => {
    expect(listLineTexts('👨‍👩‍👧👍🏽🇩🇪', 14)).toEqual(['👨‍👩‍👧', '👍🏽', '🇩🇪']);
  });

  it('gives a heading lines of similar length', () => {
    const style = { ...BODY_STYLE, align: 'left', isHeading: true, isHyphenated: false };
    expect(listLineTexts('One two three four five six', 120, style)).toEqual([
      'One two three',
      'four five six',
    ]);
  });
});

describe.each(['en', 'de'])('justified %s text in a print column', (language) => {
  it('leaves at most 3% of the non-final lines short', () => {
    const lines = createJustifiedLines(language);
    const shortLines = lines.filter((line) => line.width < PRINT_COLUMN_WIDTH - 0.1);
    expect(shortLines.length / lines.length).toBeLessThanOrEqual(0.03);
  });

  it('tracks by at most 0.03 em', () => {
    const trackings = createJustifiedLines(language).map((line) => line.tracking / line.fontSize);
    expect(Math.max(...trackings)).toBeLessThanOrEqual(0.0301);
  });

  it('scales letters by at most 2%', () => {
    const changes = createJustifiedLines(language).map((line) => Math.abs(line.scaleX - 1));
    expect(Math.max(...changes)).toBeCloseTo(0.02, 5);
  });

  it('widens a space to at most 2.5 times its natural width', () => {
    const spaceWidth = measureText(' ', BODY_STYLE.fontId) * BODY_STYLE.fontSize;
    const factors = createJustifiedLines(language).map((line) => 1 + line.wordSpacing / spaceWidth);
    expect(Math.max(...factors)).toBeLessThanOrEqual(2.501);
  });
});

describe('hyphenation', () => {
  function listHyphenatedLines(text, language) {
    const widths = Array.from({ length: 60 }, (_, index) => 120 + index);
    return widths
      .flatMap((width) => listLineTexts(text, width, { ...BODY_STYLE, language }))
      .filter((line) => line.endsWith('-'));
  }

  it.each([
    ['en', 'eng', 0.2],
    ['de', 'deu_1996', 0.33],
  ])('keeps hyphenated lines of formal %s prose within the limit', (language, code, maxShare) => {
    const lines = readDeclaration(code).flatMap((text) =>
      breakLines(text, { ...BODY_STYLE, language }, PRINT_COLUMN_WIDTH),
    );
    expect(lines.filter((line) => line.hasHyphen).length / lines.length).toBeLessThan(maxShare);
  });

  it.each([
    ['en', 'we met Rupert and Alexandra with Christopher in Loughborough at ten'],
    ['de', 'wir sind mit Katharina und Maximilians Hund zu Frau Obermüller und Sabine hin'],
  ])('keeps %s names whole', (language, text) => {
    expect(listHyphenatedLines(text, language)).toEqual([]);
  });

  it('keeps the last word of a paragraph whole', () => {
    expect(listHyphenatedLines('and so we all went to the celebration.', 'en')).toEqual([]);
  });

  it('splits a name that is wider than its line', () => {
    expect(listLineTexts('Christopher', 45)).toEqual(['Christo-', 'pher']);
  });
});
