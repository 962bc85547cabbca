import { listTexts } from '../../../test/support/formatProse';
import { addRunIn } from './addRunIn';
import { getPostTitle } from './getPostTitle';
import { parseText } from './parseText';
import { splitPost } from './splitPost';

const LONG_SENTENCE =
  'We left at eight and met two hundred sheep on the narrow lane behind the farm of the Millers.';

/** Returns the greeting, the headline and the text of each block. */
function listParts(body, headline = '', options = {}) {
  const parts = splitPost({ headline, body }, 'en', options);
  return [parts.greeting?.text ?? '', parts.headline?.text ?? '', ...listTexts(parts.blocks)];
}

describe('splitPost', () => {
  it.each([
    ['We moved house. It rained.', ['We moved house', 'It rained.']],
    ['Mia can swim! Without armbands.', ['Mia can swim!', 'Without armbands.']],
    ['Capt. Lee came at last. We had tea.', ['Capt. Lee came at last', 'We had tea.']],
    ['Am 3. Mai war Hochzeit. Alle kamen.', ['Am 3. Mai war Hochzeit', 'Alle kamen.']],
    ['We start at 9 a.m. Bring boots.', ['We start at 9 a.m.', 'Bring boots.']],
    ['\r\n\r\nPlum cake\r\n\r\n2 eggs', ['Plum cake', '2 eggs']],
    ['Lost property:\n- a scarf\n- a hat', ['Lost property', 'a scarf', 'a hat']],
    ['best trip everrr 🎉🎉', ['Best trip everrr 🎉🎉']],
    ['iPhone found in the fridge', ['iPhone found in the fridge']],
  ])('promotes the first sentence of %j once', (body, expectedParts) => {
    expect(listParts(body)).toEqual(['', ...expectedParts]);
  });

  it.each([
    LONG_SENTENCE,
    'More',
    'And a few more',
    'Wow! It worked.',
    'You will never guess…',
    '“We won. At last,” he said.',
    'Bring these things:\nA tent',
    'The frost is on the window\nThe kettle is on',
    'From: The school office',
  ])('promotes nothing in %j', (body) => {
    expect(listParts(body)).toEqual(['', '', ...body.split('\n')]);
  });

  it('promotes no sentence with a link', () => {
    expect(listParts('Pay at example.org today.')[1]).toBe('');
  });

  it('promotes nothing if maxPromotedLength is 0', () => {
    expect(listParts('we won.', '', { maxPromotedLength: 0 })).toEqual(['', '', 'We won.']);
  });

  it.each([
    'Hi everyone!',
    'Hi all',
    'Hi,',
    'Hello Oma and Opa,',
    'Hi team 👋',
    'Morning all,',
    'Dear all,\n\n',
    'Dear Mrs. Patel,\n',
    'Dear Ann, Tom and Sue,\n',
    'Hallo ihr Lieben,',
    'Ihr Lieben,',
    'Liebe Oma, lieber Opa,\n',
    'Liebe Kolleginnen und Kollegen,',
    'Sehr geehrte Damen und Herren,\n',
    'Moin zusammen!',
    'Hello hello!!',
    'Team,\n',
    'Hi oma,',
    'Hi everyone, hope you’re all well!',
  ])('splits off the greeting %j', (greeting) => {
    expect(listParts(`${greeting} we have moved.`)).toEqual([greeting.trim(), 'We have moved']);
  });

  it.each([
    'Hello Kitty Party',
    'Greetings from Copenhagen',
    'Morning Run!',
    'Liebe auf den ersten Blick',
    'Hi-fi for sale',
    'Dear Old Blighty',
  ])('keeps the author’s headline %j', (headline) => {
    expect(listParts('It was fun.', headline)).toEqual(['', headline, 'It was fun.']);
  });

  it('takes a polite first sentence on its own line into the greeting', () => {
    expect(listParts('Dear all,\n\nI hope you are well. We have moved.')).toEqual([
      'Dear all, I hope you are well.',
      'We have moved',
    ]);
  });

  it('takes a greeting out of the headline field', () => {
    expect(listParts('We moved.', 'Hello everyone')).toEqual(['Hello everyone', 'We moved']);
  });

  it('keeps a greeting that is the whole text', () => {
    expect(listParts('Hi everyone!')).toEqual(['', '', 'Hi everyone!']);
  });

  it('keeps a headline that the body only starts with', () => {
    expect(listParts('Snow fell all night.', 'Snow')).toEqual(['', 'Snow', 'Snow fell all night.']);
  });

  it.each([
    ['We moved house', 'We moved house. It rained.'],
    ['Mia can swim!', 'Mia can swim! Without armbands.'],
    ['Capt', 'Capt. Lee came. We had tea.'],
    ['Dear all', 'Dear all,\n\nthe roof is finished.'],
    ['more', 'more'],
    ['Team P W', 'Team P W\nAshby 2 1'],
    ['We left at eight and met two hundred sheep on the narrow…', LONG_SENTENCE],
  ])('ignores the headline %j that a back issue proposed', (headline, body) => {
    expect(listParts(body, headline)).toEqual(listParts(body));
  });
});

it.each([
  [
    'Boiler broke again. Plumber says Thursday.',
    '<b>Boiler broke again.</b> Plumber says Thursday.',
  ],
  [
    'Sgt. Jones from next door has fixed the gate.',
    '<b>Sgt. Jones from next door</b> has fixed the gate.',
  ],
  [
    'After the long drive, nobody wanted to cook anything',
    '<b>After the long drive,</b> nobody wanted to cook anything',
  ],
  ['Do *not* come', 'Do <b>not</b> come'],
  ['From: Ann', 'From: Ann'],
])('adds the run-in opening to %j', (body, expectedText) => {
  expect(listTexts(addRunIn(parseText(body, 'en')))).toEqual([expectedText]);
});

describe('getPostTitle', () => {
  it.each([
    ['Dear all,\n\nthe roof is finished. Come and see.', 'The roof is finished'],
    ['Sgt. Jones has fixed the gate.', 'Sgt. Jones has fixed the gate'],
    ['ok so. the van is fine', 'The van is fine'],
    [LONG_SENTENCE, 'We left at eight and met two hundred sheep on the narrow…'],
    ['From: Ann\nSubject: Fwd: School trip\n\nDear parents,', 'School trip'],
    ['Our photos are at https://example.org/a', 'Our photos…'],
    ['Fundsachen:\n- Schal\n- Mütze', 'Fundsachen'],
    ['more', ''],
    ['Hi everyone!', ''],
    ['https://example.org', ''],
    ['🎉🎉', ''],
    ['  ', ''],
  ])('names the post %j %j', (body, expectedTitle) => {
    expect(getPostTitle({ headline: '', body }, 'en')).toBe(expectedTitle);
  });

  it('prints the author’s headline without markup', () => {
    expect(getPostTitle({ headline: '*𝗕𝗶𝗴* "news"', body: 'Text' }, 'en')).toBe('Big “news”');
  });

  it.each(['Dear all', 'more', 'Capt'])('drops the stored title %j', (headline) => {
    expect(getPostTitle({ headline, body: '' }, 'en')).toBe('');
  });

  it('cuts a long text between whole emoji', () => {
    const title = getPostTitle({ headline: '', body: `Us${'👨‍👩‍👧'.repeat(12)}` }, 'en');
    expect(title).toBe(`Us${'👨‍👩‍👧'.repeat(7)}…`);
  });
});
