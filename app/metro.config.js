const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The domain workspace and the hoisted packages live above the app.
  watchFolders: [path.resolve(__dirname, '..')],
});
