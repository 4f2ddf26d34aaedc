export const punchMutationTypes = {
  /**
   * payload: `{ taskId, description, trade, residentDamage }`. `taskId` is the task that the user was
   * looking at, or null. The mutation's id is the item's id.
   */
  addPunchItem: {
    buildRequest: ({ id, turnId, occurredAt, payload }) => ({
      method: 'POST',
      url: '/punch-items',
      data: {
        id,
        turn_id: turnId,
        task_id: payload.taskId,
        description: payload.description,
        trade: payload.trade,
        resident_damage: payload.residentDamage,
        occurred_at: occurredAt,
      },
      expectedStatus: 201,
    }),
  },

  /** payload: `{ itemId, description, changes }`. `description` names the item, and `changes` is a PunchItemUpdate. */
  updatePunchItem: {
    buildRequest: ({ occurredAt, payload }) => ({
      method: 'PATCH',
      url: `/punch-items/${payload.itemId}`,
      data: { ...payload.changes, occurred_at: occurredAt },
      expectedStatus: 204,
    }),
  },

  /** payload: `{ taskId }`. */
  failInspection: {
    buildRequest: ({ occurredAt, payload }) => ({
      method: 'POST',
      url: `/tasks/${payload.taskId}/failure`,
      data: { occurred_at: occurredAt },
      expectedStatus: 204,
    }),
  },
};
