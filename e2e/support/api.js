const { randomUUID } = require('node:crypto');

const apiUser = require('../../dev/scripts/apiUser');
const { addDays } = require('../../dev/scripts/dates');
const { PREVIEW_PORTS } = require('./settings');

function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

const listMessages = (email) => apiUser.listMessages(PREVIEW_PORTS, email);
const findSignInCode = (email) => apiUser.findSignInCode(PREVIEW_PORTS, email);
const createUser = (email = createEmail()) => apiUser.signInUser(PREVIEW_PORTS, email);

/** Creates an organization with Maple Court in Los Angeles and one member of each role. `vendor` does carpet. */
async function createOrganization() {
  const pm = await createUser();
  pm.tokens = await pm.send('POST', '/organizations', { name: 'Alder Living', display_name: 'Priya Mehta' });
  const property = await pm.send('POST', '/properties', {
    name: 'Maple Court',
    time_zone: 'America/Los_Angeles',
    address: '120 Main St',
  });
  const { today } = property;

  async function addMember(displayName, role, trades = []) {
    const { code } = await pm.send('POST', '/invites', { role, trades, property_ids: [property.id] });
    const user = await createUser();
    user.tokens = await user.send('POST', '/invites/redeem', { code, display_name: displayName });
    return user;
  }

  const [sm, tech, vendor] = await Promise.all([
    addMember('Dana Ortiz', 'sm'),
    addMember('Luis Vega', 'tech'),
    addMember('Metro Floors', 'vendor', ['carpet']),
  ]);

  function createUnit(number, propertyId = property.id) {
    return pm.send('POST', `/properties/${propertyId}/units`, {
      number,
      floor_plan: '1 bd / 1 ba',
      market_rent_cents: 146000,
    });
  }

  /** Schedules a new unit with a 7-day deadline: maintenance by `tech`, carpet by `vendor`, inspection by `manager`. */
  async function createTurn({ unitNumber = '204', moveOutDate = today, propertyId, manager = sm, ...overrides } = {}) {
    const unit = await createUnit(unitNumber, propertyId);
    return manager.send('POST', '/turns', {
      unit_id: unit.id,
      move_out_date: moveOutDate,
      deadline: addDays(moveOutDate, 7),
      tasks: [
        { trade: 'maintenance', assignee_id: tech.id, due_date: addDays(moveOutDate, 1) },
        { trade: 'carpet', assignee_id: vendor.id, due_date: addDays(moveOutDate, 2) },
      ],
      ...overrides,
    });
  }

  const { id } = (await pm.send('GET', '/me')).organization;
  return { id, pm, sm, tech, vendor, property, today, addMember, createUnit, createTurn };
}

module.exports = { addDays, createEmail, createOrganization, createUser, findSignInCode, listMessages };
