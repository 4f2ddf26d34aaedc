import { createPhotoMutation } from '../offline/mutationTypes/photo';
import { enqueueMutations } from './slices/queueSlice';

export const enqueueTaskPhotos = (task, photos) => enqueueMutations(createPhotoMutations(task, photos));

/** Queues `photos` and then `status`, all or none. */
export function enqueueTaskStatus(task, status, { reason, photos = [], hasUploadedPhoto } = {}) {
  const payload = {
    taskId: task.id,
    assigneeId: task.assignee_id ?? undefined,
    trade: task.trade,
    status,
    reason,
    hasUploadedPhoto,
  };
  return enqueueMutations([
    ...createPhotoMutations(task, photos),
    { type: 'updateTaskStatus', turnId: task.turn_id, unitNumber: task.unit_number, payload },
  ]);
}

function createPhotoMutations(task, photos) {
  const owner = { turnId: task.turn_id, unitNumber: task.unit_number, ownerType: 'task', ownerId: task.id };
  return photos.map((photo) => createPhotoMutation(photo, owner));
}
