const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const HERMES_FILES = [
  'index.ts',
  '{app,components,constants,context,core,hooks,locales,modules,services,state,widgets}/**',
];
const CONCURRENT_RENDERING = {
  name: 'react',
  importNames: ['startTransition', 'useDeferredValue', 'useTransition'],
  message: 'FlashList mutates its layout while rendering, which an interrupted render corrupts.',
};
const NON_PRODUCTION = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test)/',
  message: 'Production code must not import dev/ or test/.',
};
const FIREBASE = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/firebase/ imports firebase.',
};

const LAYERS = ['app', 'components', 'hooks', 'context', 'state', 'services'];

function banLayersAbove(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return {
    regex: `^(@/|(\\.\\./)+)(${higherLayers.join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [CONCURRENT_RENDERING], patterns: [NON_PRODUCTION, ...patterns] },
      ],
    },
  };
}

function banProperty(object, property) {
  return { ...(object && { object }), property, message: 'Hermes does not implement it.' };
}

module.exports = defineConfig([
  globalIgnores([
    '**/lib/',
    '**/dist/',
    '**/.expo/',
    '**/generated/',
    'build/',
    'ios/',
    'android/',
    '.dev-data/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      // The type check and the test run resolve every import, in a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  // A `jest.mock` factory is hoisted above the imports, so it has to use `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'app/**'], [FIREBASE]),
  restrictImports(['components/**'], [FIREBASE, banLayersAbove('components')]),
  restrictImports(['hooks/**'], [FIREBASE, banLayersAbove('hooks')]),
  restrictImports(['context/**'], [FIREBASE, banLayersAbove('context')]),
  restrictImports(['state/**'], [FIREBASE, banLayersAbove('state')]),
  restrictImports(
    ['{services,widgets,constants,locales}/**'],
    [FIREBASE, banLayersAbove('services')],
  ),
  restrictImports(['services/firebase/**'], [banLayersAbove('services')]),
  restrictImports(
    ['functions/**'],
    [FIREBASE, { regex: '^@/', message: 'functions/ imports only core.' }],
  ),
  restrictImports(
    ['core/**'],
    [{ regex: '^(@/|node:|react|expo|@?firebase)', message: 'core/ is pure TypeScript.' }],
  ),
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'WebAssembly'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        // @react-native-ai/apple imports `zod/v4`, which Metro resolves to another build than `zod`.
        { name: 'zod', message: "Import 'zod/v4', or the iOS bundle holds zod twice." },
        {
          name: 'es-toolkit',
          message:
            "Import one function, as in 'es-toolkit/math/sumBy'. Metro bundles all of an index.",
        },
      ],
      'no-restricted-properties': [
        'error',
        banProperty(null, 'toSorted'),
        banProperty('Object', 'groupBy'),
        banProperty('Map', 'groupBy'),
        ...[
          'Segmenter',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'supportedValuesOf',
        ].map((name) => banProperty('Intl', name)),
      ],
    },
  },
]);
