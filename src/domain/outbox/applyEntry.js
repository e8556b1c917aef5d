import { deleteDocument, saveDocument } from './applyDocumentEntry';
import { createJob, updateJob } from './applyJobEntry';
import { getPendingFlag } from './entries';
import { findRecord, patchRecord, removeRecord } from './records';
import { findFieldValue } from '../fields';

function updateFieldValue(job, entry) {
  const { fieldKey, updatedAt } = entry.payload;
  const current = findFieldValue(job, fieldKey);
  if (current && Date.parse(current.updatedAt) >= Date.parse(updatedAt)) return job;

  const otherValues = job.fieldValues.filter((fieldValue) => fieldValue !== current);
  return { ...job, fieldValues: [...otherValues, { ...entry.payload, ...getPendingFlag(entry) }] };
}

function createReport(job, entry) {
  if (findRecord(job.reports, entry.recordId)) return job;

  const { author, payload } = entry;
  const report = {
    id: entry.recordId,
    authorId: author.id,
    authorName: author.displayName,
    authorRole: author.role,
    statusTo: null,
    lat: null,
    lng: null,
    ...payload,
    isApplied: !payload.statusTo || payload.statusFrom === job.status,
    ...getPendingFlag(entry),
  };
  const reports = [...job.reports, report].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  if (!report.statusTo || !report.isApplied) return { ...job, reports };

  const completedAt = report.statusTo === 'completed' ? report.createdAt : null;
  return { ...job, reports, status: report.statusTo, completedAt };
}

function addUpload(records, entry) {
  if (findRecord(records, entry.recordId)) return records;
  const record = { id: entry.recordId, authorId: entry.author.id, remotePath: null, ...entry.payload };
  return [...records, { ...record, ...getPendingFlag(entry) }];
}

const REDUCERS = {
  job: { update: updateJob },
  fieldValue: { update: updateFieldValue },
  progressReport: { create: createReport },
  document: { create: saveDocument, update: saveDocument, delete: deleteDocument },
  photo: {
    create: (job, entry) => ({ ...job, photos: addUpload(job.photos, entry) }),
    update: (job, { recordId, payload }) => ({
      ...job,
      photos: patchRecord(job.photos, recordId, { caption: payload.caption }),
    }),
    delete: (job, entry) => ({ ...job, photos: removeRecord(job.photos, entry.recordId) }),
  },
  signature: { create: (job, entry) => ({ ...job, signatures: addUpload(job.signatures, entry) }) },
};

/**
 * Returns `job` with the effect of `entry`. It serves both the optimistic write and the rebase after a pull, so it is
 * pure, and it changes nothing if `job` already includes the entry.
 *
 * @param {import('@/services/api/schema').components['schemas']['Job'] | null} job Null if the phone has no snapshot.
 * @param {import('./entries').OutboxEntry} entry
 */
export function applyEntry(job, entry) {
  if (entry.entity === 'job' && entry.op === 'create') return job ?? createJob(entry);
  return job && REDUCERS[entry.entity][entry.op](job, entry);
}
