import { PING_INTERVAL_MS } from './pingFilter';

export const MAX_SHIFT_HOURS = 16;
const MAX_SHIFT_MS = MAX_SHIFT_HOURS * 60 * 60 * 1000;

export function isShiftExpired(startedAt, now) {
  return now - startedAt >= MAX_SHIFT_MS;
}

/** Rejects the cached position from before the shift, which iOS delivers first. Times are device milliseconds. */
export function isFixInShift(fix, startedAt, now) {
  // `now` is earlier than `startedAt` after the clock is set back.
  return fix.timestamp >= Math.min(startedAt, now) - PING_INTERVAL_MS;
}
