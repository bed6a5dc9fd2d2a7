/** Runs the project's tools as child processes. */
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY, SERVER_DIRECTORY } = require('../settings');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock -e server';

/** An expected failure: its message is printed without a stack trace. */
class CommandError extends Error {}

const printError = error =>
  console.error(error instanceof CommandError ? error.message : error);

function getPythonTool(name) {
  const toolPath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(toolPath)) {
    throw new CommandError(
      `server/.venv/bin/${name} is missing. With Python 3.11 or later, run:\n  ${INSTALL_COMMAND}`,
    );
  }
  return toolPath;
}

const getNodeTool = name =>
  path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name);

/** Runs `command` to completion. Returns its standard output if `capturesOutput` is set. */
function runCommand(
  [executable, ...parameters],
  { cwd = PROJECT_DIRECTORY, env = {}, capturesOutput = false } = {},
) {
  const { error, signal, status, stdout } = spawnSync(executable, parameters, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
    stdio: ['ignore', capturesOutput ? 'pipe' : 'inherit', 'inherit'],
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [path.basename(executable), ...parameters].join(' ');
    throw new CommandError(
      `\`${commandLine}\` exited with ${signal ?? status}.`,
    );
  }
  return stdout;
}

/** Runs every step, even after a failure, then fails with the names of the failed steps. */
function runSteps(stepsByName) {
  const failedNames = [];
  for (const [name, runStep] of Object.entries(stepsByName)) {
    console.log(`\n== ${name}`);
    try {
      runStep();
    } catch (error) {
      printError(error);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) {
    throw new CommandError(`\nFailed: ${failedNames.join(', ')}`);
  }
}

/** The entry point of a script. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    printError(error);
    process.exitCode = 1;
  }
}

module.exports = {
  CommandError,
  getNodeTool,
  getPythonTool,
  runCommand,
  runScript,
  runSteps,
};
