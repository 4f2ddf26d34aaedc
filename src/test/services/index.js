import { createTestBilling } from './billing';
import { createTestCamera } from './camera';
import { createTestCrashReports } from './crashReports';
import { createTestDatabase } from './database';
import { createTestDocumentPicker } from './documentPicker';
import { createTestPhotoFiles } from './photoFiles';
import { createTestPrinting } from './printing';
import { createTestPush } from './push';
import { createTestSharing } from './sharing';
import { createTestSocket } from './socket';

/** Returns in-memory services whose requests go to `server`, a result of createTestServer. */
export function createTestServices(server) {
  const secureStorage = createMemoryStorage();
  return {
    apiUrl: 'https://api.example.com',
    httpAdapter: server.adapter,
    secureStore: {
      getItemAsync: secureStorage.getItem,
      setItemAsync: secureStorage.setItem,
      deleteItemAsync: secureStorage.removeItem,
    },
    settingsStorage: createMemoryStorage(),
    openDatabase: createTestDatabase(),
    network: createTestNetwork(server),
    socket: createTestSocket(),
    camera: createTestCamera(),
    photoFiles: createTestPhotoFiles(),
    cacheFiles: { deleteAll: jest.fn() },
    documentPicker: createTestDocumentPicker(),
    sharing: createTestSharing(),
    printing: createTestPrinting(),
    push: createTestPush(),
    billing: createTestBilling(),
    crashReports: createTestCrashReports(),
  };
}

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createTestNetwork(server) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setConnected(isConnected) {
      server.isReachable = isConnected;
      listeners.forEach((listener) => listener());
    },
  };
}
