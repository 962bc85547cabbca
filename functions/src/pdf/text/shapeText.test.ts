import path from 'node:path';

import { measureRuns } from '@inkfold/core/typesetting/text/splitRuns';
import fc from 'fast-check';

import { readDeclaration } from '../../../../test/support/udhr';
import { shapeText, sumWidths } from './shapeText';

const FONT_ID = 'SourceSerif4_400Regular';

describe('shapeText', () => {
  it.each([
    ['Győző', 'SourceSerif4-Regular'],
    ['Наталья', 'SourceSerif4-Regular'],
    ['ἄ', 'NotoSerif-Regular'],
    ['مرحبا', 'NotoNaskhArabic-Regular'],
    ['שלום', 'NotoSerifHebrew-Regular'],
    ['नमस्ते', 'NotoSerifDevanagari-Regular'],
    ['世界', 'NotoSansSC-Regular'],
    ['世界こんにちは', 'NotoSansJP-Regular'],
    ['안녕', 'NotoSansKR-Regular'],
  ])('sets %s in %s', (text, expectedName) => {
    const segments = shapeText(text, FONT_ID, 'ltr');

    expect(segments.map(({ font }) => font.postscriptName)).toEqual([expectedName]);
  });

  it('sets kanji without kana in the Japanese font if the language is ja', () => {
    const [{ font }] = shapeText('直接', FONT_ID, 'ltr', { language: 'ja' });

    expect(font.postscriptName).toBe('NotoSansJP-Regular');
  });

  it('keeps the word-initial form of a Bengali vowel out of the middle of a word', () => {
    const [{ run }] = shapeText('কারের', FONT_ID, 'ltr');

    expect(run.glyphs.map(({ name }) => name)).toContain('uni09C7');
  });

  it('orders Adlam words from right to left', () => {
    expect(shapeText('𞤀𞤁 𞤂𞤃', FONT_ID, 'rtl').map(({ text }) => text)).toEqual(['𞤂𞤃', ' ', '𞤀𞤁']);
  });

  it('uses a bold fallback for a bold paper font', () => {
    const [{ font }] = shapeText('שלום', 'PlayfairDisplay_700Bold', 'rtl');

    expect(font.postscriptName).toBe('NotoSerifHebrew-Bold');
  });

  it.each([
    ['👨‍👩‍👧', '1f468-200d-1f469-200d-1f467.png'],
    ['👍🏽', '1f44d-1f3fd.png'],
    ['🇩🇪', '1f1e9-1f1ea.png'],
    ['🏳‍🌈', '1f3f3-fe0f-200d-1f308.png'],
    ['🐶‍🍕', '1f436.png'],
  ])('draws %s from %s', (emoji, expectedName) => {
    const segments = shapeText(emoji, FONT_ID, 'ltr');

    expect(segments.map((segment) => path.basename(segment.path))).toEqual([expectedName]);
  });

  it('replaces an unsupported character with U+FFFD', () => {
    expect(shapeText('a\u{10fffd}', FONT_ID, 'ltr').map(({ text }) => text)).toEqual([
      'a',
      '\ufffd',
    ]);
  });

  it('orders the segments of a right-to-left line from left to right', () => {
    const segments = shapeText('שלום Anna עולם', FONT_ID, 'rtl');

    expect(segments.map(({ text }) => text)).toEqual(['עולם', ' ', 'Anna', ' ', 'שלום']);
  });

  it('shapes any mixture of scripts, marks and controls', () => {
    const ranges = [
      [0, 0x36f],
      [0x590, 0x6ff],
      [0x900, 0x97f],
      [0x980, 0xdff],
      [0xe00, 0x109f],
      [0x1780, 0x18af],
      [0xa980, 0xa9df],
      [0x1100, 0x11ff],
      [0x2000, 0x206f],
      [0xd800, 0xdfff],
      [0x1f1e6, 0x1f4ff],
    ];
    const texts = fc
      .constantFrom(...ranges)
      .chain(([min, max]) =>
        fc.array(fc.oneof(fc.integer({ min, max }), fc.constantFrom(0x20, 0x200d, 0xfe0f))),
      );

    fc.assert(
      fc.property(texts, (codePoints) =>
        Number.isFinite(sumWidths(shapeText(String.fromCodePoint(...codePoints), FONT_ID, 'rtl'))),
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('each major script', () => {
  const CODES =
    `amh arb ben bod cmn_hans cmn_hant fuf_adlm guj heb hin hye jpn kan kat khm kor lao mal
    mya pan pes_1 sin tam tel tha urd vie zgh`.split(/\s+/);
  const readSample = (code) => [...readDeclaration(code).join(' ')].slice(0, 400).join('');

  it.each([
    ...[...CODES, 'jav_java', 'khk_mong'].map((code) => [code, readSample(code)]),
    ['Odia', 'ସମସ୍ତ ମନୁଷ୍ୟ'],
    ['Ol Chiki', 'ᱥᱟᱱᱛᱟᱲᱤ'],
    ['N’Ko', 'ߒߞߏ'],
    ['Syloti Nagri', 'ꠍꠤꠟꠐꠤ'],
  ])('has a glyph for each character of %s', (_name, text) => {
    const segments = shapeText(text, FONT_ID, 'ltr');

    expect(
      segments
        .filter(({ text, run }) => text.includes('\ufffd') || run.glyphs.some(({ id }) => id === 0))
        .map((segment) => segment.text),
    ).toEqual([]);
  });

  it.each(CODES)('is as wide in %s as the engine estimates, within 5%%', (code) => {
    const text = readSample(code);

    const width = sumWidths(shapeText(text, FONT_ID, 'ltr'));

    expect(measureRuns(text, FONT_ID) / width).toBeCloseTo(1, 1);
  });
});
