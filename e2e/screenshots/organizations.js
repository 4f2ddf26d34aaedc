// Each function resolves with the `users` that a scene can sign in as, and the records that its path can name.
const { randomUUID } = require('node:crypto');

const { seedDemo } = require('../../dev/demo/seed');
const { createOrganization, createUser } = require('../support/api');
const { PREVIEW_DATABASE_URL, PREVIEW_PORTS } = require('../support/settings');

/** `turns` is keyed by unit number, and `properties` by name. */
async function createDemoOrganization() {
  const { users, properties } = await seedDemo({
    ports: PREVIEW_PORTS,
    databaseUrl: PREVIEW_DATABASE_URL,
    emailPrefix: `${randomUUID().slice(0, 8)}.`,
  });
  await users.priya.send('POST', '/invites', { role: 'vendor', trades: ['paint'], property_ids: [] });
  const { items } = await users.dana.send('GET', '/turns');
  const turns = await Promise.all(items.map(({ id }) => users.dana.send('GET', `/turns/${id}`)));
  const turnsByUnitNumber = Object.fromEntries(turns.map((turn) => [turn.unit_number, turn]));
  const walks = await users.dana.send('GET', `/turns/${turnsByUnitNumber[312].id}/walks`);
  return {
    users,
    properties: Object.fromEntries(properties.map((property) => [property.name, property])),
    turns: turnsByUnitNumber,
    walk: walks.items[0],
  };
}

async function createUserWithoutOrganization() {
  return { users: { pm: await createUser() } };
}

async function createEmptyOrganization() {
  const pm = await createUser();
  pm.tokens = await pm.send('POST', '/organizations', { name: 'Alder Living', display_name: 'Priya Mehta' });
  return { users: { pm } };
}

/** It has one member of each role, and one property without units. */
async function createStaffedOrganization() {
  const { pm, sm, tech, vendor, property } = await createOrganization();
  return { users: { pm, sm, tech, vendor }, properties: { [property.name]: property } };
}

/** Its one turn has a reported problem and a declined task. */
async function createBlockedOrganization() {
  const { sm, tech, vendor, createTurn } = await createOrganization();
  const [maintenance, carpet] = (await createTurn()).tasks;
  await tech.send('POST', `/tasks/${maintenance.id}/problem`, {
    category: 'no_access',
    reason: 'The key does not fit',
  });
  await vendor.send('PATCH', `/tasks/${carpet.id}`, { status: 'declined' });
  return { users: { sm } };
}

async function createLapsedOrganization() {
  const organization = await createStaffedOrganization();
  await organization.users.pm.send('POST', '/billing/sync', { receipt: 'fake:lapsed' });
  return organization;
}

module.exports = {
  createBlockedOrganization,
  createDemoOrganization,
  createEmptyOrganization,
  createLapsedOrganization,
  createStaffedOrganization,
  createUserWithoutOrganization,
};
