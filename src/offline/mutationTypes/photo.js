import { ApiError } from '../../services/httpClient';

const UPLOAD_TIMEOUT_MS = 180_000;
const BAD_REQUEST = 400;

/**
 * @typedef {object} LocalPhoto A photo in the phone's storage.
 * @property {string} id
 * @property {string} fileName Its name in the `photoFiles` service.
 * @property {number} width
 * @property {number} height
 * @property {string} takenAt In ISO 8601.
 */

/**
 * Returns the input for enqueueMutations that uploads `photo`. The mutation's id is the photo's id.
 *
 * @param {LocalPhoto} photo
 * @param {{ turnId: string, unitNumber: string, ownerType: 'task' | 'walk' | 'punch', ownerId: string,
 *   phase?: 'before' | 'after' }} owner
 */
export function createPhotoMutation({ id, fileName, width, height, takenAt }, owner) {
  const { turnId, unitNumber, ownerType, ownerId, phase } = owner;
  const payload = { ownerType, ownerId, phase, fileName, width, height, takenAt };
  return { id, type: 'uploadPhoto', turnId, unitNumber, payload };
}

export const photoMutationTypes = {
  uploadPhoto: {
    async buildRequest({ id, payload }, { photoFiles }) {
      const file = await photoFiles.getUploadPart(payload.fileName);
      if (!file) {
        throw new ApiError(BAD_REQUEST, { code: 'photo_missing' });
      }
      const data = new FormData();
      data.append('id', id);
      data.append('owner_type', payload.ownerType);
      data.append('owner_id', payload.ownerId);
      data.append('taken_at', payload.takenAt);
      if (payload.phase) {
        data.append('phase', payload.phase);
      }
      data.append('file', file);
      return { method: 'POST', url: '/photos', data, timeout: UPLOAD_TIMEOUT_MS, expectedStatus: 201 };
    },

    /** The mutation that creates a walk or a punch item has that owner's id. */
    isBlocked: ({ payload }, mutations) =>
      mutations.some(({ id, state }) => id === payload.ownerId && (state === 'pending' || state === 'failed')),

    deleteFiles: ({ payload }, { photoFiles }) => photoFiles.deletePhoto(payload.fileName),
  },
};
