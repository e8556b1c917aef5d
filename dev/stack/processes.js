import { execFile } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 50;

/** Runs a program to completion and returns its standard output. A non-zero exit rejects with its standard error. */
export async function runProgram(program, args, { input = '', env = {}, cwd = ROOT_DIRECTORY } = {}) {
  const execution = promisify(execFile)(program, args, { cwd, env: { ...process.env, ...env }, maxBuffer: Infinity });
  // A program that exits without reading its input closes the pipe; its exit code decides the result.
  execution.child.stdin.on('error', () => {}).end(input);
  const { stdout } = await execution;
  return stdout;
}

export function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child, signal = 'SIGTERM') {
  if (!isRunning(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/** Starts a Node server on a loopback port, any free one by default, and returns the port. */
export async function listenOnLoopback(server, port = 0) {
  server.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server.address().port;
}

export async function findFreePort() {
  const server = net.createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** Polls `condition` until it returns a truthy value. `description` names the condition in the timeout error. */
export async function waitUntil(description, condition, timeoutMs = 60_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function isUrlReady(url) {
  try {
    const response = await fetch(url);
    await response.body?.cancel();
    return response.ok;
  } catch {
    return false;
  }
}
