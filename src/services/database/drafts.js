import { canOpenJobDraft } from '@/domain/formDrafts';
import { findRecord } from '@/domain/outbox/records';

import { selectJobIndex } from './jobRows';
import { IN_LIST, toListParameter } from './sql';

/** Stores the unsaved input of forms as JSON. A draft saved with a `jobId` is deleted when that job leaves the phone. */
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

/** Lists the `{ key, jobId }` of the drafts that the worker can open. The others are kept in case their job is reopened. */
export async function selectOpenableDrafts(connection, worker) {
  const drafts = await connection.query('SELECT key, job_id AS jobId FROM drafts');
  const jobs = await selectJobIndex(
    connection,
    worker,
    drafts.map(({ jobId }) => jobId),
  );
  return drafts.filter(({ key, jobId }) => jobId === null || canOpenJobDraft(key, findRecord(jobs, jobId)));
}

export async function deleteDraftsOfJobs(connection, jobIds) {
  if (jobIds.length === 0) return;
  await connection.run(`DELETE FROM drafts WHERE job_id ${IN_LIST}`, [toListParameter(jobIds)]);
}
