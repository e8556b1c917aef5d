/**
 * Something that the worker must be told about a job.
 *
 * @typedef {object} Notice
 * @property {string} id
 * @property {string} jobId
 * @property {string} jobLabel
 * @property {'entry_rejected' | 'number_corrected' | 'job_cancelled' | 'job_removed'} kind
 * @property {object} details
 */

export function getJobLabel({ number, customerName }) {
  return number ? `${customerName} (${number})` : customerName;
}

/** A job has at most one notice about its own state, so a later state replaces it. */
export function getJobNoticeId(jobId) {
  return `job:${jobId}`;
}

/** Returns the notice for the server's result of an entry, or null if the entry was accepted as sent. */
export function createResultNotice(entry, result) {
  const { id, jobId, entity, op, recordId, payload, context } = entry;
  const notice = { id, jobId, jobLabel: context.jobLabel };
  if (result.result === 'rejected') {
    const details = { reason: result.reason, entry: { entity, op, recordId, payload } };
    return { ...notice, kind: 'entry_rejected', details };
  }
  if (result.documentNumber && payload.number && result.documentNumber !== payload.number) {
    const details = { kind: payload.kind, originalNumber: payload.number, number: result.documentNumber };
    return { ...notice, kind: 'number_corrected', details };
  }
  return null;
}

function getJobNoticeKind(before, after) {
  if (!before?.isActive) return null;
  if (!after) return 'job_removed';
  return after.status === 'cancelled' ? 'job_cancelled' : null;
}

/** Returns the notice for an active job that a pull cancelled or removed, or null. */
export function createJobNotice({ before, after }) {
  const kind = getJobNoticeKind(before, after);
  return kind && { id: getJobNoticeId(before.id), jobId: before.id, jobLabel: getJobLabel(before), kind, details: {} };
}
