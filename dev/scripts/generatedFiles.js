/** The committed files that derive from the server's code. */
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { PROJECT_DIRECTORY } = require('../settings');
const {
  CommandError,
  getNodeTool,
  getPythonTool,
  runCommand,
} = require('./processes');

const OPENAPI_PATH = 'server/openapi.json';

/** In dependency order. Each command prints the file's content. */
const listGeneratedFiles = () => [
  {
    relativePath: OPENAPI_PATH,
    command: [getPythonTool('python'), '-m', 'storeyline.openapi'],
  },
  {
    relativePath: 'src/services/apiTypes.d.ts',
    command: [getNodeTool('openapi-typescript'), OPENAPI_PATH],
  },
];

function writeGeneratedFiles() {
  for (const { relativePath, command } of listGeneratedFiles()) {
    const content = runCommand(command, { capturesOutput: true });
    writeFileSync(path.join(PROJECT_DIRECTORY, relativePath), content);
    console.log(`Wrote ${relativePath}`);
  }
}

function assertGeneratedFilesAreCurrent() {
  for (const { relativePath, command } of listGeneratedFiles()) {
    const content = runCommand(command, { capturesOutput: true });
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      throw new CommandError(
        `${relativePath} is stale. Run \`npm run generate\`.`,
      );
    }
  }
}

module.exports = { assertGeneratedFilesAreCurrent, writeGeneratedFiles };
