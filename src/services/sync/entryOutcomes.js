import { getRetryDelayMs } from '@/domain/outbox/backoff';
import { createResultNotice } from '@/domain/outbox/notices';

import { ApiError, isSessionError } from '../api/apiError';
import { saveNotices } from '../database/noticeRows';
import { deleteEntries, markEntriesAccepted, saveAttempt } from '../database/outboxRows';

/** Stores the server's `results`, which are in the order of `entries`. A rejection is a removed entry and a notice. */
export async function saveResults(connection, change, entries, results) {
  const filterByResult = (result) => entries.filter((entry, index) => results[index].result === result);
  await markEntriesAccepted(connection, filterByResult('accepted'));
  await deleteEntries(connection, filterByResult('rejected'));
  await saveNotices(
    connection,
    entries.map((entry, index) => createResultNotice(entry, results[index])).filter(Boolean),
  );
  entries.forEach((entry) => change.jobIds.add(entry.jobId));
}

/** Being offline or signed out is no fault of an entry, so it uses no attempt. */
export function shouldCountAttempt(error, connectivity) {
  if (!(error instanceof ApiError) || isSessionError(error)) return false;
  return error.kind === 'problem' || connectivity.getState().isConnected;
}

/** Counts an attempt for each entry, raising the count to at least `minAttemptCount`, and starts its backoff delay. */
export function recordFailedAttempt({ store, clock }, entries, lastError, minAttemptCount = 1) {
  return store.write(async (connection, change) => {
    for (const entry of entries) {
      const attempts = Math.max(entry.attempts + 1, minAttemptCount);
      const nextAttemptAt = clock.getDeviceTime() + getRetryDelayMs(attempts);
      await saveAttempt(connection, { id: entry.id, attempts, nextAttemptAt, lastError });
      change.jobIds.add(entry.jobId);
    }
  });
}
