const expoPreset = require('jest-expo/ios/jest-preset');

const { transformIgnorePatterns, watchPlugins: _watchPlugins, ...nativePreset } = expoPreset;
const [expoIgnorePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

// Jest runs CommonJS, so it must transform the packages that ship only ES modules.
const ES_MODULE_PACKAGES =
  'fontkit|linebreak|restructure|unicode-trie|unicode-properties|dfa|brotli|p-map|p-retry|is-network-error|cspell-trie-lib|@exodus/bytes';

// Thursday, 18:30 in Berlin: 62.5 hours before a publication on Sunday at 09:00.
const fakeTimers = { now: Date.parse('2027-01-07T17:30:00Z') };
const CLOCK_SETUP_FILE = '<rootDir>/test/support/setUpClock.ts';

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: {
    ...moduleNameMapper,
    // The package exports only an `import` condition, which Jest does not resolve in CommonJS.
    '^cspell-trie-lib$': '<rootDir>/node_modules/cspell-trie-lib/dist/index.js',
  },
  setupFiles: ['<rootDir>/test/support/setUpNode.ts'],
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      fakeTimers,
      setupFilesAfterEnv: [CLOCK_SETUP_FILE],
      testMatch: ['<rootDir>/{core,functions,dev,scripts}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/{rules,integration}/**/*.test.ts'],
    },
    {
      ...nativePreset,
      displayName: 'app',
      testMatch: [
        '<rootDir>/{app,components,constants,hooks,locales,modules,services,state,widgets}/**/*.test.{ts,tsx}',
      ],
      moduleNameMapper: { ...nativePreset.moduleNameMapper, ...moduleNameMapper },
      resolver: 'react-native-worklets/jest/resolver',
      transform: { ...nativePreset.transform, '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        expoIgnorePattern.replace(
          '(?!(',
          `(?!(firebase|@firebase|@shopify|@gorhom|${ES_MODULE_PACKAGES}|`,
        ),
        ...otherIgnorePatterns,
      ],
      fakeTimers,
      setupFilesAfterEnv: [CLOCK_SETUP_FILE, '<rootDir>/test/support/setUpApp.ts'],
    },
  ],
};
