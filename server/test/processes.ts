import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished } from 'vitest';

import { createApiClient } from './apiClient.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Passes on no variable but PATH, so that a developer's push credentials never reach a test. */
function startProcess(command, commandArguments, env, cwd) {
  const child = spawn(command, commandArguments, { cwd, env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  const stopProcess = (signal) => {
    child.kill(signal);
    return exit;
  };
  onTestFinished(() => stopProcess('SIGTERM'));
  return { output, exit, stopProcess };
}

export const startEntryPoint = (entryPath, env, entryArguments = []) =>
  startProcess(
    process.execPath,
    ['--import', 'tsx', entryPath, ...entryArguments],
    env,
    SERVER_DIRECTORY,
  );

/** Runs a package script as an operator in `cwd` would. */
export function runScript(scriptName, scriptArguments, env, cwd = SERVER_DIRECTORY) {
  const npmOptions = ['--prefix', SERVER_DIRECTORY, '--silent', '--no-update-notifier'];
  return startProcess('npm', [...npmOptions, 'run', scriptName, '--', ...scriptArguments], env, cwd)
    .exit;
}

export async function startServerProcess(databaseUrl, entryPath = 'src/index.ts') {
  const server = startEntryPoint(entryPath, { DATABASE_URL: databaseUrl, PORT: '0' });
  await expect
    .poll(() => server.output.stdout + server.output.stderr)
    .toContain('server listening');
  const [, port] = /"port":(\d+)/.exec(server.output.stdout);
  return { ...server, api: createApiClient(port) };
}
