import { isActiveStatus } from '@/domain/jobStatus';
import { EMPTY_CHILD_RECORDS } from '@/domain/outbox/applyJobEntry';
import { buildJobView, splitJob } from '@/domain/outbox/jobView';

import { decodeChildRecords, encodeChildRecords } from './childRecords';
import { selectUnconfirmedEntries } from './outboxRows';
import { IN_LIST, insertRows, toListParameter } from './sql';

// Entries are checked against child records, so a job that has entries needs its children even for a list row.
const CHILDREN_IF_NEEDED = `CASE WHEN EXISTS (SELECT 1 FROM outbox WHERE job_id = jobs.id AND state <> 'confirmed')
  THEN children END`;

function parseSnapshot({ id, header, children }) {
  return { ...JSON.parse(header), ...(children ? decodeChildRecords(children, id) : EMPTY_CHILD_RECORDS) };
}

async function selectJobViews(connection, worker, jobIds, childrenExpression) {
  const rows = await connection.query(
    `SELECT id, seen_dispatch_version AS seenDispatchVersion, header, ${childrenExpression} AS children
     FROM jobs ${jobIds ? `WHERE id ${IN_LIST}` : ''}`,
    jobIds ? [toListParameter(jobIds)] : [],
  );
  const sources = new Map(rows.map((row) => [row.id, { ...row, snapshot: parseSnapshot(row), entries: [] }]));
  for (const entry of await selectUnconfirmedEntries(connection, jobIds)) {
    if (!sources.has(entry.jobId)) sources.set(entry.jobId, { snapshot: null, seenDispatchVersion: 0, entries: [] });
    sources.get(entry.jobId).entries.push({ ...entry, author: worker });
  }
  return [...sources.values()].map((source) => buildJobView({ ...source, workerId: worker.id })).filter(Boolean);
}

/** Returns a map from id to whole job, with entries applied, for those of `jobIds` that are on the phone. */
export async function selectJobs(connection, worker, jobIds) {
  const jobs = await selectJobViews(connection, worker, jobIds, 'children');
  return new Map(jobs.map((job) => [job.id, job]));
}

export async function selectJob(connection, worker, jobId) {
  return (await selectJobs(connection, worker, [jobId])).get(jobId) ?? null;
}

/** Returns jobs without their child records, with entries applied: those of `jobIds`, or all if it is null. */
export async function selectJobIndex(connection, worker, jobIds) {
  const jobs = await selectJobViews(connection, worker, jobIds, CHILDREN_IF_NEEDED);
  return jobs.map((job) => splitJob(job).header);
}

function toRow(job, isSeen) {
  const { header, children } = splitJob(job);
  const closedAt = isActiveStatus(job.status) ? null : Date.parse(job.completedAt ?? job.updatedAt);
  return [job.id, closedAt, isSeen ? job.dispatchVersion : null, JSON.stringify(header), encodeChildRecords(children)];
}

/** Stores snapshots. `isSeen(job)` decides whether a job without a snapshot starts unmarked instead of new. */
export function saveSnapshots(connection, jobs, isSeen) {
  return insertRows(
    connection,
    jobs.map((job) => toRow(job, isSeen(job))),
    (values) => `INSERT INTO jobs (id, closed_at, seen_dispatch_version, header, children) VALUES ${values}
      ON CONFLICT (id) DO UPDATE SET
        closed_at = excluded.closed_at, header = excluded.header, children = excluded.children, awaits_full_pull = 0`,
  );
}

export async function deleteSnapshots(connection, jobIds) {
  if (jobIds.length === 0) return;
  await connection.run(`DELETE FROM jobs WHERE id ${IN_LIST}`, [toListParameter(jobIds)]);
}

export async function markSnapshotsAwaitingFullPull(connection) {
  await connection.run('UPDATE jobs SET awaits_full_pull = 1');
}

export async function selectIdsAwaitingFullPull(connection) {
  const rows = await connection.query('SELECT id FROM jobs WHERE awaits_full_pull = 1');
  return rows.map(({ id }) => id);
}

/** Selects the jobs closed before `timeMs` that hold no unconfirmed entry. */
export async function selectSyncedJobIdsClosedBefore(connection, timeMs) {
  const rows = await connection.query(
    `SELECT id FROM jobs WHERE closed_at < ?
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE job_id = jobs.id AND state <> 'confirmed')`,
    [timeMs],
  );
  return rows.map(({ id }) => id);
}

export async function saveSeenDispatchVersion(connection, jobId, dispatchVersion) {
  await connection.run('UPDATE jobs SET seen_dispatch_version = ? WHERE id = ?', [dispatchVersion, jobId]);
}
