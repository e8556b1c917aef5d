import { logSharingError } from './trackerBinding';

const SYNC_INTERVAL_MS = 2 * 60_000;

function isSyncDue({ lastAttemptAt, isSyncing }) {
  return !isSyncing && (lastAttemptAt === null || Math.abs(Date.now() - lastAttemptAt) >= SYNC_INTERVAL_MS);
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
    if (isOnShift && isSyncDue(account.sync.getStatus())) await account.sync.run();
  }

  location.defineTask((fixes) => runTask(fixes).catch(logSharingError));
}
