import { PathRegistry } from './PathRegistry';

it.each([
  ['Grandma’s 80th, at last!', 'Grandma’s 80th, at last!'],
  ['../../<b>{{name}}</b>', 'b name b'],
  ['C:\\News?*|"x', 'C News x'],
  ['50% #1\tof\r\nall', '50 1 of all'],
  ['Győző & Наталья', 'Győző & Наталья'],
  ['Gyo\u030bzo\u030b', 'Győző'],
  ['❤️ News\u202e', 'News'],
  ['👨‍👩‍👧', 'Inkfold'],
  ['...', 'Inkfold'],
  ['.hidden. ', 'hidden'],
  ['nul', 'nul_'],
  ['COM1.news', 'COM1_.news'],
  ['Concert', 'Concert'],
])('turns %j into %j', (name, expectedName) => {
  expect(new PathRegistry().addPath('Photos', name)).toBe(`Photos/${expectedName}`);
});

it('shortens a name after a whole word', () => {
  const name = '2027-01-10 Grandma Ruth - Back at the Lighthouse After Fifty Years';

  expect(new PathRegistry().addPath('Photos', name)).toMatch(/ After Fifty$/);
});

it('numbers a sequence from its first path', () => {
  const paths = new PathRegistry();
  const addPath = () => paths.addPath('Photos', 'Snow', '.jpg', { isNumbered: true });

  expect([addPath(), addPath()]).toEqual(['Photos/Snow (1).jpg', 'Photos/Snow (2).jpg']);
});

it('shortens a name without splitting a surrogate pair', () => {
  const path = new PathRegistry().addPath('Photos', `a${'𠮷'.repeat(200)}`, '.jpg');

  expect(path).toBe(`Photos/a${'𠮷'.repeat(31)}.jpg`);
});

it.each([
  ['Snow', 'Snow', 'Snow (2)'],
  ['Snow', 'SNOW', 'SNOW (2)'],
  ['Snow?', 'Snow*', 'Snow (2)'],
  ['Straße', 'STRASSE', 'STRASSE (2)'],
  ['Café', 'Cafe\u0301', 'Café (2)'],
])('after %j, names %j as %j', (firstName, secondName, expectedName) => {
  const paths = new PathRegistry();
  paths.addPath('Photos', firstName, '.jpg');

  expect(paths.addPath('Photos', secondName, '.jpg')).toBe(`Photos/${expectedName}.jpg`);
});

it('skips a number that a typed name has taken', () => {
  const paths = new PathRegistry();
  paths.addPath('Photos', 'Snow');
  paths.addPath('Photos', 'Snow (2)');

  expect(paths.addPath('Photos', 'Snow')).toBe('Photos/Snow (3)');
});
