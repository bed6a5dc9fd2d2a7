const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-blob-util',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/native/ imports a device module; use its adapter.',
};

const NATIVE_ADAPTERS = {
  group: ['**/native/*', '!@react-navigation/*'],
  message: 'Only index.js imports src/native/; use the injected adapters.',
};

const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/e2e/**', 'react-dom', 'react-native-web'],
  message: 'Release code cannot import development code.',
};

const TEST_HELPERS = {
  group: ['**/testing/*'],
  message: 'Only tests import src/testing/.',
};

const REACT = {
  group: ['react', 'react-native*', '@react-*/*'],
  message: 'src/domain/ holds pure functions and imports no React.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns,
      paths: [
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: "Use the app's dialog component.",
        },
      ],
    },
  ],
});

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const MISSING_ON_IOS = 'Intl.NumberFormat does not implement this on iOS.';

const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator', 'structuredClone', 'TextDecoder'].map(name => ({
      name,
      message: MISSING_IN_HERMES,
    })),
    ...['document', 'localStorage', 'window'].map(name => ({
      name,
      message: 'A device has no DOM.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: MISSING_IN_HERMES },
    { object: 'Array', property: 'fromAsync', message: MISSING_IN_HERMES },
    { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
    { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
    { property: 'formatToParts', message: MISSING_ON_IOS },
    {
      object: 'Date',
      property: 'parse',
      message: 'Hermes parses only ISO dates; use parseISO from date-fns.',
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'CallExpression[callee.property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
        '[callee.object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
        ':not([callee.object.callee.object.name="Object"])',
      message: 'Hermes has no iterator helpers; spread the iterator first.',
    },
    {
      selector: 'Property[key.name=/^(notation|signDisplay)$/]',
      message: MISSING_ON_IOS,
    },
  ],
};

const TEST_FILES = ['*.test.js', 'src/testing/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: [
    '/android',
    '/dist',
    '/ios',
    '/server',
    '/test-results',
    '*.d.ts',
  ],
  rules: {
    'no-duplicate-imports': 'error',
    'no-var': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...HERMES_RULES,
        ...restrictImports(
          DEVELOPMENT_CODE,
          TEST_HELPERS,
          DEVICE_MODULES,
          NATIVE_ADAPTERS,
        ),
      },
    },
    {
      files: ['index.js', 'src/native/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(DEVELOPMENT_CODE, TEST_HELPERS),
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports(
        DEVELOPMENT_CODE,
        TEST_HELPERS,
        DEVICE_MODULES,
        NATIVE_ADAPTERS,
        REACT,
      ),
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
    },
    {
      files: ['benchmarks/**', 'dev/**', 'e2e/**', '*.config.js'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest' },
    },
  ],
};
