import { getLineText, listElements, listLineTexts } from '../../../../test/support/inspectPages';
import { createStoryRows, drawBlocks } from '../../../../test/support/layoutBlocks';
import { createTableBlock } from '../articles/createTableBlock';
import { PageBuilder } from '../PageBuilder';

const SMALL_PHONE = {
  width: 288,
  geometry: { medium: 'screen', width: 320, height: 480, textScale: 1, pixelRatio: 2 },
};
const LEAGUE = ['Team|P|W|D|L|Pts', 'Ashby Rovers|12|9|1|2|28', 'Shepshed Utd|12|2|1|9|7'];

/** A column is aligned right if its last cell is a number. */
function createTable(lines, hasHeader = true) {
  const rows = lines.map((line) => line.split('|').map((text) => ({ text })));
  const alignments = rows.at(-1).map(({ text }) => (/^\d+$/.test(text) ? 'right' : 'left'));
  return createTableBlock('table', { rows, alignments, hasHeader });
}

function findCell(page, text) {
  return listElements([page], 'line').find((line) => getLineText(line) === text);
}

function countLines(page) {
  return new Set(listElements([page], 'line').map((line) => line.baseline)).size;
}

describe('a table', () => {
  it('aligns numbers at the right', () => {
    const page = drawBlocks([createTable(LEAGUE)], SMALL_PHONE);

    const rightEdges = ['PTS', '28', '7'].map((text) => findCell(page, text));
    expect(rightEdges.map(({ x, width }) => Math.round(x + width))).toEqual([288, 288, 288]);
  });

  it('sets its header in the label font', () => {
    const page = drawBlocks([createTable(LEAGUE)]);

    expect(findCell(page, 'TEAM').runs[0].fontId).toBe('LibreFranklin_700Bold');
  });

  it('fits a league table on a phone of 320 points with one line a row', () => {
    expect(countLines(drawBlocks([createTable(LEAGUE)], SMALL_PHONE))).toBe(3);
  });

  it('wraps a wide cell, and keeps the short one beside it whole', () => {
    const table = createTable(
      ['Sat 16 Jan|Meet at the club house and bring the corner flags'],
      false,
    );

    expect(listLineTexts([drawBlocks([table], SMALL_PHONE)])).toEqual([
      'Sat 16 Jan',
      'Meet at the club house and',
      'bring the corner flags',
    ]);
  });

  it('keeps its columns well apart on a wide page although a cell wraps', () => {
    const table = createTable([`Sat 16 Jan|Ladies|${'Loughborough '.repeat(12)}`], false);

    const page = drawBlocks([table], { width: 500 });

    const date = findCell(page, 'Sat 16 Jan');
    expect(findCell(page, 'Ladies').x - date.x - date.width).toBeGreaterThan(14);
  });

  it('puts the first column on a line of its own when the columns cannot fit side by side', () => {
    const table = createTable(['Ashby Rovers|12|19|11|22|140|115|28'], false);

    const page = drawBlocks([table], { ...SMALL_PHONE, style: 'largePrint' });

    expect(findCell(page, '28').baseline).toBeGreaterThan(findCell(page, 'Ashby Rovers').baseline);
  });

  it('starts at the right in a right-to-left script', () => {
    const page = drawBlocks([createTable(['חיפה|12', 'אילת|9'], false)]);

    expect(listElements([page], 'nativeText')[0].x).toBeGreaterThan(findCell(page, '12').x);
  });

  it('speaks a row with the heading of each value', () => {
    const [, [team, played]] = createTable(LEAGUE).rows;

    expect([team.speech, played.speech]).toEqual(['Ashby Rovers, P 12, W 9, D 1, L 2, Pts 28', '']);
  });
});

describe('a long table', () => {
  const lines = ['Name|Goals', ...Array.from({ length: 6 }, (_, index) => `Player ${index}|3`)];

  it('may continue after any row that leaves two on each side', () => {
    const rows = createStoryRows([createTable(lines)]);

    expect(rows.map((row) => row.keepsWithNext)).toEqual([
      true,
      true,
      false,
      false,
      false,
      true,
      false,
    ]);
  });

  it('has a header to repeat, which a screen reader skips', () => {
    const builder = new PageBuilder(1, 200, 200);

    createStoryRows([createTable(lines)])[4].repeatedHeader.draw(builder, 0, 0);

    expect([listLineTexts([builder.page]), builder.page.paragraphs]).toEqual([
      ['NAME', 'GOALS'],
      [],
    ]);
  });
});
