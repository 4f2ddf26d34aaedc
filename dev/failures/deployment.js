const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const { listPorts } = require('../ports');
const { createDatabase, getDatabaseUrl, withConnection } = require('../scripts/database');
const { OUTPUT_DIRECTORY, REDIS_URL } = require('../scripts/environment');
const { startMailbox } = require('../scripts/mailbox');
const { startProcess } = require('../scripts/processes');
const { buildCommand, createServerEnvironment } = require('../scripts/server');
const { startProxy, startUrlProxy } = require('./proxy');
const { waitUntil } = require('./waitUntil');

const HOST = '127.0.0.1';
const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'failures.log');
// Longer than the server's own request timeout.
const RESPONSE_TIMEOUT_MS = 45_000;

function createInstance(binaryPath, environment, port, logFile) {
  const url = `http://${HOST}:${port}`;
  let child;

  /** Resolves with the response's status and body. The status is 0 when no complete response arrives. */
  async function sendRequest(requestPath, { user, headers, ...options } = {}) {
    try {
      const response = await fetch(url + requestPath, {
        ...options,
        headers: { ...(user && { Authorization: `Bearer ${user.tokens.access_token}` }), ...headers },
        signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
      });
      return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
    } catch {
      return { status: 0 };
    }
  }
  const getStatus = async (requestPath, options) => (await sendRequest(requestPath, options)).status;
  const waitUntilReady = () => waitUntil(`${url} is ready`, async () => (await getStatus('/readyz')) === 200);

  return {
    url,
    sendRequest,
    getStatus,
    waitUntilReady,
    startServing() {
      const env = { ...environment, HTTP_ADDR: `${HOST}:${port}` };
      child = startProcess(binaryPath, ['serve'], { env, stdio: ['ignore', logFile, logFile] });
      return waitUntilReady();
    },
    /** Resolves with the exit code. */
    async stopServing(signal) {
      child.kill(signal);
      const [exitCode] = await once(child, 'exit');
      return exitCode;
    },
  };
}

/** Starts two instances of the production binary on a new database. They reach every service through a proxy. */
async function startDeployment(firstPort) {
  const ports = listPorts(firstPort);
  const databaseUrl = getDatabaseUrl('turnstead_failures');
  const proxies = {
    postgres: await startUrlProxy(databaseUrl, 5432),
    redis: await startUrlProxy(REDIS_URL, 6379),
    smtp: await startProxy(HOST, ports.smtp),
  };
  const environment = {
    ...createServerEnvironment({ databaseUrl: proxies.postgres.url, ports, host: HOST }),
    REDIS_URL: proxies.redis.url,
    SMTP_PORT: String(proxies.smtp.port),
  };

  await startMailbox({ ports, host: HOST });
  await createDatabase(databaseUrl, { isRecreated: true });
  fs.rmSync(environment.PHOTO_DIRECTORY, { recursive: true, force: true });
  const binaryPath = await buildCommand('turnstead');
  const logFile = fs.openSync(LOG_PATH, 'w');
  const instances = [ports.api, ports.app].map((port) => createInstance(binaryPath, environment, port, logFile));
  await Promise.all(instances.map((instance) => instance.startServing()));

  const queryRows = async (text, values) =>
    (await withConnection(databaseUrl, (client) => client.query(text, values))).rows;
  return { ports, proxies, instances, queryRows };
}

module.exports = { LOG_PATH, startDeployment };
