export const walkMutationTypes = {
  /**
   * payload: `{ propertyId, floorPlan, kind, rooms, items }`. `items` are NewWalkItems. The mutation's id
   * is the walk's id.
   */
  saveWalk: {
    buildRequest: ({ id, turnId, occurredAt, payload: { kind, rooms, items } }) => ({
      method: 'POST',
      url: '/walks',
      data: { id, turn_id: turnId, kind, rooms, items, occurred_at: occurredAt },
      expectedStatus: 201,
    }),
  },
};
