import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import '../index';
import { createSecureStore } from './services/secureStore';
import { createTokenStore } from './services/tokenStore';
import { createAccount, createTask, createTokens } from './test/factories';
import { renderAndRestore } from './test/render';
import { createList, createTestServer } from './test/testServer';

// The production entry runs with its own services. Only native modules and the transports are replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.invalid' } } }));
jest.mock('expo-secure-store', () => require('./test/secureStore'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: require('./test/services/database').createTestDatabase() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@sentry/react-native', () => ({ setUser: jest.fn(), setTag: jest.fn() }));
jest.mock('socket.io-client', () => ({ io: () => ({ on: jest.fn(), off: jest.fn(), disconnect: jest.fn() }) }));
jest.mock('axios', () => ({
  create: (options) => jest.requireActual('axios').create({ ...options, adapter: mockServer.adapter }),
}));

const mockServer = createTestServer({
  'GET /me': createAccount({ role: 'tech' }),
  'GET /tasks': createList([createTask({ unit_number: '312', trade: 'paint' })]),
});
const tokenStore = createTokenStore({ secureStore: createSecureStore(), settingsStorage: AsyncStorage });

function launchApp() {
  const [Root] = registerRootComponent.mock.lastCall;
  return renderAndRestore(<Root />);
}

beforeEach(async () => {
  mockServer.isReachable = true;
  await tokenStore.deleteTokens();
});

it('replaces the splash screen with Sign-in on a new phone', async () => {
  await launchApp();

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

it('opens My work from the secure store and SQLite after a restart without a network', async () => {
  await tokenStore.saveTokens(createTokens({ role: 'tech' }));
  await launchApp();
  await screen.findByText('Unit 312 · Paint');
  screen.unmount();
  mockServer.isReachable = false;

  await launchApp();

  expect(await screen.findByText('Unit 312 · Paint')).toBeOnTheScreen();
});
