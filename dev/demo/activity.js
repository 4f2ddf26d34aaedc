const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { uploadPhoto } = require('../../e2e/support/photos');

const readPhoto = (name) => fs.readFileSync(path.join(__dirname, 'photos', `${name}.jpg`));

/** Records today's events through the API, so that they also reach the inboxes. */
async function recordActivity({ priya, dana, luis, paint, carpet }) {
  const { items } = await dana.send('GET', '/turns');
  const getTurn = (unitNumber) =>
    dana.send('GET', `/turns/${items.find((turn) => turn.unit_number === unitNumber).id}`);
  const findTaskId = (turn, trade) => turn.tasks.find((task) => task.trade === trade).id;
  const [overdueTurn, walkedTurn, blockedTurn, preLeasedTurn] = await Promise.all(
    ['204', '312', '133', '1108'].map(getTurn),
  );

  await carpet.send('PATCH', `/tasks/${findTaskId(overdueTurn, 'carpet')}`, {
    status: 'declined',
    reason: 'This carpet is on back order for two weeks',
  });
  await luis.send('POST', `/tasks/${findTaskId(blockedTurn, 'maintenance')}/problem`, {
    category: 'waiting_for_part',
    reason: 'the new range',
  });

  const paintNote = { turn_id: preLeasedTurn.id, task_id: findTaskId(preLeasedTurn, 'paint') };
  await uploadPhoto(paint, 'task', paintNote.task_id, { image: readPhoto('room') });
  await dana.send('POST', '/audit', { ...paintNote, body: 'Did the accent wall need a second coat?' });
  await paint.send('POST', '/audit', { ...paintNote, body: 'Yes, primer and two coats. It is dry.' });
  await priya.send('POST', '/audit', {
    turn_id: preLeasedTurn.id,
    body: 'The new resident has a truck booked. Please keep this one first in line.',
  });

  await recordWalk(luis, walkedTurn.id);
}

async function recordWalk(technician, turnId) {
  const [sinkPhotoId, wallPhotoId, faucetPunchItemId] = [randomUUID(), randomUUID(), randomUUID()];
  const listGoodItems = (room, itemNames) => itemNames.map((item) => ({ room, item, condition: 'good' }));

  const walk = await technician.send('POST', '/walks', {
    turn_id: turnId,
    kind: 'move_out',
    items: [
      ...listGoodItems('exterior', ['entry_door', 'locks_keys']),
      ...listGoodItems('kitchen', ['refrigerator', 'range', 'cabinets']),
      {
        room: 'kitchen',
        item: 'sink',
        condition: 'replace',
        note: 'Leaks at the base. Cabinet floor is wet.',
        photo_ids: [sinkPhotoId],
        punch_item: { id: faucetPunchItemId, description: 'Replace kitchen faucet', trade: 'maintenance' },
      },
      ...listGoodItems('bath', ['toilet', 'tub']),
      {
        room: 'bath',
        item: 'caulk',
        condition: 'needs_work',
        punch_item: { description: 'Re-caulk tub', trade: 'maintenance' },
      },
      ...listGoodItems('bedroom', ['smoke_alarm', 'carpet']),
      {
        room: 'bedroom',
        item: 'walls',
        condition: 'needs_work',
        note: 'Holes from a TV mount.',
        resident_damage: true,
        photo_ids: [wallPhotoId],
        punch_item: { description: 'Patch and paint bedroom wall', trade: 'paint' },
      },
    ],
  });

  await uploadPhoto(technician, 'walk', walk.id, { id: sinkPhotoId, image: readPhoto('sink-leak') });
  await uploadPhoto(technician, 'walk', walk.id, { id: wallPhotoId, image: readPhoto('wall-damage') });
  await uploadPhoto(technician, 'punch', faucetPunchItemId, { phase: 'after', image: readPhoto('sink') });
  await technician.send('PATCH', `/punch-items/${faucetPunchItemId}`, { done: true });
}

module.exports = { recordActivity };
