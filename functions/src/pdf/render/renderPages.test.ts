import { PassThrough, Writable } from 'node:stream';

import { measureText } from '@inkfold/core/typesetting/text/measureText';

import { collectPdf, countJpegs, runPdfTool } from '../../../../test/support/pdf';
import { createTestImage } from '../../../../test/support/photos';
import { renderPages } from './renderPages';

const FONT_ID = 'SourceSerif4_400Regular';
const OPTIONS = {
  paper: { title: 'Home Times', language: 'en', style: 'classic', accentColor: null },
  loadPhoto: async () => null,
};
const PHOTO = {
  kind: 'photo',
  x: 20,
  y: 20,
  width: 80,
  height: 60,
  photo: { key: 'key-1', width: 80, height: 60 },
  crop: { x: 0, y: 0, width: 1, height: 1 },
};

function createPage(elements, fields = {}) {
  return { width: 400, height: 300, elements, regions: [], anchors: [], ...fields };
}

function createLine(text, fields = {}, kind = 'text') {
  const runs = [{ kind, text, x: 0, width: 100, fontId: FONT_ID }];
  const style = { fontSize: 10, color: 'text', tracking: 0, wordSpacing: 0, scaleX: 1 };
  return { kind: 'line', x: 20, baseline: 50, ...style, runs, ...fields };
}

function createNativeText(text, direction) {
  const style = { fontId: FONT_ID, fontSize: 10, lineHeight: 15, color: 'text', align: 'left' };
  const rect = { x: 20, y: 20, width: 300, height: 30 };
  return { kind: 'nativeText', ...rect, ...style, text, spans: [], direction };
}

function renderPdf(pages, options = {}) {
  return collectPdf((output) => renderPages(pages, { ...OPTIONS, ...options }, output));
}

async function extractText(element) {
  const bytes = await renderPdf([createPage([element])]);
  return runPdfTool('pdftotext', bytes, ['-', '-'])
    .replace(/\p{Cf}/gu, '')
    .trim();
}

describe('renderPages', () => {
  it.each(['Győző’s office flag', 'Наталья Δημήτρης', '(a\\b) <b> {{name}}'])(
    'keeps %s selectable',
    async (text) => {
      expect(await extractText(createLine(text))).toBe(text);
    },
  );

  it.each(['世界', '안녕'])('keeps the fallback text %s selectable', async (text) => {
    expect(await extractText(createLine(text, {}, 'fallback'))).toBe(text);
  });

  it.each([
    ['هذا نص عربي', 'rtl'],
    ['שלום עולם', 'rtl'],
    ['हिन्दी किताब', 'ltr'],
    ['น้ำดื่ม', 'ltr'],
    ['கொடு', 'ltr'],
  ])('keeps the shaped text %s selectable', async (text, direction) => {
    expect(await extractText(createNativeText(text, direction))).toBe(text);
  });

  it.each([
    [0, 0],
    [0, 3],
    [0.2, 1.5],
  ])(
    'draws a line at its measured width with tracking %d and wordSpacing %d',
    async (tracking, wordSpacing) => {
      const text = 'AVATAR To fly, Vera finds';
      const bytes = await renderPdf([createPage([createLine(text, { tracking, wordSpacing })])]);

      const wordBoxes = [
        ...runPdfTool('pdftotext', bytes, ['-bbox', '-', '-']).matchAll(/xMax="(.+?)"/g),
      ];
      const spacing = tracking * (text.length - 1) + wordSpacing * 4;
      expect(Number(wordBoxes.at(-1)[1])).toBeCloseTo(
        20 + measureText(text, FONT_ID) * 10 + spacing,
        0,
      );
    },
  );

  it('draws a line that spans several font subsets at its measured width', async () => {
    const text = 'AVA Győző Наталья To fly';
    const bytes = await renderPdf([createPage([createLine(text, { wordSpacing: 2 })])]);

    const wordBoxes = [
      ...runPdfTool('pdftotext', bytes, ['-bbox', '-', '-']).matchAll(/xMax="(.+?)"/g),
    ];
    expect(Number(wordBoxes.at(-1)[1])).toBeCloseTo(20 + measureText(text, FONT_ID) * 10 + 8, 1);
  });

  it('keeps every line of a page whose content outgrows the initial buffer', async () => {
    const lines = Array.from({ length: 1000 }, (_value, index) =>
      createLine(`Line ${index}`, { baseline: 20 + 12 * index }),
    );

    const bytes = await renderPdf([createPage(lines, { height: 12100 })]);

    expect(runPdfTool('pdftotext', bytes, ['-raw', '-', '-']).trim().split('\n')).toEqual(
      lines.map(({ runs }) => runs[0].text),
    );
  });

  it('scales a line horizontally by scaleX', async () => {
    const text = 'Unfortunately';
    const bytes = await renderPdf([createPage([createLine(text, { scaleX: 1.5 })])]);

    const [, right] = /xMax="(.+?)"/.exec(runPdfTool('pdftotext', bytes, ['-bbox', '-', '-']));
    expect(Number(right)).toBeCloseTo(20 + measureText(text, FONT_ID) * 15, 0);
  });

  it('embeds only a subset of each font in use', async () => {
    const bytes = await renderPdf([createPage([createLine('Hello')])]);

    const fontRows = runPdfTool('pdffonts', bytes, ['-']).trim().split('\n').slice(2);
    expect(fontRows).toEqual([
      expect.stringMatching(/^[A-Z]{6}\+SourceSerif4-Regular .* yes yes yes/),
    ]);
  });

  it('keeps an emoji selectable between its words', async () => {
    const runs = [
      { kind: 'text', text: 'Happy ', x: 0, width: 32, fontId: FONT_ID },
      { kind: 'emoji', text: '🎂', x: 32, width: 12.5, fontId: FONT_ID },
      { kind: 'text', text: ' Oma', x: 44.5, width: 24, fontId: FONT_ID },
    ];

    expect(await extractText(createLine('', { runs }))).toBe('Happy 🎂 Oma');
  });

  it('keeps an emoji in shaped text selectable', async () => {
    expect(await extractText(createNativeText('हिन्दी 🎂', 'ltr'))).toBe('हिन्दी 🎂');
  });

  it('embeds a repeated emoji once', async () => {
    const page = createPage([createLine('🎂', {}, 'emoji')]);

    const bytes = await renderPdf([page, page]);

    expect(bytes.toString('latin1').match(/\/SMask/g)).toHaveLength(1);
  });

  it('embeds the rendition that loadPhoto returns', async () => {
    const loadPhoto = jest.fn(() => createTestImage().jpeg().toBuffer());

    const bytes = await renderPdf([createPage([PHOTO])], { loadPhoto });

    expect(loadPhoto.mock.calls).toEqual([['key-1', 520]]);
    expect(countJpegs(bytes)).toBe(1);
  });

  it('loads and embeds a repeated portrait once', async () => {
    const loadPhoto = jest.fn(() => createTestImage().jpeg().toBuffer());
    const page = createPage([{ ...PHOTO, isRound: true }]);

    const bytes = await renderPdf(Array(20).fill(page), { loadPhoto });

    expect(loadPhoto).toHaveBeenCalledTimes(1);
    expect(countJpegs(bytes)).toBe(1);
  });

  it('destroys the output without finishing it when a photo fails to load', async () => {
    const loadPhoto = () => Promise.reject(new Error('Unavailable'));
    const output = new PassThrough();
    const pages = Array(20).fill(createPage([PHOTO]));

    await expect(renderPages(pages, { ...OPTIONS, loadPhoto }, output)).rejects.toThrow(
      'Unavailable',
    );

    expect(output).toMatchObject({ destroyed: true, writableEnded: false });
  });

  it('rejects when the output closes before the last page', async () => {
    const output = new Writable({ write: () => output.destroy() });
    const pages = Array(20).fill(createPage([createLine('Hello')]));

    await expect(renderPages(pages, OPTIONS, output)).rejects.toThrow('Premature close');
  });

  it('keeps the text of concurrent documents apart', async () => {
    const texts = ['Győző finds Наталья', 'Þórður flies to Åre'];

    const files = await Promise.all(
      texts.map((text) => renderPdf(Array(9).fill(createPage([createLine(text)])))),
    );

    expect(
      files.map((bytes) => runPdfTool('pdftotext', bytes, ['-f', '9', '-', '-']).trim()),
    ).toEqual(texts);
  });

  it('finishes the document when a photo has no bytes', async () => {
    const bytes = await renderPdf([createPage([PHOTO])]);

    expect(runPdfTool('pdfinfo', bytes, ['-'])).toMatch(/Pages:\s+1\n/);
  });

  it('adds a bookmark for each section and story', async () => {
    const anchors = [
      { kind: 'section', id: 'recipes', title: 'Recipes', y: 0 },
      { kind: 'story', id: 'post-1', title: 'Apple cake', y: 40 },
    ];

    const bytes = await renderPdf([createPage([], { anchors })]);

    expect(
      bytes
        .toString('latin1')
        .match(/\/Title \(.*\)/g)
        .sort(),
    ).toEqual(['/Title (Apple cake)', '/Title (Recipes)']);
  });

  it.each([
    ['https://example.org/a?b=1', 'https://example.org/a?b=1'],
    ['https://example.org/Grüße', 'https://example.org/Gr%C3%BC%C3%9Fe'],
    ['mailto:anna@example.org', 'mailto:anna@example.org'],
  ])('links a region to %s', async (url, expectedUrl) => {
    const regions = [{ x: 20, y: 20, width: 80, height: 12, target: { kind: 'url', url } }];

    const bytes = await renderPdf([createPage([], { regions })]);

    expect(bytes.toString('latin1')).toContain(`/URI (${expectedUrl})`);
  });

  it('stops loading photos while the output accepts no data', async () => {
    const loadPhoto = jest.fn(async () => null);
    const output = new Writable({
      highWaterMark: 1,
      write: () => setImmediate(() => output.destroy(new Error('Closed'))),
    });
    const pages = Array(100).fill(createPage([PHOTO]));

    await expect(renderPages(pages, { ...OPTIONS, loadPhoto }, output)).rejects.toThrow('Closed');

    expect(loadPhoto.mock.calls.length).toBeLessThan(pages.length / 4);
  });
});
