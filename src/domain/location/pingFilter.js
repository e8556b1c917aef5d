import { calculateDistanceM } from '../geo';

/** @typedef {{lat: number, lng: number, accuracyM: number | null, timestamp: number}} Fix */

export const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_M = 100;
const MAX_ACCURACY_M = 100;

/** iOS marks an invalid fix with a negative accuracy. */
export function isAccurateFix({ accuracyM }) {
  return accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isPingDue(fix, previousFix) {
  if (!previousFix) return true;
  // The absolute value keeps a phone pinging after its clock is set back.
  if (Math.abs(fix.timestamp - previousFix.timestamp) >= PING_INTERVAL_MS) return true;
  return calculateDistanceM(previousFix, fix) >= PING_DISTANCE_M;
}

/**
 * Returns the fixes that become pings: accurate ones, 60 s or 100 m from the ping before.
 * @param {Fix[]} fixes Oldest first.
 * @param {Fix | null} lastPingFix The fix of the shift's latest ping.
 */
export function selectPingFixes(fixes, lastPingFix) {
  const selectedFixes = [];
  for (const fix of fixes.filter(isAccurateFix)) {
    if (isPingDue(fix, selectedFixes.at(-1) ?? lastPingFix)) selectedFixes.push(fix);
  }
  return selectedFixes;
}
