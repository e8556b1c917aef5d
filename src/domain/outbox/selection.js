import { isEntryDue } from './backoff';
import { isUploadEntry, toWireEntry } from './entries';
import { LIMITS } from '../limits';

// About 5 seconds at 200 kbit/s, so that a batch fits the request timeout on a weak connection.
const MAX_BATCH_CHARACTERS = 128 * 1024;
// About 7 seconds at 20 kbit/s. A batch that timed out would otherwise be resent whole, and time out again.
const MAX_BATCH_CHARACTERS_AFTER_TIMEOUT = 16 * 1024;

function selectSendableEntries(pendingEntries, deviceTimeMs) {
  const blockedJobIds = new Set();
  return pendingEntries.filter((entry) => {
    if (isUploadEntry(entry)) return false;
    if (!isEntryDue(entry, deviceTimeMs)) blockedJobIds.add(entry.jobId);
    return !blockedJobIds.has(entry.jobId);
  });
}

/** Selects the next batch in order. An entry in backoff blocks the later entries of its own job, and no others. */
export function selectPushBatch(pendingEntries, deviceTimeMs) {
  const entries = selectSendableEntries(pendingEntries, deviceTimeMs);
  const maxCharacterCount =
    entries[0]?.lastError === 'timeout' ? MAX_BATCH_CHARACTERS_AFTER_TIMEOUT : MAX_BATCH_CHARACTERS;
  const batch = [];
  let characterCount = 0;
  for (const entry of entries) {
    characterCount += JSON.stringify(toWireEntry(entry)).length;
    if (batch.length === LIMITS.outboxBatchSize || (batch.length > 0 && characterCount > maxCharacterCount)) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Selects the next upload, or returns undefined. An upload waits for its job to exist on the server. A photo also waits
 * for the earlier photo deletions of its job, without which the server could count it over the limit.
 */
export function selectUpload(pendingEntries, deviceTimeMs) {
  const unsentJobIds = new Set();
  const jobIdsWithUnsentDeletion = new Set();
  return pendingEntries.find((entry) => {
    if (entry.entity === 'job' && entry.op === 'create') unsentJobIds.add(entry.jobId);
    if (entry.entity === 'photo' && entry.op === 'delete') jobIdsWithUnsentDeletion.add(entry.jobId);
    if (!isUploadEntry(entry) || unsentJobIds.has(entry.jobId)) return false;
    if (entry.entity === 'photo' && jobIdsWithUnsentDeletion.has(entry.jobId)) return false;
    return isEntryDue(entry, deviceTimeMs);
  });
}
