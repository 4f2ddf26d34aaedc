import { retryMutation, selectUserMutations } from './slices/queueSlice';

/**
 * Sends the failed upload `photoId` again with another local photo. It keeps its id, which a walk may name,
 * and its position in the queue, on which a Finish may depend.
 */
export const replaceFailedPhoto =
  (photoId, { fileName, width, height, takenAt }) =>
  async (dispatch, getState, { services }) => {
    const { payload } = selectUserMutations(getState()).find(({ id }) => id === photoId);
    await dispatch(retryMutation(photoId, { ...payload, fileName, width, height, takenAt }));
    await services.photoFiles.deletePhoto(payload.fileName);
  };
