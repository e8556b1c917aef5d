import { LIMITS } from '@/domain/limits';

import { IN_LIST, insertRows, toListParameter } from '../database/sql';

const DELETE_OVERFLOW_SQL =
  'DELETE FROM pings WHERE rowid <= (SELECT rowid FROM pings ORDER BY rowid DESC LIMIT 1 OFFSET ?)';

/** Appends `pings` and drops the oldest ones beyond the queue's limit. */
export async function enqueuePings(transaction, pings) {
  const rows = pings.map((ping) => [ping.id, JSON.stringify(ping)]);
  await insertRows(transaction, rows, (values) => `INSERT INTO pings (id, ping) VALUES ${values}`);
  await transaction.run(DELETE_OVERFLOW_SQL, [LIMITS.pingQueueSize]);
}

/** Returns up to `limit` pings, newest first. */
export async function listNewestPings(database, limit) {
  const rows = await database.query('SELECT ping FROM pings ORDER BY rowid DESC LIMIT ?', [limit]);
  return rows.map((row) => JSON.parse(row.ping));
}

export function deletePings(transaction, pings) {
  return transaction.run(`DELETE FROM pings WHERE id ${IN_LIST}`, [toListParameter(pings.map((ping) => ping.id))]);
}
