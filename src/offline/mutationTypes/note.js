export const noteMutationTypes = {
  /** payload: `{ taskId, body }`. `taskId` is null for a note on the turn. The mutation's id is the note's id. */
  addNote: {
    buildRequest: ({ id, turnId, occurredAt, payload }) => ({
      method: 'POST',
      url: '/audit',
      data: { id, turn_id: turnId, task_id: payload.taskId, body: payload.body, occurred_at: occurredAt },
      expectedStatus: 201,
    }),
  },
};
