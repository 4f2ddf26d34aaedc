/** Adds a build's settings to app.json. index.js reads them from `extra`. */
module.exports = ({ config }) => {
  const { API_URL: apiUrl, SENTRY_DSN: sentryDsn, ALLOW_HTTP_API: allowHttpApi } = process.env;
  const allowedProtocols = allowHttpApi === 'true' ? ['https://', 'http://'] : ['https://'];
  if (!allowedProtocols.some((protocol) => apiUrl?.startsWith(protocol))) {
    throw new Error(`API_URL is ${JSON.stringify(apiUrl)}, expected the server's https:// address`);
  }
  return {
    ...config,
    plugins: [...config.plugins, ...listSentryPlugins()],
    extra: { ...config.extra, apiUrl, sentryDsn },
  };
};

/** The plugin uploads a release's source maps, and fails the build without a Sentry project and SENTRY_AUTH_TOKEN. */
function listSentryPlugins() {
  const { SENTRY_ORG: organization, SENTRY_PROJECT: project } = process.env;
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}
