import { startEventSocket } from './eventSocket';

export const SYNC_INTERVAL_MS = 2 * 60_000;
// A timer can fire a moment early, when the entry is not yet due.
const RETRY_TIMER_MARGIN_MS = 100;

function syncAfterWrites({ store, sync, connectivity }) {
  return store.subscribe(({ hasNewEntries }) => {
    if (hasNewEntries && connectivity.getState().isOnline) sync.run();
  });
}

/** Also runs while the system reports no connection, since that report can be wrong. */
function syncPeriodically({ sync }) {
  const timer = setInterval(sync.run, SYNC_INTERVAL_MS);
  return () => clearInterval(timer);
}

function syncAfterBackoff({ sync, clock }) {
  let timer;
  function scheduleRetry({ nextRetryAt }) {
    clearTimeout(timer);
    if (nextRetryAt === null) return;
    const delayMs = nextRetryAt + RETRY_TIMER_MARGIN_MS - clock.getDeviceTime();
    // A longer delay is scheduled later, when a periodic sync updates the status.
    if (delayMs > 0 && delayMs <= SYNC_INTERVAL_MS) timer = setTimeout(sync.run, delayMs);
  }
  const unsubscribe = sync.subscribeToStatus(scheduleRetry);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Calls `listener` with the new value each time `getValue` returns another one. */
function subscribeToValue(subscribe, getValue, listener) {
  let previousValue = getValue();
  return subscribe(() => {
    const value = getValue();
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}

/** Syncs on reconnect, on foreground and on server events. The socket is open only in the foreground. */
function syncWhenReachable({ sync, connectivity, appState, api, tokens }) {
  let stopSocket = null;

  function handleEvent({ type }) {
    if (type === 'ready') sync.syncNow();
    if (type === 'sync') sync.run();
  }

  function restartSocket() {
    stopSocket?.();
    const shouldConnect = appState.isForeground() && connectivity.getState().isOnline;
    stopSocket = shouldConnect ? startEventSocket({ api, tokens, onEvent: handleEvent }) : null;
  }

  const unsubscribeFromNetwork = subscribeToValue(
    connectivity.subscribe,
    () => connectivity.getState().isOnline,
    (isOnline) => {
      if (isOnline) sync.syncNow();
      restartSocket();
    },
  );
  const unsubscribeFromAppState = subscribeToValue(appState.subscribe, appState.isForeground, (isForeground) => {
    if (isForeground) sync.run();
    restartSocket();
  });

  restartSocket();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromAppState();
    stopSocket?.();
  };
}

/** Starts everything that makes a sync run by itself, and returns the function that stops it all. */
export function startSyncTriggers(dependencies) {
  const triggers = [syncAfterWrites, syncPeriodically, syncAfterBackoff, syncWhenReachable];
  const stopFunctions = triggers.map((startTrigger) => startTrigger(dependencies));
  return () => stopFunctions.forEach((stopTrigger) => stopTrigger());
}
