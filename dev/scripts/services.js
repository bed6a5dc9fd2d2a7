/** The long-running processes that `npm run dev` and the end-to-end tests share. */
const {
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  getLocalUrl,
} = require('../settings');
const { getNodeTool, getPythonTool, runCommand } = require('./processes');

// The PDF plugin imports a module of the app, which only Vite's default config loader can read.
const VITE_ENVIRONMENT = { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' };

const createViteCommand = (...parameters) => [
  getNodeTool('vite'),
  ...parameters,
  ...['--config', 'dev/preview/vite.config.mjs', '--logLevel', 'warn'],
];

const createUvicornCommand = (application, port, ...parameters) => [
  getPythonTool('uvicorn'),
  application,
  ...['--port', String(port), '--log-level', 'warning', ...parameters],
];

/**
 * Each service is `{name, command, cwd, env, healthUrl}`. `viteParameters` selects
 * Vite's development server or a finished build.
 */
const listServices = ({
  ports,
  serverEnvironment,
  viteParameters,
  apiParameters = [],
}) => [
  {
    name: 'api',
    command: createUvicornCommand(
      'storeyline.main:app',
      ports.api,
      ...apiParameters,
    ),
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
    healthUrl: `${getLocalUrl(ports.api)}/health`,
  },
  {
    name: 'fixture-api',
    command: createUvicornCommand(
      'dev.fixture_api:app',
      ports.fixtureApi,
      ...['--timeout-graceful-shutdown', '1'],
    ),
    cwd: PROJECT_DIRECTORY,
    healthUrl: `${getLocalUrl(ports.fixtureApi)}/health`,
  },
  {
    name: 'smtp-sink',
    command: [
      getPythonTool('python'),
      ...['-m', 'dev.smtp_sink', String(ports.smtp), String(ports.inbox)],
    ],
    cwd: PROJECT_DIRECTORY,
    healthUrl: `${getLocalUrl(ports.inbox)}/codes`,
  },
  {
    name: 'preview',
    command: createViteCommand(
      ...viteParameters,
      '--port',
      String(ports.preview),
    ),
    cwd: PROJECT_DIRECTORY,
    env: {
      ...VITE_ENVIRONMENT,
      API_URL: getLocalUrl(ports.api),
      FIXTURE_API_URL: getLocalUrl(ports.fixtureApi),
      INBOX_URL: getLocalUrl(ports.inbox),
    },
    healthUrl: getLocalUrl(ports.preview),
  },
];

const buildPreview = parameters =>
  runCommand(createViteCommand('build', ...parameters), {
    env: VITE_ENVIRONMENT,
  });

module.exports = { buildPreview, listServices };
