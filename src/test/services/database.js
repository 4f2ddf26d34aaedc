import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** Returns an `openDatabase` service on sql.js. Every call opens the same in-memory file, as after a restart. */
export function createTestDatabase() {
  const connectionPromise = initSqlJs().then((sqlJs) => adaptConnection(new sqlJs.Database()));
  return () => connectionPromise;
}

function adaptConnection(database) {
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    closeAsync: async () => database.close(),

    async getAllAsync(sql, params) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },

    async withTransactionAsync(operation) {
      database.run('BEGIN');
      try {
        await operation();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
