import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectMutations } from '../store/slices/queueSlice';

const UPLOAD_STATES = { pending: 'pending', sent: 'uploaded', failed: 'failed', rejected: 'failed' };

/**
 * Returns the photos of a task, walk or punch item for PhotoStrip: `serverPhotos`, then the queued ones.
 * Each has an `upload_state` of pending, uploaded or failed. Photos that the server rejected are left out.
 *
 * @param {number} [requestedAt] The `requestedAt` of the query that returned `serverPhotos`.
 */
export function useOwnerPhotos(ownerId, serverPhotos, requestedAt = 0) {
  const uploads = useSelector(
    (state) =>
      selectMutations(state).filter(({ type, payload }) => type === 'uploadPhoto' && payload.ownerId === ownerId),
    shallowEqual,
  );

  return useMemo(() => {
    const storedPhotos = serverPhotos ?? [];
    const storedIds = new Set(storedPhotos.map(({ id }) => id));
    const isShown = ({ state, sentAt }) => (state === 'sent' ? sentAt >= requestedAt : state !== 'rejected');
    const queuedPhotos = uploads.filter((upload) => isShown(upload) && !storedIds.has(upload.id)).map(convertUpload);
    return [...storedPhotos, ...queuedPhotos];
  }, [uploads, serverPhotos, requestedAt]);
}

/** Returns the photo of an uploadPhoto mutation. A sent photo's file is deleted, so it has no `fileName`. */
export function convertUpload({ id, state, error, payload }) {
  return {
    ...payload,
    id,
    fileName: state === 'sent' ? null : payload.fileName,
    upload_state: UPLOAD_STATES[state],
    error: state === 'failed' ? error : null,
  };
}
