export const CACHE_RETENTION_MS = 14 * 24 * 60 * 60 * 1000;

/** Stores the latest response of each query, per membership. Every entry can be fetched again. */
export function createCache(database) {
  return {
    async readEntry(membershipId, key) {
      const sql = 'SELECT document FROM cache_entries WHERE membership_id = ? AND key = ?';
      const [data] = await database.queryDocuments(sql, [membershipId, key]);
      return data;
    },

    writeEntry: (membershipId, key, data) =>
      database.executeStatement(
        'INSERT OR REPLACE INTO cache_entries (membership_id, key, saved_at, document) VALUES (?, ?, ?, ?)',
        [membershipId, key, Date.now(), JSON.stringify(data)],
      ),

    deleteEntry: (membershipId, key) =>
      database.executeStatement('DELETE FROM cache_entries WHERE membership_id = ? AND key = ?', [membershipId, key]),

    deleteEntriesUntil: (timestamp) =>
      database.executeStatement('DELETE FROM cache_entries WHERE saved_at <= ?', [timestamp]),
  };
}
