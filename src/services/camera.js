import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import moment from 'moment';
import { Linking, Platform } from 'react-native';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 0.9, exif: true };
const IOS_DISMISSAL_DURATION_MS = 700;
const EXIF_TIME_PATTERN = 'YYYY:MM:DD HH:mm:ssZ';

/** @typedef {{ uri: string, takenAt: string }} PickedImage A temporary file in its original size. */

/** Each picker function resolves with a list of PickedImage, which is empty when the user cancels. */
export function createCamera() {
  return {
    /** Resolves with whether the app may use the camera. The library needs no permission. */
    requestPermission: async () => (await requestCameraPermissionsAsync()).granted,

    takePhoto: () => runPicker(launchCameraAsync),

    choosePhotos: (limit) =>
      runPicker(launchImageLibraryAsync, { allowsMultipleSelection: limit > 1, selectionLimit: limit }),

    /** Resolves, once, with the result of a picker that was open when Android ended the process. */
    getPendingImages: async () => listImages(await getPendingResultAsync()),

    openSettings: () => Linking.openSettings(),
  };
}

/**
 * On iOS the picker's promise settles while the picker is still sliding away. A Modal beneath it that closes during
 * that animation dismisses the picker instead of itself and stays on the screen, so the result waits for the end.
 */
async function runPicker(launchPicker, options) {
  try {
    return listImages(await launchPicker({ ...PICKER_OPTIONS, ...options }));
  } finally {
    if (Platform.OS === 'ios') {
      await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    }
  }
}

function listImages(result) {
  return (result?.assets ?? []).map(({ uri, exif }) => ({ uri, takenAt: getCaptureTime(exif ?? {}) }));
}

/** A time without an offset is in the phone's zone. An image without a time counts as taken now. */
function getCaptureTime({ DateTimeOriginal = '', OffsetTimeOriginal = '' }) {
  const captureTime = moment(DateTimeOriginal + OffsetTimeOriginal, EXIF_TIME_PATTERN);
  return (captureTime.isValid() ? captureTime : moment()).toISOString();
}
