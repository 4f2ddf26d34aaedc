// Sends writes to two server instances during a series of faults, then checks that nothing is lost or duplicated.
const { parseArgs } = require('node:util');

const { runScript } = require('../scripts/processes');
const { CHECKS } = require('./checks');
const { LOG_PATH, startDeployment } = require('./deployment');
const { FAULTS } = require('./faults');
const { createOrganization, refreshTokens } = require('./organization');
const { openSockets, waitUntilConnected } = require('./sockets');
const { waitUntil } = require('./waitUntil');
const { createWriter } = require('./writes');

const FULL_SCALE_TECHNICIAN_COUNT = 100;
const MIN_SCALE = 0.01;
const RUN_TIMEOUT_MINUTES = 30;

function readOptions() {
  const { values } = parseArgs({
    options: { scale: { type: 'string', default: '1' }, port: { type: 'string', default: '8190' } },
  });
  const scale = Number(values.scale);
  if (!(scale >= MIN_SCALE && scale <= 1)) {
    throw new Error(`--scale is ${values.scale}, expected a number from ${MIN_SCALE} to 1`);
  }
  return { technicianCount: Math.round(FULL_SCALE_TECHNICIAN_COUNT * scale), firstPort: Number(values.port) };
}

/** Gives each fault an equal share of the turns, and starts it when as many writes as turns are acknowledged. */
async function injectFaults(context) {
  const { sockets, vacantTurns, writer } = context;
  const faults = Object.entries(FAULTS);
  for (const [faultIndex, [description, injectFault]] of faults.entries()) {
    await waitUntilConnected(sockets);
    const turns = vacantTurns.filter((_, index) => index % faults.length === faultIndex);
    const previousCounts = { ...writer.counts };
    const pendingWrites = writer.sendWrites(turns);
    const isWriting = () => writer.counts.acknowledged >= previousCounts.acknowledged + turns.length;
    await Promise.all([
      pendingWrites,
      waitUntil('writes are in progress', isWriting).then(() => injectFault(context, pendingWrites)),
    ]);
    console.log(`ok  ${description}: ${writer.counts.retried - previousCounts.retried} retries`);
    await refreshTokens(context);
  }
}

runScript(async () => {
  const { technicianCount, firstPort } = readOptions();
  console.log(`Starting two instances, which log to ${LOG_PATH}`);
  const deployment = await startDeployment(firstPort);
  setTimeout(() => {
    throw new Error(`The run took over ${RUN_TIMEOUT_MINUTES} minutes`);
  }, RUN_TIMEOUT_MINUTES * 60_000);

  const organization = await createOrganization(deployment.ports, technicianCount);
  const sockets = openSockets(deployment.instances, organization.technicians);
  const context = { ...deployment, ...organization, sockets, writer: createWriter(deployment.instances) };
  await injectFaults(context);
  for (const runCheck of CHECKS) {
    console.log(`ok  ${await runCheck(context)}`);
  }
  console.log(`Passed in ${Math.round(process.uptime())} s`);
  process.exit(0);
});
