import { A4, findParagraph, layoutWeek, PHONE } from '../../../../test/support/layoutWeek';
import { getPaperText } from '../../paperText/getPaperText';
import { createFixturesArticle } from './createFixturesArticle';

const FIXTURE = {
  id: 'match',
  authorId: 'ben',
  title: 'Coalville',
  date: '2027-01-16',
  time: '14:00',
  location: '',
  teamName: 'First XI',
  homeOrAway: 'home',
};

function createRow(fields, language = 'en', style = 'sport') {
  const content = { style, fixtures: [{ ...FIXTURE, ...fields }] };
  return createFixturesArticle(content, getPaperText(language)).blocks[0].rows[0];
}

it.each([
  [{}, ['Sat 16 Jan, 14:00', 'First XI', 'Coalville (H)']],
  [{ homeOrAway: 'unknown', time: '' }, ['Sat 16 Jan', 'First XI', 'v Coalville']],
  [{ homeOrAway: null, title: 'Training', teamName: '' }, ['Sat 16 Jan, 14:00', 'Training']],
])('prints a fixture with %j as %j', (fields, expectedTexts) => {
  expect(createRow(fields).map(({ text }) => text)).toEqual(expectedTexts);
});

it.each([
  ['en', 'Saturday, 16 January, 14:00: First XI, at home to Coalville, Mill Lane.'],
  ['de', 'Samstag, 16. Januar, 14:00 Uhr: First XI, Heimspiel gegen Coalville, Mill Lane.'],
])('reads a row aloud in %s as one sentence', (language, expectedSpeech) => {
  const cells = createRow({ location: 'Mill Lane' }, language);

  expect(cells.map(({ speech }) => speech)).toEqual([expectedSpeech, '', '']);
});

it('prints only the first part of a postal address', () => {
  const cells = createRow({ location: 'Mill Lane, Wilkie Road, Barrow LA14 5UW' });

  expect(cells[2].text).toBe('Coalville (H), Mill Lane');
});

it('prints the team and the location with the opponent in Large Print', () => {
  const cells = createRow({ location: 'Mill Lane' }, 'en', 'largePrint');

  expect(cells.map(({ text }) => text)).toEqual([
    'Sat 16 Jan, 14:00',
    'First XI Coalville (H), Mill Lane',
  ]);
});

it.each([
  ['a phone', PHONE, 'First XI Loughborough Dynamo (H), Mill Lane'],
  ['A4', A4, 'Loughborough Dynamo (H), Mill Lane'],
])('on %s has a column of teams only if it fits', (_, geometry, expectedText) => {
  const fixtures = [{ ...FIXTURE, title: 'Loughborough Dynamo', location: 'Mill Lane' }];

  const pages = layoutWeek([], geometry, { fixtures });

  expect(findParagraph(pages, 'fixtures/0/title').text).toBe(expectedText);
});
