/** An in-memory expo-secure-store for the tests of services. `itemsByKey` holds each value with its options. */
export const itemsByKey = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

export const getItemAsync = async (key) => itemsByKey.get(key)?.value ?? null;

export const setItemAsync = async (key, value, options) => itemsByKey.set(key, { value, ...options });

export const deleteItemAsync = async (key) => itemsByKey.delete(key);
