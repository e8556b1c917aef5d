import { findAccessProblem } from '@/domain/location/access';
import { isAccurateFix, selectPingFixes } from '@/domain/location/pingFilter';
import { ON_SHIFT_NOTIFICATION, SHARING_PROBLEMS } from '@/domain/location/sharingMessages';
import { isFixInShift, isShiftExpired } from '@/domain/location/shift';

import { enqueuePings } from './pingQueue';
import { createPingSender } from './pingSender';
import { openShiftStore } from './shiftStore';
import { createId } from '../createId';

const MAX_COORDINATES_AGE_MS = 5 * 60_000;

function createPing({ lat, lng, accuracyM, timestamp }, { clockOffsetMs, batteryPct }) {
  const recordedAt = new Date(timestamp + clockOffsetMs).toISOString();
  return { id: createId(), lat, lng, accuracyM, recordedAt, batteryPct };
}

/** Starts and ends one account's shifts, and turns fixes into pings. `onChange` follows each stored change. */
export async function openShiftTracker({ adapters, account, onChange }) {
  const { location, battery, notifications, appState } = adapters;
  const store = await openShiftStore(account, onChange);
  const sender = createPingSender(account, store);
  let latestFix = null;

  const storeShiftStart = (startedAt, endReason = null) =>
    store.update(() => ({ startedAt, endReason, isAcknowledged: false, lastPingFix: null, lastSentAt: null }));

  async function start() {
    // Stored first: the first fix can arrive before startUpdates resolves.
    await storeShiftStart(Date.now());
    try {
      await location.startUpdates(ON_SHIFT_NOTIFICATION);
    } catch (error) {
      await storeShiftStart(null);
      throw error;
    } finally {
      sender.send();
    }
  }

  /** `reason` is a key of SHARING_PROBLEMS if the worker did not ask for the shift to end. */
  async function end(reason = null) {
    if (!store.isOnShift()) return;
    await storeShiftStart(null, reason);
    latestFix = null;
    // The notification comes before stopUpdates, after which iOS may suspend a background app.
    if (reason !== null && !appState.isForeground()) {
      await notifications.show({ id: 'shift', title: 'You’re off shift', body: SHARING_PROBLEMS[reason].title });
    }
    await Promise.all([sender.sendFinal(), location.stopUpdates()]);
  }

  /** Ends a shift that has run too long or has lost access to the location. */
  async function verify() {
    if (!store.isOnShift()) return;
    const isExpired = isShiftExpired(store.getShift().startedAt, Date.now());
    const reason = isExpired ? 'expired' : findAccessProblem(await location.getAccess());
    if (reason !== null) await end(reason);
  }

  /** Registers for updates again. Android restores the task after a restart, but not its foreground service. */
  async function resume() {
    await verify();
    if (store.isOnShift() && appState.isForeground()) await location.startUpdates(ON_SHIFT_NOTIFICATION);
  }

  async function storePings(fixes) {
    const batteryPct = await battery.getLevelPct().catch(() => null);
    const clockOffsetMs = account.clock.now() - Date.now();
    // Filters again inside the transaction, because task invocations can overlap.
    await store.update(async ({ startedAt, lastPingFix }, transaction) => {
      const pingFixes = startedAt === null ? [] : selectPingFixes(fixes, lastPingFix);
      const pings = pingFixes.map((fix) => createPing(fix, { clockOffsetMs, batteryPct }));
      await enqueuePings(transaction, pings);
      return { lastPingFix: pingFixes.at(-1) ?? lastPingFix };
    });
  }

  async function recordFixes(fixes) {
    const { startedAt, lastPingFix } = store.getShift();
    if (isShiftExpired(startedAt, Date.now())) return end('expired');
    const usableFixes = fixes.filter((fix) => isAccurateFix(fix) && isFixInShift(fix, startedAt, Date.now()));
    if (usableFixes.length === 0) return verify();

    latestFix = usableFixes.at(-1);
    if (selectPingFixes(usableFixes, lastPingFix).length === 0) return;
    await storePings(usableFixes);
    await sender.send();
  }

  function getCoordinates() {
    const isCurrent = latestFix !== null && Date.now() - latestFix.timestamp <= MAX_COORDINATES_AGE_MS;
    return isCurrent ? { lat: latestFix.lat, lng: latestFix.lng } : null;
  }

  return { store, start, end, verify, resume, recordFixes, getCoordinates, send: sender.send };
}
