import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { Language } from '@inkfold/core/primitives';
import type { SpellChecker } from '@inkfold/core/puzzles/listAnswerWords';
import { memoize, once } from 'es-toolkit';

const DICTIONARIES: Record<Language, { packageName: string; fileName: string }[]> = {
  en: [
    { packageName: '@cspell/dict-en-gb-mit', fileName: 'en_GB.trie.gz' },
    { packageName: '@cspell/dict-en_us', fileName: 'en_US.trie.gz' },
  ],
  de: [{ packageName: '@cspell/dict-de-de', fileName: 'de_DE.trie.gz' }],
};

/** A dictionary package resolves to its settings file, which is beside the word list. */
function readDictionary(packageName: string, fileName: string): string {
  const directory = path.dirname(require.resolve(packageName));
  return gunzipSync(readFileSync(path.join(directory, fileName))).toString();
}

/** Returns a checker that ignores case. It decodes a language's dictionaries at their first use. */
export const loadSpellChecker = once(async (): Promise<SpellChecker> => {
  // The package has no entry point for `require`.
  const { decodeTrie } = await import('cspell-trie-lib');
  const listTries = memoize((language: Language) =>
    DICTIONARIES[language].map(({ packageName, fileName }) =>
      decodeTrie(readDictionary(packageName, fileName)),
    ),
  );
  return (word, language) =>
    listTries(language).some((trie) => trie.hasWord(word.toLowerCase(), false));
});
