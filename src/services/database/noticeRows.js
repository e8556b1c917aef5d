import { IN_LIST, insertRows, toListParameter } from './sql';

export function saveNotices(connection, notices) {
  const rows = notices.map(({ id, jobId, jobLabel, kind, details }) => [
    id,
    jobId,
    jobLabel,
    kind,
    JSON.stringify(details),
  ]);
  return insertRows(
    connection,
    rows,
    (values) => `INSERT OR REPLACE INTO notices (id, job_id, job_label, kind, details) VALUES ${values}`,
  );
}

/** Lists every notice, newest first. */
export async function selectNotices(connection) {
  const rows = await connection.query(
    'SELECT id, job_id AS jobId, job_label AS jobLabel, kind, details FROM notices ORDER BY rowid DESC',
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
}

export async function deleteNotices(connection, ids) {
  if (ids.length === 0) return;
  await connection.run(`DELETE FROM notices WHERE id ${IN_LIST}`, [toListParameter(ids)]);
}
