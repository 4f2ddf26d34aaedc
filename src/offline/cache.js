import { createSerialExecutor } from '../utils/serialExecutor';

export const CACHE_RETENTION_MS = 14 * 24 * 60 * 60 * 1000;

/** Stores the latest response of each query, per membership. Every entry can be fetched again. */
export function createCache(database) {
  // The database gets one cache operation at a time, so that a user's change never waits for a backlog of them.
  const runSerially = createSerialExecutor();
  const queryDocuments = (sql, params) => runSerially(() => database.queryDocuments(sql, params));
  const executeStatement = (sql, params) => runSerially(() => database.executeStatement(sql, params));

  return {
    async readEntry(membershipId, key) {
      const sql = 'SELECT document FROM cache_entries WHERE membership_id = ? AND key = ?';
      const [data] = await queryDocuments(sql, [membershipId, key]);
      return data;
    },

    writeEntry: (membershipId, key, data) =>
      executeStatement(
        'INSERT OR REPLACE INTO cache_entries (membership_id, key, saved_at, document) VALUES (?, ?, ?, ?)',
        [membershipId, key, Date.now(), JSON.stringify(data)],
      ),

    deleteEntry: (membershipId, key) =>
      executeStatement('DELETE FROM cache_entries WHERE membership_id = ? AND key = ?', [membershipId, key]),

    deleteEntriesUntil: (timestamp) => executeStatement('DELETE FROM cache_entries WHERE saved_at <= ?', [timestamp]),
  };
}
