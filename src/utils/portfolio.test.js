import { formatRate, roundParts } from './portfolio';

it('rounds parts so that they add up to their sum', () => {
  expect(roundParts([1 / 3, 1 / 3, 1 / 3])).toEqual([0.3, 0.4, 0.3]);
});

it('shows a dash for a rate without a sample', () => {
  expect(formatRate(0, 0)).toBe('—');
});
