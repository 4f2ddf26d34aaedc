import { createFormatter } from './formatter';

const { formatDollars, formatDate, formatTimestamp } = createFormatter('en');

it.each([
  [147945, '$1,479'],
  [149, '$1'],
  [150, '$2'],
])('rounds %i cents half up to %s', (cents, expected) => {
  expect(formatDollars(cents)).toBe(expected);
});

it("shows a date unshifted by the phone's time zone", () => {
  expect(formatDate('2027-01-12')).toBe('Tue, Jan 12');
});

it("shows a timestamp in the property's time zone", () => {
  expect(formatTimestamp('2027-01-12T02:00:00Z', 'America/Los_Angeles')).toMatch(/^Jan 11, 6:00\sPM$/);
});

it('shows a date in Spanish', () => {
  expect(createFormatter('es').formatDate('2027-01-12')).toBe('mar 12 ene');
});
