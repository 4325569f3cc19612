import Ionicons from '@expo/vector-icons/Ionicons';
import { beforeAll, jest } from '@jest/globals';

const MISSING_FROM_HERMES_INTL = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
for (const name of MISSING_FROM_HERMES_INTL) delete Intl[name];

// An icon that mounts before its font has loaded updates its state outside `act`.
beforeAll(() => Ionicons.loadFont());

// The app uses the real Reanimated. Expo Router asks for this mock, which transpiles a second copy.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Native modules that jest-expo does not mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-video', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
