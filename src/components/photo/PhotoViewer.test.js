import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderScreen } from '../../test/render';
import BeforeAfterPhotos from './BeforeAfterPhotos';

const createPhoto = (overrides) => ({
  width: 2048,
  height: 1536,
  taken_at: '2027-01-12T18:00:00Z',
  upload_state: 'uploaded',
  ...overrides,
});

const PHOTOS = [
  createPhoto({ id: 'photo-1', author_name: 'Luis Vega' }),
  createPhoto({ id: 'photo-2', author_name: '', phase: 'before' }),
  createPhoto({ id: 'photo-3', author_name: 'Metro Floors', phase: 'after' }),
];

async function openViewer(phaseLabel) {
  const { user } = await renderScreen(() => <BeforeAfterPhotos photos={PHOTOS} timeZone="America/Los_Angeles" />);
  await user.press(within(screen.getByLabelText(phaseLabel)).getByRole('button', { name: 'Photo 1, uploaded' }));
  return user;
}

function fireGesture(testId, start, end) {
  const events = [
    { ...start, state: State.ACTIVE },
    { ...end, state: State.ACTIVE },
    { ...end, state: State.END },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

it("shows a photo's author and its time at the property", async () => {
  await openViewer('After');

  expect(screen.getByText('Metro Floors')).toBeOnTheScreen();
  expect(screen.getByText('Jan 12, 10:00 AM')).toBeOnTheScreen();
});

it('moves to the next photo with its button', async () => {
  const user = await openViewer('Before');

  await user.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(screen.getByText('Former user')).toBeOnTheScreen();
});

it('moves to the next photo on a swipe', async () => {
  await openViewer('Before');

  await fireGesture('drag', { translationX: 0 }, { translationX: -400 });

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

it('stays on a zoomed photo when it is dragged', async () => {
  await openViewer('Before');
  await fireGesture('pinch', { scale: 1 }, { scale: 2 });

  await fireGesture('drag', { translationX: 0 }, { translationX: -400 });

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
