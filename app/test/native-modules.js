/* global jest */
// Only what needs a real phone is replaced. The network and the server are real.

// A phone's socket does not throw an error that nobody listens for.
globalThis.WebSocket = class extends require('ws') {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  types: {},
  errorCodes: {},
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('@dr.pogodin/react-native-fs', () => {
  const folders = new Set();
  return {
    TemporaryDirectoryPath: '/temporary/',
    mkdir: async path => folders.add(path),
    unlink: async path => folders.delete(path),
    readDir: async () => [...folders].map(path => ({ path })),
    downloadFile: () => ({ promise: Promise.resolve({ statusCode: 200 }) }),
  };
});

jest.mock('react-native-keychain', () => {
  let stored = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => stored,
    resetGenericPassword: async () => (stored = false),
    setGenericPassword: async (username, password) =>
      (stored = { username, password }),
  };
});
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

// Android's dialogs, which stay open.
for (const name of [
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
]) {
  require('react-native').NativeModules[`RNC${name}`] = {
    open: () => new Promise(() => {}),
    dismiss: async () => true,
  };
}
