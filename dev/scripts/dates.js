const DAY_MS = 86_400_000;

/** Adds `dayCount` days to a YYYY-MM-DD date. */
function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Adds `dayCount` days from Monday to Friday. */
function addWeekdays(date, dayCount) {
  let result = date;
  for (let remainingCount = dayCount; remainingCount > 0;) {
    result = addDays(result, 1);
    if (![0, 6].includes(new Date(result).getUTCDay())) {
      remainingCount -= 1;
    }
  }
  return result;
}

module.exports = { addDays, addWeekdays };
