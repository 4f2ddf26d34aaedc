import { createCamera } from '../../src/services/camera';

const DENIAL_KEY = 'isCameraDenied';

/** Both pickers open the browser's file chooser. A localStorage item named DENIAL_KEY denies the camera permission. */
export function createBrowserCamera() {
  return {
    ...createCamera(),
    requestPermission: async () => localStorage.getItem(DENIAL_KEY) === null,
    openSettings: async () => localStorage.removeItem(DENIAL_KEY),
  };
}
