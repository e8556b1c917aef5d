import { logger } from '@/utils/logger';

import { notifyOfJobChanges } from './jobNotifications';
import { openShiftTracker } from './shiftTracker';

export const logSharingError = (error) => logger.warn('Location sharing failed:', error.message);

/** Keeps one shift tracker for the signed-in account, and drives it from the session, the sync and the app state. */
export function bindTrackerToSession({ adapters, session, onChange }) {
  let account = null;
  let tracker = null;
  let opening = null;

  async function openTracker(openedAccount) {
    const openedTracker = await openShiftTracker({ adapters, account: openedAccount, onChange });
    if (account !== openedAccount) return null;
    tracker = openedTracker;
    account.sync.subscribeToRuns(() => {
      openedTracker.verify().then(openedTracker.send).catch(logSharingError);
    });
    account.sync.subscribeToPulls(async (pull) => {
      if (openedTracker.store.isOnShift()) await notifyOfJobChanges(adapters, pull).catch(logSharingError);
    });
    onChange();
    tracker.resume().then(tracker.send).catch(logSharingError);
    return tracker;
  }

  /** Resolves to the signed-in account's tracker, or null. After a failure, the next call opens it again. */
  async function loadTracker() {
    if (account === null) return null;
    opening ??= openTracker(account).catch((error) => {
      opening = null;
      throw error;
    });
    return opening;
  }

  session.subscribe(() => {
    if (session.getState().account === account) return;
    account = session.getState().account;
    tracker = null;
    opening = null;
    onChange();
    loadTracker().catch(logSharingError);
  });

  session.subscribeToSignOut(async () => {
    const lastAttempt = tracker?.store.isOnShift() ? tracker.end() : tracker?.send();
    await lastAttempt?.catch(logSharingError);
    // Notifications name this account's customers.
    await adapters.notifications.dismissAll().catch(logSharingError);
  });

  session.setCoordinatesProvider(async () => tracker?.getCoordinates() ?? null);

  adapters.appState.subscribe((isForeground) => {
    if (isForeground) tracker?.resume().catch(logSharingError);
  });

  return { getTracker: () => tracker, loadTracker };
}
