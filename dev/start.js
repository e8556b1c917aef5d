// `npm run dev`: prepares the database, then runs the server, the console and Expo until one exits or Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DISPATCHER, PASSWORD, WORKERS } from './seed/accounts';
import { seedDatabaseOnce } from './seed/seedDatabase';
import { createDatabaseIfMissing } from './stack/database';
import { loadDevSettings } from './stack/devSettings';
import { buildDevServer, startServerProcess } from './stack/goServer';
import { ROOT_DIRECTORY } from './stack/paths';
import { isUrlReady, runProgram, stopProcess, waitUntil } from './stack/processes';

const children = [];

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${error.message || error.code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL, such as postgres://user:password@localhost:5432/field_dispatch_dev.',
    );
  }
}

async function startServer({ serverEnv, serverLogPath }) {
  console.log('Building the server…');
  const binaryPath = await buildDevServer();
  const runCommand = (args, input) => runProgram(binaryPath, args, { env: serverEnv, input });
  await runCommand(['migrate']);
  const server = await startServerProcess({ binaryPath, env: serverEnv, logPath: serverLogPath });
  server.child.on(
    'exit',
    (code) => code && console.error(`The server exited with code ${code}. See ${serverLogPath}.`),
  );
  children.push(server.child);
  await seedDatabaseOnce({ url: server.url, databaseUrl: serverEnv.DATABASE_URL, runCommand });
}

function startPackageBinary(name, args, { env, stdin = 'ignore' }) {
  const binaryPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env }, stdio: [stdin, 'inherit', 'inherit'] };
  children.push(spawn(binaryPath, args, options));
}

function startConsole({ ports, localApiUrl }) {
  const args = ['console', '--port', ports.console, '--strictPort', '--logLevel', 'warn'];
  startPackageBinary('vite', args, { env: { API_URL: localApiUrl } });
}

function startExpo({ ports, phoneApiUrl, isLan }) {
  const args = ['start', 'dev', '--port', ports.expo, isLan ? '--lan' : '--localhost'];
  const env = { API_URL: phoneApiUrl, EXPO_PUBLIC_API_URL: phoneApiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  startPackageBinary('expo', args, { env, stdin: 'inherit' });
}

async function printAddressesWhenReady({ previewUrl, consoleUrl, phoneApiUrl, serverEnv }) {
  await waitUntil('the console is ready', () => isUrlReady(consoleUrl));
  await waitUntil('Expo is ready', () => isUrlReady(`${previewUrl}/status`), 300_000);
  console.log(`
  Field Dispatch is running. Ctrl-C stops it.

  Phone preview  ${previewUrl}   sign in as ${WORKERS.map(({ username }) => username).join(', ')}
  Console        ${consoleUrl}   sign in as ${DISPATCHER.username}
  Password       ${PASSWORD}
  API            ${phoneApiUrl}
  Server data    ${path.relative(ROOT_DIRECTORY, serverEnv.DEV_DATA_DIR)} (log, files and mail)
`);
}

async function runStack() {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const settings = await loadDevSettings({ isLan: values.lan });
  await prepareDatabase(settings.serverEnv.DATABASE_URL);
  await startServer(settings);
  startConsole(settings);
  startExpo(settings);
  const firstExit = Promise.race(children.map((child) => once(child, 'exit')));
  await Promise.race([printAddressesWhenReady(settings), firstExit]);
  const [exitCode] = await firstExit;
  return exitCode ?? 0;
}

async function stopStack(exitCode) {
  await Promise.all(children.map((child) => stopProcess(child)));
  process.exit(exitCode);
}

process.on('SIGINT', () => stopStack(0));
process.on('SIGTERM', () => stopStack(0));

runStack().then(stopStack, (error) => {
  console.error(error.message);
  stopStack(1);
});
