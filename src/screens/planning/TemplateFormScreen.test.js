import { screen, waitFor } from '@testing-library/react-native';

import { createTemplate, findRequestBody, pressButtons } from '../../test/planning';
import { renderScreen } from '../../test/render';
import { createErrorResponse, createList, createResponse } from '../../test/testServer';
import TemplateFormScreen from './TemplateFormScreen';

const UPDATE_ROUTE = 'PUT /templates/template-1';

function renderForm(responses, params = { templateId: 'template-1' }) {
  return renderScreen(TemplateFormScreen, {
    params,
    responses: { 'GET /templates': createList([createTemplate()]), [UPDATE_ROUTE]: createTemplate(), ...responses },
  });
}

it('creates a template with an added task', async () => {
  const { user, server } = await renderForm({ 'POST /templates': createTemplate() }, {});
  await user.paste(screen.getByLabelText('Name'), 'Eviction');

  await pressButtons(user, 'Add task', 'One day earlier');
  await user.paste(screen.getByLabelText('Scope'), 'Trash-out');
  await pressButtons(user, 'Done', 'Save template');

  const { name, tasks } = await findRequestBody(server, 'POST /templates');
  expect(name).toBe('Eviction');
  expect(tasks[0]).toEqual({ trade: 'maintenance', scope: 'Trash-out', working_day_offset: 0 });
});

it('keeps the inspection last when work moves past it', async () => {
  const { user, server } = await renderForm();

  await pressButtons(user, /Paint/, 'One day later', 'One day later', 'Done', 'Save template');

  expect((await findRequestBody(server, UPDATE_ROUTE)).tasks.slice(1)).toMatchObject([
    { trade: 'paint', working_day_offset: 4 },
    { trade: 'inspection', working_day_offset: 4 },
  ]);
});

it('removes a task', async () => {
  const { user, server } = await renderForm();

  await pressButtons(user, /Paint/, 'Remove task', 'Save template');

  expect((await findRequestBody(server, UPDATE_ROUTE)).tasks).toMatchObject([
    { trade: 'maintenance' },
    { trade: 'inspection' },
  ]);
});

it('shows a taken name under its field', async () => {
  const { user } = await renderForm({
    [UPDATE_ROUTE]: createErrorResponse(400, 'template_name_taken', { field: 'name' }),
  });
  await user.paste(await screen.findByLabelText('Name'), 'Light turn');

  await pressButtons(user, 'Save template');

  expect(await screen.findByRole('alert')).toHaveTextContent('Another template has this name.');
});

it('closes without asking after an edited template is deleted', async () => {
  const { user, navigation } = await renderForm({ 'DELETE /templates/template-1': createResponse(204) });
  await user.paste(await screen.findByLabelText('Name'), 'Renamed');

  await pressButtons(user, 'Delete template', 'Delete');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

it('says so when the template no longer exists', async () => {
  await renderForm({}, { templateId: 'template-9' });

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
