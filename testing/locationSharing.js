import { createTestServices } from './services';
import { createFakeDeviceAdapters } from '../dev/fakes/device';
import { createFakeLocation } from '../dev/fakes/location/fakeLocation';
import { createFakeNotifications } from '../dev/fakes/location/fakeNotifications';

/** Location and notification fakes that deliver a fix only when a test asks for one. */
export function createManualLocationAdapters({ notifications, ...locationOptions } = {}) {
  return {
    location: createFakeLocation({ fixIntervalMs: null, ...locationOptions }),
    notifications: createFakeNotifications(notifications),
  };
}

/**
 * Extends createTestServices with a controllable `Date.now`, which the test restores with `jest.restoreAllMocks`.
 * `location` holds the options of createManualLocationAdapters.
 */
export async function createSharingPhone({ location, isOnShift = true, ...options } = {}) {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const adapters = { ...createFakeDeviceAdapters(), ...createManualLocationAdapters(location) };
  const phone = await createTestServices({ ...options, adapters });
  if (isOnShift) await phone.services.locationSharing.startShift();

  return Object.assign(phone, {
    getSharingState: () => phone.services.locationSharing.getState(),
    isSharingOnServer: () => phone.api.getWorker(phone.worker.username).sharingLocation,
    countQueuedPings: async () => (await phone.account.database.query('SELECT id FROM pings')).length,

    /** Advances the clock and delivers a fix to the location task. */
    emitFixAfter(seconds, overrides) {
      now += seconds * 1000;
      return adapters.location.emitFix(overrides);
    },
  });
}
