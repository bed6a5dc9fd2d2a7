/** Paths, ports and credentials for development and tests. None is used in a release. */
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const PORTS = {
  api: 8000,
  fixtureApi: 8001,
  inbox: 8025,
  metro: 8081,
  preview: 5173,
  smtp: 1025,
};

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost:5432/storeyline_dev';

const getLocalUrl = port => `http://127.0.0.1:${port}`;

/** The environment variables of the API, the worker and the import. */
const createServerEnvironment = ({ databaseUrl, smtpPort, dataDirectory }) => ({
  DATABASE_URL: databaseUrl,
  JWT_SECRET: 'storeyline-development-jwt-signing-key',
  MAIL_FROM: 'Storeyline <sign-in@example.com>',
  OPERATOR_KEY: 'storeyline-development-operator-key',
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  UPLOAD_DIRECTORY: path.join(dataDirectory, 'uploads'),
});

module.exports = {
  DATABASE_URL,
  PORTS,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
  createServerEnvironment,
  getLocalUrl,
};
