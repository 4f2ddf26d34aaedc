import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A refresh can end after the user has locked the phone, when iOS by default refuses to store the rotated token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStore() {
  return {
    getItemAsync: (key) => getItemAsync(key, OPTIONS),
    setItemAsync: (key, value) => setItemAsync(key, value, OPTIONS),
    deleteItemAsync: (key) => deleteItemAsync(key, OPTIONS),
  };
}
