import { IN_LIST, toListParameter } from './sql';

/** Stores the unsaved input of forms as JSON. A draft saved with a `jobId` is deleted when that job leaves or is cancelled. */
export function createDraftStore(database) {
  return {
    async get(key) {
      const [row] = await database.query('SELECT value FROM drafts WHERE key = ?', [key]);
      return row ? JSON.parse(row.value) : null;
    },

    async save(key, value, jobId = null) {
      const sql = 'INSERT OR REPLACE INTO drafts (key, job_id, value) VALUES (?, ?, ?)';
      await database.run(sql, [key, jobId, JSON.stringify(value)]);
    },

    async delete(key) {
      await database.run('DELETE FROM drafts WHERE key = ?', [key]);
    },
  };
}

export async function countDrafts(connection) {
  const [{ draftCount }] = await connection.query('SELECT count(*) AS draftCount FROM drafts');
  return draftCount;
}

export async function deleteDraftsOfJobs(connection, jobIds) {
  if (jobIds.length === 0) return;
  await connection.run(`DELETE FROM drafts WHERE job_id ${IN_LIST}`, [toListParameter(jobIds)]);
}
