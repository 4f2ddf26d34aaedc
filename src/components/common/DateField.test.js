import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import DateField from './DateField';

async function openCalendar(props) {
  const onChange = jest.fn();
  const { user } = await renderScreen(() => (
    <DateField label="Due" today="2027-01-12" onChange={onChange} {...props} />
  ));
  await user.press(screen.getByRole('button', { name: /^Due:/ }));
  return { user, onChange };
}

const getButton = (name) => screen.getByRole('button', { name });

it('reports the tapped date and closes', async () => {
  const { user, onChange } = await openCalendar();

  await user.press(getButton('Friday, January 29'));

  expect(onChange).toHaveBeenCalledWith('2027-01-29');
  expect(screen.queryByText('January 2027')).not.toBeOnTheScreen();
});

it('opens on the month of its value and marks it', async () => {
  await openCalendar({ value: '2027-03-01' });

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
  expect(getButton('Monday, March 1')).toBeSelected();
});

it.each([
  [{ minDate: '2026-11-02' }, 'January 2027'],
  [{ minDate: '2027-04-05' }, 'April 2027'],
  [{ maxDate: '2026-11-30' }, 'November 2026'],
])('opens without a value and with %j on %s', async (range, expectedMonth) => {
  await openCalendar(range);

  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

it('pages to the next month', async () => {
  const { user } = await openCalendar();

  await user.press(getButton('Next month'));

  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

it('accepts only dates within its range', async () => {
  const { user, onChange } = await openCalendar({ minDate: '2027-01-12', maxDate: '2027-01-12' });

  await user.press(getButton('Monday, January 11'));
  await user.press(getButton('Wednesday, January 13'));
  await user.press(getButton('Tuesday, January 12'));

  expect(onChange.mock.calls).toEqual([['2027-01-12']]);
});

it('clears an optional date', async () => {
  const { user, onChange } = await openCalendar({ value: '2027-01-20', isClearable: true });

  await user.press(getButton('Clear date'));

  expect(onChange).toHaveBeenCalledWith(null);
});
