import { waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../testing/factories';
import { createSharingPhone } from '../../../testing/locationSharing';
import { waitUntilIdle } from '../../../testing/syncScenarios';

afterEach(() => jest.restoreAllMocks());

/** Returns `count` fixes, one second and about 111 m apart, so that each one pings. */
function createDistantFixes(count) {
  return Array.from({ length: count }, (_, index) => ({
    lat: index / 1000,
    lng: 0,
    accuracyM: 5,
    timestamp: Date.now() + index * 1000,
  }));
}

describe('pings', () => {
  test('carry the fix and the battery level', async () => {
    const phone = await createSharingPhone();

    await phone.emitFixAfter(1, { lat: 34.1, lng: -118.4, accuracyM: 12 });

    expect(phone.api.pings).toEqual([
      { id: expect.any(String), lat: 34.1, lng: -118.4, accuracyM: 12, batteryPct: 76, recordedAt: expect.any(String) },
    ]);
  });

  test("are timed by the server's clock", async () => {
    const phone = await createSharingPhone();
    const serverTime = new Date(Date.now() - 2 * 3600_000);
    jest.spyOn(phone.account.clock, 'now').mockReturnValue(serverTime);

    await phone.emitFixAfter(0);

    expect(phone.api.pings[0].recordedAt).toBe(serverTime.toISOString());
  });

  test('follow standing still for 61 s, and moving 150 m in 20 s', async () => {
    const phone = await createSharingPhone();
    await phone.emitFixAfter(0, { lat: 34 });

    await phone.emitFixAfter(30);
    await phone.emitFixAfter(31);
    await phone.emitFixAfter(20, { lat: 34.00135 });

    expect(phone.api.pings.map(({ lat }) => lat)).toEqual([34, 34, 34.00135]);
  });

  test('do not come from a position cached before the shift', async () => {
    const phone = await createSharingPhone();

    await phone.emitFixAfter(0, { timestamp: Date.now() - 3600_000 });

    expect(phone.api.pings).toEqual([]);
  });

  test('are recorded once when task invocations overlap', async () => {
    const phone = await createSharingPhone();

    await Promise.all([phone.emitFixAfter(1), phone.emitFixAfter(1)]);

    expect(phone.api.pings).toHaveLength(1);
  });

  test('are not part of the pending count', async () => {
    const phone = await createSharingPhone({ isOnline: false });

    await phone.emitFixAfter(1);

    expect(await phone.countQueuedPings()).toBe(1);
    expect((await phone.account.countUnsavedWork()).pendingCount).toBe(0);
  });

  test('queue up to 5,000 offline, dropping the oldest, and go out newest first', async () => {
    const phone = await createSharingPhone({ isOnline: false });
    const fixes = createDistantFixes(5002);
    await phone.services.locationSharing.processFixes(fixes);

    phone.api.setReachable(true);
    await phone.services.locationSharing.endShift();

    const expectedLatitudes = fixes
      .slice(2)
      .map(({ lat }) => lat)
      .reverse();
    expect(phone.api.pings.map(({ lat }) => lat)).toEqual(expectedLatitudes);
    expect(await phone.countQueuedPings()).toBe(0);
  });

  test('are all stored, with a save, while a pull is in flight', async () => {
    const job = buildJob();
    const phone = await createSharingPhone({ jobs: [job] });
    const resumePull = phone.api.pauseNext('pullChanges');
    phone.api.updateJob(job.id, { customerName: 'Renamed' });

    const writes = createDistantFixes(100).map((fix) => phone.adapters.location.emitFix(fix));
    writes.push(phone.account.actions.addNote(job.id, 'Saved meanwhile'));
    resumePull();
    await Promise.all(writes);
    await phone.waitForSync();

    expect(phone.api.pings).toHaveLength(100);
    expect(await phone.account.jobs.getJob(job.id)).toMatchObject({
      customerName: 'Renamed',
      reports: [{ note: 'Saved meanwhile' }],
    });
  });
});

describe('with no screen mounted', () => {
  test('the shift and its filter continue after a restart', async () => {
    const phone = await createSharingPhone();
    await phone.emitFixAfter(0);
    phone.adapters.appState.setForeground(false);
    await phone.restart();

    await phone.emitFixAfter(30);
    await phone.emitFixAfter(30);

    expect(phone.api.pings).toHaveLength(2);
  });

  test('the task ends only after the sync that its start-up began', async () => {
    const phone = await createSharingPhone();
    phone.adapters.appState.setForeground(false);
    await phone.waitForSync();
    const resumePull = phone.api.pauseNext('pullChanges');
    await phone.restart();
    const onTaskEnd = jest.fn();

    const task = phone.emitFixAfter(1).then(onTaskEnd);

    await waitUntilIdle();
    expect(onTaskEnd).not.toHaveBeenCalled();
    resumePull();
    await task;
    expect(phone.account.sync.getStatus().isSyncing).toBe(false);
  });

  test('pings stay queued and nobody is signed out while the secure store is locked', async () => {
    const phone = await createSharingPhone();
    phone.adapters.secureStore.setLocked(true);
    await phone.restart();

    await phone.emitFixAfter(1);
    expect(await phone.countQueuedPings()).toBe(1);
    expect(phone.services.session.getState()).toMatchObject({ status: 'signedIn', isExpired: false });

    phone.adapters.secureStore.setLocked(false);
    await phone.emitFixAfter(60);
    expect(phone.api.pings).toHaveLength(2);
  });

  test('updates continue while storage is unreadable, and pings resume once it opens', async () => {
    const phone = await createSharingPhone();
    phone.adapters.appState.setForeground(false);
    phone.adapters.settingsStore.setLocked(true);
    await phone.restart();
    await phone.emitFixAfter(1);

    phone.adapters.settingsStore.setLocked(false);
    await phone.emitFixAfter(1);

    expect(phone.api.pings).toHaveLength(1);
  });

  test('a registration that outlived its session is removed', async () => {
    const phone = await createSharingPhone({ isSignedIn: false, isOnShift: false });
    await phone.adapters.location.startUpdates({ title: 'Stale' });

    await phone.emitFixAfter(1);

    expect(phone.adapters.location.getPersistentNotification()).toBeNull();
  });

  test('the task and the sync share one token refresh', async () => {
    const phone = await createSharingPhone();
    phone.api.expireAccessTokens();

    await Promise.all([phone.emitFixAfter(1), phone.account.sync.run()]);

    expect(phone.api.listCalls('refreshSession')).toHaveLength(1);
    expect(phone.api.pings).toHaveLength(1);
  });
});

describe('job notifications', () => {
  test('the task syncs every 2 minutes and announces a new job', async () => {
    const phone = await createSharingPhone();
    phone.adapters.appState.setForeground(false);
    const job = buildJob({ customerName: 'Harbor Dental' });
    phone.api.saveJob(job);

    await phone.emitFixAfter(119);
    expect(phone.adapters.notifications.listShown()).toEqual([]);
    await phone.emitFixAfter(1);

    expect(phone.adapters.notifications.listShown()).toMatchObject([
      { title: 'New job: Harbor Dental', jobId: job.id },
    ]);
  });

  test('a cancellation is announced', async () => {
    const job = buildJob({ customerName: 'Harbor Dental' });
    const phone = await createSharingPhone({ jobs: [job] });

    phone.api.updateJob(job.id, { status: 'cancelled' });

    await waitFor(() =>
      expect(phone.adapters.notifications.listShown()).toMatchObject([{ title: 'Job cancelled: Harbor Dental' }]),
    );
  });

  test('nothing is announced off shift', async () => {
    const phone = await createSharingPhone({ isOnShift: false });

    phone.api.saveJob(buildJob());
    await phone.waitForSync();

    expect(phone.adapters.notifications.listShown()).toEqual([]);
  });
});
