/** Adds a build's settings to app.json. index.js reads them from `extra`. */
module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL;
  const allowedProtocols = process.env.ALLOW_HTTP_API === 'true' ? ['https://', 'http://'] : ['https://'];
  if (!allowedProtocols.some((protocol) => apiUrl?.startsWith(protocol))) {
    throw new Error(`API_URL is ${JSON.stringify(apiUrl)}, expected the server's https:// address`);
  }
  return {
    ...config,
    plugins: [...config.plugins, ...listSentryPlugins()],
    extra: { ...config.extra, apiUrl, sentryDsn: process.env.SENTRY_DSN },
  };
};

/** The plugin uploads a release's source maps, and fails the build without a Sentry project and SENTRY_AUTH_TOKEN. */
function listSentryPlugins() {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}
