import App from '../App';
import { createTestPhone, renderAndRestore } from './render';

/** Renders the whole app. `options` go to createTestPhone. */
export async function renderApp(options) {
  const { server, services } = await createTestPhone(options);
  const user = await renderAndRestore(<App services={services} />);
  return { user, server, services };
}
