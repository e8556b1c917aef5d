import { createId } from '@/services/createId';
import { logger } from '@/utils/logger';

import { buildWorker } from '../../../testing/factories';
import { createTestServices, TEST_PASSWORD } from '../../../testing/services';
import { addPhoto, createPhoneWithJob, waitUntilIdle } from '../../../testing/syncScenarios';

const getState = (phone) => phone.services.session.getState();

describe('sign-in', () => {
  test.each([
    [401, 'invalid_credentials'],
    [429, 'rate_limited'],
    [500, 'failed'],
    ['network', 'offline'],
    ['timeout', 'offline'],
  ])('reports the failure %s as %s', async (failure, code) => {
    const { services, api, credentials } = await createTestServices({ isSignedIn: false });
    api.failNext('login', failure);
    await expect(services.session.signIn(credentials)).rejects.toMatchObject({ code });
  });

  test('refuses a dispatcher, and stores no token', async () => {
    const phone = await createTestServices({ worker: buildWorker({ role: 'dispatcher' }), isSignedIn: false });

    await expect(phone.services.session.signIn(phone.credentials)).rejects.toMatchObject({ code: 'dispatcher' });

    expect(getState(phone).status).toBe('signedOut');
    expect(phone.adapters.secureStore.listValues()).toEqual([]);
  });

  test('downloads the jobs before it resolves', async () => {
    const { phone, jobId } = await createPhoneWithJob({ isSignedIn: false });
    await phone.services.session.signIn(phone.credentials);
    expect(await phone.account.jobs.listJobIndex()).toMatchObject([{ id: jobId }]);
  });

  test('keeps tokens out of the settings store', async () => {
    const { adapters } = await createTestServices();
    const { refreshToken } = JSON.parse(adapters.secureStore.listValues()[0]);
    expect(adapters.settingsStore.listValues().join()).not.toContain(refreshToken);
  });
});

describe('tokens', () => {
  test('three calls that get 401 at once share one refresh', async () => {
    const { api, account } = await createTestServices();
    api.expireAccessTokens();

    await Promise.all([account.api.sendPings([]), account.api.setLocationSharing(true), account.api.pullChanges({})]);

    expect(api.listCalls('refreshSession')).toHaveLength(1);
  });

  test.each([500, 'timeout', 'unexpected_reply'])('a refresh that fails with %s expires nothing', async (failure) => {
    const phone = await createTestServices();
    phone.api.expireAccessTokens();
    phone.api.failNext('refreshSession', failure);

    expect([await phone.account.sync.run(), await phone.account.sync.run()]).toEqual([false, true]);
    expect(getState(phone).isExpired).toBe(false);
  });

  test('a secure store that throws while locked signs nobody out, and is read again later', async () => {
    const phone = await createTestServices();
    phone.adapters.secureStore.setLocked(true);
    await phone.restart();

    await expect(phone.account.api.sendPings([])).rejects.toMatchObject({ kind: 'credentials_unavailable' });
    expect(getState(phone)).toMatchObject({ status: 'signedIn', isExpired: false });

    phone.adapters.secureStore.setLocked(false);
    await expect(phone.account.api.sendPings([])).resolves.toEqual({ skippedCount: 0 });
  });

  test('a refresh that ends after sign-out stores no token', async () => {
    const phone = await createTestServices();
    phone.api.expireAccessTokens();
    const resumeReply = phone.api.pauseNext('refreshSession');
    const sync = phone.account.sync.run();
    await waitUntilIdle();

    await phone.services.session.signOut();
    resumeReply();
    await sync;

    expect(phone.adapters.secureStore.listValues()).toEqual([]);
  });
});

describe('an expired session', () => {
  async function expireSession() {
    const { phone, jobId } = await createPhoneWithJob();
    phone.api.revokeSessions();
    await phone.account.actions.changeStatus(jobId, 'en_route');
    await phone.waitForSync();
    return { phone, jobId };
  }

  test('keeps its data usable, also after an offline restart', async () => {
    const { phone, jobId } = await expireSession();
    phone.setOnline(false);
    await phone.restart();
    await waitUntilIdle();

    await phone.account.actions.changeStatus(jobId, 'on_site');

    expect(getState(phone)).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(phone.account.sync.getStatus().pendingCount).toBe(2);
  });

  test('is noticed although it expired during the first download', async () => {
    const phone = await createTestServices({ isSignedIn: false });
    phone.api.failNext('pullChanges', 401);
    phone.api.failNext('refreshSession', 401);
    await phone.services.session.signIn(phone.credentials);

    await phone.waitForSync();

    expect(getState(phone).isExpired).toBe(true);
  });

  test('sends its pending work after the password is entered', async () => {
    const { phone, jobId } = await expireSession();

    await phone.services.session.signIn(phone.credentials);

    expect(getState(phone).isExpired).toBe(false);
    expect(phone.api.getJob(jobId).status).toBe('en_route');
  });
});

test('storage that cannot be opened is reported, and the next restore succeeds', async () => {
  const phone = await createTestServices();
  const logSpy = jest.spyOn(logger, 'error').mockImplementation(() => {});
  phone.adapters.settingsStore.setLocked(true);
  await phone.restart();
  expect(getState(phone).status).toBe('failed');

  phone.adapters.settingsStore.setLocked(false);
  await phone.services.session.restore();

  expect(getState(phone).status).toBe('signedIn');
  logSpy.mockRestore();
});

describe('sign-out', () => {
  test('with nothing unsent erases the database, the files and the tokens', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    await addPhoto(phone, jobId);
    await phone.waitForSync();

    await phone.services.session.signOut();

    const { sqlite, files, secureStore } = phone.adapters;
    expect([sqlite.listDatabaseNames(), await files.listPaths(), secureStore.listValues()]).toEqual([[], [], []]);
    expect(phone.api.listCalls('logout')).toHaveLength(1);
  });

  test('keeps an unsaved form for the next sign-in', async () => {
    const phone = await createTestServices();
    await phone.account.drafts.save('newJob', { customerName: 'Ada' });

    await phone.services.session.signOut();
    await phone.services.session.signIn(phone.credentials);

    expect(await phone.account.drafts.get('newJob')).toEqual({ customerName: 'Ada' });
  });

  test.each([
    ['reassigned', { assigneeId: null }],
    ['cancelled', { status: 'cancelled' }],
  ])('does not count the form of a job that was %s', async (name, changes) => {
    const { phone, jobId } = await createPhoneWithJob();
    await phone.account.drafts.save('report', { note: 'Half' }, jobId);

    phone.api.updateJob(jobId, changes);
    await phone.waitForSync();

    expect(await phone.services.session.countUnsavedWork()).toEqual({ pendingCount: 0, draftCount: 0 });
  });

  test('keeps pending work from the next worker, and sends it when its author returns', async () => {
    const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
    const { session } = phone.services;
    phone.api.addWorker(buildWorker({ id: createId(), username: 'b.chen' }), TEST_PASSWORD);
    for (const note of ['first', 'second', 'third']) await phone.account.actions.addNote(jobId, note);
    await session.signOut();
    phone.setOnline(true);

    await session.signIn({ username: 'b.chen', password: TEST_PASSWORD });
    expect([await phone.account.jobs.listJobIndex(), phone.api.entries]).toEqual([[], []]);
    await session.signOut();
    await session.signIn(phone.credentials);

    expect(phone.api.getJob(jobId).reports.map(({ note }) => note)).toEqual(['first', 'second', 'third']);
  });
});
