const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The domain workspace and the hoisted packages live above the app.
  watchFolders: [path.resolve(__dirname, '..')],
});

// Sentry stamps a bundle and its source map with one id, to pair them later.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
