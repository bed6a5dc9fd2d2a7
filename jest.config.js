const reactNativePreset = require('@react-native/jest-preset');

/** Dependencies that ship JSX, Flow or only ES modules. */
const UNCOMPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'd3-[^/]+',
  'internmap',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...reactNativePreset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its modules lazily, so with a cold cache the first test compiles them.
  testTimeout: 60_000,
};
