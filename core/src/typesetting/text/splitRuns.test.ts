import { splitRuns } from './splitRuns';

const BLACKLETTER = 'ManufacturingConsent_400Regular';
const SUBSTITUTE = 'SourceSerif4_400Regular';

function listRuns(text) {
  return splitRuns(text, BLACKLETTER).map((run) => [run.text, run.fontId]);
}

it('substitutes only the dash of a word whose letters the font has', () => {
  expect(listRuns('The Miller–Brandt Times')).toEqual([
    ['The Miller', BLACKLETTER],
    ['–', SUBSTITUTE],
    ['Brandt Times', BLACKLETTER],
  ]);
});

it('substitutes only the quotation mark of a word whose letters the font has', () => {
  expect(listRuns('„Der Bote“')).toEqual([
    ['„', SUBSTITUTE],
    ['Der Bote“', BLACKLETTER],
  ]);
});

it('substitutes a whole word if the font lacks one of its letters', () => {
  expect(listRuns('The Nguyễn')).toEqual([
    ['The', BLACKLETTER],
    [' Nguyễn', SUBSTITUTE],
  ]);
});

it.each(['Eﬀort', 'Hℓ'])('substitutes all of %s, which has a compatibility letter', (word) => {
  expect(listRuns(word)).toEqual([[word, SUBSTITUTE]]);
});

it('substitutes only the Greek semicolon of a word whose letters the font has', () => {
  expect(listRuns('Times\u0387')).toEqual([
    ['Times', BLACKLETTER],
    ['\u0387', SUBSTITUTE],
  ]);
});
