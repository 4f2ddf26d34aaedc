const { signInUser } = require('../scripts/apiUser');
const { addDays } = require('../scripts/dates');

const VACANT_TURNS_PER_TECHNICIAN = 10;
const FIRST_UNIT_NUMBER = 100_001;

/** Creates a manager and `technicianCount` technicians, each with `vacantTurns` and one `noticeTurn`. */
async function createOrganization(ports, technicianCount) {
  const manager = await signInUser(ports, 'manager@example.com');
  manager.tokens = await manager.send('POST', '/organizations', { name: 'Alder Living', display_name: 'Manager' });
  const property = await manager.send('POST', '/properties', { name: 'Maple Court', time_zone: 'UTC' });
  const unitsPerTechnician = VACANT_TURNS_PER_TECHNICIAN + 1;

  const technicians = [];
  for (let index = 0; index < technicianCount; index += 1) {
    const user = await signInUser(ports, `technician-${index}@example.com`);
    const { code } = await manager.send('POST', '/invites', { role: 'tech' });
    user.tokens = await user.send('POST', '/invites/redeem', { code, display_name: `Technician ${index}` });
    const [noticeTurn, ...vacantTurns] = await Promise.all(
      Array.from({ length: unitsPerTechnician }, (_, offset) =>
        scheduleTurn(manager, property.id, {
          assignee: user,
          unitNumber: String(FIRST_UNIT_NUMBER + index * unitsPerTechnician + offset),
          moveOutDate: addDays(property.today, offset === 0 ? 2 : 0),
        }),
      ),
    );
    technicians.push({ user, noticeTurn, vacantTurns });
  }
  return { manager, technicians, vacantTurns: technicians.flatMap(({ vacantTurns }) => vacantTurns) };
}

async function scheduleTurn(manager, propertyId, { assignee, unitNumber, moveOutDate }) {
  const unit = await manager.send('POST', `/properties/${propertyId}/units`, {
    number: unitNumber,
    market_rent_cents: 146000,
  });
  const turn = await manager.send('POST', '/turns', {
    unit_id: unit.id,
    move_out_date: moveOutDate,
    deadline: addDays(moveOutDate, 7),
    tasks: [{ trade: 'maintenance', assignee_id: assignee.id, due_date: moveOutDate }],
  });
  return { id: turn.id, taskId: turn.tasks[0].id, unitNumber, assignee };
}

async function refreshTokens({ manager, technicians }) {
  for (const user of [manager, ...technicians.map((technician) => technician.user)]) {
    user.tokens = await user.send('POST', '/auth/refresh', { refresh_token: user.tokens.refresh_token });
  }
}

module.exports = { createOrganization, refreshTokens };
