const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_URL, so output cached for one value is invalid for another.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
  resolver: {
    // Keeps Metro from crawling and watching build output such as server/target.
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
};

module.exports = mergeConfig(defaultConfig, config);
