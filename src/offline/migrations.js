/**
 * The phone's schema. PRAGMA user_version counts the applied entries. Append an entry for each change,
 * including a change to a stored payload's shape, and never edit a released one: mutations and drafts
 * exist nowhere else.
 */
export const MIGRATIONS = [
  `CREATE TABLE mutations (
     sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     user_id TEXT NOT NULL,
     sent_at INTEGER,
     document TEXT NOT NULL
   );
   CREATE TABLE drafts (
    user_id TEXT NOT NULL,
     membership_id TEXT NOT NULL,
     key TEXT NOT NULL,
     document TEXT NOT NULL,
     PRIMARY KEY (membership_id, key)
   );
   CREATE TABLE cache_entries (
     membership_id TEXT NOT NULL,
     key TEXT NOT NULL,
     saved_at INTEGER NOT NULL,
     document TEXT NOT NULL,
     PRIMARY KEY (membership_id, key)
   );`,
];
