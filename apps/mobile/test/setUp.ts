// Stand-ins for native modules, taken from the libraries that ship one.
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's test library puts this stand-in in place, and it lacks one hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
// The preset's stand-in for the older functions knows no files, so these read the newer one's.
jest.mock('expo-file-system/legacy', () => {
  const { Directory, File } = require('expo-file-system');
  return {
    readDirectoryAsync: async (uri) => new Directory(uri).list().map(({ name }) => name),
    async getInfoAsync(uri) {
      const { exists, size, lastModified } = new File(uri);
      return { exists, size, modificationTime: lastModified / 1000 };
    },
  };
});
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock('expo-notifications', () => require('./notificationCentre').expoNotifications);
// Android's dialogs ask for their native modules as soon as they are imported.
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`, () => ({}));
}
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// Jest has no browser to run the page reader in, so screens see it as missing.
jest.mock('../src/lib/reader', () => ({
  runReader: jest.fn(() => Promise.reject(new Error('The page reader could not run.'))),
}));
// React Native provides this, and its preset does not.
globalThis.requestIdleCallback ??= (work) => setTimeout(work);
// Unit tests make no network call; the ones about sync undo this.
jest.mock('../src/features/sync/useSync', () => ({ useSync() {} }));

configure({ asyncUtilTimeout: 20_000 });
