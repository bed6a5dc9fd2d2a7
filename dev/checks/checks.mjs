import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import settings from '../settings.js';

export const resolvePath = (...segments) =>
  path.resolve(settings.PROJECT_DIRECTORY, ...segments);

export const readText = (...segments) =>
  readFileSync(resolvePath(...segments), 'utf8');

export const resolveModule = createRequire(import.meta.url).resolve;

/** Resolves with the command's standard output; rejects on a non-zero exit code. */
export const runCommand = async (command, args) => {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: resolvePath(),
    maxBuffer: Infinity,
  });
  return stdout;
};

export const runReactNative = args =>
  runCommand(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    ...args,
  ]);

/** Prints the result of one check, and sets a failing exit code if it found `problems`. */
export const reportProblems = (checkName, problems) => {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
};
