import { LIMITS } from '@/domain/limits';

/** Appends `pings` and drops the oldest ones beyond the queue's limit. */
export async function enqueuePings(transaction, pings) {
  for (const ping of pings) {
    await transaction.run('INSERT INTO pings (id, ping) VALUES (?, ?)', [ping.id, JSON.stringify(ping)]);
  }
  await transaction.run(
    'DELETE FROM pings WHERE rowid <= (SELECT rowid FROM pings ORDER BY rowid DESC LIMIT 1 OFFSET ?)',
    [LIMITS.pingQueueSize],
  );
}

/** Returns up to `limit` pings, newest first. */
export async function listNewestPings(database, limit) {
  const rows = await database.query('SELECT ping FROM pings ORDER BY rowid DESC LIMIT ?', [limit]);
  return rows.map((row) => JSON.parse(row.ping));
}

export function deletePings(transaction, pings) {
  const placeholders = pings.map(() => '?').join(', ');
  const ids = pings.map((ping) => ping.id);
  return transaction.run(`DELETE FROM pings WHERE id IN (${placeholders})`, ids);
}
