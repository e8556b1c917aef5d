import { logger } from '@/utils/logger';

import { deletePings, listNewestPings } from './pingQueue';
import { coalesceCalls } from '../taskQueue';

// About 40 kB, which a weak connection sends within the request timeout.
const BATCH_SIZE = 250;

/** Sends the sharing state and the queued pings. A failure leaves both for the next call, so no method rejects. */
export function createPingSender({ api, database }, store) {
  let isFinalAttemptDue = false;

  async function sendSharingState() {
    const { startedAt, isAcknowledged } = store.getShift();
    if (isAcknowledged) return;
    await api.setLocationSharing(startedAt !== null);
    await store.update((shift) => ({ isAcknowledged: shift.startedAt === startedAt }));
  }

  async function sendBatches(canSend) {
    while (canSend()) {
      const pings = await listNewestPings(database, BATCH_SIZE);
      if (pings.length === 0) return;
      await api.sendPings(pings);
      await store.update(async (_, transaction) => {
        await deletePings(transaction, pings);
        return { lastSentAt: Date.now() };
      });
    }
  }

  async function runAttempt() {
    try {
      if (isFinalAttemptDue) {
        isFinalAttemptDue = false;
        await sendBatches(() => !store.isOnShift());
      }
      await sendSharingState();
      await sendBatches(store.isOnShift);
    } catch (error) {
      logger.debug('Location upload failed:', error.message);
    }
  }

  const send = coalesceCalls(runAttempt);

  /** The only attempt that sends pings after the shift has ended. */
  function sendFinal() {
    isFinalAttemptDue = true;
    return send();
  }

  return { send, sendFinal };
}
