import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Parses a YYYY-MM-DD date as UTC, so that the phone's time zone cannot shift it. */
export function parseDate(date) {
  return moment.utc(date, DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDays(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** Returns the Monday on or before `date`. */
export function findMonday(date) {
  return parseDate(date).startOf('isoWeek').format(DATE_FORMAT);
}
