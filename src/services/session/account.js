import { createTokenManager } from './tokenManager';
import { createAccountApi } from '../api/accountApi';
import { createAccountStore } from '../database/accountStore';
import { openDatabase } from '../database/database';
import { createDraftStore, selectOpenableDrafts } from '../database/drafts';
import { createKeyValueStore } from '../database/keyValues';
import { getSyncState } from '../database/syncState';
import { createActions } from '../sync/actions';
import { createClock } from '../sync/clock';
import { createFailedEntries } from '../sync/failedEntries';
import { createNotices } from '../sync/notices';
import { createSyncEngine } from '../sync/syncEngine';

const getDatabaseName = (worker) => `account-${worker.id}.db`;
const getLastSyncKey = (worker) => `lastSyncAt.${worker.id}`;

/**
 * Opens everything that belongs to one worker. Each account has its own database, files directory and tokens, so the
 * accounts on a shared phone cannot see or send each other's work.
 */
export async function openAccount(worker, dependencies) {
  const { adapters, api, connectivity, getDeviceTime, getCoordinates, onExpire, startSyncTriggers } = dependencies;
  const { appState, files, secureStore, settingsStore, sqlite } = adapters;

  const database = await openDatabase(sqlite, getDatabaseName(worker));
  const store = createAccountStore({ database, worker, getDeviceTime });
  const clock = createClock(getDeviceTime, (await getSyncState(database)).clockOffsetMs);
  const tokens = createTokenManager({ api, secureStore, workerId: worker.id, onExpire });
  const accountApi = createAccountApi(api, tokens);
  const actions = createActions({ store, clock, getCoordinates });
  const lastSyncTime = {
    load: () => settingsStore.getItem(getLastSyncKey(worker)),
    save: (timestamp) => settingsStore.setItem(getLastSyncKey(worker), timestamp),
  };
  const sync = await createSyncEngine({ api: accountApi, store, clock, files, connectivity, lastSyncTime });
  let stopSyncTriggers = null;

  return {
    worker,
    database,
    clock,
    tokens,
    actions,
    sync,
    api: accountApi,
    jobs: store,
    drafts: createDraftStore(database),
    keyValues: createKeyValueStore(database),
    notices: createNotices({ store, actions }),
    failedEntries: createFailedEntries(store),

    restartSyncTriggers() {
      stopSyncTriggers?.();
      stopSyncTriggers = startSyncTriggers({ store, sync, clock, connectivity, appState, api, tokens });
    },

    async countUnsavedWork() {
      const [{ pendingCount }, drafts] = await Promise.all([
        store.countEntries(),
        database.read((connection) => selectOpenableDrafts(connection, worker)),
      ]);
      return { pendingCount, draftCount: drafts.length };
    },

    /** A sync in flight ends at its next database access, and is repeated the next time the account opens. */
    close() {
      stopSyncTriggers?.();
      return database.close();
    },
  };
}

/** Erases the data of a closed account. */
export async function eraseAccount(worker, { files, settingsStore, sqlite }) {
  await sqlite.deleteDatabase(getDatabaseName(worker));
  await settingsStore.deleteItem(getLastSyncKey(worker));
  await files.deleteDirectory(worker.id);
}
