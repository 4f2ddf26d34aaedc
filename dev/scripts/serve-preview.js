// Serves an exported browser preview on loopback, with a server, a mailbox and an empty database of its own.
const http = require('node:http');
const path = require('node:path');

const sirv = require('sirv');

const { PREVIEW_DATABASE_URL, PREVIEW_PORTS: ports } = require('../../e2e/support/settings');
const { createDatabase } = require('./database');
const { ROOT_DIRECTORY } = require('./environment');
const { startMailbox } = require('./mailbox');
const { runExpo, runScript } = require('./processes');
const { buildCommand, createServerEnvironment, startServer } = require('./server');

const host = '127.0.0.1';

runScript(async () => {
  await createDatabase(PREVIEW_DATABASE_URL, { isRecreated: true });
  const [serverPath] = await Promise.all([
    buildCommand('devserver'),
    runExpo(['export', '--no-minify', '--platform', 'web']),
  ]);
  await startMailbox({ ports, host });
  await startServer(serverPath, [], createServerEnvironment({ databaseUrl: PREVIEW_DATABASE_URL, ports, host }));
  http.createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true, dev: true })).listen(ports.app, host);
});
