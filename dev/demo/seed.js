const { randomUUID } = require('node:crypto');

const { signInUser } = require('../scripts/apiUser');
const { withConnection } = require('../scripts/database');
const { DEMO_ACCOUNTS } = require('./accounts');
const { recordActivity } = require('./activity');
const { DEMO_PROPERTIES, listUnits } = require('./properties');
const { listTurnPlans } = require('./turnPlans');
const { buildTurnRows } = require('./turnRows');

const [OWNER_ACCOUNT, ...INVITED_ACCOUNTS] = DEMO_ACCOUNTS;

async function isDemoSeeded(databaseUrl) {
  const { rowCount } = await withConnection(databaseUrl, (client) =>
    client.query('SELECT FROM users WHERE email = $1', [OWNER_ACCOUNT.email]),
  );
  return rowCount > 0;
}

/**
 * Creates the demo organization on the local server, and resolves with its properties and its users, keyed
 * by the part of their address before the @. `emailPrefix` makes a separate copy.
 */
async function seedDemo({ ports, databaseUrl, emailPrefix = '' }) {
  const users = {};
  const getUser = (account) => users[account.email.split('@')[0]];
  for (const { email } of DEMO_ACCOUNTS) {
    users[email.split('@')[0]] = await signInUser(ports, emailPrefix + email);
  }

  const owner = getUser(OWNER_ACCOUNT);
  owner.tokens = await owner.send('POST', '/organizations', {
    name: 'Alder Living',
    display_name: OWNER_ACCOUNT.displayName,
  });
  const orgId = (await owner.send('GET', '/me')).organization.id;
  const properties = await Promise.all(
    DEMO_PROPERTIES.map((property, index) => createProperty(owner, property, index)),
  );

  for (const [index, account] of INVITED_ACCOUNTS.entries()) {
    const propertyIds = properties.filter(({ name }) => account.propertyNames?.includes(name)).map(({ id }) => id);
    const { code } = await owner.send('POST', '/invites', {
      role: account.role,
      trades: account.trades,
      property_ids: propertyIds,
    });
    const user = getUser(account);
    user.tokens = await user.send('POST', '/invites/redeem', {
      code,
      display_name: account.displayName,
      company: account.company,
    });
    await user.send('PATCH', '/me', { phone: `(503) 555-011${index}` });
  }

  for (const { id, crew } of properties) {
    const entries = Object.entries(crew).map(([trade, accountName]) => [trade, users[accountName].id]);
    await owner.send('PUT', `/properties/${id}/default-assignees`, { assignee_ids: Object.fromEntries(entries) });
  }

  await withConnection(databaseUrl, async (client) => {
    for (const property of properties) {
      await insertHistory(client, { orgId, property, users });
    }
  });
  await recordActivity(users);
  return { orgId, users, properties };
}

async function createProperty(owner, property, index) {
  const { id, today } = await owner.send('POST', '/properties', {
    name: property.name,
    time_zone: property.timeZone,
    address: property.address,
    entry_instructions: property.entryInstructions,
    contact_phone: `(503) 555-014${index}`,
  });
  return { ...property, id, today, units: listUnits(property).map((unit) => ({ ...unit, id: randomUUID() })) };
}

async function insertHistory(client, context) {
  const { orgId, property } = context;
  await insertRows(
    client,
    'units',
    property.units.map((unit) => ({ ...unit, org_id: orgId, property_id: property.id })),
  );
  const turnRows = listTurnPlans(property).map((plan) => buildTurnRows(plan, context));
  for (const table of Object.keys(turnRows[0])) {
    await insertRows(
      client,
      table,
      turnRows.flatMap((rowsByTable) => rowsByTable[table]),
    );
  }
}

function insertRows(client, table, rows) {
  const columns = Object.keys(rows[0]).join(', ');
  return client.query(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

module.exports = { isDemoSeeded, seedDemo };
