import { screen } from '@testing-library/react-native';

import { createTemplate, pressButtons } from '../../test/planning';
import { renderScreen } from '../../test/render';
import { createList } from '../../test/testServer';
import TemplatesScreen from './TemplatesScreen';

const renderTemplates = () =>
  renderScreen(TemplatesScreen, { responses: { 'GET /templates': createList([createTemplate()]) } });

it("shows a template's task count and duration", async () => {
  await renderTemplates();

  expect(await screen.findByText('3 tasks · 3 working days')).toBeOnTheScreen();
});

it('opens a template in the editor', async () => {
  const { user, navigationActions } = await renderTemplates();

  await pressButtons(user, /Standard turn/);

  expect(navigationActions).toMatchObject([{ name: 'TemplateForm', params: { templateId: 'template-1' } }]);
});
