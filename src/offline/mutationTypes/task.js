export const taskMutationTypes = {
  /**
   * payload: `{ taskId, trade, status, reason, hasUploadedPhoto }`. `hasUploadedPhoto` tells whether the
   * server already had a photo of the task when the user finished it.
   */
  updateTaskStatus: {
    buildRequest: ({ occurredAt, payload }) => ({
      method: 'PATCH',
      url: `/tasks/${payload.taskId}`,
      data: { status: payload.status, reason: payload.reason, occurred_at: occurredAt },
      expectedStatus: payload.status === 'declined' ? 204 : 200,
    }),

    isBlocked: ({ payload }, mutations) =>
      requiresQueuedPhoto(payload) && !hasPhotoInStates(payload.taskId, ['sent'], mutations),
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

/** Returns whether `mutation` is a Finish that cannot be sent until the user adds another photo. */
export function isMissingPhoto({ type, state, payload }, mutations) {
  return (
    type === 'updateTaskStatus' &&
    state === 'pending' &&
    requiresQueuedPhoto(payload) &&
    !hasPhotoInStates(payload.taskId, ['pending', 'sent'], mutations)
  );
}

export function filterTaskPhotoMutations(mutations, taskId) {
  return mutations.filter(({ type, payload }) => type === 'uploadPhoto' && payload.ownerId === taskId);
}

function requiresQueuedPhoto({ status, hasUploadedPhoto }) {
  return status === 'finished' && !hasUploadedPhoto;
}

function hasPhotoInStates(taskId, states, mutations) {
  return filterTaskPhotoMutations(mutations, taskId).some(({ state }) => states.includes(state));
}
