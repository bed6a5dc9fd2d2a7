/** Creates, migrates and fills the databases of development and tests. */
const { randomUUID } = require('node:crypto');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { DATABASE_URL, SERVER_DIRECTORY } = require('../settings');
const { getPythonTool, runCommand } = require('./processes');

const runDatabaseCommand = (name, databaseUrl) =>
  runCommand([getPythonTool('python'), '-m', 'dev.database', name], {
    capturesOutput: true,
    env: { DATABASE_URL: databaseUrl },
  });

const runServerCommand = ([tool, ...parameters], databaseUrl, options) =>
  runCommand([getPythonTool(tool), ...parameters], {
    ...options,
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  });

/** Returns the URL of an unused database name on the development database's server. */
function createTemporaryDatabaseUrl() {
  const name = `storeyline_temporary_${randomUUID().replaceAll('-', '')}`;
  return DATABASE_URL.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Creates the database if it does not exist, and migrates it. */
function prepareDatabase(databaseUrl) {
  runDatabaseCommand('create', databaseUrl);
  runServerCommand(['alembic', 'upgrade', 'head'], databaseUrl);
}

const dropDatabase = databaseUrl => runDatabaseCommand('drop', databaseUrl);

const countProjects = databaseUrl =>
  Number(runDatabaseCommand('count-projects', databaseUrl));

const importFiles = (databaseUrl, directory) =>
  runServerCommand(['storeyline', 'import', directory], databaseUrl);

function importSampleData(databaseUrl) {
  console.log('Importing the sample data...');
  const directory = mkdtempSync(path.join(tmpdir(), 'storeyline-sample-'));
  try {
    runCommand([getPythonTool('python'), '-m', 'dev.sample_data', directory]);
    runServerCommand(
      ['storeyline', 'import', '--sample', directory],
      databaseUrl,
      { capturesOutput: true },
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

const assertDatabaseServer = () => runDatabaseCommand('check', DATABASE_URL);

function assertMigrationsMatchModels() {
  const databaseUrl = createTemporaryDatabaseUrl();
  try {
    prepareDatabase(databaseUrl);
    runServerCommand(['alembic', 'check'], databaseUrl);
  } finally {
    dropDatabase(databaseUrl);
  }
}

module.exports = {
  assertDatabaseServer,
  assertMigrationsMatchModels,
  countProjects,
  createTemporaryDatabaseUrl,
  dropDatabase,
  importFiles,
  importSampleData,
  prepareDatabase,
};
