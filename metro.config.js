const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite'],
    // Metro would otherwise crawl and watch the Python environment and the build output.
    blockList: ['build', 'server'].map(createDirectoryPattern),
  },
});
