import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { createCamera } from './camera';

jest.mock('expo-image-picker');

const camera = createCamera();
const createResult = (exif) => ({ canceled: false, assets: [{ uri: 'file:///picked.jpg', exif }] });

async function finishPicker(imagesPromise) {
  await jest.runAllTimersAsync();
  return imagesPromise;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T18:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('reports a denied permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

it('returns no image when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await finishPicker(camera.takePhoto())).toEqual([]);
});

it('returns only after the dismissal animation on iOS', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  const onResult = jest.fn();

  camera.takePhoto().then(onResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(onResult).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

it('limits the selection in the library', async () => {
  await finishPicker(camera.choosePhotos(17));

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 17 }),
  );
});

it.each([
  [
    'a time and an offset',
    { DateTimeOriginal: '2027:01:05 09:30:00', OffsetTimeOriginal: '-08:00' },
    '2027-01-05T17:30:00.000Z',
  ],
  ["a time in the phone's zone", { DateTimeOriginal: '2027:01:05 09:30:00' }, '2027-01-04T20:30:00.000Z'],
  ['no time', null, '2027-01-12T18:00:00.000Z'],
])('dates an image that has %s', async (_description, exif, takenAt) => {
  launchImageLibraryAsync.mockResolvedValue(createResult(exif));

  expect(await finishPicker(camera.choosePhotos(1))).toEqual([{ uri: 'file:///picked.jpg', takenAt }]);
});

it('returns the image of a pending result', async () => {
  getPendingResultAsync.mockResolvedValue(createResult());

  expect(await camera.getPendingImages()).toMatchObject([{ uri: 'file:///picked.jpg' }]);
});

it.each([null, { code: 'ERR_FAILED', message: 'failed' }])(
  'returns no image for the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingImages()).toEqual([]);
  },
);
