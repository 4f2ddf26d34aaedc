import { screen, waitFor } from '@testing-library/react-native';

import MenuSheet from '../components/common/MenuSheet';
import { createDownloadError } from '../services/download';
import { renderScreen } from '../test/render';
import { createList } from '../test/testServer';
import { useTurnExportActions } from './useTurnExportActions';

const TURN = { id: 'turn-1', unit_number: '204', property_name: 'Maple Court' };
const TIMESTAMP = '2027-01-12T02:00:00Z';
const MARKUP = '<b>bold</b>';

const createPhoto = (id, authorName = 'Luis Vega') => ({ id, author_name: authorName, taken_at: TIMESTAMP });
const createPunchItem = (overrides) => ({ description: 'Patch wall', trade: 'paint', photos: [], ...overrides });
const createWalk = (item) => ({
  kind: 'move_out',
  walked_by_name: 'Luis Vega',
  walked_at: TIMESTAMP,
  items: [{ room: 'kitchen', item: 'sink', condition: 'replace', note: '', photos: [], ...item }],
});

function TurnMenu() {
  return <MenuSheet title="Unit 204" actions={useTurnExportActions(TURN)} onClose={jest.fn()} />;
}

function renderMenu({ walks = [], ...overrides } = {}) {
  const report = {
    ...TURN,
    organization_name: 'Alder Living',
    time_zone: 'America/Los_Angeles',
    today: '2027-01-12',
    move_out_date: '2027-01-04',
    photo_count: 0,
    tasks: [],
    punch_items: [],
    ...overrides,
  };
  return renderScreen(TurnMenu, {
    responses: { 'GET /turns/turn-1/report': report, 'GET /turns/turn-1/walks': createList(walks) },
  });
}

async function shareReport(overrides) {
  const { user, services } = await renderMenu(overrides);
  await user.press(screen.getByText('Share turn report'));
  await waitFor(() => expect(services.printing.sharePdf).toHaveBeenCalled());
  const [html, fileName] = services.printing.sharePdf.mock.lastCall;
  return { html, fileName, services, text: html.replace(/(<[^>]+>|\s)+/g, ' ') };
}

it('names the report after its unit and property', async () => {
  expect((await shareReport()).fileName).toBe('Turn-report-204-Maple-Court.pdf');
});

it('lists resident damage with the walk that recorded it', async () => {
  const { text } = await shareReport({ walks: [createWalk({ note: 'Cracked', resident_damage: true })] });

  expect(text).toContain('Finding Recorded Kitchen · Sink and faucet Cracked Move-out walk · Jan 11, 2027');
});

it('does not count other findings as resident damage', async () => {
  const { text } = await shareReport({ walks: [createWalk()], punch_items: [createPunchItem()] });

  expect(text).toContain('No resident damage was recorded.');
});

it("dates before and after photos in the property's time zone", async () => {
  const photos = [{ ...createPhoto('photo-1', 'Metro Floors'), phase: 'after' }, createPhoto('photo-2')];

  const { text } = await shareReport({ punch_items: [createPunchItem({ photos })] });

  expect(text).toContain('Before Jan 11, 2027, 6:00 PM · Luis Vega After Jan 11, 2027, 6:00 PM · Metro Floors');
});

it("escapes users' text", async () => {
  const { html } = await shareReport({
    organization_name: MARKUP,
    property_name: MARKUP,
    address: MARKUP,
    tasks: [
      { trade: 'paint', status: 'started', scope: MARKUP, assignee_id: 'user-2', assignee_name: MARKUP, photos: [] },
    ],
    punch_items: [
      createPunchItem({ description: MARKUP, resident_damage: true, photos: [createPhoto('photo-1', MARKUP)] }),
    ],
    walks: [createWalk({ room: MARKUP, item: MARKUP, note: MARKUP, resident_damage: true })],
  });

  expect(html).not.toContain(MARKUP);
  expect(html).toContain('&lt;b&gt;bold&lt;/b&gt;');
});

it('embeds 300 photos, those of resident damage first, and counts the rest', async () => {
  const photos = Array.from({ length: 301 }, (_, index) => createPhoto(`photo-${index}`));

  const { text, services } = await shareReport({
    punch_items: [createPunchItem({ photos })],
    walks: [createWalk({ resident_damage: true, photos: [createPhoto('damage')] })],
  });

  expect(services.photoFiles.downloadDataUri.mock.calls[0][0]).toBe('https://api.example.com/photos/damage/thumbnail');
  expect(text).toContain('2 more photos are on file for this turn.');
});

it('shares no report when one of its photos does not download', async () => {
  const { user, services } = await renderMenu({ punch_items: [createPunchItem({ photos: [createPhoto('photo-1')] })] });
  services.photoFiles.downloadDataUri.mockRejectedValue(createDownloadError());

  await user.press(screen.getByText('Share turn report'));

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
  expect(services.printing.sharePdf).not.toHaveBeenCalled();
});

it('shares no archive of a turn without photos', async () => {
  const { user, services } = await renderMenu();

  await user.press(screen.getByText('Share all photos'));

  expect(await screen.findByText('This turn has no photos yet.')).toBeOnTheScreen();
  expect(services.sharing.shareDownload).not.toHaveBeenCalled();
});
