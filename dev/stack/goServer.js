import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { BUILD_CACHE_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { isRunning, isUrlReady, LOOPBACK_HOST, runProgram, stopProcess, waitUntil } from './processes';

async function buildBinary(packagePath, binaryName) {
  const binaryPath = path.join(BUILD_CACHE_DIRECTORY, 'bin', binaryName);
  await runProgram('go', ['build', '-o', binaryPath, packagePath], { cwd: SERVER_DIRECTORY });
  return binaryPath;
}

/** Builds the server's dev entry, which stores files and mail in a directory, and returns the binary's path. */
export function buildDevServer() {
  return buildBinary('./dev', 'fielddispatch-dev');
}

export function buildProductionServer() {
  return buildBinary('./cmd/fielddispatch', 'fielddispatch');
}

/**
 * Runs `serve` and resolves once the server is ready.
 *
 * @param {object} options
 * @param {string} options.binaryPath
 * @param {Record<string, string>} options.env The server's settings; `LISTEN_ADDR` is required.
 * @param {string} options.logPath The file to which the server's log is appended.
 */
export async function startServerProcess({ binaryPath, env, logPath }) {
  const url = `http://${LOOPBACK_HOST}:${env.LISTEN_ADDR.split(':').at(-1)}`;
  const output = fs.openSync(logPath, 'a');
  const child = spawn(binaryPath, ['serve'], { env: { ...process.env, ...env }, stdio: ['ignore', output, output] });
  fs.closeSync(output);
  try {
    await waitUntil(`the server at ${url} is ready`, () => {
      if (!isRunning(child)) throw new Error(`The server at ${url} exited with code ${child.exitCode}; see ${logPath}`);
      return isUrlReady(`${url}/readyz`);
    });
  } catch (error) {
    await stopProcess(child);
    throw error;
  }
  return { url, child, stop: (signal) => stopProcess(child, signal) };
}
