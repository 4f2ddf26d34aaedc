const path = require('node:path');

const { addDays, createEmail } = require('./support/api');
const { test, expect, signUp } = require('./support/fixtures');

const SAMPLE_DIRECTORY = path.resolve('server/internal/importer/testdata');

async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}

function buildRentRoll() {
  const formatDate = (dayOffset) => new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('en-US');
  const lines = [
    'Harbor View Apartments',
    'RENT ROLL DETAIL',
    'Bldg/Unit,Floorplan,Unit/Lease Status,Name,Move-In,Move-Out,Market Rent',
    `0101,A1,Occupied,"Ruiz, Ana",${formatDate(-300)},,"1,400.00"`,
    `0102,A1,Occupied-NTVL,"Lee, Sam",${formatDate(-350)},${formatDate(10)},"1,425.00"`,
    `0102,A1,Applicant,"Park, Jo",${formatDate(25)},,`,
    `0103,B1,Vacant,VACANT,,${formatDate(-3)},"1,780.00"`,
    'TOTAL,,,,,,"4,605.00"',
  ];
  return { name: 'rent-roll.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

test('a new e-mail address gets from a rent roll to a board of turns', async ({ openApp }) => {
  const page = await openApp(null);
  await signUp(page, createEmail());

  await page.getByRole('button', { name: /Add units/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Import a report/ })
    .click();
  await chooseFile(page, buildRentRoll());
  await expect(page.getByText('Matches the totals printed in the file.')).toBeVisible();
  await page.getByRole('button', { name: 'Import 3 units and 2 turns' }).click();
  await page.getByRole('button', { name: 'Open the board' }).click();

  await page.getByRole('tab', { name: /Vacant/ }).click();
  await expect(page.getByText('Unit 0103')).toBeInViewport();
  await page.getByRole('tab', { name: /Notice/ }).click();
  await expect(page.getByText('Unit 0102')).toBeInViewport();
});

test('a manager chooses another rent column of a workbook', async ({ org, openApp }) => {
  const page = await openApp(org.sm, '/import');
  await chooseFile(page, path.join(SAMPLE_DIRECTORY, 'rent-roll-charges.xlsx'));
  await expect(page.getByText('$4,980 market rent a month')).toBeVisible();

  await page.getByRole('button', { name: /Columns used/ }).click();
  await page.getByLabel('Market rent', { exact: true }).selectOption({ label: 'Amount' });
  await page.getByRole('button', { name: 'Use these columns' }).click();

  await expect(page.getByText('$3,375 market rent a month')).toBeVisible();
});

test('pasted rows replace an edited move-out only once it is ticked', async ({ org, openApp }) => {
  const turn = await org.createTurn({ moveOutDate: addDays(org.today, 5) });
  const moveOutDate = addDays(org.today, 9);
  const page = await openApp(org.sm, '/import');
  await page.getByRole('button', { name: 'Paste rows' }).click();
  await page.getByLabel('Rows from a spreadsheet').fill(`Unit\tMove-out\n204\t${moveOutDate}`);
  await page.getByRole('button', { name: 'Preview rows' }).click();
  await expect(page.getByRole('button', { name: 'No changes to import' })).toBeDisabled();

  await page.getByRole('checkbox', { name: /Unit 204/ }).click();
  await page.getByRole('button', { name: 'Import 1 turn' }).click();

  await page.getByRole('heading', { name: 'Import finished' }).waitFor();
  expect((await org.sm.send('GET', `/turns/${turn.id}`)).move_out_date).toBe(moveOutDate);
});
