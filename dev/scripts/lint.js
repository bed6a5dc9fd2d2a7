/** `npm run lint` */
const { SERVER_DIRECTORY } = require('../settings');
const { assertMigrationsMatchModels } = require('./database');
const { assertGeneratedFilesAreCurrent } = require('./generatedFiles');
const {
  getNodeTool,
  getPythonTool,
  runCommand,
  runScript,
  runSteps,
} = require('./processes');

runScript(() => {
  const ruff = getPythonTool('ruff');
  runSteps({
    ESLint: () =>
      runCommand([
        getNodeTool('eslint'),
        ...['.', '--ext', '.js,.mjs', '--max-warnings', '0'],
      ]),
    Prettier: () => runCommand([getNodeTool('prettier'), '--check', '.']),
    'Ruff lint': () => runCommand([ruff, 'check']),
    'Ruff format': () => runCommand([ruff, 'format', '--check']),
    mypy: () => runCommand([getPythonTool('mypy')], { cwd: SERVER_DIRECTORY }),
    'Generated files': assertGeneratedFilesAreCurrent,
    Migrations: assertMigrationsMatchModels,
  });
});
