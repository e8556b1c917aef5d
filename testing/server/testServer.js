import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createTemporaryDatabase } from '../../dev/stack/database';
import { buildDevServer, startServerProcess } from '../../dev/stack/goServer';
import { findFreePort, LOOPBACK_HOST, runProgram } from '../../dev/stack/processes';

/**
 * Starts the real server's dev entry on a free port, with a migrated database and a data directory of its own.
 *
 * @param {Record<string, string>} [settings] Additional environment settings, such as `CONSOLE_DIR`.
 */
export async function startTestServer(settings = {}) {
  const binaryPath = await buildDevServer();
  const database = await createTemporaryDatabase();
  const dataDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'field-dispatch-'));
  const logPath = path.join(dataDirectory, 'server.log');
  const env = {
    DATABASE_URL: database.url,
    LISTEN_ADDR: `${LOOPBACK_HOST}:${await findFreePort()}`,
    JWT_SECRET: randomBytes(32).toString('hex'),
    DEV_DATA_DIR: dataDirectory,
    ...settings,
  };
  const runCommand = (args, input) => runProgram(binaryPath, args, { env, input });

  await runCommand(['migrate']);
  const serverProcess = await startServerProcess({ binaryPath, env, logPath });

  return {
    url: serverProcess.url,
    pid: serverProcess.child.pid,
    databaseUrl: database.url,
    jwtSecret: env.JWT_SECRET,
    dataDirectory,
    runCommand,
    readLog: () => fs.readFile(logPath, 'utf8'),
    async stop() {
      await serverProcess.stop();
      await database.drop();
      await fs.rm(dataDirectory, { recursive: true });
    },
  };
}
