import { applyEntry } from './applyEntry';
import { hasEntryFailed } from './backoff';
import { isUploadEntry } from './entries';
import { getPhotoPath, getSignaturePath } from './mediaPaths';
import { isActiveStatus } from '../jobStatus';

function getUploadState(record, entries) {
  if (record.remotePath) return 'uploaded';
  const upload = entries.find((entry) => isUploadEntry(entry) && entry.recordId === record.id);
  if (upload?.state === 'accepted') return 'uploaded';
  return upload && hasEntryFailed(upload) ? 'failed' : 'pending';
}

function getChangeMark(job, seenDispatchVersion) {
  if (!isActiveStatus(job.status) || job.dispatchVersion === 0) return null;
  if (seenDispatchVersion === null) return 'new';
  return seenDispatchVersion === job.dispatchVersion ? null : 'changed';
}

/**
 * Returns the job that screens show: the server's snapshot with the phone's entries applied. Null if there is none.
 *
 * @param {object} source
 * @param {import('@/services/api/schema').components['schemas']['Job'] | null} source.snapshot
 * @param {import('./entries').OutboxEntry[]} source.entries Pending and accepted entries, oldest first.
 * @param {number | null} source.seenDispatchVersion The job's `dispatchVersion` when the worker last opened it.
 * @param {string} source.workerId
 */
export function buildJobView({ snapshot, entries, seenDispatchVersion, workerId }) {
  const job = entries.reduce(applyEntry, snapshot);
  if (!job) return null;

  const addLocalState = (getPath) => (record) => ({
    ...record,
    localPath: getPath(workerId, record.id),
    uploadState: getUploadState(record, entries),
  });
  return {
    ...job,
    photos: job.photos.map(addLocalState(getPhotoPath)),
    signatures: job.signatures.map(addLocalState(getSignaturePath)),
    isActive: isActiveStatus(job.status),
    changeMark: getChangeMark(job, seenDispatchVersion),
    pendingCount: entries.filter((entry) => entry.state === 'pending').length,
  };
}

/** Splits a job into its own properties and its child records. */
export function splitJob({ fieldValues, reports, photos, signatures, documents, ...header }) {
  return { header, children: { fieldValues, reports, photos, signatures, documents } };
}

/** Replaces the rows of `jobIds` with `changedRows`; an id without a row is removed. Other rows keep their identity. */
export function patchJobIndex(rows, jobIds, changedRows) {
  const remainingRows = new Map(changedRows.map((row) => [row.id, row]));
  const patchedRows = [];
  for (const row of rows) {
    if (!jobIds.has(row.id)) patchedRows.push(row);
    else if (remainingRows.has(row.id)) {
      patchedRows.push(remainingRows.get(row.id));
      remainingRows.delete(row.id);
    }
  }
  return patchedRows.concat([...remainingRows.values()]);
}
