import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 15_000;

const listeners = new Set();
let interval;

function subscribeToClock(listener) {
  if (listeners.size === 0) interval = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

/** Returns `selectValue(now)`, and renders again only when that primitive value changes. */
export const useClockValue = (selectValue) => useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));

/** Returns the current time in epoch milliseconds, rounded down to the tick interval. */
export const useNow = () => useClockValue((now) => now - (now % TICK_INTERVAL_MS));
