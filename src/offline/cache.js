import { createSerialExecutor } from '../utils/serialExecutor';

export const CACHE_RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
const LARGE_ENTRY_LENGTH = 1_000_000;
const LARGE_ENTRY_WRITE_INTERVAL_MS = 30_000;

/** Stores the latest response of each query, per membership. Every entry can be fetched again. */
export function createCache(database) {
  // The database gets one cache operation at a time, so that a user's change never waits for a backlog of them.
  const runSerially = createSerialExecutor();
  const queryDocuments = (sql, params) => runSerially(() => database.queryDocuments(sql, params));
  const executeStatement = (sql, params) => runSerially(() => database.executeStatement(sql, params));
  const largeEntrySaveTimes = new Map();

  function deleteEntries(condition, params) {
    largeEntrySaveTimes.clear();
    return executeStatement(`DELETE FROM cache_entries WHERE ${condition}`, params);
  }

  return {
    async readEntry(membershipId, key) {
      const sql = 'SELECT document FROM cache_entries WHERE membership_id = ? AND key = ?';
      const [data] = await queryDocuments(sql, [membershipId, key]);
      return data;
    },

    /** Skips a large entry that was just written: a board of 2,000 turns can be refetched every few seconds. */
    async writeEntry(membershipId, key, data) {
      const entryId = `${membershipId}/${key}`;
      const savedAt = largeEntrySaveTimes.get(entryId);
      if (savedAt && Math.abs(Date.now() - savedAt) < LARGE_ENTRY_WRITE_INTERVAL_MS) {
        return;
      }
      const document = JSON.stringify(data);
      if (document.length >= LARGE_ENTRY_LENGTH) {
        largeEntrySaveTimes.set(entryId, Date.now());
      }
      await executeStatement(
        'INSERT OR REPLACE INTO cache_entries (membership_id, key, saved_at, document) VALUES (?, ?, ?, ?)',
        [membershipId, key, Date.now(), document],
      );
    },

    deleteEntry: (membershipId, key) => deleteEntries('membership_id = ? AND key = ?', [membershipId, key]),

    deleteEntriesUntil: (timestamp) => deleteEntries('saved_at <= ?', [timestamp]),
  };
}
