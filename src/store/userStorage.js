import { MUTATION_TYPES } from '../offline/mutationTypes';
import { listPhotos, WALK_DRAFT_KEY_PREFIX } from '../utils/walkDraft';

/** Deletes what signing out keeps for the return of `userId`: unsent mutations, drafts and their photos. */
export const deleteUserStorage =
  (userId) =>
  async (_dispatch, _getState, { drafts, mutationTable, services }) => {
    const mutations = await mutationTable.listMutations(userId);
    const walkDrafts = await drafts.listUserDrafts(userId, WALK_DRAFT_KEY_PREFIX);

    await mutationTable.deleteUserMutations(userId);
    await drafts.deleteUserDrafts(userId);
    await Promise.all([
      ...mutations.map((mutation) => MUTATION_TYPES[mutation.type].deleteFiles?.(mutation, services)),
      ...walkDrafts.flatMap(listPhotos).map(({ fileName }) => services.photoFiles.deletePhoto(fileName)),
    ]);
  };
