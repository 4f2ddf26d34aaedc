/** Adds a build's settings to app.json. index.js reads them from `extra`. */
module.exports = ({ config }) => {
  const { API_URL: apiUrl, SENTRY_DSN: sentryDsn, ALLOW_HTTP_API: allowHttpApi } = process.env;
  const allowedProtocols = allowHttpApi === 'true' ? ['https://', 'http://'] : ['https://'];
  if (!allowedProtocols.some((protocol) => apiUrl?.startsWith(protocol))) {
    throw new Error(`API_URL is ${JSON.stringify(apiUrl)}, expected the server's https:// address`);
  }
  return { ...config, extra: { ...config.extra, apiUrl, sentryDsn } };
};
