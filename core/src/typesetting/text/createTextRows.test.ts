import { getLineText, listElements, listLineTexts } from '../../../../test/support/inspectPages';
import {
  createParagraph,
  createStoryRows,
  drawBlocks,
  PRINT_COLUMN_WIDTH,
} from '../../../../test/support/layoutBlocks';
import { readDeclaration } from '../../../../test/support/udhr';
import { appendSignature } from './Passage';

const PROSE =
  'We went to the market on Saturday and came back with far more apples than any of us can eat in a week.';

function createSpan(text, part, format) {
  return { start: text.indexOf(part), end: text.indexOf(part) + part.length, ...format };
}

function drawFormattedText(text, part, format, options) {
  return drawBlocks([createParagraph({ text, spans: [createSpan(text, part, format)] })], options);
}

function findElement(page, text) {
  return listElements([page], 'line').find((line) => getLineText(line) === text);
}

/** Returns the right edge of each line but the last, rounded to a point. */
function listRightEdges(page) {
  const edges = new Map(page.elements.map((line) => [line.baseline, line.x + line.width]));
  return [...edges.values()].slice(0, -1).map(Math.round);
}

describe('spans', () => {
  it.each([
    ['classic', { isBold: true }, 'SourceSerif4_700Bold'],
    ['classic', { isItalic: true }, 'SourceSerif4_400Regular_Italic'],
    ['largePrint', { isItalic: true }, 'AtkinsonHyperlegibleNext_700Bold'],
  ])('in %s sets %j in %s', (style, format, expectedFontId) => {
    const page = drawFormattedText('Bring boots', 'boots', format, { style });

    expect(findElement(page, 'boots').runs[0].fontId).toBe(expectedFontId);
  });

  it('justifies lines that hold several fonts', () => {
    const page = drawFormattedText(PROSE, 'on Saturday and came back', { isBold: true });

    expect(new Set(listRightEdges(page))).toEqual(new Set([PRINT_COLUMN_WIDTH]));
  });

  it('sets a signature in small grey capitals on the baseline of its text', () => {
    const passage = appendSignature({ id: 'brief', text: 'Boiler broke.' }, 'Tom');

    const [text, signature] = drawBlocks([createParagraph(passage)]).elements;

    expect(signature).toMatchObject({
      baseline: text.baseline,
      color: 'muted',
      fontSize: 7.25,
      runs: [{ text: 'TOM' }],
    });
  });

  it('keeps the words of a signature on one line in ragged text', () => {
    const words = PROSE.split(' ');
    const pages = words.map((_word, index) => {
      const text = words.slice(0, index + 1).join(' ');
      const passage = appendSignature({ id: 'brief', text }, 'Grandma Ruth');
      return drawBlocks([createParagraph(passage, { role: 'verse' })]);
    });

    expect(listLineTexts(pages).filter((text) => text === 'RUTH')).toEqual([]);
  });

  it('sets a signature at the body size on its own line in Large Print', () => {
    const passage = appendSignature({ id: 'brief', text: 'Rain.' }, 'Tom');

    const page = drawBlocks([createParagraph(passage)], { style: 'largePrint' });

    expect(findElement(page, 'Tom')).toMatchObject({ x: 0, fontSize: 18 });
  });

  it('sets the signature of right-to-left text under it, at the right', () => {
    const passage = appendSignature({ id: 'brief', text: 'הלכנו לים' }, 'Tom');

    const { x, width } = findElement(drawBlocks([createParagraph(passage)]), 'TOM');

    expect(x + width).toBeCloseTo(PRINT_COLUMN_WIDTH);
  });
});

describe('links', () => {
  it.each(['https://example.org', 'http://example.org', 'mailto:a@example.org', 'tel:+4930123'])(
    'puts a tap region for %s over its text',
    (url) => {
      const page = drawFormattedText('Ask here today', 'here', { url });

      const { x, width } = findElement(page, 'here');
      expect(page.regions).toMatchObject([{ x, width, target: { kind: 'url', url } }]);
    },
  );

  it.each(['javascript:alert(1)', 'file:///etc/hosts', 'inkfold://join/ABC', 'intent://scan'])(
    'leaves %s as plain text',
    (url) => {
      expect(drawFormattedText('Ask here today', 'here', { url }).regions).toEqual([]);
    },
  );

  it('adds no hyphen to a link without a scheme', () => {
    const address = 'internationalphotographycompetitionresults.org';

    const page = drawFormattedText(`See ${address} now`, address, { url: `https://${address}` });

    expect(listLineTexts([page]).join('')).not.toContain('-');
  });

  it('makes a link in right-to-left text a tap region', () => {
    const url = 'https://example.org';

    const page = drawFormattedText(`הלכנו לים עם הילדים ${url}`, url, { url });

    expect(page.regions.map(({ target }) => target)).toContainEqual({ kind: 'url', url });
  });
});

describe('languages', () => {
  it('hyphenates a passage by its own language', () => {
    const page = drawBlocks([createParagraph({ text: 'verjaardagstaart', language: 'nl' })], {
      width: 70,
    });

    expect(listLineTexts([page])).toEqual(['verjaardags-', 'taart']);
  });

  it('sets a language without patterns ragged', () => {
    const [text] = readDeclaration('rus');

    const page = drawBlocks([createParagraph({ text, language: 'other' })]);

    expect(page.elements.filter((line) => line.wordSpacing > 0)).toEqual([]);
  });

  it('sets a paragraph of long names ragged', () => {
    const text = 'Konstantinopoulos and Featherstonehaugh, '.repeat(5).trim();

    const page = drawBlocks([createParagraph({ text })]);

    expect(page.elements.filter((line) => line.wordSpacing > 0)).toEqual([]);
  });
});

describe('scripts', () => {
  it.each([`${PROSE} Then שלום. ${PROSE}`, `שלום, he said. ${PROSE}`])(
    'justifies an English paragraph with one Hebrew word: %s',
    (text) => {
      const page = drawBlocks([createParagraph({ text })]);

      expect(new Set(listRightEdges(page))).toEqual(new Set([PRINT_COLUMN_WIDTH]));
    },
  );

  it('keeps a right-to-left phrase in one run, so that its words are reordered', () => {
    const [line] = drawBlocks(
      [createParagraph({ text: 'And then she said to all of us שלום, עולם' })],
      { width: 300 },
    ).elements;

    expect(line.runs.map((run) => run.text)).toEqual([
      'And then she said to all of us ',
      'שלום, עולם',
    ]);
  });

  it.each(['מזל 🎉 טוב', 'מזל🎉🎈טוב', 'מזל! 🎉, טוב 🎂 לך'])(
    'keeps the emoji inside a right-to-left phrase in its run: %s',
    (phrase) => {
      const [line] = drawBlocks(
        [createParagraph({ text: `And then she said to all of us ${phrase} 😀` })],
        { width: 400 },
      ).elements;

      expect(line.runs.map((run) => run.text)).toEqual([
        'And then she said to all of us ',
        phrase,
        ' ',
        '😀',
      ]);
    },
  );

  it('takes the direction of most letters, not of the first', () => {
    const page = drawBlocks([createParagraph({ text: 'Anna كتبت لنا رسالة طويلة' })]);

    expect(page.elements).toMatchObject([{ direction: 'rtl', align: 'right' }]);
  });

  it('never ends a Thai line between a leading vowel and its consonant', () => {
    const text = 'ไปเที่ยวทะเลและเล่นน้ำ'.repeat(20);
    const rows = createStoryRows([createParagraph({ text })]);
    const lineEnds = [];
    const builder = {
      page: { elements: [], paragraphs: [] },
      addParagraph: (_passage, _start, end) => void lineEnds.push(text[end - 1]),
    };

    rows.forEach((row) => row.draw(builder, 0, 0));

    expect(lineEnds.join('')).toMatch(/^[^เแโใไ]{5,}$/);
  });

  it('passes the language on to the renderer, for Japanese forms', () => {
    const page = drawBlocks([createParagraph({ text: '京都旅行', language: 'ja' })]);

    expect(page.elements).toMatchObject([{ language: 'ja' }]);
  });
});
