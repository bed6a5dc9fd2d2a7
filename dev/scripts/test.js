/** `npm test`: the suites run one after another, so that none competes with another for the CPU. */
const { SERVER_DIRECTORY } = require('../settings');
const { assertDatabaseServer } = require('./database');
const { assertChromium, assertNodeVersion } = require('./prerequisites');
const {
  getNodeTool,
  getPythonTool,
  runCommand,
  runScript,
  runSteps,
} = require('./processes');

runScript(async () => {
  assertNodeVersion();
  await assertChromium();
  assertDatabaseServer();

  const pytestCommand = [getPythonTool('python'), '-m', 'pytest', '--quiet'];
  runSteps({
    'App tests': () => runCommand([getNodeTool('jest')]),
    'Server tests': () => runCommand(pytestCommand, { cwd: SERVER_DIRECTORY }),
    'Development tool tests': () => runCommand([...pytestCommand, 'dev/tests']),
    'End-to-end tests': () =>
      runCommand([getNodeTool('playwright'), 'test', '--project=e2e']),
  });
});
