// Each fault starts while `pendingWrites` is in progress, and has ended when its function resolves.
const assert = require('node:assert/strict');
const { once } = require('node:events');
const http = require('node:http');

const { waitUntil } = require('./waitUntil');
const { createJsonWrite } = require('./writes');

async function assertStatus(instances, expected, { requestPath, ...options }) {
  for (const actual of await Promise.all(instances.map((instance) => instance.getStatus(requestPath, options)))) {
    assert.equal(actual, expected, `${requestPath} returned ${actual}, expected ${expected}`);
  }
}

async function killInstance({ instances }) {
  await instances[1].stopServing('SIGKILL');
  await assertStatus([instances[0]], 200, { requestPath: '/readyz' });
  await instances[1].startServing();
}

async function checkPostgresOutage({ instances, proxies, manager }) {
  await Promise.all([
    assertStatus(instances, 200, { requestPath: '/healthz' }),
    assertStatus(instances, 503, { requestPath: '/readyz' }),
    assertStatus(instances, 503, { requestPath: '/turns', user: manager }),
  ]);
  proxies.postgres.resumeTraffic();
  await Promise.all(instances.map((instance) => instance.waitUntilReady()));
}

function disconnectPostgres(context) {
  context.proxies.postgres.refuseConnections();
  return checkPostgresOutage(context);
}

function pausePostgres(context) {
  context.proxies.postgres.pauseTraffic();
  return checkPostgresOutage(context);
}

/** Every notice turn reaches its move-out date during the outage. */
async function disconnectRedis({ instances, proxies, queryRows }, pendingWrites) {
  proxies.redis.refuseConnections();
  await queryRows("UPDATE turns SET move_out_date = move_out_date - 2 WHERE stage = 'notice'");
  await pendingWrites;
  await waitUntil('an instance has tried to reach Redis', () => proxies.redis.getRefusedCount() > 0);
  await assertStatus(instances, 200, { requestPath: '/readyz' });
  await assertStatus(instances, 204, createJsonWrite('POST', '/auth/code', { email: 'visitor@example.com' }));
  proxies.redis.resumeTraffic();
}

/** Every technician's reminder is due for delivery during the outage. */
async function disconnectSmtp({ instances, proxies, queryRows, manager, technicians }, pendingWrites) {
  proxies.smtp.refuseConnections();
  for (const { noticeTurn } of technicians) {
    await manager.send('POST', `/tasks/${noticeTurn.taskId}/reminder`);
  }
  // A notification waits one minute for others to join its e-mail.
  await queryRows("UPDATE notifications SET created_at = created_at - interval '1 minute' WHERE email_pending");
  await pendingWrites;
  await waitUntil('a delivery has failed', () => proxies.smtp.getRefusedCount() > 0);
  await assertStatus(instances, 200, { requestPath: '/readyz' });
  await assertStatus(instances, 503, createJsonWrite('POST', '/auth/code', { email: 'visitor@example.com' }));
  proxies.smtp.resumeTraffic();
}

/** A request that the instance has begun to read must succeed, although its body arrives after SIGTERM. */
async function terminateInstance({ instances, manager }) {
  const instance = instances[1];
  const request = http.request(`${instance.url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${manager.tokens.access_token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const pendingExitCode = instance.stopServing('SIGTERM');
  await waitUntil('the instance refuses new connections', async () => (await instance.getStatus('/readyz')) === 0);
  const [response] = await once(request.end(JSON.stringify({ phone: '555-0100' })), 'response');
  response.resume();

  assert.deepEqual({ status: response.statusCode, exitCode: await pendingExitCode }, { status: 200, exitCode: 0 });
  await instance.startServing();
}

const FAULTS = {
  'One instance is killed': killInstance,
  'PostgreSQL drops its connections': disconnectPostgres,
  'PostgreSQL stops answering': pausePostgres,
  'The SMTP server is unreachable': disconnectSmtp,
  // No later fault may write to a notice turn, because any write would record its move-out before the job does.
  'Redis is unreachable': disconnectRedis,
  'One instance shuts down': terminateInstance,
};

module.exports = { FAULTS };
