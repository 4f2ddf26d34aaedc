import { buildFileName } from './fileNames';

it('keeps only unaccented letters and digits', () => {
  expect(buildFileName(['Preparación', undefined, '../A/#204 100%'], 'pdf')).toBe('Preparacion-A-204-100.pdf');
});

it('shortens a long name', () => {
  expect(buildFileName(['a'.repeat(300)], 'csv')).toHaveLength(124);
});
