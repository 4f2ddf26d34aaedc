export const DELETE_DRAFT_SQL = 'DELETE FROM drafts WHERE membership_id = ? AND key = ?';

/** Stores unfinished input, per membership, so that it survives a restart. */
export function createDrafts(database) {
  return {
    async readDraft(membershipId, key) {
      const sql = 'SELECT document FROM drafts WHERE membership_id = ? AND key = ?';
      const [draft] = await database.queryDocuments(sql, [membershipId, key]);
      return draft ?? null;
    },

    /** Returns the drafts whose key starts with `keyPrefix`, in the order of their keys. */
    listDrafts: (membershipId, keyPrefix) =>
      database.queryDocuments(
        'SELECT document FROM drafts WHERE membership_id = ? AND instr(key, ?) = 1 ORDER BY key',
        [membershipId, keyPrefix],
      ),

    /** listDrafts across all memberships of `userId`. */
    listUserDrafts: (userId, keyPrefix) =>
      database.queryDocuments('SELECT document FROM drafts WHERE user_id = ? AND instr(key, ?) = 1', [
        userId,
        keyPrefix,
      ]),

    writeDraft: ({ userId, membershipId }, key, draft) =>
      database.executeStatement(
        'INSERT OR REPLACE INTO drafts (user_id, membership_id, key, document) VALUES (?, ?, ?, ?)',
        [userId, membershipId, key, JSON.stringify(draft)],
      ),

    deleteDraft: (membershipId, key) => database.executeStatement(DELETE_DRAFT_SQL, [membershipId, key]),

    deleteUserDrafts: (userId) => database.executeStatement('DELETE FROM drafts WHERE user_id = ?', [userId]),
  };
}
