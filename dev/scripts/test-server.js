// Runs the Go tests with the DATABASE_URL and REDIS_URL of .env.
const { runProcess, runScript } = require('./processes');

runScript(() => runProcess('go', ['-C', 'server', 'test', './...']));
