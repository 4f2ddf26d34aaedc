import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// Responses, the queue and FlashList update state between a test's steps, as they do on a phone. Tests wait for
// what they assert, so React need not warn about each update outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: () => 'turnstead://' }));

jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Pacific/Auckland' }],
}));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout, so FlashList gets fixed sizes. Its own jestSetup replaces FlashList with an export that it lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
