const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;
const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** An entry with this many attempts is in the failed list. It is still retried. */
export const FAILED_ATTEMPT_COUNT = 8;

export function getRetryDelayMs(attemptCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

/** A delay above the maximum means that the device clock was set back, so it is ignored. */
export function isEntryDue(entry, deviceTimeMs) {
  const remainingMs = entry.nextAttemptAt - deviceTimeMs;
  return remainingMs <= 0 || remainingMs > MAX_RETRY_DELAY_MS;
}

export function hasEntryFailed(entry) {
  return entry.state === 'pending' && entry.attempts >= FAILED_ATTEMPT_COUNT;
}

/** Scales the delay by `jitter` (0 to 1), so that phones do not reconnect together after a server restart. */
export function getReconnectDelayMs(failureCount, jitter) {
  const upperBoundMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return upperBoundMs * (0.25 + 0.75 * jitter);
}
