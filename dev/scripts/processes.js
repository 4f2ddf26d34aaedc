const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('./environment');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Starts a child process that is terminated when this process exits. */
function startProcess(command, args, { env, cwd = ROOT_DIRECTORY, stdio = 'inherit' } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio });
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  return child;
}

/** Runs a child process to its end, and throws unless its exit code is 0. */
async function runProcess(command, args, options) {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
  }
}

/** Runs the Expo CLI on the dev entry, unless `options.cwd` names another project. */
function runExpo(args, options) {
  return runProcess(process.execPath, [EXPO_CLI_PATH, ...args], { cwd: path.join(ROOT_DIRECTORY, 'dev'), ...options });
}

/** Runs a script's `main`. A failure prints one message, and a signal ends the script with its children. */
function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(0));
  }
  main().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}

module.exports = { startProcess, runProcess, runExpo, runScript };
