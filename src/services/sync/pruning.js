import { isUploadEntry } from '@/domain/outbox/entries';
import { getUploadPath, listMediaPaths } from '@/domain/outbox/mediaPaths';
import { logger } from '@/utils/logger';

import { deleteDraftsOfJobs, selectOpenableDrafts } from '../database/drafts';
import { deleteSnapshots, selectJobs, selectSyncedJobIdsClosedBefore } from '../database/jobRows';
import { deleteEntries, selectEntriesConfirmedBefore, selectUploadEntries } from '../database/outboxRows';

const DAY_MS = 24 * 60 * 60_000;
const CLOSED_JOB_RETENTION_MS = 90 * DAY_MS;
// Confirmed entries are what the phone resends after the server is restored from a backup.
const CONFIRMED_ENTRY_RETENTION_MS = 7 * DAY_MS;

export function getUploadFile(worker, entry) {
  return { jobId: entry.jobId, path: getUploadPath(worker.id, entry) };
}

async function selectUsedPaths(connection, worker, jobIds) {
  const jobs = await selectJobs(connection, worker, jobIds);
  const uploads = await selectUploadEntries(connection, jobIds);
  const uploadPaths = uploads.map((entry) => getUploadPath(worker.id, entry));
  return new Set([...[...jobs.values()].flatMap(listMediaPaths), ...uploadPaths]);
}

/** Deletes those of `candidates` (`{ jobId, path }`) that neither a job nor an outbox entry still needs. */
export async function deleteUnusedFiles({ store, files }, candidates) {
  if (candidates.length === 0) return;
  const jobIds = new Set(candidates.map(({ jobId }) => jobId));
  const usedPaths = await store.read((connection) => selectUsedPaths(connection, store.worker, jobIds));
  for (const { path } of candidates.filter((candidate) => !usedPaths.has(candidate.path))) {
    await files.deleteFile(path).catch((error) => logger.warn(`Could not delete ${path}`, error.message));
  }
}

async function selectPrunableJobIds(connection, worker, nowMs) {
  const jobIds = await selectSyncedJobIdsClosedBefore(connection, nowMs - CLOSED_JOB_RETENTION_MS);
  if (jobIds.length === 0) return [];
  const drafts = await selectOpenableDrafts(connection, worker);
  return jobIds.filter((jobId) => !drafts.some((draft) => draft.jobId === jobId));
}

/** Deletes old confirmed entries, old closed jobs that hold no unsent work, and their files. */
export async function pruneLocalData(context) {
  const { store, clock } = context;
  const nowMs = clock.now().getTime();
  const candidates = await store.write(async (connection, change) => {
    const expiredEntries = await selectEntriesConfirmedBefore(connection, nowMs - CONFIRMED_ENTRY_RETENTION_MS);
    const jobIds = await selectPrunableJobIds(connection, store.worker, nowMs);
    const jobs = await selectJobs(connection, store.worker, jobIds);
    await deleteEntries(connection, expiredEntries);
    await deleteSnapshots(connection, jobIds);
    await deleteDraftsOfJobs(connection, jobIds);
    change.jobIds = new Set(jobIds);
    return [
      ...expiredEntries.filter(isUploadEntry).map((entry) => getUploadFile(store.worker, entry)),
      ...[...jobs.values()].flatMap((job) => listMediaPaths(job).map((path) => ({ jobId: job.id, path }))),
    ];
  });
  await deleteUnusedFiles(context, candidates);
}
