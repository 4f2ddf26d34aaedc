import { DELETE_DRAFT_SQL } from './drafts';

/** Stores the queue's mutations in the order of their creation. */
export function createMutationTable(database) {
  return {
    listMutations: (userId) =>
      database.queryDocuments('SELECT document FROM mutations WHERE user_id = ? ORDER BY sequence_number', [userId]),

    /** Deletes the draft `draftKey`, if given, in the same transaction, so its content is never lost or doubled. */
    insertMutations(mutations, draftKey) {
      const statements = mutations.map((mutation) => [
        'INSERT INTO mutations (id, user_id, document) VALUES (?, ?, ?)',
        [mutation.id, mutation.userId, JSON.stringify(mutation)],
      ]);
      if (draftKey) {
        statements.push([DELETE_DRAFT_SQL, [mutations[0].membershipId, draftKey]]);
      }
      return database.executeTransaction(statements);
    },

    updateMutation: (mutation) =>
      database.executeStatement('UPDATE mutations SET sent_at = ?, document = ? WHERE id = ?', [
        mutation.sentAt,
        JSON.stringify(mutation),
        mutation.id,
      ]),

    deleteMutation: (mutationId) => database.executeStatement('DELETE FROM mutations WHERE id = ?', [mutationId]),

    deleteUserMutations: (userId) => database.executeStatement('DELETE FROM mutations WHERE user_id = ?', [userId]),

    deleteMutationsSentUntil: (timestamp) =>
      database.executeStatement('DELETE FROM mutations WHERE sent_at <= ?', [timestamp]),
  };
}
