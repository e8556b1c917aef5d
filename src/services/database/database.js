import { MIGRATIONS } from './migrations';
import { createTaskQueue } from '../taskQueue';

// A job's row takes a little over half of a default 4 KiB page, which would leave every page half empty.
// Each commit is synced to storage, so a saved change survives a dead battery.
const CONNECTION_SETTINGS = 'PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL';

export class DatabaseClosedError extends Error {
  constructor(name) {
    super(`The database ${name} is closed`);
    this.name = 'DatabaseClosedError';
  }
}

async function runTransaction(connection, work) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk, and ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(connection, migrations) {
  const [{ user_version: currentVersion }] = await connection.query('PRAGMA user_version');
  for (let version = currentVersion + 1; version <= migrations.length; version += 1) {
    await runTransaction(connection, () =>
      connection.execute(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}

/**
 * Opens and migrates a database. All access goes through one queue, because statements on one connection would
 * otherwise join each other's transactions. Inside `read` and `transaction`, use the connection that they pass.
 */
export async function openDatabase(sqlite, name, migrations = MIGRATIONS) {
  const connection = await sqlite.openDatabase(name);
  try {
    await connection.execute(CONNECTION_SETTINGS);
    await migrate(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueue = createTaskQueue();
  let closing = null;
  const read = (work) => (closing ? Promise.reject(new DatabaseClosedError(name)) : enqueue(() => work(connection)));

  return {
    read,
    transaction: (work) => read(() => runTransaction(connection, work)),
    query: (sql, parameters) => read(() => connection.query(sql, parameters)),
    run: (sql, parameters) => read(() => connection.run(sql, parameters)),
    /** Closes after the work already queued, and refuses later work. */
    close: () => (closing ??= enqueue(() => connection.close())),
  };
}
