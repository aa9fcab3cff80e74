import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeWebSocket } from './FakeWebSocket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// On Android the package requires its native modules at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Jest has no layout engine, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

// An icon that finds its font missing updates its state after the test has ended.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('expo-audio', () => jest.requireActual('./fakeAudio').fakeAudio);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' }];
  const calendars = [{ timeZone: 'UTC', uses24hourClock: true }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

globalThis.WebSocket = FakeWebSocket;

beforeEach(() => AsyncStorage.clear());
