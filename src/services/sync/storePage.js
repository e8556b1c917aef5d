import { listMediaPaths } from '@/domain/outbox/mediaPaths';
import { createJobNotice, getJobNoticeId } from '@/domain/outbox/notices';

import { deleteDraftsOfJobs } from '../database/drafts';
import {
  deleteSnapshots,
  markSnapshotsAwaitingFullPull,
  saveSnapshots,
  selectIdsAwaitingFullPull,
  selectJobs,
} from '../database/jobRows';
import { deleteNotices, saveNotices } from '../database/noticeRows';
import { markEntriesConfirmed, requeueSentEntries } from '../database/outboxRows';
import { getSyncState, raiseDocumentSequences, saveOrganizationData, saveSyncState } from '../database/syncState';

/** Lists the jobs that the page removes and, on the last page of a full pull, those that no page delivered. */
async function listRemovedJobIds(connection, page) {
  if (!page.isFullSync || page.hasMore) return page.removedJobIds;
  const deliveredIds = new Set(page.jobs.map((job) => job.id));
  const undeliveredIds = (await selectIdsAwaitingFullPull(connection)).filter((id) => !deliveredIds.has(id));
  return [...page.removedJobIds, ...undeliveredIds];
}

/** Stores the page's jobs, and returns `{ id, before, after }` for each job that may look different afterwards. */
async function storeJobs(connection, worker, { page, confirmedEntries, isFirstDownload }) {
  if (page.startsFullSync) await markSnapshotsAwaitingFullPull(connection);
  const removedIds = await listRemovedJobIds(connection, page);
  const deliveredJobs = new Map(page.jobs.map((job) => [job.id, job]));
  const jobIds = new Set([...deliveredJobs.keys(), ...removedIds, ...confirmedEntries.map(({ jobId }) => jobId)]);
  if (jobIds.size === 0) return [];

  const jobsBefore = await selectJobs(connection, worker, jobIds);
  await deleteSnapshots(connection, removedIds);
  await saveSnapshots(connection, page.jobs, (job) => isFirstDownload || job.dispatchVersion === 0);
  await markEntriesConfirmed(connection, confirmedEntries, Date.parse(page.serverTime));
  // Jobs that are new to the phone are not read back, which keeps a first download fast.
  const jobsAfter = await selectJobs(connection, worker, [...jobsBefore.keys()]);

  return [...jobIds]
    .map((id) => ({
      id,
      before: jobsBefore.get(id) ?? null,
      after: jobsAfter.get(id) ?? deliveredJobs.get(id) ?? null,
    }))
    .filter(({ before, after }) => before || after);
}

async function updateJobNotices(connection, changes) {
  const returnedJobs = changes.filter(({ before, after }) => !before?.isActive && after?.status === 'assigned');
  await deleteNotices(
    connection,
    returnedJobs.map(({ id }) => getJobNoticeId(id)),
  );
  await saveNotices(connection, changes.map(createJobNotice).filter(Boolean));
}

function listDroppedFiles({ id, before, after }) {
  if (!before) return [];
  const remainingPaths = listMediaPaths(after);
  return listMediaPaths(before)
    .filter((path) => !remainingPaths.includes(path))
    .map((path) => ({ jobId: id, path }));
}

/**
 * Stores one page of a pull together with its cursor, so that an interrupted pull resumes or repeats harmlessly.
 * `acceptedEntries` were accepted before the pull began; its last page includes their effect, and confirms them.
 * A page of a new epoch comes from a restored database, so it makes every entry that was sent pending again.
 */
export function storePage({ store, clock }, page, acceptedEntries) {
  return store.write(async (connection, change) => {
    const syncState = await getSyncState(connection);
    const isFirstDownload = !syncState.hasCompletedPull;
    const isNewEpoch = page.epoch !== syncState.epoch;
    const requeuedJobIds = isNewEpoch ? await requeueSentEntries(connection) : [];
    const confirmedEntries = page.hasMore || isNewEpoch ? [] : acceptedEntries;

    const changes = await storeJobs(connection, store.worker, { page, confirmedEntries, isFirstDownload });
    await updateJobNotices(connection, changes);
    await deleteDraftsOfJobs(
      connection,
      changes.filter(({ after }) => !after).map(({ id }) => id),
    );
    if (page.organization) await saveOrganizationData(connection, page);
    await raiseDocumentSequences(connection, page.documentSequences);
    await saveSyncState(connection, {
      cursor: page.cursor,
      epoch: page.epoch,
      clockOffsetMs: clock.getOffsetMs(),
      hasCompletedPull: syncState.hasCompletedPull || !page.hasMore,
    });

    change.jobIds = new Set([...requeuedJobIds, ...changes.map(({ id }) => id)]);
    change.hasOrganizationData = Boolean(page.organization);
    return {
      changes,
      isFirstDownload,
      mustResend: requeuedJobIds.length > 0 || (isNewEpoch && syncState.epoch !== null),
      droppedFiles: changes.flatMap(listDroppedFiles),
    };
  });
}
