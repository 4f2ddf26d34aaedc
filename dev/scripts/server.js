const { randomBytes } = require('node:crypto');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { OUTPUT_DIRECTORY, REDIS_URL } = require('./environment');
const { runProcess, startProcess } = require('./processes');

const READINESS_POLL_MS = 100;

/** Builds server/cmd/<name> and returns the binary's path. */
async function buildCommand(name) {
  const binaryPath = path.join(OUTPUT_DIRECTORY, 'bin', process.platform === 'win32' ? `${name}.exe` : name);
  await runProcess('go', ['-C', 'server', 'build', '-o', binaryPath, `./cmd/${name}`]);
  return binaryPath;
}

/** Returns the server's variables for a local run. Sessions outlive the random JWT_SECRET through their refresh tokens. */
function createServerEnvironment({ databaseUrl, ports, host }) {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    HTTP_ADDR: `${host}:${ports.api}`,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PHOTO_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'photos', new URL(databaseUrl).pathname),
    MAIL_FROM: 'Turnstead <no-reply@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(ports.smtp),
    SMTP_TLS: 'none',
    CORS_ORIGINS: `http://*:${ports.app}`,
  };
}

/** Starts a server binary, which migrates first, and resolves with its process once it is ready. */
async function startServer(binaryPath, args, env) {
  const child = startProcess(binaryPath, args, { env, stdio: ['ignore', 'inherit', 'inherit'] });
  const readinessUrl = `http://127.0.0.1:${env.HTTP_ADDR.split(':').pop()}/readyz`;
  while (child.exitCode === null) {
    await sleep(READINESS_POLL_MS);
    const [result] = await Promise.allSettled([fetch(readinessUrl)]);
    if (result.value?.ok) {
      return child;
    }
  }
  throw new Error(`${binaryPath} exited with code ${child.exitCode} before it was ready`);
}

module.exports = { buildCommand, createServerEnvironment, startServer };
