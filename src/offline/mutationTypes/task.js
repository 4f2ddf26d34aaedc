export const taskMutationTypes = {
  /**
   * payload: `{ taskId, assigneeId, trade, status, reason, hasUploadedPhoto }`. `hasUploadedPhoto` tells
   * whether the server already had a photo of the task when the user finished it.
   */
  updateTaskStatus: {
    buildRequest: ({ occurredAt, payload }) => ({
      method: 'PATCH',
      url: `/tasks/${payload.taskId}`,
      data: {
        status: payload.status,
        expected_assignee_id: payload.assigneeId,
        reason: payload.reason,
        occurred_at: occurredAt,
      },
      expectedStatus: payload.status === 'declined' ? 204 : 200,
    }),

    isBlocked(mutation, mutations) {
      const states = listRequiredPhotos(mutation, mutations).map(({ state }) => state);
      return !states.includes('sent') && (states.includes('pending') || states.includes('failed'));
    },
  },

  /** payload: `{ taskId, category, reason }`. */
  reportProblem: {
    buildRequest: ({ occurredAt, payload }) => ({
      method: 'POST',
      url: `/tasks/${payload.taskId}/problem`,
      data: { category: payload.category, reason: payload.reason, occurred_at: occurredAt },
      expectedStatus: 204,
    }),
  },
};

/** Returns the failed upload that holds the Finish of the task `taskId`, unless another photo is sent or waiting. */
export function findBlockingPhoto(mutations, taskId) {
  const photos = mutations
    .filter(({ payload }) => payload.taskId === taskId)
    .flatMap((mutation) => listRequiredPhotos(mutation, mutations));
  const hasUsablePhoto = photos.some(({ state }) => state === 'pending' || state === 'sent');
  return hasUsablePhoto ? undefined : photos.find(({ state }) => state === 'failed');
}

/** Returns the uploads of which one has to reach the server before a pending Finish, and none for other mutations. */
function listRequiredPhotos({ type, state, payload }, mutations) {
  if (type !== 'updateTaskStatus' || state !== 'pending' || payload.status !== 'finished' || payload.hasUploadedPhoto) {
    return [];
  }
  return mutations.filter((other) => other.type === 'uploadPhoto' && other.payload.ownerId === payload.taskId);
}
