import { act, screen, waitFor } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';

import AppProviders from '../../AppProviders';
import { useOwnerPhotos } from '../../hooks/useOwnerPhotos';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { createPhotoMutation } from '../../offline/mutationTypes/photo';
import { enqueueMutations } from '../../store/slices/queueSlice';
import { findButton } from '../../test/queries';
import { createTestPhone, renderAndRestore } from '../../test/render';
import { createPickedImage } from '../../test/services/camera';
import { createErrorResponse } from '../../test/testServer';
import PhotoStrip from './PhotoStrip';

const OWNER = { turnId: 'turn-1', unitNumber: '204', ownerType: 'task', ownerId: 'task-1' };
const UPLOAD_ROUTE = 'POST /photos';
const TOO_LARGE = createErrorResponse(413, 'too_large');

function TaskPhotos() {
  const dispatch = useDispatch();
  const photos = useOwnerPhotos(OWNER.ownerId);
  const capture = usePhotoCapture('task', (localPhotos) =>
    dispatch(enqueueMutations(localPhotos.map((photo) => createPhotoMutation(photo, OWNER)))),
  );
  return <PhotoStrip photos={photos} onAdd={capture.choosePhotos} />;
}

async function startApp() {
  const respond = jest.fn(({ data }) => ({ id: data.get('id'), upload_state: 'uploaded' }));
  const { server, services } = await createTestPhone({ responses: { [UPLOAD_ROUTE]: respond } });
  const app = (
    <AppProviders services={services}>
      <TaskPhotos />
    </AppProviders>
  );
  const user = await renderAndRestore(app);
  const pressButton = async (name) => user.press(await findButton(name));

  return {
    services,
    respond,
    pressButton,
    listUploadedValues: (name) => server.listRequests(UPLOAD_ROUTE).map(({ data }) => data.get(name)),
    setConnected: (isConnected) => act(async () => services.network.setConnected(isConnected)),

    async restartOnline() {
      screen.unmount();
      server.isReachable = true;
      await renderAndRestore(app);
    },
  };
}

it('uploads a photo with its owner and time, and then deletes its file', async () => {
  const { services, pressButton, listUploadedValues } = await startApp();

  await pressButton('Add photo');

  await findButton('Photo 1, uploaded');
  expect(['owner_type', 'owner_id', 'taken_at'].flatMap(listUploadedValues)).toEqual([
    'task',
    'task-1',
    '2027-01-12T18:00:00.000Z',
  ]);
  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
});

it('uploads a photo that was taken offline after a restart', async () => {
  const { pressButton, setConnected, restartOnline } = await startApp();
  await setConnected(false);
  await pressButton('Add photo');
  await findButton('Photo 1, waiting to upload');

  await restartOnline();

  expect(await findButton('Photo 1, uploaded')).toBeOnTheScreen();
});

it('repeats the same id after a lost response', async () => {
  const { respond, pressButton, restartOnline, listUploadedValues } = await startApp();
  respond.mockRejectedValueOnce(new Error('connection lost'));
  await pressButton('Add photo');
  await waitFor(() => expect(respond).toHaveBeenCalled());

  await restartOnline();

  await findButton('Photo 1, uploaded');
  const [firstId, ...laterIds] = listUploadedValues('id');
  expect(laterIds).toEqual([firstId]);
});

it('makes one attempt for a photo that is too large, and uploads the other two', async () => {
  const { services, respond, pressButton } = await startApp();
  services.camera.choosePhotos.mockResolvedValue(['a', 'b', 'c'].map(createPickedImage));
  respond.mockReturnValueOnce(TOO_LARGE);

  await pressButton('Add photo');

  await findButton('Photo 2, uploaded');
  await findButton('Photo 3, uploaded');
  expect(screen.getByText('Photo 1 was not uploaded. This file is over 10 MB.')).toBeOnTheScreen();
  expect(respond).toHaveBeenCalledTimes(3);
});

it('retries a failed upload from its icon', async () => {
  const { respond, pressButton } = await startApp();
  respond.mockReturnValueOnce(TOO_LARGE);
  await pressButton('Add photo');

  await pressButton('Retry upload of photo 1');

  expect(await findButton('Photo 1, uploaded')).toBeOnTheScreen();
});

it('deletes a failed photo after a confirmation', async () => {
  const { services, respond, pressButton } = await startApp();
  respond.mockReturnValueOnce(TOO_LARGE);
  await pressButton('Add photo');

  await pressButton('Remove');
  await pressButton('Remove photo 1');

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
  expect(screen.queryByRole('button', { name: 'Retake' })).toBeNull();
});

describe('when the file of a queued photo is missing', () => {
  async function loseFirstOfTwoFiles() {
    const phone = await startApp();
    const { camera, photoFiles } = phone.services;
    camera.choosePhotos.mockResolvedValue(['a', 'b'].map(createPickedImage));
    await phone.setConnected(false);
    await phone.pressButton('Add photo');
    await findButton('Photo 2, waiting to upload');
    const [missingFileName] = photoFiles.fileNames;
    photoFiles.fileNames.delete(missingFileName);
    await phone.restartOnline();
    await findButton('Photo 2, uploaded');
    return { ...phone, missingFileName };
  }

  it('shows the failure while other photos upload', async () => {
    await loseFirstOfTwoFiles();

    expect(screen.getByText('Photo 1 was not uploaded. The photo is no longer on this phone.')).toBeOnTheScreen();
  });

  it('uploads a retake under the same id, with its own time', async () => {
    const { services, pressButton, listUploadedValues, missingFileName } = await loseFirstOfTwoFiles();
    services.camera.takePhoto.mockResolvedValue([{ uri: 'file:///retake.jpg', takenAt: '2027-01-13T16:00:00.000Z' }]);

    await pressButton('Retake');

    await findButton('Photo 1, uploaded');
    expect(`${listUploadedValues('id').at(-1)}.jpg`).toBe(missingFileName);
    expect(listUploadedValues('taken_at').at(-1)).toBe('2027-01-13T16:00:00.000Z');
  });
});
