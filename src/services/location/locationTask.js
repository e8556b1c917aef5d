import { logSharingError } from './trackerBinding';
import { SYNC_INTERVAL_MS } from '../sync/syncTriggers';

function isSyncDue({ lastAttemptAt, isSyncing }) {
  return !isSyncing && (lastAttemptAt === null || Math.abs(Date.now() - lastAttemptAt) >= SYNC_INTERVAL_MS);
}

function waitForRunningSync(sync) {
  if (!sync.getStatus().isSyncing) return undefined;
  return new Promise((resolve) => {
    const unsubscribe = sync.subscribeToStatus(({ isSyncing }) => {
      if (isSyncing) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Defines the task that receives location fixes. Call it from the entry point: the system can start the app for the
 * task alone, with no screen mounted. It uses the app's own session, so the two share one token refresh.
 */
export function defineLocationTask({ location }, { session, locationSharing }) {
  async function runTask(fixes) {
    await session.restore();
    const { status, account } = session.getState();
    // Storage is unreadable until a restarted phone is first unlocked; a later delivery tries again.
    if (status === 'failed') return;

    const isOnShift = await locationSharing.processFixes(fixes);
    if (!isOnShift) return;

    // Restoring the session starts a sync. Android destroys a runtime that it started 2 seconds after the task ends.
    await (isSyncDue(account.sync.getStatus()) ? account.sync.run() : waitForRunningSync(account.sync));
  }

  location.defineTask((fixes) => runTask(fixes).catch(logSharingError));
}
