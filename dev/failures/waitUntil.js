const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 180_000;

/** Resolves once `predicate` returns a truthy value. `description` completes "Timed out waiting until". */
async function waitUntil(description, predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

module.exports = { waitUntil };
