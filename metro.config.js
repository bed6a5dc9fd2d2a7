const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

const EXCLUDED_DIRECTORIES = [
  '.dev',
  'dist',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
