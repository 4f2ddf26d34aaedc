// Starts the development server, the mail sink and Expo, and seeds the demo on the first run.
const { isDemoSeeded, seedDemo } = require('../demo/seed');
const { listPorts } = require('../ports');
const { createDatabase } = require('./database');
const { DATABASE_URL } = require('./environment');
const { startMailbox } = require('./mailbox');
const { runExpo, runScript } = require('./processes');
const { buildCommand, createServerEnvironment, startServer } = require('./server');

// Every interface, so that a phone on the same network can connect.
const host = '0.0.0.0';
const ports = listPorts(Number(process.env.DEV_PORT || 8081));

runScript(async () => {
  await createDatabase(DATABASE_URL);

  let isPrintingMail = false;
  await startMailbox({
    ports,
    host,
    onMessage: ({ to, subject, text }) => isPrintingMail && console.log(`\nMail to ${to}: ${subject}\n${text}`),
  });

  console.log('Building the server…');
  await startServer(
    await buildCommand('devserver'),
    [],
    createServerEnvironment({ databaseUrl: DATABASE_URL, ports, host }),
  );
  if (!(await isDemoSeeded(DATABASE_URL))) {
    console.log('Seeding the demo organization…');
    await seedDemo({ ports, databaseUrl: DATABASE_URL });
  }
  isPrintingMail = true;

  console.log(`Browser preview: http://localhost:${ports.app}\nAPI: http://localhost:${ports.api}`);
  await runExpo(['start', '--port', String(ports.app)]);
  process.exit(0);
});
