import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { createPhotoMutation } from '../offline/mutationTypes/photo';
import { enqueueMutations } from '../store/slices/queueSlice';
import { showErrorToast } from '../utils/toast';

/** Returns the queued writes to a turn's punch list. `taskId` is the task that the user is looking at, if any. */
export function usePunchActions({ turnId, unitNumber, taskId = null }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const enqueueForTurn = (inputs) =>
    dispatch(enqueueMutations(inputs.map((input) => ({ ...input, turnId, unitNumber }))));

  const createUploads = (photos, ownerId, phase) =>
    photos.map((photo) => createPhotoMutation(photo, { turnId, unitNumber, ownerType: 'punch', ownerId, phase }));

  const createAddition = ({ description, trade, resident_damage: residentDamage }) => ({
    type: 'addPunchItem',
    payload: { taskId, description: description.trim(), trade, residentDamage },
  });

  function updateItem(item, changes) {
    const payload = { itemId: item.id, description: changes.description ?? item.description, changes };
    return enqueueForTurn([{ type: 'updatePunchItem', payload }]);
  }

  return {
    updateItem,

    addItem: (id, values, photos = []) =>
      enqueueForTurn([{ id, ...createAddition(values) }, ...createUploads(photos, id, 'before')]),

    attachPhotos: (photos, { itemId, phase }) => enqueueForTurn(createUploads(photos, itemId, phase)),

    toggleItem(item) {
      Haptics.selectionAsync();
      return updateItem(item, { done: !item.done }).catch((error) => showErrorToast(t, error));
    },

    /** Adds an item for each of `itemValues` first. */
    failInspection: (id, itemValues) =>
      enqueueForTurn([...itemValues.map(createAddition), { id, type: 'failInspection', payload: { taskId } }]),
  };
}

export function useTaskPunchActions(task) {
  return usePunchActions({ turnId: task.turn_id, unitNumber: task.unit_number, taskId: task.id });
}
