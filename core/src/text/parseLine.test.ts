import { formatRichText } from '../../../test/support/formatProse';
import { parseLine } from './parseLine';

it.each([
  ['en', '"Go," she said. "Now!"', '“Go,” she said. “Now!”'],
  ['de', '"Nie wieder", sagt Oma.', '„Nie wieder“, sagt Oma.'],
  ['de', 'Er sagt „gut" und geht', 'Er sagt „gut“ und geht'],
  ['de', `"Er sagte 'nein' dazu"`, '„Er sagte ‚nein‘ dazu“'],
  ['de', "Wie geht´s? Klaus' Auto ist 'ne Wucht", 'Wie geht’s? Klaus’ Auto ist ’ne Wucht'],
  ['en', "It's the kids' 'den'", 'It’s the kids’ ‘den’'],
  ['en', "rock 'n' roll in the '80s", 'rock ’n’ roll in the ’80s'],
  ['en', 'She said "I am 40"', 'She said “I am 40”'],
  ['en', '"A 55" screen" he said', '“A 55" screen” he said'],
  ['fr', 'Il dit "oui"', 'Il dit «oui»'],
  ['pl', 'Mówi "tak"', 'Mówi „tak”'],
  ['en', 'far - very far -- too far', 'far – very far – too far'],
  ['en', 'far--too far...', 'far—too far…'],
  ['de', 'weit--zu weit', 'weit–zu weit'],
  ['en', '𝗕𝗶𝗴 𝓷𝓮𝔀𝓼 Ⓐ ﬁsh', 'Big news A fish'],
])('sets the %s text %j as %j', (language, line, expectedText) => {
  expect(parseLine(line, language).text).toBe(expectedText);
});

it.each([
  `He is 5'10" and the TV is 55" wide`,
  'We won 5-4 and 2 - 1',
  'Open 14:00 - 15:45, Mon-Wed',
  "CHF 1'200",
  'iPhone, NASA and eBay. lower case stays',
  '1½ l, 20 m², Inkfold™ Ⓜ️',
  'Lehrer*innen und Schüler*innen',
  '2*3*4 and 2 * 3 * 4',
  'snake_case_name',
  'tired -_- very tired -_-',
  '*1938 †2027',
  'f*** this, ***** stars',
  'use --force --> done',
  'We went home.It was late',
  'javascript:alert(1) file:///etc/hosts',
  '<b>{{name}}</b>',
])('leaves %j as typed', (line) => {
  expect(parseLine(line, 'en')).toEqual({ text: line, spans: [] });
});

it.each([
  ['*Do not* forget _boots_!', '<b>Do not</b> forget <i>boots</i>!'],
  ['**Q4** is closed', '<b>Q4</b> is closed'],
  ['*very _very_ good*', '<b>very </b><bi>very</bi><b> good</b>'],
  ['*_both_*', '<bi>both</bi>'],
  ['"*Now*" -- _really_...', '“<b>Now</b>” – <i>really</i>…'],
  ['See example.org/a_b_c--d.', 'See <a>example.org/a_b_c--d</a>.'],
  ["(https://example.org/it's)", "(<a>https://example.org/it's</a>)"],
  ['"www.example.org/a"', '“<a>www.example.org/a</a>”'],
  ['*www.example.org/a*', '<ba>www.example.org/a</ba>'],
  ['_see example.org/a_', '<i>see </i><ia>example.org/a</ia>'],
])('formats %j as %j', (line, expectedText) => {
  expect(formatRichText(parseLine(line, 'en'))).toBe(expectedText);
});

it.each([
  ['www.example.org/subs', 'https://www.example.org/subs'],
  ['http://example.org', 'http://example.org'],
  ['ann@example.org', 'mailto:ann@example.org'],
])('links %s to %s', (line, expectedUrl) => {
  expect(parseLine(line, 'en').spans).toEqual([{ start: 0, end: line.length, url: expectedUrl }]);
});
