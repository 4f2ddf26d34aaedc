import { itemsByKey } from '../test/secureStore';
import { createSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => require('../test/secureStore'));

const secureStore = createSecureStore();

beforeEach(() => secureStore.setItemAsync('tokens', 'secret'));

it('reads a stored value', async () => {
  expect(await secureStore.getItemAsync('tokens')).toBe('secret');
});

it('deletes a value', async () => {
  await secureStore.deleteItemAsync('tokens');

  expect(await secureStore.getItemAsync('tokens')).toBeNull();
});

it('keeps a value usable on a locked phone, and only on this phone', () => {
  expect(itemsByKey.get('tokens').keychainAccessible).toBe('afterFirstUnlockThisDeviceOnly');
});
