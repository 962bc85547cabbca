import { HYPHENATION_TABLES } from '@inkfold/core/typesetting/generated/hyphenationTables';

import licenses from './generated/licenses.json';

const NAMES = licenses.packages.map(({ name }) => name);

it('names a licence for every package', () => {
  expect(licenses.packages.filter(({ license }) => license === '')).toEqual([]);
});

it.each(['.', 'core', 'functions'])('lists every library of the workspace %s', (workspace) => {
  const libraryNames = Object.keys(require(`../${workspace}/package.json`).dependencies).filter(
    (name) => !/^@(?:inkfold|expo-google-fonts)\//.test(name),
  );

  expect(NAMES).toEqual(expect.arrayContaining(libraryNames));
});

it.each(Object.keys(HYPHENATION_TABLES))('credits the hyphenation patterns of %s', (language) => {
  expect(NAMES).toContainEqual(expect.stringMatching(`^hyph-${language}\\b`));
});
