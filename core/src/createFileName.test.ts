import { createFileName } from './createFileName';

describe('createFileName', () => {
  it.each([
    ['Home Times', 'Home-Times-2027.pdf'],
    ['../<b>{{name}}</b>', 'b-name-b-2027.pdf'],
    ['C:\\News?*|"$t(x)', 'C-News-t-x-2027.pdf'],
    ['Győző & Наталья', 'Győző-Наталья-2027.pdf'],
    ['👨‍👩‍👧', 'Inkfold-2027.pdf'],
    ['❤️ News', 'News-2027.pdf'],
  ])('turns %s into %s', (title, expectedName) => {
    expect(createFileName(title, 2027)).toBe(expectedName);
  });

  it('stays within 255 bytes', () => {
    expect(
      Buffer.byteLength(createFileName('𠮷'.repeat(200), 'Geschenkkarte')),
    ).toBeLessThanOrEqual(255);
  });
});
