import { formatInviteCode, parseInviteCode } from './inviteCode';

it.each([
  'k7qm-4xtd',
  ' K7QM 4XTD ',
  'K7QM4XTD',
  'K7QM–4XTD.',
  '\u200eK7QM\u00a04XTD\n',
  'Ｋ７ＱＭ－４ＸＴＤ',
  'inkfold://join/K7QM4XTD',
  'https://inkfold.example/join/k7qm-4xtd/?utm_source=chat',
  'Come and read BEST-TEAM with us! Your code: k7qm-4xtd',
  'Join "2728-2829" with the code K7QM-4XTD',
  'Join "2728-2829": https://inkfold.example/join/K7QM4XTD\nCall me on 4455 6677',
])('parses the code from %j', (input) => {
  expect(parseInviteCode(input)).toBe('K7QM4XTD');
});

it.each([
  '',
  'K7QM-4XT',
  'K7QM-4XTDD',
  'Come and read with us',
  'https://inkfold.example/join/K7QM4XT',
  '../../a/b',
])('returns null for %j', (input) => {
  expect(parseInviteCode(input)).toBeNull();
});

it('formats a code as two groups', () => {
  expect(formatInviteCode('K7QM4XTD')).toBe('K7QM-4XTD');
});
