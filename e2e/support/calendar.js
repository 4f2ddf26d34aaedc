function formatDate(date, options) {
  return new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC', ...options });
}

/** Chooses the YYYY-MM-DD `date` in the open calendar, after paging to its month if it is not shown. */
async function chooseDate(page, date, tap = (locator) => locator.click()) {
  const shownMonth = await page
    .getByRole('dialog')
    .getByRole('heading', { name: /^[A-Z][a-z]+ 20\d\d$/ })
    .textContent();
  const direction = Date.parse(date) < Date.parse(`1 ${shownMonth} UTC`) ? 'Previous month' : 'Next month';
  const name = formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
  const day = page.getByRole('dialog').getByRole('button', { name, exact: true });

  while (!(await day.isVisible())) {
    await tap(page.getByRole('button', { name: direction }));
  }
  await tap(day);
}

module.exports = { chooseDate };
