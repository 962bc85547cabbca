import licenses from '@/constants/generated/licenses.json';

import { getLicenseText } from './getLicenseText';

it.each([
  ['Fraunces', 'SIL OPEN FONT LICENSE Version 1.1'],
  ['hyphen', 'Permission to use, copy, modify, and/or distribute this software'],
  ['hyph-de-1996', 'Permission is hereby granted, free of charge'],
  ['hyph-sv', 'LaTeX Project Public License'],
])('returns the licence of %s', (packageName, expectedText) => {
  const { textIndex } = licenses.packages.find(({ name }) => name === packageName);

  expect(getLicenseText(textIndex)).toContain(expectedText);
});

it('has a text for every package', () => {
  expect(licenses.packages.filter(({ textIndex }) => getLicenseText(textIndex) === '')).toEqual([]);
});
