import { createPhotoMutation } from '../offline/mutationTypes/photo';

const TURN = { turnId: 'turn-1', unitNumber: '204' };

export function createNoteInput(body, turnId = TURN.turnId) {
  return { ...TURN, turnId, type: 'addNote', payload: { taskId: 'task-1', body } };
}

export function createStatusInput(status, overrides) {
  return {
    ...TURN,
    type: 'updateTaskStatus',
    payload: { taskId: 'task-1', trade: 'maintenance', status, ...overrides },
  };
}

/** The upload reads the file `${id}.jpg`. */
export function createPhotoInput(id, ownerType = 'task') {
  const photo = { id, fileName: `${id}.jpg`, width: 2048, height: 1536, takenAt: '2027-01-12T18:00:00.000Z' };
  return createPhotoMutation(photo, { ...TURN, ownerType, ownerId: `${ownerType}-1` });
}

const WALK_ITEM = { room: 'Patio', item: 'Railing', condition: 'replace', note: 'Rusted', photo_ids: [] };

/** An input for enqueueMutations of each mutation type. */
export const INPUTS_BY_TYPE = {
  addNote: createNoteInput('Faucet ordered'),
  updateTaskStatus: createStatusInput('declined', { reason: 'Out sick' }),
  uploadPhoto: createPhotoInput('photo-1'),
  reportProblem: {
    ...TURN,
    type: 'reportProblem',
    payload: { taskId: 'task-1', category: 'no_access', reason: 'No key' },
  },
  addPunchItem: { ...TURN, type: 'addPunchItem', payload: { description: 'Re-caulk tub', trade: 'maintenance' } },
  updatePunchItem: {
    ...TURN,
    type: 'updatePunchItem',
    payload: { itemId: 'item-1', description: 'Re-caulk tub', changes: { done: true } },
  },
  failInspection: { ...TURN, type: 'failInspection', payload: { taskId: 'task-1' } },
  saveWalk: {
    ...TURN,
    id: 'walk-1',
    type: 'saveWalk',
    payload: { kind: 'move_out', rooms: ['Patio'], items: [WALK_ITEM] },
  },
};
