import { getDocumentTitle, KIND_LABELS } from '../documents/labels';
import { findFieldValue } from '../fields';
import { STATUS_LABELS } from '../jobStatus';
import { LIMITS } from '../limits';

export const MISSING_FILE_ERROR = 'file_missing';

const PHOTO_TITLES = { create: 'Photo', update: 'Photo caption', delete: 'Photo removal' };

const REJECTION_CAUSES = {
  status_conflict: 'The status of this job was changed before yours arrived.',
  reassigned: 'This job is no longer assigned to you.',
  stale_value: 'It was changed by someone else in the meantime.',
  job_closed: 'This job had already been closed.',
  document_locked: 'That draft can no longer be changed.',
  photo_limit: `This job already has ${LIMITS.photoCount} photos.`,
  not_found: 'The office no longer has this job.',
};

const FAILURE_REASONS = {
  network: 'The office could not be reached. Check your connection and retry.',
  timeout: 'The connection was too slow. Retry where the signal is better.',
  unexpected_reply: 'This network is not letting it through. If the Wi-Fi has a sign-in page, open that and retry.',
  [MISSING_FILE_ERROR]: 'The image is no longer on this phone, so it cannot be sent. Discard it and add it again.',
};

function findDefinition(fieldDefinitions, fieldKey) {
  return fieldDefinitions.find((definition) => definition.key === fieldKey);
}

function describeDocumentEntry({ op, payload }) {
  if (op === 'delete') return 'Draft removal';
  return getDocumentTitle(payload);
}

const ENTRY_DESCRIBERS = {
  job: ({ op }) => (op === 'create' ? 'New job' : 'Change of job details'),
  fieldValue: ({ payload }, definitions) => findDefinition(definitions, payload.fieldKey)?.label ?? payload.fieldKey,
  progressReport: ({ payload }) => (payload.statusTo ? `Status change to ${STATUS_LABELS[payload.statusTo]}` : 'Note'),
  document: describeDocumentEntry,
  photo: ({ op }) => PHOTO_TITLES[op],
  signature: ({ payload }) => `Signature of ${payload.signerName}`,
};

/** Names an entry in a worker's words. */
export function describeEntry(entry, fieldDefinitions) {
  return ENTRY_DESCRIBERS[entry.entity](entry, fieldDefinitions);
}

export function describeFailure(lastError) {
  return FAILURE_REASONS[lastError] ?? 'The office system had a problem. Retry, and tell the office if it continues.';
}

function describeValue(value, definition) {
  if (definition?.type === 'checkbox') return value === 'true' ? 'ticked' : 'not ticked';
  return value ? `“${value}”` : 'empty';
}

function describeLostFieldValue(entry, { job, fieldDefinitions }) {
  const { fieldKey, value, updatedAt } = entry.payload;
  const definition = findDefinition(fieldDefinitions, fieldKey);
  const storedValue = findFieldValue(job, fieldKey);
  const currentValue = storedValue?.value ?? null;
  // The winning value arrives with the pull that follows the rejection. Until then the stored value is an older one.
  const isWinnerStored = Date.parse(storedValue?.updatedAt) >= Date.parse(updatedAt);
  const outcome = isWinnerStored ? `; it is now ${describeValue(currentValue, definition)}` : '';
  return {
    title: `The office changed ${describeEntry(entry, fieldDefinitions)} later`,
    message: `Yours was ${describeValue(value, definition)}${outcome}.`,
    canResend: job.isActive && currentValue !== value,
  };
}

function describeRejection({ reason, entry }, current) {
  if (entry.entity === 'fieldValue' && reason === 'stale_value' && current.job) {
    return describeLostFieldValue(entry, current);
  }
  const cause = REJECTION_CAUSES[reason] ?? 'The office system could not accept it.';
  return {
    title: `${describeEntry(entry, current.fieldDefinitions)} was not applied`,
    message: `${cause} The office can still see what you sent.`,
  };
}

const NOTICE_DESCRIBERS = {
  entry_rejected: describeRejection,
  number_corrected: ({ kind, originalNumber, number }) => ({
    title: `${KIND_LABELS[kind]} number changed`,
    message: `${originalNumber} was already in use, so it is now ${number}. The office can find it by either number.`,
  }),
  job_cancelled: () => ({ title: 'Job cancelled', message: 'The office cancelled this job. No more work is needed.' }),
  job_removed: () => ({
    title: 'No longer assigned to you',
    message: 'It has left your list. Your notes, photos, signatures and invoices still go to the office.',
  }),
};

/**
 * Words a notice for the worker. `canResend` is true for a field value that lost and can be sent again.
 *
 * @param {import('./notices').Notice} notice
 * @param {{ job: object | null, fieldDefinitions: object[] }} current
 */
export function describeNotice(notice, current) {
  return { canResend: false, ...NOTICE_DESCRIBERS[notice.kind](notice.details, current) };
}
