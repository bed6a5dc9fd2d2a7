// Builds the release bundles, compiles them with hermesc and inspects their contents.
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import settings from '../settings.js';
import {
  readText,
  reportProblems,
  resolveModule,
  resolvePath,
  runCommand,
  runReactNative,
} from './checks.mjs';

const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|src\/testing|node_modules\/(react-dom|react-native-web|sql\.js))\/|\.test\.js$/;
const EMAIL_PATTERN = /[\w.+-]+@[a-z][\w.-]*\.[a-z]{2,}/g;

const hermescPath = path.join(
  path.dirname(resolveModule('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_BY_HOST[process.platform],
);

/** The development keys, and every email address in dev/ and e2e/. */
const listTestCredentials = () => {
  const { JWT_SECRET, OPERATOR_KEY } = settings.createServerEnvironment({
    dataDirectory: '',
  });
  const emailAddresses = ['dev', 'e2e'].flatMap(directory =>
    readdirSync(resolvePath(directory), { recursive: true })
      .filter(file => /\.(m?js|json|py)$/.test(file))
      .flatMap(file => readText(directory, file).match(EMAIL_PATTERN) ?? []),
  );
  return [...new Set([JWT_SECRET, OPERATOR_KEY, ...emailAddresses])];
};

const findDevelopmentModules = sourceMapPath =>
  JSON.parse(readText(sourceMapPath))
    .sources.map(source =>
      path
        .relative(resolvePath(), resolvePath(source))
        .replaceAll(path.sep, '/'),
    )
    .filter(source => DEVELOPMENT_MODULE_PATTERN.test(source));

const checkBundle = async (platform, outputDirectory) => {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runReactNative([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `ok   ${platform}: compiles to ${megabytes} MB of Hermes bytecode`,
  );

  const bundle = readText(bundlePath);
  reportProblems(
    `${platform}: holds no development code`,
    findDevelopmentModules(sourceMapPath),
  );
  reportProblems(
    `${platform}: holds no test login or key`,
    listTestCredentials().filter(credential => bundle.includes(credential)),
  );
};

const outputDirectory = mkdtempSync(
  path.join(os.tmpdir(), 'storeyline-bundles-'),
);
try {
  for (const platform of PLATFORMS) {
    await checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
