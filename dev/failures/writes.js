const { randomUUID } = require('node:crypto');
const { Readable } = require('node:stream');
const { setTimeout: sleep } = require('node:timers/promises');

const { createImage } = require('../../e2e/support/photos');

const CONCURRENT_TURN_COUNT = 16;
const RETRY_DELAY_MS = 200;
const PHOTO = new Blob([createImage(0, { width: 128, height: 96 })]);

function createJsonWrite(method, requestPath, body) {
  const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': randomUUID() };
  return { requestPath, method, headers, body: JSON.stringify(body) };
}

function createPhotoWrite(ownerType, ownerId, id = randomUUID()) {
  const body = new FormData();
  const fields = { id, owner_type: ownerType, owner_id: ownerId, taken_at: new Date().toISOString(), file: PHOTO };
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  return { requestPath: '/photos', method: 'POST', body };
}

/** Returns the ten writes of a technician's work on `turn`, in order. */
function listWrites(turn) {
  const [punchItemId, walkId, walkPhotoId] = [randomUUID(), randomUUID(), randomUUID()];
  const walkItem = { room: 'bath', item: 'tub', condition: 'good', photo_ids: [walkPhotoId] };
  const createStatusWrite = (status) => createJsonWrite('PATCH', `/tasks/${turn.taskId}`, { status });
  return [
    createStatusWrite('accepted'),
    createStatusWrite('started'),
    createJsonWrite('POST', '/walks', { id: walkId, turn_id: turn.id, items: [walkItem] }),
    createPhotoWrite('walk', walkId, walkPhotoId),
    createJsonWrite('POST', '/punch-items', {
      id: punchItemId,
      turn_id: turn.id,
      description: 'Replace faucet',
      trade: 'maintenance',
    }),
    createPhotoWrite('punch', punchItemId),
    createJsonWrite('PATCH', `/punch-items/${punchItemId}`, { done: true }),
    createJsonWrite('POST', '/audit', { turn_id: turn.id, body: 'The faucet is replaced.' }),
    createPhotoWrite('task', turn.taskId),
    createStatusWrite('finished'),
  ];
}

/** Returns a writer that sends each write to both instances at once, and retries each copy until it is acknowledged. */
function createWriter(instances) {
  const counts = { acknowledged: 0, retried: 0 };

  async function sendUntilAcknowledged(user, { requestPath, ...options }, firstInstanceIndex) {
    for (let index = firstInstanceIndex; ; index += 1) {
      const { status, body } = await instances[index % instances.length].sendRequest(requestPath, { user, ...options });
      if (status >= 200 && status < 300) {
        return;
      }
      if (status !== 0 && status !== 503) {
        throw new Error(`${options.method} ${requestPath} returned ${status}: ${body}`);
      }
      counts.retried += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function sendTurnWrites(turn) {
    for (const write of listWrites(turn)) {
      await Promise.all(instances.map((_, index) => sendUntilAcknowledged(turn.assignee, write, index)));
      counts.acknowledged += 1;
    }
  }

  return {
    counts,
    sendWrites: (turns) => Readable.from(turns).forEach(sendTurnWrites, { concurrency: CONCURRENT_TURN_COUNT }),
  };
}

module.exports = { createJsonWrite, createWriter };
