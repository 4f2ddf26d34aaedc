const FLOOR_PLANS = [
  { name: 'Studio', rentFactor: 0.8 },
  { name: '1 bd / 1 ba', rentFactor: 0.92 },
  { name: '2 bd / 2 ba', rentFactor: 1 },
  { name: '1 bd / 1 ba', rentFactor: 0.94 },
  { name: '3 bd / 2 ba', rentFactor: 1.28 },
];

const WEST_CREW = { maintenance: 'luis', paint: 'paint', cleaning: 'cleaning', carpet: 'carpet', inspection: 'dana' };
const EAST_CREW = { ...WEST_CREW, maintenance: 'tasha', carpet: 'flooring', inspection: 'marcus' };

/**
 * `crew` names each trade's account, in the order of work. `delayRates` is the probability that a
 * trade's task takes extra days.
 */
const DEMO_PROPERTIES = [
  {
    name: 'Maple Court',
    address: '120 Main St',
    entryInstructions: 'Key in office',
    timeZone: 'America/Los_Angeles',
    floorCount: 5,
    unitsPerFloor: 36,
    rentDollars: 1460,
    crew: WEST_CREW,
    delayRates: { paint: 0.1 },
  },
  {
    name: 'Cedar Ridge',
    address: '8 Hill Rd',
    entryInstructions: 'Lockbox by the mail room',
    timeZone: 'America/Los_Angeles',
    floorCount: 12,
    unitsPerFloor: 12,
    rentDollars: 1450,
    crew: WEST_CREW,
    delayRates: {},
  },
  {
    name: 'Harbor View',
    address: '2400 Marina Blvd',
    entryInstructions: 'Sign in at the gatehouse',
    timeZone: 'America/Los_Angeles',
    floorCount: 8,
    unitsPerFloor: 26,
    rentDollars: 1920,
    crew: EAST_CREW,
    delayRates: { maintenance: 0.4, carpet: 0.9 },
  },
  {
    name: 'Juniper Flats',
    address: '615 Juniper Way',
    entryInstructions: 'Ask leasing for a fob',
    timeZone: 'America/Phoenix',
    floorCount: 3,
    unitsPerFloor: 32,
    rentDollars: 1290,
    crew: { ...EAST_CREW, carpet: 'carpet' },
    delayRates: { cleaning: 0.15 },
  },
];

function listUnits({ floorCount, unitsPerFloor, rentDollars }) {
  return Array.from({ length: floorCount * unitsPerFloor }, (_, index) => {
    const doorNumber = (index % unitsPerFloor) + 1;
    const { name, rentFactor } = FLOOR_PLANS[(doorNumber + 3) % FLOOR_PLANS.length];
    return {
      number: String((Math.floor(index / unitsPerFloor) + 1) * 100 + doorNumber),
      floor_plan: name,
      market_rent_cents: Math.round((rentDollars * rentFactor) / 5) * 500,
    };
  });
}

module.exports = { DEMO_PROPERTIES, listUnits };
