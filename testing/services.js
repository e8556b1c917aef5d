import { createServices } from '@/services/createServices';
import { defineLocationTask } from '@/services/location/locationTask';

import { buildOrganization, buildWorker } from './factories';
import { createMemoryAdapters } from './platform';
import { createFakeApi } from '../dev/fakes/api';
import { createFakeLocation } from '../dev/fakes/location/fakeLocation';
import { createFakeNotifications } from '../dev/fakes/location/fakeNotifications';

export const TEST_PASSWORD = 'correct horse battery';

const createLocationAdapters = () => ({
  battery: { getLevelPct: async () => 76 },
  location: createFakeLocation({ fixIntervalMs: null }),
  notifications: createFakeNotifications(),
});

const openServices = new Set();

async function closeServices(services) {
  openServices.delete(services);
  await services.session.getState().account?.close();
}

afterEach(() => Promise.all([...openServices].map(closeServices)));

/**
 * Builds the real services on in-memory SQLite and the fake api, signed in with `jobs` downloaded.
 * With `isOnline: false` the phone goes offline after that download. Everything is closed after each test.
 */
export async function createTestServices({
  jobs = [],
  worker = buildWorker(),
  organization = buildOrganization(),
  fieldDefinitions = [],
  priceListItems = [],
  isSignedIn = true,
  isOnline = true,
  adapters: adapterOverrides,
} = {}) {
  const adapters = { ...createMemoryAdapters(), ...createLocationAdapters(), ...adapterOverrides };
  const credentials = { username: worker.username, password: TEST_PASSWORD };
  const api = createFakeApi({ organization, fieldDefinitions, priceListItems });
  api.addWorker(worker, TEST_PASSWORD);
  jobs.forEach(api.saveJob);
  let services;

  async function startServices() {
    services = createServices(adapters, api);
    defineLocationTask(adapters, services);
    openServices.add(services);
    await services.session.restore();
  }

  /** Resolves once the syncs and uploads that are running or queued have ended, by running one more. */
  async function waitForSync() {
    const { sync } = services.session.getState().account;
    await sync.run();
    await sync.runUploads();
  }

  function setOnline(value) {
    api.setReachable(value);
    adapters.network.setConnected(value);
  }

  await startServices();
  if (isSignedIn) {
    await services.session.signIn(credentials);
    await waitForSync();
  }
  if (!isOnline) setOnline(false);

  return {
    adapters,
    api,
    worker,
    credentials,
    setOnline,
    waitForSync,
    get services() {
      return services;
    },
    get account() {
      return services.session.getState().account;
    },
    /** Replaces `services` and `account` with new ones over the same storage, as after the process was killed. */
    async restart() {
      await closeServices(services);
      await startServices();
    },
  };
}
