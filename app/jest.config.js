const onPlatform = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/test'],
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',

    '<rootDir>/test/native-modules.js',
  ],
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  // These packages publish ES modules or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|@gorhom|@noble|redux|immer|uuid|standard-navigation))',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 240_000,
};
