const { listPorts } = require('../../dev/ports');
const { getDatabaseUrl } = require('../../dev/scripts/database');

const PREVIEW_PORTS = listPorts(Number(process.env.E2E_PORT ?? 8181));

module.exports = {
  PREVIEW_PORTS,
  PREVIEW_DATABASE_URL: getDatabaseUrl(`turnstead_e2e_${PREVIEW_PORTS.app}`),
  APP_URL: `http://127.0.0.1:${PREVIEW_PORTS.app}`,
  API_URL: `http://127.0.0.1:${PREVIEW_PORTS.api}`,
};
