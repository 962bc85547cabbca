import { normalizeLine, normalizeText } from './normalizeText';

it.each([
  ['CRLF line ends', '2 eggs\r\n1 lemon\rsalt', '2 eggs\n1 lemon\nsalt'],
  ['twenty blank lines', `One${'\n \t'.repeat(21)}Two`, 'One\n\nTwo'],
  ['two blank lines', 'One\n\n\nTwo', 'One\n\nTwo'],
  ['spaces beside a line break', 'One \n Two', 'One\nTwo'],
  ['Unicode line separators', 'One\u2028Two\u0085Three', 'One\nTwo\nThree'],
  ['control characters', 'Be\u0000ll\u0007 \u202eringing\ufffc', 'Bell ringing'],
  ['lone surrogates', 'Cut\ud83d off\udc4d', 'Cut off'],
  ['decomposed umlauts', 'Gru\u0308ße', 'Grüße'],
  ['the gaps of a table', '\tP\tW \nAnn\u00a0  2   1\n', '\tP\tW\nAnn   2   1'],
  ['a gap in only one line', '  A  vet\nOr a pilot', 'A vet\nOr a pilot'],
  ['an indented line', '\t One two ', 'One two'],
  ['whitespace only', ' \n\t\u200b\n', ''],
])('normalizes %s', (_title, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each(['Győző', 'Наталья', '👨‍👩‍👧', '👍🏽', '🇩🇪', '<b>{{name}} $t(x) ../'])('keeps %s', (text) => {
  expect(normalizeText(text)).toBe(text);
});

it('joins lines with one space in normalizeLine', () => {
  expect(normalizeLine(' Traffic\r\n\tJam ')).toBe('Traffic Jam');
});
