import { createConnectivity } from '@/services/connectivity';
import { selectPendingEntries } from '@/services/database/outboxRows';
import { createSession } from '@/services/session/session';

import { waitForever } from './network';
import { createMemoryAdapters } from '../../testing/platform';

const API_METHOD_NAMES = ['refreshSession', 'pullChanges', 'pushOutbox', 'uploadPhoto', 'uploadSignature'];

/**
 * One run of the app on a phone: the real session, sync engine and SQLite. The steps decide when it syncs, so it has no
 * triggers. After `crash` none of its calls returns, and its open transaction is rolled back.
 */
function startProcess(device, network) {
  const { adapters, loginReply } = device;
  const releaseFunctions = [];
  let connection = null;
  let hasCrashed = false;

  function crash() {
    if (!hasCrashed) connection?.close();
    hasCrashed = true;
    device.statementsUntilCrash = Infinity;
    return waitForever();
  }

  function runStatement(methodName, args) {
    if (hasCrashed) return waitForever();
    device.statementsUntilCrash -= 1;
    return device.statementsUntilCrash < 0 ? crash() : connection[methodName](...args);
  }

  async function openDatabase(name) {
    connection = await adapters.sqlite.openDatabase(name);
    return createMethods(['execute', 'run', 'query', 'close'], runStatement);
  }

  const link = {
    worker: loginReply.worker,
    crash,
    waitForRelease: () => new Promise((resolve) => releaseFunctions.push(resolve)),
  };

  function callServer(methodName, args) {
    if (hasCrashed) return waitForever();
    const fault = device.isRevoked ? 'revokeSession' : (device.faults.shift() ?? 'none');
    device.isRevoked = fault === 'revokeSession';
    return network.transmit(link, fault, methodName, args);
  }

  async function login() {
    device.isRevoked = false;
    return loginReply;
  }

  const session = createSession({
    adapters: { ...adapters, sqlite: { openDatabase } },
    api: { ...createMethods(API_METHOD_NAMES, callServer), login },
    connectivity: createConnectivity(adapters.network),
    getDeviceTime: () => Date.now() + device.clockSkewMs,
    startSyncTriggers: () => () => {},
  });

  return {
    session,
    crash,
    hasCrashed: () => hasCrashed,
    getConnection: () => connection,
    releaseHeldRequests: () => releaseFunctions.splice(0).forEach((release) => release()),
    hasHeldRequests: () => releaseFunctions.length > 0,
  };
}

function createMethods(methodNames, call) {
  return Object.fromEntries(methodNames.map((name) => [name, (...args) => call(name, args)]));
}

/** A phone of the worker in `loginReply`. `device` is what outlives a process: storage, clock and planned faults. */
export function createPhone(loginReply, network) {
  const adapters = createMemoryAdapters();
  const device = { adapters, loginReply, faults: [], clockSkewMs: 0, statementsUntilCrash: Infinity, isRevoked: false };
  const recordedEntries = new Map();
  let process = startProcess(device, network);

  return {
    device,
    adapters,
    worker: loginReply.worker,
    /** Every entry that an action stored, by id. */
    recordedEntries,
    get process() {
      return process;
    },
    get account() {
      return process.session.getState().account;
    },

    signIn: () => process.session.signIn({ username: loginReply.worker.username, password: '' }),

    async collectRecordedEntries() {
      for (const entry of await selectPendingEntries(process.getConnection())) recordedEntries.set(entry.id, entry);
    },

    async restartIfCrashed() {
      while (process.hasCrashed()) {
        process = startProcess(device, network);
        process.session.restore();
        await network.waitUntilIdle();
      }
    },
  };
}
