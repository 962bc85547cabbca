import { applyCase } from './TextStyle';

it.each([
  ['Çiğdem Yıldız', 'ÇİĞDEM YILDIZ'],
  ['Γιώργος Παπαδόπουλος', 'ΓΙΩΡΓΟΣ ΠΑΠΑΔΟΠΟΥΛΟΣ'],
  ['Sieg mit Yiğit', 'SIEG MIT YİĞİT'],
  ['Zoé und Άννα', 'ZOÉ UND ΑΝΝΑ'],
])('converts "%s" to "%s" in an uppercase style', (text, expectedText) => {
  expect(applyCase(text, { isUppercase: true })).toBe(expectedText);
});
