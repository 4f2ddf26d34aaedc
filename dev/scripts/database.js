const { Client, escapeIdentifier } = require('pg');

const { DATABASE_URL } = require('./environment');

/** Returns the URL of the database `name` on the DATABASE_URL server. */
function getDatabaseUrl(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs `operation(client)` on a connection to `databaseUrl`. */
async function withConnection(databaseUrl, operation) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const cause = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause}). Start it, or set DATABASE_URL in .env.`,
    );
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing. With `isRecreated`, it drops an existing one first. */
function createDatabase(databaseUrl, { isRecreated = false } = {}) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withConnection(getDatabaseUrl('postgres'), async (client) => {
    if (isRecreated) {
      await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
    }
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
    }
  });
}

module.exports = { getDatabaseUrl, withConnection, createDatabase };
