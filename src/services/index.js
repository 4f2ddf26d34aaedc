import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { createBilling } from './billing';
import { createCacheFiles } from './cacheFiles';
import { createCamera } from './camera';
import { createCrashReports } from './crashReports';
import { createDocumentPicker } from './documentPicker';
import { createNetwork } from './network';
import { createPhotoFiles } from './photoFiles';
import { createPrinting } from './printing';
import { createPush } from './push';
import { createSecureStore } from './secureStore';
import { createSharing } from './sharing';
import { createSocket } from './socket';

/** Builds the app's connections to the phone and to the server at `apiUrl`. */
export function createServices({ apiUrl, sentryDsn }) {
  return {
    apiUrl,
    secureStore: createSecureStore(),
    settingsStorage: AsyncStorage,
    openDatabase: () => openDatabaseAsync('turnstead.db'),
    network: createNetwork(),
    socket: createSocket(apiUrl),
    camera: createCamera(),
    photoFiles: createPhotoFiles(),
    cacheFiles: createCacheFiles(),
    documentPicker: createDocumentPicker(),
    sharing: createSharing(),
    printing: createPrinting(),
    push: createPush(),
    billing: createBilling(),
    crashReports: createCrashReports(sentryDsn),
  };
}
