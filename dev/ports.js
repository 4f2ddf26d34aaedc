/** Every development service listens at a fixed offset from the app's port, so the app can find them. */
function listPorts(appPort) {
  return { app: appPort, api: appPort + 1, mailbox: appPort + 2, smtp: appPort + 3 };
}

module.exports = { listPorts };
