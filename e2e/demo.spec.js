const { randomUUID } = require('node:crypto');

const { seedDemo } = require('../dev/demo/seed');
const { addDays } = require('./support/api');
const { test, expect } = require('./support/fixtures');
const { API_URL, PREVIEW_DATABASE_URL, PREVIEW_PORTS } = require('./support/settings');

let pm;
let boardTurns;

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  const { users } = await seedDemo({
    ports: PREVIEW_PORTS,
    databaseUrl: PREVIEW_DATABASE_URL,
    emailPrefix: randomUUID(),
  });
  pm = users.priya;
  boardTurns = (await pm.send('GET', '/turns')).items;
});

/** Returns the turns export as objects keyed by column title. No demo value contains a comma. */
async function exportTurns() {
  const response = await fetch(`${API_URL}/exports/turns`, {
    headers: { Authorization: `Bearer ${pm.tokens.access_token}` },
  });
  const [titles, ...rows] = (await response.text())
    .trimEnd()
    .split('\r\n')
    .map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(titles.map((title, index) => [title, cells[index]])));
}

const getLossCents = (row) => Math.round(row['Vacancy loss ($)'] * 100);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const getFigures = (turn) => [turn.stage, turn.vacancy_loss_cents, turn.days_overdue];

test('the demo has a turn in every open stage', () => {
  expect(new Set(boardTurns.map((turn) => turn.stage))).toEqual(
    new Set(['notice', 'vacant', 'in_progress', 'inspection', 'ready']),
  );
});

test('Turn detail agrees with the board', async () => {
  const details = await Promise.all(boardTurns.map((turn) => pm.send('GET', `/turns/${turn.id}`)));

  expect(details).toMatchObject(boardTurns.map(({ tasks, ...figures }) => figures));
});

test('the CSV agrees with the board', async () => {
  const rows = await exportTurns();

  const actual = boardTurns
    .map((turn) => rows.find((row) => row['Turn ID'] === turn.id))
    .map((row) => [row.Stage.toLowerCase().replace(' ', '_'), getLossCents(row), Number(row['Days overdue'])]);

  expect(actual).toEqual(boardTurns.map(getFigures));
});

test('Portfolio agrees with the CSV', async () => {
  const rows = await exportTurns();
  const properties = (await pm.send('GET', '/properties')).items;

  const { items } = await pm.send('GET', '/portfolio');

  for (const { id, name, today } of properties) {
    const propertyRows = rows.filter((row) => row.Property === name);
    const openRows = propertyRows.filter((row) => row.Stage !== 'Leased');
    const averagedRows = propertyRows.filter((row) =>
      row.Ready ? row.Ready >= addDays(today, -89) : row['Move-out'] <= today,
    );
    expect(items.find((item) => item.property_id === id)).toMatchObject({
      active_turn_count: openRows.length,
      overdue_count: openRows.filter((row) => row['Days overdue'] > 0).length,
      open_loss_cents: sumValues(openRows.map(getLossCents)),
      average_days_to_ready: sumValues(averagedRows.map((row) => Number(row['Days to ready']))) / averagedRows.length,
    });
  }
});
