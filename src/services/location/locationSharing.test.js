import { waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../testing/factories';
import { createSharingPhone } from '../../../testing/locationSharing';

afterEach(() => jest.restoreAllMocks());

describe('going on shift', () => {
  test('asks for foreground permission, shows the persistent notification and tells the server', async () => {
    const phone = await createSharingPhone({ location: { access: { foreground: 'undetermined' } } });

    expect(phone.getSharingState()).toMatchObject({ isOnShift: true, isStarting: false, startPrompt: null });
    expect(phone.adapters.location.getPersistentNotification().title).toBe('You’re on shift');
    await waitFor(() => expect(phone.isSharingOnServer()).toBe(true));
  });

  test.each([
    ['denied', { access: { foreground: 'undetermined' }, answers: { foreground: 'denied' } }],
    ['blocked', { access: { foreground: 'blocked' } }],
    ['approximate', { access: { isPrecise: false } }],
    ['servicesOff', { access: { areServicesEnabled: false, foreground: 'blocked' } }],
  ])('stays off shift with the explanation "%s"', async (startPrompt, location) => {
    const phone = await createSharingPhone({ location });

    expect(phone.getSharingState()).toMatchObject({ isOnShift: false, isStarting: false, startPrompt });
    expect(phone.adapters.location.getPersistentNotification()).toBeNull();
  });

  test.each(['undetermined', 'denied'])('asks for a notification permission that is %s', async (permission) => {
    const phone = await createSharingPhone({ location: { notifications: { permission } } });

    expect(await phone.adapters.notifications.getPermission()).toBe('granted');
  });

  test('stays off shift when the system refuses to start updates', async () => {
    const phone = await createSharingPhone({ isOnShift: false });
    jest.spyOn(phone.adapters.location, 'startUpdates').mockRejectedValue(new Error('Service start is not allowed'));

    await phone.services.locationSharing.startShift();

    expect(phone.getSharingState()).toMatchObject({ isOnShift: false, startPrompt: 'failed' });
  });

  test('shares with foreground permission alone, and leaves the background prompt to the explanation', async () => {
    const phone = await createSharingPhone({ location: { access: { background: 'undetermined' } } });

    await phone.emitFixAfter(1);

    expect(phone.api.pings).toHaveLength(1);
    expect(phone.getSharingState().startPrompt).toBe('background');
    expect((await phone.adapters.location.getAccess()).background).toBe('undetermined');
  });

  test('explains background permission only once', async () => {
    const phone = await createSharingPhone({ location: { access: { background: 'undetermined' } } });
    const { dismissPrompt, endShift, startShift } = phone.services.locationSharing;
    await dismissPrompt();
    await endShift();

    await startShift();

    expect(phone.getSharingState()).toMatchObject({ isOnShift: true, startPrompt: null });
  });

  test('works offline, and each sync resends the state until it is acknowledged', async () => {
    const phone = await createSharingPhone({ isOnline: false });
    await phone.waitForSync();
    expect(phone.isSharingOnServer()).toBe(false);

    phone.setOnline(true);

    await waitFor(() => expect(phone.isSharingOnServer()).toBe(true));
    await phone.waitForSync();
    expect(phone.api.listCalls('setLocationSharing')).toHaveLength(1);
  });
});

describe('going off shift', () => {
  test('sends the queue, stops updates and tells the server', async () => {
    const phone = await createSharingPhone();
    phone.api.failNext('sendPings', 500);
    await phone.emitFixAfter(1);

    await phone.services.locationSharing.endShift();

    expect(phone.api.pings).toHaveLength(1);
    expect(phone.adapters.location.getPersistentNotification()).toBeNull();
    expect(phone.isSharingOnServer()).toBe(false);
  });

  test('keeps unsent pings for the next shift', async () => {
    const phone = await createSharingPhone({ isOnline: false });
    await phone.emitFixAfter(1);
    await phone.services.locationSharing.endShift();
    phone.setOnline(true);
    await waitFor(() => expect(phone.api.listCalls('setLocationSharing')).toHaveLength(1));
    await phone.waitForSync();
    expect(phone.api.pings).toEqual([]);

    await phone.services.locationSharing.startShift();

    await waitFor(() => expect(phone.api.pings).toHaveLength(1));
  });

  test('is not undone by a slow reply to going on shift', async () => {
    const phone = await createSharingPhone({ isOnShift: false });
    const resumeReply = phone.api.pauseNext('setLocationSharing');
    await phone.services.locationSharing.startShift();
    await waitFor(() => expect(phone.isSharingOnServer()).toBe(true));

    const ending = phone.services.locationSharing.endShift();
    resumeReply();
    await ending;

    expect(phone.isSharingOnServer()).toBe(false);
  });

  test("signing out ends the shift and removes the account's notifications", async () => {
    const phone = await createSharingPhone();
    await phone.adapters.notifications.show({ id: 'job-1', title: 'New job' });

    await phone.services.session.signOut();

    expect(phone.isSharingOnServer()).toBe(false);
    expect(phone.adapters.location.getPersistentNotification()).toBeNull();
    expect(phone.adapters.notifications.listShown()).toEqual([]);
  });
});

describe('a shift that ends by itself', () => {
  test('stops after 16 hours with a notification, and records no later fix', async () => {
    const phone = await createSharingPhone();
    phone.adapters.appState.setForeground(false);
    await phone.emitFixAfter(16 * 3600 - 61);
    expect(phone.getSharingState().isOnShift).toBe(true);

    await phone.emitFixAfter(61);

    expect(phone.getSharingState()).toMatchObject({ isOnShift: false, endReason: 'expired' });
    expect(phone.adapters.notifications.listShown()).toMatchObject([{ body: 'Your shift ended after 16 hours' }]);
    expect(phone.api.pings).toHaveLength(1);
  });

  test('stops when the task finds the permission revoked', async () => {
    const phone = await createSharingPhone();
    phone.adapters.location.setAccess({ foreground: 'blocked' });

    await phone.emitFixAfter(5);

    expect(phone.getSharingState()).toMatchObject({ isOnShift: false, endReason: 'blocked' });
    expect(phone.isSharingOnServer()).toBe(false);
  });

  test('stops when the app returns to the foreground with location services off', async () => {
    const phone = await createSharingPhone();
    phone.adapters.appState.setForeground(false);
    phone.adapters.location.setAccess({ areServicesEnabled: false });

    phone.adapters.appState.setForeground(true);

    await waitFor(() => expect(phone.getSharingState()).toMatchObject({ isOnShift: false, endReason: 'servicesOff' }));
  });

  test('is explained after a restart, since Android kills the app when the permission is revoked', async () => {
    const phone = await createSharingPhone();
    phone.adapters.location.setAccess({ foreground: 'denied' });

    await phone.restart();

    await waitFor(() => expect(phone.getSharingState()).toMatchObject({ isOnShift: false, endReason: 'denied' }));
  });
});

test('a report has coordinates only if it was written on shift', async () => {
  const job = buildJob();
  const phone = await createSharingPhone({ jobs: [job] });
  await phone.emitFixAfter(1, { lat: 34.1, lng: -118.4 });

  await phone.account.actions.addNote(job.id, 'On shift');
  await phone.services.locationSharing.endShift();
  await phone.account.actions.addNote(job.id, 'Off shift');

  const { reports } = await phone.account.jobs.getJob(job.id);
  expect(Object.fromEntries(reports.map(({ note, lat }) => [note, lat]))).toEqual({
    'On shift': 34.1,
    'Off shift': null,
  });
});
