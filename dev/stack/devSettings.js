import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';
import { listenOnLoopback, LOOPBACK_HOST } from './processes';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/field_dispatch_dev';
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

async function getAvailablePort(settingName, defaultPort) {
  const port = process.env[settingName] ?? defaultPort;
  const server = net.createServer();
  try {
    await listenOnLoopback(server, Number(port));
  } catch (error) {
    throw new Error(`Cannot listen on port ${port} (${error.code}). Free it, or set ${settingName} to another port.`);
  }
  await once(server.close(), 'close');
  return port;
}

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs an IPv4 network interface other than loopback, and none is up.');
  return lanAddress.address;
}

// The secret is stored so that sessions survive a restart of the dev server.
function loadJwtSecret() {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    fs.writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

/** Returns the addresses and the server environment of `npm run dev`. With `isLan`, a phone can reach the API. */
export async function loadDevSettings({ isLan }) {
  const ports = {
    api: await getAvailablePort('API_PORT', '8080'),
    expo: await getAvailablePort('EXPO_PORT', '8081'),
    console: await getAvailablePort('CONSOLE_PORT', '5173'),
  };
  return {
    isLan,
    ports,
    localApiUrl: `http://${LOOPBACK_HOST}:${ports.api}`,
    phoneApiUrl: `http://${isLan ? findLanAddress() : LOOPBACK_HOST}:${ports.api}`,
    previewUrl: `http://localhost:${ports.expo}`,
    consoleUrl: `http://localhost:${ports.console}`,
    serverLogPath: path.join(DATA_DIRECTORY, 'server.log'),
    serverEnv: {
      DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
      LISTEN_ADDR: `${isLan ? '0.0.0.0' : LOOPBACK_HOST}:${ports.api}`,
      JWT_SECRET: loadJwtSecret(),
      DEV_DATA_DIR: DATA_DIRECTORY,
    },
  };
}
