/** Python's and PostgreSQL's checks are in getPythonTool and dev/database.py, where they are used. */
const { engines } = require('../../package.json');
const { CommandError } = require('./processes');

function assertNodeVersion() {
  const minVersion = engines.node.replace('>=', '');
  const { node: version } = process.versions;
  if (version.localeCompare(minVersion, 'en', { numeric: true }) < 0) {
    throw new CommandError(
      `Node ${minVersion} or later is required; this is Node ${version}.`,
    );
  }
}

async function assertChromium() {
  const { findChromium } = await import('../adapters/findChromium.mjs');
  try {
    findChromium();
  } catch (error) {
    throw new CommandError(error.message);
  }
}

module.exports = { assertChromium, assertNodeVersion };
