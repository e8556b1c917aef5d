import { findFieldValue } from '@/domain/fields';
import { isActiveStatus } from '@/domain/jobStatus';
import { applyEntry } from '@/domain/outbox/applyEntry';
import { findRecord, patchRecord } from '@/domain/outbox/records';
import { createId } from '@/services/createId';

import { createProblem } from './faults';

const STATUS_CODES = { not_found: 404, invalid: 422 };

function findRejectionReason(job, worker, { entity, op, payload }) {
  if (entity === 'job' && op === 'create') return null;
  if (!job) return 'not_found';
  const isStatusChange = entity === 'progressReport' && payload.statusTo;
  if (!isStatusChange && entity !== 'job' && entity !== 'fieldValue') return null;
  if (job.assigneeId !== worker.id) return 'reassigned';
  if (isStatusChange) return payload.statusFrom === job.status ? null : 'status_conflict';
  if (!isActiveStatus(job.status)) return 'job_closed';
  const storedValue = entity === 'fieldValue' && findFieldValue(job, payload.fieldKey);
  return storedValue && Date.parse(storedValue.updatedAt) >= Date.parse(payload.updatedAt) ? 'stale_value' : null;
}

/** Holds the fake's jobs. A cursor is `<epoch>/<revision>`, and a pull is always one page. */
export function createFakeJobStore(organizationData, onDispatcherChange) {
  let epoch = createId();
  let revision = 0;
  let recordsByJobId = new Map();
  let resultsByEntryId = new Map();
  const forcedReasons = [];
  const entries = [];

  const getJob = (jobId) => recordsByJobId.get(jobId)?.job ?? null;

  function storeJob(job) {
    revision += 1;
    const assigneeIds = [...(recordsByJobId.get(job.id)?.assigneeIds ?? []), job.assigneeId];
    recordsByJobId.set(job.id, { job, revision, assigneeIds });
  }

  function updateJob(jobId, changes) {
    const version = getJob(jobId).version + 1;
    storeJob({ ...getJob(jobId), version, dispatchVersion: version, ...changes });
    onDispatcherChange();
  }

  function decideEntry(worker, entry) {
    entries.push(entry);
    const job = getJob(entry.payload.jobId ?? entry.recordId);
    const reason = forcedReasons.shift() ?? findRejectionReason(job, worker, entry);
    if (reason) return { id: entry.id, result: 'rejected', statusCode: STATUS_CODES[reason] ?? 409, reason };

    const context = { isSignatureRequired: organizationData.organization.signatureRequiredDefault };
    const changedJob = applyEntry(job, { ...entry, author: worker, context });
    storeJob({ ...changedJob, number: changedJob.number ?? `J-${2000 + revision}`, version: changedJob.version + 1 });
    return { id: entry.id, result: 'accepted', statusCode: 200 };
  }

  return {
    getPage(worker, { since }) {
      const [cursorEpoch, cursorRevision] = since?.split('/') ?? [];
      const isFullSync = cursorEpoch !== epoch;
      const changedJobs = [...recordsByJobId.values()]
        .filter((record) => record.assigneeIds.includes(worker.id))
        .filter((record) => isFullSync || record.revision > Number(cursorRevision))
        .map((record) => record.job);
      return {
        cursor: `${epoch}/${revision}`,
        epoch,
        hasMore: false,
        isFullSync,
        startsFullSync: isFullSync,
        serverTime: new Date().toISOString(),
        jobs: changedJobs.filter((job) => job.assigneeId === worker.id),
        removedJobIds: isFullSync ? [] : changedJobs.filter((job) => job.assigneeId !== worker.id).map(({ id }) => id),
        documentSequences: { quote: 0, invoice: 0 },
        ...(isFullSync && organizationData),
      };
    },

    applyBatch(worker, batch) {
      if (batch.cursor && !batch.cursor.startsWith(epoch)) throw createProblem(412, 'epoch_changed');
      for (const entry of batch.entries) {
        if (!resultsByEntryId.has(entry.id)) resultsByEntryId.set(entry.id, decideEntry(worker, entry));
      }
      return { results: batch.entries.map((entry) => resultsByEntryId.get(entry.id)) };
    },

    applyUpload(worker, entity, jobId, { id, ...fields }) {
      if (!getJob(jobId)) throw createProblem(404, 'not_found');
      const entry = { entity, op: 'create', recordId: id, author: worker, payload: { jobId, ...fields } };
      const job = applyEntry(getJob(jobId), entry);
      const listName = `${entity}s`;
      const records = patchRecord(job[listName], id, { remotePath: `/jobs/${jobId}/${listName}/${id}` });
      storeJob({ ...job, [listName]: records, version: job.version + 1 });
      return findRecord(records, id);
    },

    controls: {
      /** Every entry that was decided, without replays. */
      entries,
      getJob,
      updateJob,
      saveJob(job) {
        storeJob(job);
        onDispatcherChange();
      },
      removeJob: (jobId) => updateJob(jobId, { assigneeId: null }),
      rejectNextEntry: (reason) => forcedReasons.push(reason),

      /** Returns the function that restores the current jobs and rotates the epoch. */
      createBackup() {
        const backup = [new Map(recordsByJobId), new Map(resultsByEntryId)];
        return function restoreBackup() {
          [recordsByJobId, resultsByEntryId] = backup.map((map) => new Map(map));
          epoch = createId();
        };
      },
    },
  };
}
