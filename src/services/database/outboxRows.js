import { FAILED_ATTEMPT_COUNT } from '@/domain/outbox/backoff';

import { IN_LIST, insertRows, toListParameter } from './sql';

const ENTRY_COLUMNS = `id, job_id AS jobId, entity, op, record_id AS recordId, created_at AS createdAt, state, attempts,
  next_attempt_at AS nextAttemptAt, last_error AS lastError, context, payload`;

/** @returns {Promise<Omit<import('@/domain/outbox/entries').OutboxEntry, 'author'>[]>} Oldest first. */
async function selectEntries(connection, condition, parameters) {
  const sql = `SELECT ${ENTRY_COLUMNS} FROM outbox WHERE ${condition} ORDER BY sequence`;
  const rows = await connection.query(sql, parameters);
  return rows.map((row) => ({ ...row, context: JSON.parse(row.context), payload: JSON.parse(row.payload) }));
}

export function selectPendingEntries(connection) {
  return selectEntries(connection, "state = 'pending'");
}

export function selectAcceptedEntries(connection) {
  return selectEntries(connection, "state = 'accepted'");
}

export function selectFailedEntries(connection) {
  return selectEntries(connection, "state = 'pending' AND attempts >= ?", [FAILED_ATTEMPT_COUNT]);
}

/** Selects the entries that apply on top of snapshots: those of `jobIds`, or of every job if it is null. */
export function selectUnconfirmedEntries(connection, jobIds) {
  if (!jobIds) return selectEntries(connection, "state <> 'confirmed'");
  return selectEntries(connection, `job_id ${IN_LIST} AND state <> 'confirmed'`, [toListParameter(jobIds)]);
}

export function selectUploadEntries(connection, jobIds) {
  const condition = `job_id ${IN_LIST} AND op = 'create' AND entity IN ('photo', 'signature')`;
  return selectEntries(connection, condition, [toListParameter(jobIds)]);
}

export function selectEntriesConfirmedBefore(connection, timeMs) {
  return selectEntries(connection, "state = 'confirmed' AND confirmed_at < ?", [timeMs]);
}

/** `nextRetryAt` is the earliest end of a backoff delay after `deviceTimeMs`, or null. */
export async function countPendingEntries(connection, deviceTimeMs) {
  const [counts] = await connection.query(
    `SELECT
       (SELECT count(*) FROM outbox WHERE state = 'pending') AS pendingCount,
       (SELECT count(*) FROM outbox WHERE state = 'pending' AND attempts >= ?) AS failedCount,
       (SELECT min(next_attempt_at) FROM outbox WHERE state = 'pending' AND attempts > 0 AND next_attempt_at > ?)
         AS nextRetryAt`,
    [FAILED_ATTEMPT_COUNT, deviceTimeMs],
  );
  return counts;
}

export function insertEntries(connection, entries) {
  const rows = entries.map(({ id, jobId, entity, op, recordId, createdAt, context, payload }) => [
    ...[id, jobId, entity, op, recordId, createdAt],
    JSON.stringify(context),
    JSON.stringify(payload),
  ]);
  return insertRows(
    connection,
    rows,
    (values) => `INSERT INTO outbox (id, job_id, entity, op, record_id, created_at, context, payload) VALUES ${values}`,
  );
}

async function runForEntries(connection, sql, entries, parameters = []) {
  if (entries.length === 0) return;
  await connection.run(`${sql} id ${IN_LIST}`, [...parameters, toListParameter(entries.map(({ id }) => id))]);
}

export function markEntriesAccepted(connection, entries) {
  const sql = "UPDATE outbox SET state = 'accepted', attempts = 0, next_attempt_at = 0, last_error = NULL WHERE";
  return runForEntries(connection, sql, entries);
}

export function markEntriesConfirmed(connection, entries, serverTimeMs) {
  return runForEntries(connection, "UPDATE outbox SET state = 'confirmed', confirmed_at = ? WHERE", entries, [
    serverTimeMs,
  ]);
}

export function deleteEntries(connection, entries) {
  return runForEntries(connection, 'DELETE FROM outbox WHERE', entries);
}

export async function saveAttempt(connection, { id, attempts, nextAttemptAt, lastError }) {
  const sql = 'UPDATE outbox SET attempts = ?, next_attempt_at = ?, last_error = ? WHERE id = ?';
  await connection.run(sql, [attempts, nextAttemptAt, lastError, id]);
}

export async function clearRetryDelays(connection) {
  await connection.run("UPDATE outbox SET next_attempt_at = 0 WHERE state = 'pending' AND attempts > 0");
}

/** Makes every accepted and confirmed entry pending again, in its original order, and returns their job ids. */
export async function requeueSentEntries(connection) {
  const rows = await connection.query("SELECT DISTINCT job_id AS jobId FROM outbox WHERE state <> 'pending'");
  await connection.run("UPDATE outbox SET state = 'pending', confirmed_at = NULL WHERE state <> 'pending'");
  return rows.map(({ jobId }) => jobId);
}
