import buildConfig from '../app.config';

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.example.com', 'api.example.com'])('refuses the API address %s', (apiUrl) => {
  jest.replaceProperty(process, 'env', { API_URL: apiUrl });

  expect(() => buildConfig({ config: {} })).toThrow("expected the server's https:// address");
});

it('passes an HTTPS API address to the app', () => {
  jest.replaceProperty(process, 'env', { API_URL: 'https://api.example.com' });

  expect(buildConfig({ config: {} }).extra.apiUrl).toBe('https://api.example.com');
});
