import { logger } from '@/utils/logger';

import { pruneLocalData } from './pruning';
import { pullChanges } from './pull';
import { pushEntries } from './push';
import { uploadFiles } from './uploads';
import { ApiError } from '../api/apiError';
import { DatabaseClosedError } from '../database/database';
import { clearRetryDelays } from '../database/outboxRows';
import { createEmitter, createStateStore } from '../emitter';
import { coalesceCalls } from '../taskQueue';

// Resend after a new epoch, pull the result, confirm it. Further changes arrive with their own server event.
const MAX_PASS_COUNT = 4;

function logUnexpectedError(error) {
  if (!(error instanceof ApiError || error instanceof DatabaseClosedError)) logger.error('Sync failed', error.message);
}

async function runPasses(context) {
  let hasPushed = true;
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    if (!(await pushEntries(context))) hasPushed = false;
    if (!(await pullChanges(context))) break;
  }
  await pruneLocalData(context);
  return hasPushed;
}

/**
 * Runs one sync at a time (push, then pull) and, beside it, one upload loop. It has no timers: `syncTriggers.js` decides
 * when it runs. `lastSyncTime` persists when the last pull finished.
 */
export async function createSyncEngine({ lastSyncTime, ...dependencies }) {
  const { store, clock, connectivity } = dependencies;
  const runs = createEmitter();
  const pulls = createEmitter();
  const context = { ...dependencies, emitPull: pulls.emit };
  const status = createStateStore({
    ...(await store.countEntries()),
    isSyncing: false,
    hasSyncError: false,
    lastSyncAt: await lastSyncTime.load(),
    lastAttemptAt: null,
  });
  store.subscribe(({ counts }) => status.update(counts));
  let shouldSkipBackoff = false;

  const runUploads = coalesceCalls(async () => {
    try {
      // The sync that follows pulls the new records and reports the lower pending count.
      if (await uploadFiles(context)) await run();
    } catch (error) {
      logUnexpectedError(error);
    }
  });

  async function synchronize() {
    if (shouldSkipBackoff) {
      shouldSkipBackoff = false;
      await store.write(clearRetryDelays);
    }
    const hasPushed = await runPasses(context);
    // Uploads carry no cursor, so they start only after a pull, which would have shown a new epoch.
    runUploads();
    const lastSyncAt = clock.createTimestamp();
    await lastSyncTime.save(lastSyncAt);
    status.update({ lastSyncAt });
    return hasPushed;
  }

  const run = coalesceCalls(async () => {
    status.update({ isSyncing: true, lastAttemptAt: clock.getDeviceTime() });
    runs.emit();
    const hasSucceeded = await synchronize().catch((error) => {
      logUnexpectedError(error);
      return false;
    });
    connectivity.recordSyncOutcome(hasSucceeded);
    status.update({ isSyncing: false, hasSyncError: !hasSucceeded });
    return hasSucceeded;
  });

  return {
    /** Resolves to whether the sync succeeded, and never rejects. It does not wait for uploads. */
    run,
    /** Resolves once the uploads that are due have been tried, and their results pulled. */
    runUploads,
    /** Like `run`, but skips the backoff delays. */
    syncNow() {
      shouldSkipBackoff = true;
      return run();
    },
    getStatus: status.getState,
    subscribeToStatus: status.subscribe,
    subscribeToRuns: runs.subscribe,
    /** The listener receives `{ changes: [{ before, after }], isFirstDownload }`, and the sync waits for it. */
    subscribeToPulls: pulls.subscribe,
  };
}
