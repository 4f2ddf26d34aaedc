import { createPhotoMutation, photoMutationTypes } from './photo';

const upload = createPhotoMutation({ id: 'photo-1' }, { ownerType: 'walk', ownerId: 'walk-1' });

it.each([
  ['pending', true],
  ['failed', true],
  ['sent', false],
  ['rejected', false],
])('with an owner that is %s, reports a blocked upload as %s', (state, expected) => {
  expect(photoMutationTypes.uploadPhoto.isBlocked(upload, [{ id: 'walk-1', state }, upload])).toBe(expected);
});
