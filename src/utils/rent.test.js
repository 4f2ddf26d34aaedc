import { formatRentInput, parseRent } from './rent';

it.each([
  ['1460', 146000],
  [' $1,460 ', 146000],
  ['1495.5', 149550],
  ['1495,05', 149505],
  ['0', 0],
])('parses %p', (text, expectedCents) => {
  expect(parseRent(text)).toBe(expectedCents);
});

it.each(['', '-5', '1.460', '1e3', '1000000'])('refuses %p', (text) => {
  expect(parseRent(text)).toBeNull();
});

it('formats cents only when the amount has them', () => {
  expect([formatRentInput(146000), formatRentInput(149550)]).toEqual(['1460', '1495.50']);
});
