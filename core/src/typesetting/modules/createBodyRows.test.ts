import fc from 'fast-check';

import { findOverlaps, getLineText, listElements } from '../../../../test/support/inspectPages';
import {
  createParagraph,
  createStoryRows,
  drawBlocks,
} from '../../../../test/support/layoutBlocks';
import { paperStyleIdSchema } from '../../primitives';
import { listBlockPassages } from '../articles/Article';
import { createTableBlock } from '../articles/createTableBlock';
import { appendSignature } from '../text/Passage';

const LONG_ITEM = 'sleeping bag, the warm one and not the one with the broken zip';

function listLeftEdges(page) {
  return listElements([page], 'line').map((line) => line.x);
}

describe('lists', () => {
  it('aligns all lines of an item behind its bullet', () => {
    const page = drawBlocks([createParagraph({ text: LONG_ITEM }, { marker: '•' })]);

    expect(listLeftEdges(page).map(Math.round)).toEqual([12, 12, 12]);
  });

  it('aligns the items behind the widest number, which prints whole', () => {
    const page = drawBlocks([
      createParagraph({ text: 'Meet' }, { marker: '9.' }),
      createParagraph({ text: 'Leave' }, { marker: '100.' }),
    ]);

    const [, first, marker, second] = listElements([page], 'line');
    expect([getLineText(marker), second.x]).toEqual(['100.', first.x]);
  });

  it('puts the number of a right-to-left item at the right', () => {
    const page = drawBlocks([createParagraph({ text: 'הלכנו לים' }, { marker: '1.' })]);

    const [marker, item] = page.elements;
    expect(marker.x).toBeGreaterThan(item.x + item.width);
  });

  it('keeps the line that introduces a list with its first item', () => {
    const [introduction] = createStoryRows([
      createParagraph({ text: 'Bring:' }),
      createParagraph({ text: 'torch' }, { marker: '•' }),
    ]);

    expect(introduction.keepsWithNext).toBe(true);
  });
});

it('indents what a line of verse carries over', () => {
  const page = drawBlocks([createParagraph({ text: LONG_ITEM }, { role: 'verse' })]);

  expect(listLeftEdges(page)).toEqual([0, 10.5, 10.5]);
});

describe('column breaks', () => {
  const listBreakIndexes = (rows) => rows.flatMap((row, index) => (row.keepsWithNext ? [] : index));

  it('allows none inside a paragraph of a few lines', () => {
    const rows = createStoryRows([createParagraph({ text: `${LONG_ITEM} ${LONG_ITEM}` })]);

    expect(listBreakIndexes(rows)).toEqual([rows.length - 1]);
  });

  it('leaves two lines of a long paragraph on each side', () => {
    const rows = createStoryRows([createParagraph({ text: `${LONG_ITEM} `.repeat(5).trim() })]);

    const indexes = listBreakIndexes(rows);
    expect([indexes[0], indexes.at(-2)]).toEqual([1, rows.length - 3]);
  });
});

describe('any blocks, in any style and width', () => {
  const WORDS = [
    ...'a we the and market beautiful unfortunately Rupert 12 2–0 Наталья 👍🏽 שלום 京都へ'.split(
      ' ',
    ),
    'คิดถึงทุกคนมาก',
    'https://example.org/albums/2027/summer?id=48151623',
  ];
  const FORMATS = [null, null, { isBold: true }, { isItalic: true }, { url: 'https://a.example' }];
  const richTextArbitrary = (maxLength) =>
    fc
      .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(...FORMATS)), {
        minLength: 1,
        maxLength,
        size: 'max',
      })
      .map((words) => {
        let end = -1;
        const spans = words.flatMap(([word, format]) => {
          end += word.length + 1;
          return format ? { start: end - word.length, end, ...format } : [];
        });
        return { text: words.map(([word]) => word).join(' '), spans };
      });
  const textBlockArbitrary = fc
    .tuple(
      richTextArbitrary(30),
      fc.constantFrom('', 'Anna'),
      fc.constantFrom({}, { role: 'verse' }, { marker: '•' }),
    )
    .map(
      ([richText, name, fields]) =>
        (id) =>
          createParagraph(appendSignature({ id, ...richText }, name), fields),
    );
  const tableArbitrary = fc
    .array(fc.constantFrom('left', 'right'), { minLength: 2, maxLength: 8 })
    .chain((alignments) => {
      const length = { minLength: alignments.length, maxLength: alignments.length };
      const cells = fc.oneof(richTextArbitrary(5), fc.constant({ text: '' }));
      const rows = fc.array(fc.array(cells, length), { minLength: 2, maxLength: 5 });
      return fc.record({ alignments: fc.constant(alignments), rows, hasHeader: fc.boolean() });
    })
    .map((table) => (id) => createTableBlock(id, table));
  const blocksArbitrary = fc
    .array(fc.oneof(textBlockArbitrary, tableArbitrary), { minLength: 1, maxLength: 3 })
    .map((factories) => factories.map((createBlock, index) => createBlock(`block/${index}`)));
  const optionsArbitrary = fc.record({
    width: fc.constantFrom(140, 164, 288, 523),
    style: fc.constantFrom(...paperStyleIdSchema.options),
  });

  function checkPages(checkPage) {
    const property = fc.property(blocksArbitrary, optionsArbitrary, (blocks, options) => {
      const passages = blocks.flatMap(listBlockPassages);
      checkPage(drawBlocks(blocks, options), passages.map(({ text }) => text).join(''));
    });
    fc.assert(property, { seed: 2027, numRuns: 150, endOnFailure: true });
  }

  const normalizeText = (text) => text.toUpperCase().replace(/[\s-]/g, '');

  it('draws each character once and in order', () => {
    checkPages(({ elements }, expectedText) => {
      const texts = elements.map((element) =>
        element.kind === 'line' ? getLineText(element) : (element.text ?? ''),
      );
      expect(normalizeText(texts.join(''))).toBe(normalizeText(expectedText));
    });
  });

  it('gives a screen reader each character once and in order', () => {
    checkPages(({ paragraphs }, expectedText) => {
      const text = paragraphs.map((paragraph) => paragraph.text).join('');
      expect(normalizeText(text)).toBe(normalizeText(expectedText));
    });
  });

  it('lets no text overlap', () => {
    checkPages((page) => expect(findOverlaps(page)).toEqual([]));
  });

  it('stays inside the column', () => {
    checkPages(({ elements, width }) => {
      expect(
        elements.filter((item) => item.x < -0.01 || item.x + item.width > width + 0.01),
      ).toEqual([]);
    });
  });
});
