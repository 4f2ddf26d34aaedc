import { screen, waitFor } from '@testing-library/react-native';

import AppProviders from '../AppProviders';
import Button from '../components/common/Button';
import { createTestPhone, renderAndRestore } from '../test/render';
import { createPickedImage } from '../test/services/camera';
import { usePhotoCapture } from './usePhotoCapture';

const CONTEXT = { room: 'kitchen', item: 'sink' };
const LIMIT = 2;

function CaptureButton({ captureKey, onCapture }) {
  const capture = usePhotoCapture(captureKey, (photos, context) => onCapture({ captureKey, photos, context }));
  return (
    <>
      <Button label={captureKey} onPress={() => capture.addPhotos(CONTEXT, LIMIT)} />
      {capture.sheet}
    </>
  );
}

/** Renders two callers, and opens the source sheet of the second. */
async function openSourceSheet() {
  const { services } = await createTestPhone();
  const captures = [];
  const app = (
    <AppProviders services={services}>
      {['task', 'walk'].map((key) => (
        <CaptureButton key={key} captureKey={key} onCapture={(capture) => captures.push(capture)} />
      ))}
    </AppProviders>
  );
  const user = await renderAndRestore(app);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await pressButton('walk');

  async function waitForCapture() {
    await waitFor(() => expect(captures).toHaveLength(1));
    return captures[0];
  }

  return { ...services, app, pressButton, waitForCapture };
}

it('delivers a stored photo with its context', async () => {
  const { photoFiles, pressButton, waitForCapture } = await openSourceSheet();

  await pressButton('Take photo');

  const { photos, context } = await waitForCapture();
  expect(context).toEqual(CONTEXT);
  expect(photos).toMatchObject([{ width: 2048, height: 1536, takenAt: '2027-01-12T18:00:00.000Z' }]);
  expect([...photoFiles.fileNames]).toEqual([photos[0].fileName]);
});

it('says how many photos were over the limit', async () => {
  const { camera, pressButton, waitForCapture } = await openSourceSheet();
  camera.choosePhotos.mockResolvedValue(['a', 'b', 'c'].map(createPickedImage));

  await pressButton('Choose from library');

  expect((await waitForCapture()).photos).toHaveLength(2);
  expect(await screen.findByText('1 photo was over the limit and was not added.')).toBeOnTheScreen();
});

it('keeps the other photos when one cannot be stored', async () => {
  const { camera, photoFiles, pressButton, waitForCapture } = await openSourceSheet();
  camera.choosePhotos.mockResolvedValue(['a', 'b'].map(createPickedImage));
  jest.spyOn(photoFiles, 'savePhoto').mockRejectedValueOnce(new Error('unreadable image'));

  await pressButton('Choose from library');

  expect((await waitForCapture()).photos).toHaveLength(1);
  expect(await screen.findByText(/^A photo could not be saved/)).toBeOnTheScreen();
});

it('offers the library when the camera permission is denied', async () => {
  const { camera, pressButton, waitForCapture } = await openSourceSheet();
  camera.requestPermission.mockResolvedValue(false);

  await pressButton('Take photo');
  await screen.findByText(/can't use the camera/);
  await pressButton('Choose from library');

  expect((await waitForCapture()).context).toEqual(CONTEXT);
  expect(camera.takePhoto).not.toHaveBeenCalled();
});

it('links to the settings when the camera permission is denied', async () => {
  const { camera, pressButton } = await openSourceSheet();
  camera.requestPermission.mockResolvedValue(false);

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(camera.openSettings).toHaveBeenCalledTimes(1);
});

it('gives a pending result to the same caller and context after the process was ended', async () => {
  const { app, camera, pressButton, waitForCapture } = await openSourceSheet();
  camera.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButton('Take photo');
  await waitFor(() => expect(camera.takePhoto).toHaveBeenCalled());

  screen.unmount();
  camera.getPendingImages.mockResolvedValueOnce([createPickedImage()]);
  await renderAndRestore(app);

  expect(await waitForCapture()).toMatchObject({ captureKey: 'walk', context: CONTEXT, photos: [{ width: 2048 }] });
});
