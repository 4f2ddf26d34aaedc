import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import SyncPill from '../../components/sync/SyncPill';
import { MUTATION_TYPES } from '../../offline/mutationTypes';
import { enqueueMutations } from '../../store/slices/queueSlice';
import { createPhotoInput, INPUTS_BY_TYPE } from '../../test/mutationInputs';
import { renderScreen } from '../../test/render';
import { createTestPhotoFiles } from '../../test/services/photoFiles';
import { createErrorResponse } from '../../test/testServer';
import SyncScreen from './SyncScreen';

const EXPECTED_TEXTS = {
  addNote: /Note.*Faucet ordered/,
  updateTaskStatus: /Maintenance job declined.*Out sick/,
  uploadPhoto: /Job photo/,
  reportProblem: /Problem report: No access.*No key/,
  addPunchItem: /Punch item added.*Re-caulk tub/,
  updatePunchItem: /Punch item done.*Re-caulk tub/,
  failInspection: /Failed inspection/,
  saveWalk: /Move-out walk.*Patio · Railing · Replace · Rusted/,
};

/** The test server answers a request without a listed response with a 404, which rejects the mutation. */
function renderWithQueue(inputs, responses) {
  function QueueingScreen() {
    const dispatch = useDispatch();
    useEffect(() => {
      dispatch(enqueueMutations(inputs));
    }, [dispatch]);
    return (
      <>
        <SyncPill />
        <SyncScreen />
      </>
    );
  }
  const photoFiles = createTestPhotoFiles();
  photoFiles.fileNames.add('photo-1.jpg').add('photo-2.jpg');
  return renderScreen(QueueingScreen, { role: 'tech', responses, services: { photoFiles } });
}

it.each(Object.keys(MUTATION_TYPES))("describes a rejected %s in the user's words", async (type) => {
  await renderWithQueue([INPUTS_BY_TYPE[type]]);

  await screen.findByText('Not applied · 1');

  expect(screen.root).toHaveTextContent(EXPECTED_TEXTS[type]);
});

it('keeps the files of rejected photos until they are dismissed', async () => {
  const { user, services } = await renderWithQueue([createPhotoInput('photo-1'), createPhotoInput('photo-2')]);
  await screen.findByText('Not applied · 2');
  expect(services.photoFiles.fileNames.size).toBe(2);

  await user.press(screen.getByRole('button', { name: 'Dismiss' }));
  await user.press(screen.getByRole('button', { name: 'Dismiss 2 changes' }));

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
});

it('offers Retake for a photo over 10 MB', async () => {
  await renderWithQueue([INPUTS_BY_TYPE.uploadPhoto], { 'POST /photos': createErrorResponse(413, 'too_large') });

  expect(await screen.findByText('Photo 1 was not uploaded. This file is over 10 MB.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

it.each([
  ['Retry', createErrorResponse(400, 'invalid_value'), '1 change needs your attention'],
  ['Try sending now', createErrorResponse(402, 'plan_lapsed'), '1 change is waiting to be sent'],
])('sends a change on "%s"', async (name, firstResponse, pillText) => {
  const { user, server } = await renderWithQueue([INPUTS_BY_TYPE.addNote], { 'POST /audit': firstResponse });
  await screen.findByText(pillText);
  server.responses['POST /audit'] = { id: 'note-1' };

  await user.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('shows the pill when a change is stuck while online', async () => {
  const { user, navigationActions } = await renderWithQueue([INPUTS_BY_TYPE.addNote], {
    'POST /audit': createErrorResponse(500, 'internal'),
  });

  await user.press(await screen.findByRole('button', { name: '1 change is waiting to be sent' }));

  expect(navigationActions).toMatchObject([{ name: 'Sync' }]);
});
