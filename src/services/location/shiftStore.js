import { getValue, setValue } from '../database/keyValues';

const SHIFT_KEY = 'shift';

/**
 * @typedef {object} Shift Times are device milliseconds.
 * @property {number | null} startedAt Null while off shift.
 * @property {boolean} isAcknowledged Whether the server knows if the worker is on shift.
 * @property {import('@/domain/location/pingFilter').Fix | null} lastPingFix
 * @property {number | null} lastSentAt
 * @property {string | null} endReason Why the shift ended by itself, until the worker has seen the explanation.
 * @property {boolean} hasSeenBackgroundPrompt
 */

/** Keeps the account's {@link Shift} in its database, with a copy in memory. */
export async function openShiftStore({ database, worker }, onChange) {
  let shift = (await getValue(database, SHIFT_KEY)) ?? {
    startedAt: null,
    // After a reinstall, the server can still have the worker on shift.
    isAcknowledged: !worker.sharingLocation,
    lastPingFix: null,
    lastSentAt: null,
    endReason: null,
    hasSeenBackgroundPrompt: false,
  };

  /** Merges the result of `getChanges(shift, transaction)` into the shift, in one transaction. */
  async function update(getChanges) {
    shift = await database.transaction(async (transaction) => {
      const storedShift = (await getValue(transaction, SHIFT_KEY)) ?? shift;
      const nextShift = { ...storedShift, ...(await getChanges(storedShift, transaction)) };
      await setValue(transaction, SHIFT_KEY, nextShift);
      return nextShift;
    });
    onChange();
  }

  return { getShift: () => shift, isOnShift: () => shift.startedAt !== null, update };
}
