import { listTexts } from '../../../test/support/formatProse';
import { parseText } from './parseText';

const WRAPPED_LINES = [
  'The roof is finally finished. The men came on Monday and',
  'left on Thursday, and in between they drank forty cups of',
  'tea.',
];
const PARAGRAPH = WRAPPED_LINES.join(' ');

function parseLines(lines, language = 'en') {
  return parseText(lines.join('\n'), language);
}

function getCells([table]) {
  return table.rows.map(listTexts);
}

describe('wrapped lines', () => {
  it.each(['\n', '\r\n', ' \n', '\u2028'])('rejoins lines that end with %j', (lineEnd) => {
    expect(listTexts(parseText(WRAPPED_LINES.join(lineEnd), 'en'))).toEqual([PARAGRAPH]);
  });

  it.each(['> ', '>', '> > ', '>> '])('rejoins and marks lines quoted with %j', (prefix) => {
    const blocks = parseLines(WRAPPED_LINES.map((line) => prefix + line));
    expect(blocks).toMatchObject([{ text: PARAGRAPH, isQuoted: true }]);
  });

  it('rejoins lines with a blank line after each', () => {
    expect(listTexts(parseText(WRAPPED_LINES.join('\n\n'), 'en'))).toEqual([PARAGRAPH]);
  });

  it('rejoins a German line before a noun', () => {
    const lines = ['Wir sind gestern gut angekommen und haben gleich am', 'Strand gegessen.'];
    expect(listTexts(parseLines(lines, 'de'))).toEqual([lines.join(' ')]);
  });

  it('rejoins the remainders that a second wrapping leaves', () => {
    const lines = [WRAPPED_LINES[0], 'then', 'left on Thursday after forty cups of tea.'];
    expect(listTexts(parseLines(lines))).toEqual([lines.join(' ')]);
  });

  it('adds no space after the hyphen of a compound', () => {
    const blocks = parseLines([
      'We have finished the two dinghies and also the long-',
      'delayed rudder.',
    ]);
    expect(blocks[0].text).toContain('long-delayed');
  });

  it('keeps a greeting and a signature off the paragraph', () => {
    const blocks = parseLines(['Dear all,', ...WRAPPED_LINES, 'Love,', 'Opa']);
    expect(listTexts(blocks)).toEqual(['Dear all,', PARAGRAPH, 'Love,', 'Opa']);
  });

  it('keeps the lines of a mail header', () => {
    const header = ['From: Hillside Primary School and Nursery, the office of the', 'To: Grace'];
    expect(listTexts(parseLines([...header, ...WRAPPED_LINES]))).toEqual([...header, PARAGRAPH]);
  });

  it.each([
    ['a poem', ['The frost is on the window', 'and somewhere in the garden', 'lies my glove.']],
    [
      'a poem with long lines',
      [
        'Zum Achtzigsten, das ist doch klar, kommt heute der Verein',
        'wir stehen hier mit Blumenstrauß und einer Kiste Wein.',
        'Du hast den Rasen stets gemäht bei Regen und bei Wind',
        'drum danken dir von Herzen heut der Opa und das Kind.',
      ],
    ],
    ['an address', ['Flat 3, Harbour Court', '27 Quay Street', 'Whitby YO21 3PU']],
    ['chat lines', ['went to the beach with the kids on saturday morning', 'then had chips']],
  ])('keeps the breaks of %s', (_title, lines) => {
    expect(parseLines(lines)).toMatchObject(lines.map((text) => ({ kind: 'line', text })));
  });

  it('keeps typed paragraphs apart', () => {
    expect(parseLines([PARAGRAPH, PARAGRAPH, '', PARAGRAPH])).toMatchObject([
      { kind: 'paragraph', isSpaced: false },
      { kind: 'paragraph', isSpaced: false },
      { kind: 'paragraph', isSpaced: true },
    ]);
  });

  it.each(['>50 guests came', '> 50 guests came', '>:( not again'])(
    'reads no quotation in %j',
    (text) => {
      expect(listTexts(parseText(text, 'en'))).toEqual([text]);
    },
  );
});

it('reads a number after ">" as quoted when the line above is quoted', () => {
  expect(listTexts(parseText('> Tickets\n> 50 left', 'en'))).toEqual(['Tickets', '50 left']);
});

it.each(['***', '*****', ':-|', '-_-'])('prints the rating or emoticon %j', (line) => {
  expect(listTexts(parseLines(['Our hotel', line]))).toEqual(['Our hotel', line]);
});

it.each(['---', '* * *', '**********', '-=-=-=', '|:--|--:|'])('reads %j as a gap', (line) => {
  expect(listTexts(parseLines(['Monday', line, 'Friday']))).toEqual(['Monday', 'Friday']);
});

it('sets the subject of an email in bold', () => {
  const blocks = parseText('Subject: Re: School trip', 'en');
  expect(listTexts(blocks)).toEqual(['Subject: Re: <b>School trip</b>']);
});

describe('lists', () => {
  it('keeps the minus signs of amounts when another amount has a plus sign', () => {
    const lines = ['- 20 € Miete', '+ 50 € Spende', '- 5 € Porto'];
    expect(listTexts(parseLines(lines, 'de'))).toEqual(lines);
  });

  it('keeps the line that introduces a list', () => {
    expect(parseText('Bring:\n- a tent', 'en').map(({ kind }) => kind)).toEqual(['line', 'item']);
  });

  it.each([
    ['- tent\n- torch', ['•', '•']],
    ['* tent\n* torch', ['•', '•']],
    ['-tent\n-torch', ['•', '•']],
    ['•\ttent\n•\ttorch', ['•', '•']],
    ['1. tent\n2. torch', ['1.', '2.']],
    ['1.\ttent\n2.\ttorch', ['1.', '2.']],
    ['a) tent\nb) torch', ['a)', 'b)']],
  ])('reads %j as a list', (text, expectedMarkers) => {
    expect(parseText(text, 'en')).toMatchObject([
      { kind: 'item', marker: expectedMarkers[0], text: 'tent' },
      { kind: 'item', marker: expectedMarkers[1], text: 'torch' },
    ]);
  });

  it.each(['1. FC Köln gewinnt', '3. Mai Anreise\n4. Mai Wanderung', 'Take care.\n- Opa', '-5 °C'])(
    'reads no list in %j',
    (text) => {
      expect(listTexts(parseText(text, 'de'))).toEqual(text.split('\n'));
    },
  );
});

describe('tables', () => {
  it.each([
    ['tabs', 'Name\tGoals\nOllie Ward\t11\nSam\t9'],
    ['several tabs', 'Name\t\tGoals\nOllie Ward\t11\nSam\t\t\t9'],
    ['spaces', 'Name         Goals\nOllie Ward   11\nSam          9'],
    ['uneven spaces', 'Name     Goals\nOllie Ward  11\nSam        9'],
    ['one space after a long cell', 'Name       Goals\nOllie Ward 11\nSam        9'],
    ['no-break spaces', 'Name\u00a0\u00a0\u00a0Goals\nOllie Ward\u00a0 11\nSam\u00a0 \u00a09'],
    ['pipes', '| Name | Goals |\n|---|---|\n| Ollie Ward | 11 |\n| Sam | 9 |'],
    ['a rule under the header', 'Name\tGoals\n-----------\nOllie Ward\t11\nSam\t9'],
    ['an empty row', 'Name\tGoals\nOllie Ward\t11\n\t\nSam\t9'],
    ['a code fence', '```\nName\tGoals\nOllie Ward\t11\nSam\t9```'],
    ['an empty last column', 'Name\tGoals\t\r\nOllie Ward\t11\t\r\nSam\t9\t\r\n'],
    ['an empty first column', '\tName\tGoals\n\tOllie Ward\t11\n\tSam\t9'],
  ])('reads rows with %s', (_title, text) => {
    const blocks = parseText(text, 'en');
    expect(blocks).toMatchObject([{ hasHeader: true, alignments: ['left', 'right'] }]);
    expect(getCells(blocks)).toEqual([
      ['Name', 'Goals'],
      ['Ollie Ward', '11'],
      ['Sam', '9'],
    ]);
  });

  it.each([
    ['tabs', '\tSat\tSun\nAnn\t\t2\nBen\t1'],
    ['spaces', '      Sat   Sun\nAnn         2\nBen   1     4'],
  ])('keeps empty cells between %s', (_title, text) => {
    expect(getCells(parseText(text, 'en')).slice(0, 2)).toEqual([
      ['', 'Sat', 'Sun'],
      ['Ann', '', '2'],
    ]);
  });

  it('finds no header in a list of results', () => {
    const [table] = parseText('First XI\tMelton\t2-2\nLadies\tOadby\t0-2', 'en');
    expect(table.hasHeader).toBe(false);
  });

  it('keeps two tables with headers apart', () => {
    const blocks = parseText('Name\tGoals\nAnn\t2\n\nName\tCards\nBen\t1', 'en');
    expect(blocks.map(({ kind }) => kind)).toEqual(['table', 'table']);
  });

  it('keeps the text around a table', () => {
    const blocks = parseText('Results:\nAnn\t2\nBen\t1\nWell done!', 'en');
    expect(blocks.map(({ kind }) => kind)).toEqual(['paragraph', 'table', 'paragraph']);
  });

  it.each([
    'It rained.  We left.\nIt snowed.  We stayed.',
    'We went  to town\nand then we came  home',
    '\tFirst paragraph.\n\tSecond paragraph.',
    'One\trow',
  ])('reads no table in %j', (text) => {
    expect(parseText(text, 'en').map(({ kind }) => kind)).not.toContain('table');
  });
});
