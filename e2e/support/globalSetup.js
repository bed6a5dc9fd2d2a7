/** Gives a test run its own database, ports and production build of the preview. */
import { appendFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  importFiles,
  importSampleData,
  prepareDatabase,
} from '../../dev/scripts/database';
import { findFreePorts } from '../../dev/scripts/ports';
import { buildPreview, listServices } from '../../dev/scripts/services';
import { startServices } from '../../dev/scripts/supervisor';
import {
  PORTS,
  createServerEnvironment,
  getLocalUrl,
} from '../../dev/settings';

function importMarketData(databaseUrl) {
  if (process.env.DATA_DIRECTORY) {
    importFiles(databaseUrl, path.resolve(process.env.DATA_DIRECTORY));
  } else {
    importSampleData(databaseUrl);
  }
}

export default async function startTestStack(config) {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const { outputDir } = config.projects[0];
  mkdirSync(outputDir, { recursive: true });
  const logPath = path.join(outputDir, 'services.log');
  const databaseUrl = createTemporaryDatabaseUrl();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'storeyline-e2e-'));
  const buildParameters = ['--outDir', path.join(dataDirectory, 'preview')];
  // Vite allows one process per cache directory, so concurrent runs need one each.
  process.env.PREVIEW_CACHE_DIRECTORY = path.join(dataDirectory, 'vite-cache');
  let services;

  const stopTestStack = async () => {
    await services?.stop();
    rmSync(dataDirectory, { recursive: true });
    dropDatabase(databaseUrl);
  };

  try {
    buildPreview(buildParameters);
    prepareDatabase(databaseUrl);
    importMarketData(databaseUrl);

    const ports = await findFreePorts(Object.keys(PORTS));
    const serverEnvironment = createServerEnvironment({
      databaseUrl,
      dataDirectory,
      smtpPort: ports.smtp,
    });
    console.log(`Service output: ${logPath}`);
    services = startServices(
      listServices({
        ports,
        serverEnvironment,
        viteParameters: ['preview', ...buildParameters],
      }),
      line => appendFileSync(logPath, `${line}\n`),
    );
    await services.waitUntilReady();
    // The workers evaluate the configuration again and read this as `baseURL`.
    process.env.PREVIEW_URL = getLocalUrl(ports.preview);
  } catch (error) {
    await stopTestStack();
    throw error;
  }
  return stopTestStack;
}
