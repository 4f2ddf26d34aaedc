const SECTION_STATES = ['failed', 'rejected', 'pending'];

/**
 * Turns the unsent mutations into list rows: for each state a header `{ id: state, sectionMutations }`, then its
 * `{ id, mutations }` rows. Photos of the same owner share a row.
 */
export function buildMutationRows(mutations) {
  return SECTION_STATES.flatMap((state) => {
    const sectionMutations = mutations.filter((mutation) => mutation.state === state);
    const rowsById = new Map();
    for (const mutation of sectionMutations) {
      const id = mutation.type === 'uploadPhoto' ? `${state}/${mutation.payload.ownerId}` : mutation.id;
      const row = rowsById.get(id) ?? { id, mutations: [] };
      row.mutations.push(mutation);
      rowsById.set(id, row);
    }
    return rowsById.size === 0 ? [] : [{ id: state, sectionMutations }, ...rowsById.values()];
  });
}
