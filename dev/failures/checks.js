// Each check throws, or resolves with a sentence that says what it found.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const { Readable } = require('node:stream');

const { listMessages } = require('../scripts/apiUser');
const { LOG_PATH } = require('./deployment');
const { waitUntilConnected } = require('./sockets');
const { waitUntil } = require('./waitUntil');

const CONCURRENT_DOWNLOAD_COUNT = 8;
// A message is sent again when its delivery could not be recorded: once for the kill, and once per
// instance for each of the two PostgreSQL outages and the SMTP outage.
const MAX_REPEATED_MESSAGE_COUNT = 7;

const TURN_RECORDS_QUERY = `
  SELECT
    array(SELECT code FROM audit_entries WHERE turn_id = turns.id ORDER BY sequence_number) AS audit_codes,
    array(SELECT status FROM tasks WHERE turn_id = turns.id ORDER BY position) AS task_statuses,
    array(SELECT done_at IS NOT NULL FROM punch_items WHERE turn_id = turns.id) AS punch_items_done,
    array(SELECT kind FROM walks WHERE turn_id = turns.id) AS walk_kinds,
    array(SELECT owner_type FROM photos WHERE turn_id = turns.id ORDER BY owner_type) AS photo_owners,
    stage
  FROM turns WHERE id = ANY ($1)`;

async function checkWrites({ queryRows, vacantTurns, writer }) {
  const rows = await queryRows(TURN_RECORDS_QUERY, [vacantTurns.map(({ id }) => id)]);
  assert.equal(rows.length, vacantTurns.length);
  for (const row of rows) {
    assert.deepEqual(row, {
      audit_codes: [
        'turn_scheduled',
        'task_accepted',
        'task_started',
        'walk_saved',
        'punch_item_added',
        'punch_item_completed',
        'note_added',
        'task_finished',
      ],
      task_statuses: ['finished', 'assigned'],
      punch_items_done: [true],
      walk_kinds: ['move_out'],
      photo_owners: ['punch', 'task', 'walk'],
      stage: 'inspection',
    });
  }
  return `${writer.counts.acknowledged} writes exist once each, with their audit entries, after ${writer.counts.retried} retries`;
}

/** Every upload is the same image, so every stored copy must be the same complete JPEG. */
async function checkPhotos({ instances, queryRows, manager }) {
  const photos = await queryRows('SELECT id FROM photos');
  for (const [index, variant] of ['file', 'thumbnail'].entries()) {
    const downloadPhoto = ({ id }) => instances[index].sendRequest(`/photos/${id}/${variant}`, { user: manager });
    const expected = await downloadPhoto(photos[0]);
    assert.match(expected.body.toString('hex'), /^ffd8.+ffd9$/);
    await Readable.from(photos).forEach(
      async (photo) =>
        assert.deepEqual(await downloadPhoto(photo), expected, `The ${variant} of photo ${photo.id} differs`),
      { concurrency: CONCURRENT_DOWNLOAD_COUNT },
    );
  }
  return `${photos.length} photos and their thumbnails download intact`;
}

async function checkMoveOuts({ queryRows, technicians }) {
  await waitUntil(
    'every move-out is recorded',
    async () => (await queryRows("SELECT FROM turns WHERE stage = 'notice'")).length === 0,
  );
  const entries = await queryRows("SELECT turn_id FROM audit_entries WHERE code = 'move_out_reached'");
  assert.deepEqual(
    entries.map((entry) => entry.turn_id).sort(),
    technicians.map(({ noticeTurn }) => noticeTurn.id).sort(),
  );
  return `${entries.length} move-outs were recorded once each`;
}

async function checkEmails({ ports, queryRows, technicians }) {
  const pendingQuery = 'SELECT FROM pending_emails UNION ALL SELECT FROM notifications WHERE email_pending';
  await waitUntil('every e-mail is delivered', async () => (await queryRows(pendingQuery)).length === 0);
  let repeatedCount = 0;
  for (const { user, noticeTurn, vacantTurns } of technicians) {
    // The oldest message holds the sign-in code.
    const texts = (await listMessages(ports, user.email)).slice(0, -1).map(({ text }) => text);
    const distinctTexts = [...new Set(texts)];
    repeatedCount += texts.length - distinctTexts.length;
    const expected = [noticeTurn, noticeTurn, ...vacantTurns].map(({ unitNumber }) => unitNumber);
    assert.deepEqual(distinctTexts.join().match(/\d{6}/g)?.sort(), expected);
  }
  assert.ok(repeatedCount <= MAX_REPEATED_MESSAGE_COUNT, `${repeatedCount} messages were delivered twice`);
  return `Every assignment and reminder is in one e-mail, and ${repeatedCount} e-mails were delivered twice`;
}

async function checkSockets({ manager, technicians, sockets }) {
  await waitUntilConnected(sockets);
  const notifiedSockets = new Set();
  for (const { socket, noticeTurn } of sockets) {
    socket.on('task:updated', (event) => event.task_id === noticeTurn.taskId && notifiedSockets.add(socket));
  }
  for (const { noticeTurn } of technicians) {
    await manager.send('PATCH', `/tasks/${noticeTurn.taskId}`, { scope: 'Trash-out' });
  }
  await waitUntil('every socket has received its event', () => notifiedSockets.size === sockets.length);
  return `${sockets.length} sockets are connected and receive events`;
}

function checkLog({ manager, technicians }) {
  const log = fs.readFileSync(LOG_PATH, 'utf8');
  const tokens = [manager, ...technicians.map(({ user }) => user)].flatMap((user) => Object.values(user.tokens));
  assert.ok(!tokens.some((token) => log.includes(token)), `${LOG_PATH} holds a token`);
  assert.ok(!log.includes('panic'), `${LOG_PATH} holds a panic`);
  return 'The log holds no token and no panic';
}

const CHECKS = [checkWrites, checkPhotos, checkMoveOuts, checkEmails, checkSockets, checkLog];

module.exports = { CHECKS };
