import { randomBytes } from 'node:crypto';
import os from 'node:os';

import pg from 'pg';

// Like libpq and pgx, use the operating system's user name when the URL names no user.
pg.defaults.user ??= os.userInfo().username;

const UNDEFINED_DATABASE_CODE = '3D000';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable';

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    const { rows } = await client.query(sql, parameters);
    return rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
  }
}

/** Creates an empty database with a random name on the PostgreSQL server of `adminUrl`. */
export async function createTemporaryDatabase(adminUrl = TEST_DATABASE_URL) {
  const name = `field_dispatch_test_${randomBytes(6).toString('hex')}`;
  await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
  return {
    url: replaceDatabaseName(adminUrl, name),
    drop: () => queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
