import { createSerialExecutor } from '../utils/serialExecutor';
import { MIGRATIONS } from './migrations';

/**
 * The only access to SQLite. It opens and migrates the file on first use, and runs one operation at a
 * time, because expo-sqlite's transactions do not isolate concurrent queries.
 */
export function createDatabase(openDatabase, migrations = MIGRATIONS) {
  const runSerially = createSerialExecutor();
  let openConnection = null;

  const runOperation = (operation) =>
    runSerially(async () => {
      openConnection ??= await applyMigrations(await openDatabase(), migrations);
      return operation(openConnection);
    });

  return {
    executeStatement: (sql, params = []) => runOperation((connection) => connection.runAsync(sql, params)),

    /** Returns the parsed `document` column of each row. */
    async queryDocuments(sql, params) {
      const rows = await runOperation((connection) => connection.getAllAsync(sql, params));
      return rows.map((row) => JSON.parse(row.document));
    },

    /** Executes all of `statements`, each an `[sql, params]` pair, or none. */
    executeTransaction: (statements) =>
      runOperation((connection) =>
        connection.withTransactionAsync(async () => {
          for (const [sql, params] of statements) {
            await connection.runAsync(sql, params);
          }
        }),
      ),
  };
}

async function applyMigrations(connection, migrations) {
  const [{ user_version: appliedCount }] = await connection.getAllAsync('PRAGMA user_version', []);
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
  return connection;
}
