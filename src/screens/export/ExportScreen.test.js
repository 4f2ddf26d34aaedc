import { screen, waitFor } from '@testing-library/react-native';

import { createDownloadError } from '../../services/download';
import { TODAY } from '../../test/factories';
import { renderScreen } from '../../test/render';
import { createErrorResponse } from '../../test/testServer';
import ExportScreen from './ExportScreen';

const OPTIONS = {
  kinds: ['turns', 'tasks', 'units'],
  properties: [{ id: 'property-1', name: 'Maple Court' }],
  today: TODAY,
};

const renderExport = (options = OPTIONS, role = 'sm') =>
  renderScreen(ExportScreen, { role, responses: { 'GET /exports': options } });

async function exportWithChoices(...choiceNames) {
  const { user, services } = await renderExport();
  for (const name of choiceNames) {
    await user.press(await screen.findByRole('radio', { name }));
  }
  await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(services.sharing.shareDownload).toHaveBeenCalled());
  return services.sharing.shareDownload.mock.lastCall[0];
}

it('exports every turn by default', async () => {
  expect(await exportWithChoices()).toEqual({
    url: 'https://api.example.com/exports/turns?language=en',
    headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
    fileName: 'Turns-2027-01-12.csv',
    mimeType: 'text/csv',
  });
});

it("counts the last 30 days back from the server's today", async () => {
  const { url } = await exportWithChoices(/^Tasks/, 'Last 30 days');

  expect(url).toBe('https://api.example.com/exports/tasks?from=2026-12-14&to=2027-01-12&language=en');
});

it('exports units without a date range', async () => {
  const { url } = await exportWithChoices('Last 30 days', /^Units/);

  expect(url).toBe('https://api.example.com/exports/units?language=en');
});

it('tells a worker that the export holds their own work', async () => {
  await renderExport({ ...OPTIONS, kinds: ['tasks'] }, 'vendor');

  expect(await screen.findByText('Your jobs and their dates')).toBeOnTheScreen();
});

it('offers a retry after a failed download', async () => {
  const { user, services } = await renderExport();
  services.sharing.shareDownload.mockRejectedValue(createDownloadError());

  await user.press(await screen.findByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('shows an error when the options do not load', async () => {
  await renderExport(createErrorResponse(500, 'internal'));

  expect(await screen.findByText('This did not load')).toBeOnTheScreen();
});
