import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n';
import DebouncedSearchField from './DebouncedSearchField';

const i18n = createI18n('en');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createField(value, onChange) {
  return (
    <I18nextProvider i18n={i18n}>
      <DebouncedSearchField label="Search" value={value} onChange={onChange} />
    </I18nextProvider>
  );
}

async function typeText(text, pauseMs) {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
  await act(() => jest.advanceTimersByTimeAsync(pauseMs));
}

it('reports the text once, when typing pauses', async () => {
  const onChange = jest.fn();
  render(createField('', onChange));

  await typeText('2', 200);
  await typeText('20', 200);
  await typeText('204', 250);

  expect(onChange.mock.calls).toEqual([['204']]);
});

it('reports cleared text at once', async () => {
  const onChange = jest.fn();
  render(createField('204', onChange));

  await typeText('', 0);

  expect(onChange.mock.calls).toEqual([['']]);
});

it('is cleared by an empty value', async () => {
  render(createField('20', jest.fn()));
  await typeText('204', 0);

  screen.rerender(createField('', jest.fn()));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});
