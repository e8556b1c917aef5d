import { createFaultInjector, createProblem } from './faults';
import { createFakeJobStore } from './jobStore';
import { createFakeSessions } from './sessions';

/**
 * The `api` interface in memory, for tests. It holds jobs, and can delay, fail and answer 401 or 409. It is no second
 * server: `integration/apiContract.test.js` runs what it does against both it and the real one.
 */
export function createFakeApi(organizationData) {
  const faults = createFaultInjector();
  const sessions = createFakeSessions();
  const sockets = new Set();
  const notifySockets = () => sockets.forEach((socket) => socket.onEvent({ type: 'sync' }));
  const jobStore = createFakeJobStore(organizationData, notifySockets);
  const files = new Map();
  const postcodes = new Map();
  const pings = [];

  async function storeUpload(worker, entity, jobId, { file, ...fields }) {
    const record = jobStore.applyUpload(worker, entity, jobId, fields);
    files.set(record.remotePath, file);
    return record;
  }

  function getOrThrow(map, key) {
    if (!map.has(key)) throw createProblem(404, 'not_found');
    return map.get(key);
  }

  const workerMethods = {
    pullChanges: jobStore.getPage,
    pushOutbox: jobStore.applyBatch,
    uploadPhoto: (worker, jobId, fields) => storeUpload(worker, 'photo', jobId, { caption: null, ...fields }),
    uploadSignature: (worker, jobId, fields) => storeUpload(worker, 'signature', jobId, fields),
    downloadFile: async (worker, remotePath) => new Uint8Array(await getOrThrow(files, remotePath).arrayBuffer()),
    lookupPostcode: (worker, code) => getOrThrow(postcodes, code),
    sendPings(worker, batch) {
      pings.push(...batch.filter((ping) => !pings.some(({ id }) => id === ping.id)));
      return { skippedCount: 0 };
    },
    setLocationSharing(worker, sharingLocation) {
      worker.sharingLocation = sharingLocation;
      return { sharingLocation };
    },
  };
  const authenticatedMethods = Object.entries(workerMethods).map(([name, method]) => [
    name,
    (accessToken, ...args) => method(sessions.authenticate(accessToken), ...args),
  ]);

  return {
    ...faults.wrapMethods({ ...sessions.methods, ...Object.fromEntries(authenticatedMethods) }),

    /** Sends `sync` when a test changes a job. */
    openEvents(accessToken, handlers) {
      sockets.add(handlers);
      return () => sockets.delete(handlers);
    },

    ...faults.controls,
    ...sessions.controls,
    ...jobStore.controls,
    /** Blobs by `remotePath`. */
    files,
    /** `PostcodeLookup` replies by code. */
    postcodes,
    pings,
    sockets,
  };
}
