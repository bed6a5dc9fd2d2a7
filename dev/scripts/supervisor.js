/** Starts a group of services, waits until they answer, and stops them together. */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');
const { setTimeout: sleep } = require('node:timers/promises');

const { CommandError } = require('./processes');

const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 10_000;

/** Each service leads a process group, so that none of its children outlives it. */
function killProcessGroup(child) {
  try {
    process.kill(-child.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

function startService(service, writeLine) {
  const [executable, ...parameters] = service.command;
  const child = spawn(executable, parameters, {
    cwd: service.cwd,
    detached: true,
    env: { ...process.env, PYTHONUNBUFFERED: '1', ...service.env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line =>
      writeLine(`[${service.name}] ${line}`),
    );
  }
  process.on('exit', () => killProcessGroup(child));
  return { ...service, child, exited: once(child, 'exit') };
}

async function stopService({ child, exited }) {
  child.kill('SIGTERM');
  await Promise.race([exited, sleep(STOP_TIMEOUT_MS, null, { ref: false })]);
  killProcessGroup(child);
}

async function isAnswering(url) {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

async function waitUntilHealthy({ name, child, healthUrl }) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isAnswering(healthUrl))) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new CommandError(`${name} exited before ${healthUrl} answered.`);
    }
    if (Date.now() > deadline) {
      throw new CommandError(
        `${name} did not answer at ${healthUrl} within ${START_TIMEOUT_MS} ms.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** `writeLine` receives every output line, prefixed with the name of its service. */
function startServices(services, writeLine) {
  const running = services.map(service => startService(service, writeLine));
  return {
    waitUntilReady: () =>
      Promise.all(
        running.filter(service => service.healthUrl).map(waitUntilHealthy),
      ),
    /** Resolves with the name of the first service that exits. */
    waitForExit: () =>
      Promise.race(running.map(({ name, exited }) => exited.then(() => name))),
    stop: () => Promise.all(running.map(stopService)),
  };
}

module.exports = { startServices };
