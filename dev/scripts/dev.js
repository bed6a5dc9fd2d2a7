/** `npm run dev`: prepares the database, then runs every service until Ctrl-C. */
const { mkdirSync } = require('node:fs');
const path = require('node:path');

const {
  DATABASE_URL,
  PORTS,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  createServerEnvironment,
  getLocalUrl,
} = require('../settings');
const {
  countProjects,
  importSampleData,
  prepareDatabase,
} = require('./database');
const { assertPortsAreFree } = require('./ports');
const { assertChromium, assertNodeVersion } = require('./prerequisites');
const {
  CommandError,
  getNodeTool,
  getPythonTool,
  runScript,
} = require('./processes');
const { listServices } = require('./services');
const { startServices } = require('./supervisor');

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');
const STOP_SIGNALS = ['SIGHUP', 'SIGINT', 'SIGTERM'];

const READY_MESSAGE = `
Storeyline is running. Ctrl-C stops everything.

  Preview      ${getLocalUrl(PORTS.preview)}
  API          ${getLocalUrl(PORTS.api)}/docs
  Metro        ${getLocalUrl(PORTS.metro)} (for npm run android and npm run ios)
  Fixture API  ${getLocalUrl(PORTS.fixtureApi)}
  SMTP sink    smtp://127.0.0.1:${PORTS.smtp} (sign-in codes appear below)
`;

function listDevelopmentServices() {
  const serverEnvironment = createServerEnvironment({
    databaseUrl: DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    smtpPort: PORTS.smtp,
  });
  return [
    ...listServices({
      ports: PORTS,
      serverEnvironment,
      viteParameters: ['dev'],
      apiParameters: [
        ...['--host', process.env.API_HOST ?? '127.0.0.1'],
        ...['--reload', '--reload-dir', 'storeyline'],
      ],
    }),
    {
      name: 'worker',
      command: [
        getPythonTool('celery'),
        ...['--app', 'storeyline.worker', '--quiet', 'worker'],
        ...['--concurrency', '1', '--beat'],
        ...['--schedule', path.join(DATA_DIRECTORY, 'celery-schedule')],
      ],
      cwd: SERVER_DIRECTORY,
      env: serverEnvironment,
    },
    {
      name: 'metro',
      command: [
        getNodeTool('react-native'),
        ...['start', '--port', String(PORTS.metro), '--no-interactive'],
      ],
      cwd: PROJECT_DIRECTORY,
      healthUrl: `${getLocalUrl(PORTS.metro)}/status`,
    },
  ];
}

async function superviseServices(services) {
  await services.waitUntilReady();
  console.log(READY_MESSAGE);
  const name = await services.waitForExit();
  throw new CommandError(`${name} exited; its output is above.`);
}

// npm forwards Ctrl-C, so the signal arrives twice: the listeners stay until the exit.
const waitForStopSignal = () =>
  new Promise(resolve =>
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
  );

runScript(async () => {
  assertNodeVersion();
  await assertChromium();
  await assertPortsAreFree(PORTS);

  prepareDatabase(DATABASE_URL);
  if (countProjects(DATABASE_URL) === 0) {
    importSampleData(DATABASE_URL);
  }

  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const services = startServices(listDevelopmentServices(), console.log);
  try {
    await Promise.race([waitForStopSignal(), superviseServices(services)]);
  } finally {
    await services.stop();
  }
});
