import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../src/App';
import { createServices } from '../src/services';
import { API_URL } from './addresses';
import { createFakeBilling } from './FakeBilling';
import { createFakePush } from './FakePush';
import DevMenu from './menu/DevMenu';
import { createBrowserCamera } from './standIns/camera';
import { createBrowserDocumentPicker } from './standIns/documentPicker';
import { createBrowserPhotoFiles } from './standIns/photoFiles';
import { createBrowserPrinting } from './standIns/printing';
import { createBrowserSecureStore } from './standIns/secureStore';
import { createBrowserSharing } from './standIns/sharing';

const createBrowserStandIns = () => ({
  secureStore: createBrowserSecureStore(),
  camera: createBrowserCamera(),
  photoFiles: createBrowserPhotoFiles(),
  // The browser manages its own cache and downloads.
  cacheFiles: { deleteAll: async () => {} },
  documentPicker: createBrowserDocumentPicker(),
  sharing: createBrowserSharing(),
  printing: createBrowserPrinting(),
});

const services = {
  ...createServices({ apiUrl: API_URL }),
  ...(Platform.OS === 'web' && createBrowserStandIns()),
  push: createFakePush(),
  billing: createFakeBilling(),
};

registerRootComponent(() => (
  <DevMenu services={services}>
    <App services={services} />
  </DevMenu>
));
