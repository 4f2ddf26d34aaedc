import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import WalkHistory from '../../components/walk/WalkHistory';
import { renderScreen } from '../../test/render';
import { createPickedImage } from '../../test/services/camera';
import { createList } from '../../test/testServer';
import { createWalkList } from '../../test/walkFactories';
import MyWorkScreen from '../work/MyWorkScreen';
import WalkDetailScreen from './WalkDetailScreen';
import WalkScreen from './WalkScreen';

const UNIT = { turnId: 'turn-1', unitNumber: '204', floorPlan: '1 bd / 1 ba', propertyId: 'property-1' };

function renderWalk(responses) {
  return renderScreen(WalkScreen, {
    role: 'tech',
    params: UNIT,
    responses: {
      'GET /turns/turn-1/walks': createWalkList(),
      'POST /walks': { id: 'walk-1' },
      'POST /photos': { id: 'photo-1' },
      ...responses,
    },
  });
}

async function renderOfflineWalk() {
  const rendered = await renderWalk();
  act(() => rendered.services.network.setConnected(false));
  return rendered;
}

/** Ends the app and starts it again on the same phone. */
function restartApp(services, component = WalkScreen, params = UNIT) {
  screen.unmount();
  return renderScreen(component, { role: 'tech', params, services });
}

const HistoryScreen = () => <WalkHistory turnId="turn-1" />;

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

async function recordDefect() {
  await pressControl('radio', 'Mailbox: Replace');
  fireEvent.changeText(screen.getByLabelText('Note: Mailbox'), 'Door is bent.');
  await pressButtons('Add photo: Mailbox', 'Take photo');
  await screen.findByLabelText('Photo 1');
}

async function saveWalk(navigation) {
  await pressButtons('Walk options', 'Review and save', 'Save walk');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
}

async function findSavedWalk(server) {
  await waitFor(() => expect(server.listRequests('POST /walks')).toHaveLength(1));
  return server.listRequests('POST /walks')[0].data;
}

it('saves a defect with its note, photo and punch item', async () => {
  const { server, navigation } = await renderWalk();
  await recordDefect();
  await pressControl('checkbox', 'Resident damage');

  await saveWalk(navigation);

  expect((await findSavedWalk(server)).items).toEqual([
    {
      room: 'exterior',
      item: 'mailbox',
      condition: 'replace',
      note: 'Door is bent.',
      resident_damage: true,
      photo_ids: [expect.any(String)],
      punch_item: {
        id: expect.any(String),
        description: 'Exterior · Mailbox: replace. Door is bent.',
        trade: 'maintenance',
      },
    },
  ]);
});

it('rates only the unchecked items with "Rest is good", and leaves out one that does not apply', async () => {
  const { server, navigation } = await renderWalk();
  await pressControl('radio', 'Mailbox: Needs work');
  await pressControl('checkbox', 'Patio or balcony: Not applicable');

  await pressButtons('Rest is good');

  await saveWalk(navigation);
  expect((await findSavedWalk(server)).items.map(({ item, condition }) => [item, condition])).toEqual([
    ['entry_door', 'good'],
    ['locks_keys', 'good'],
    ['entry_light', 'good'],
    ['mailbox', 'needs_work'],
  ]);
});

it('saves one walk when Save is tapped twice', async () => {
  const { services, navigation } = await renderOfflineWalk();
  await pressButtons('Rest is good', 'Walk options', 'Review and save');
  const saveButton = screen.getByRole('button', { name: 'Save walk' });

  act(() => [saveButton, saveButton].forEach((button) => fireEvent.press(button)));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  await restartApp(services, HistoryScreen);
  expect(await screen.findAllByText('Move-out walk')).toHaveLength(1);
  expect(screen.queryByText('Resume walk')).toBeNull();
});

it('does not save a walk without a rated item', async () => {
  await renderWalk();

  await pressButtons('Walk options', 'Review and save');

  expect(screen.getByRole('button', { name: 'Save walk' })).toBeDisabled();
});

it('restores the draft and puts a pending photo on its item after the process ends in the camera', async () => {
  const { services } = await renderWalk();
  services.camera.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressButtons('Rest is good');
  await pressControl('radio', 'Refrigerator: Needs work');
  await pressControl('radio', 'Dishwasher: Replace');
  await pressButtons('Add photo: Dishwasher', 'Take photo');
  await waitFor(() => expect(services.camera.takePhoto).toHaveBeenCalled());
  services.camera.getPendingImages.mockResolvedValueOnce([createPickedImage()]);

  await restartApp(services);

  await screen.findByLabelText('Photo 1');
  const labels = screen
    .getAllByLabelText(/^(Note: |Photo 1$)/)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  expect(labels).toEqual(['Note: Refrigerator', 'Note: Dishwasher', 'Photo 1']);
  expect(screen.getByText('7 of 42 items')).toBeOnTheScreen();
});

it('keeps the input and its field when a refetch brings other rooms', async () => {
  const { server, services } = await renderOfflineWalk();
  await pressControl('radio', 'Mailbox: Replace');
  const noteField = screen.getByLabelText('Note: Mailbox');
  fireEvent.changeText(noteField, 'Door is');
  const respond = jest.fn(() => createWalkList({ rooms: ['garage'] }));
  server.responses['GET /turns/turn-1/walks'] = respond;

  act(() => services.network.setConnected(true));

  await waitFor(() => expect(respond).toHaveBeenCalled());
  expect(noteField).toBeOnTheScreen();
  expect(noteField).toHaveDisplayValue('Door is');
});

it("starts with the server's rooms and kind", async () => {
  await renderWalk({ 'GET /turns/turn-1/walks': createWalkList({ rooms: ['garage'], suggested_kind: 'final' }) });

  expect(await screen.findByText('Garage door and remotes')).toBeOnTheScreen();
  expect(screen.getByText('Final walk · 204')).toBeOnTheScreen();
});

it('remembers the rooms of a queued walk for the next unit of that floor plan', async () => {
  const { services, navigation } = await renderOfflineWalk();
  await pressButtons('Walk options', 'Remove Exterior', 'Walk options', 'Add a room', 'Laundry');
  await pressControl('radio', 'Dryer vent: Good');
  await saveWalk(navigation);

  await restartApp(services, WalkScreen, { ...UNIT, turnId: 'turn-2' });

  expect(await screen.findByRole('tab', { name: /^Laundry/ })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /^Exterior/ })).toBeNull();
});

it('deletes the photo files of a removed room', async () => {
  const { services } = await renderWalk();
  await recordDefect();

  await pressButtons('Walk options', 'Remove Exterior', 'Remove Exterior');

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
});

it('deletes a discarded draft with its photo files', async () => {
  const { services } = await renderWalk();
  await recordDefect();

  await pressButtons('Walk options', 'Discard walk', 'Discard');

  await waitFor(() => expect(services.photoFiles.fileNames.size).toBe(0));
  await restartApp(services);
  expect(await screen.findByText('0 of 42 items')).toBeOnTheScreen();
});

it('stops offering photos at 20 for an item', async () => {
  const { services } = await renderWalk();
  services.camera.choosePhotos.mockResolvedValue(Array(21).fill(createPickedImage()));
  await pressControl('radio', 'Mailbox: Replace');

  await pressButtons('Add photo: Mailbox', 'Choose from library');

  expect(await screen.findByText('An item can have up to 20 photos.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add photo: Mailbox')).toBeNull();
});

it('offers to resume a draft from the history', async () => {
  const { services } = await renderWalk();
  await pressButtons('Rest is good');
  const { navigationActions } = await restartApp(services, HistoryScreen);

  await pressButtons(/Resume walk/);

  expect(navigationActions).toMatchObject([{ name: 'Walk', params: UNIT }]);
});

it('offers to resume a draft from My work after its task is gone', async () => {
  const { services } = await renderWalk({ 'GET /tasks': createList([]) });
  await pressButtons('Rest is good');

  await restartApp(services, MyWorkScreen);

  expect(await screen.findByText('Unit 204 · 5 of 42 items')).toBeOnTheScreen();
});

it('shows a queued walk with its photo without a network', async () => {
  const { services, navigation } = await renderOfflineWalk();
  await recordDefect();
  await saveWalk(navigation);
  const { navigationActions } = await restartApp(services, HistoryScreen);
  await pressButtons(/Move-out walk/);

  await restartApp(services, WalkDetailScreen, navigationActions[0].params);

  expect(await screen.findByText('Door is bent.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo 1, waiting to upload')).toBeOnTheScreen();
});
