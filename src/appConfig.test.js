import buildConfig from '../app.config';

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.example.com', 'api.example.com'])('refuses the API address %s', (apiUrl) => {
  jest.replaceProperty(process, 'env', { API_URL: apiUrl });

  expect(() => buildConfig({ config: { plugins: [] } })).toThrow("expected the server's https:// address");
});

it('passes an HTTPS API address to the app', () => {
  jest.replaceProperty(process, 'env', { API_URL: 'https://api.example.com' });

  expect(buildConfig({ config: { plugins: [] } }).extra.apiUrl).toBe('https://api.example.com');
});

it('uploads source maps when a Sentry project is named', () => {
  jest.replaceProperty(process, 'env', {
    API_URL: 'https://api.example.com',
    SENTRY_ORG: 'alder',
    SENTRY_PROJECT: 'app',
  });

  expect(buildConfig({ config: { plugins: [] } }).plugins).toEqual([
    ['@sentry/react-native/expo', { organization: 'alder', project: 'app' }],
  ]);
});
