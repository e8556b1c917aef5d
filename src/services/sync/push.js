import { toWireEntry } from '@/domain/outbox/entries';
import { selectPushBatch } from '@/domain/outbox/selection';

import { recordFailedAttempt, saveResults, shouldCountAttempt } from './entryOutcomes';
import { isProblem } from '../api/apiError';
import { selectPendingEntries } from '../database/outboxRows';
import { getSyncState } from '../database/syncState';

const isEpochMismatch = (error) => isProblem(error, 412);

// The server rejects a bad entry alone. These statuses mean that it could not, so one entry may fail its whole batch.
const mayBeCausedByOneEntry = (error) => isProblem(error, 400, 413, 422, 500);

async function sendBatch({ api, store }, entries) {
  const { cursor } = await store.read(getSyncState);
  const { results } = await api.pushOutbox({ cursor, entries: entries.map(toWireEntry) });
  await store.write((connection, change) => saveResults(connection, change, entries, results));
}

/**
 * Sends the due entries in batches until none is left, or until a failure that would affect every batch.
 * Resolves to false if an attempt failed. A 412 is no failure: the pull that follows sees the new epoch and resends.
 */
export async function pushEntries(context) {
  const { store, clock, connectivity } = context;
  let hasSucceeded = true;
  let maxBatchSize = Infinity;

  for (;;) {
    const pendingEntries = await store.read(selectPendingEntries);
    const batch = selectPushBatch(pendingEntries, clock.getDeviceTime()).slice(0, maxBatchSize);
    if (batch.length === 0) return hasSucceeded;

    try {
      await sendBatch(context, batch);
    } catch (error) {
      if (isEpochMismatch(error)) return hasSucceeded;
      if (!shouldCountAttempt(error, connectivity)) throw error;
      if (mayBeCausedByOneEntry(error) && batch.length > 1) {
        maxBatchSize = Math.ceil(batch.length / 2);
        continue;
      }
      await recordFailedAttempt(context, batch, error.kind);
      if (!mayBeCausedByOneEntry(error)) return false;
      hasSucceeded = false;
    }
  }
}
