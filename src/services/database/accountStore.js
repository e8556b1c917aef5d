import { saveSeenDispatchVersion, selectJob, selectJobIndex } from './jobRows';
import { countPendingEntries } from './outboxRows';
import { getOrganizationData } from './syncState';
import { createEmitter } from '../emitter';

/**
 * What a transaction changed. Its work fills this in, and subscribers receive it after the commit.
 *
 * @typedef {object} StoreChange
 * @property {Set<string>} jobIds
 * @property {boolean} hasNewEntries
 * @property {boolean} hasOrganizationData
 * @property {{ pendingCount: number, failedCount: number, nextRetryAt: number | null }} [counts]
 */

/** Reads an account's jobs, and publishes every write so that subscribers reload only what changed. */
export function createAccountStore({ database, worker, getDeviceTime }) {
  const emitter = createEmitter();

  /** Runs `work(connection, change)` in a transaction, and resolves once the subscribers have caught up. */
  async function write(work) {
    const change = { jobIds: new Set(), hasNewEntries: false, hasOrganizationData: false };
    const result = await database.transaction(async (connection) => {
      const workResult = await work(connection, change);
      change.counts = await countPendingEntries(connection, getDeviceTime());
      return workResult;
    });
    await emitter.emit(change);
    return result;
  }

  return {
    worker,
    write,
    read: database.read,
    subscribe: emitter.subscribe,
    getJob: (jobId) => database.read((connection) => selectJob(connection, worker, jobId)),
    listJobIndex: (jobIds = null) => database.read((connection) => selectJobIndex(connection, worker, jobIds)),
    getOrganizationData: () => database.read(getOrganizationData),
    countEntries: () => database.read((connection) => countPendingEntries(connection, getDeviceTime())),

    /** Takes the `dispatchVersion` that the worker saw, so that a change which arrives meanwhile stays marked. */
    markJobSeen: (jobId, dispatchVersion) =>
      write(async (connection, change) => {
        await saveSeenDispatchVersion(connection, jobId, dispatchVersion);
        change.jobIds.add(jobId);
      }),
  };
}
