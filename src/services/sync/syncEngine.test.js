import { buildFieldValue, buildJob } from '../../../testing/factories';
import { createTestServices } from '../../../testing/services';
import { createPhoneWithJob, reconnect, waitUntilIdle } from '../../../testing/syncScenarios';

const HOUR_MS = 60 * 60_000;

afterEach(() => jest.restoreAllMocks());

test('offline status changes survive a restart and are sent on reconnect', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  await phone.account.actions.changeStatus(jobId, 'en_route');
  await phone.account.actions.changeStatus(jobId, 'on_site');
  await phone.restart();
  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ status: 'on_site', pendingCount: 2 });

  await reconnect(phone);

  expect(phone.account.sync.getStatus().pendingCount).toBe(0);
  expect(phone.api.getJob(jobId).status).toBe('on_site');
});

test('a completion keeps the time of the work, not of the sync', async () => {
  const { phone, jobId } = await createPhoneWithJob({ job: { status: 'on_site' }, isOnline: false });
  await phone.account.actions.changeStatus(jobId, 'completed');
  const { completedAt } = await phone.account.jobs.getJob(jobId);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 95 * 60_000);

  await reconnect(phone);

  expect(phone.api.getJob(jobId).completedAt).toBe(completedAt);
});

test('an entry whose reply was lost is resent unchanged', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.dropNextReply('pushOutbox');
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await waitUntilIdle();

  await phone.account.sync.syncNow();

  const [firstBatch, secondBatch] = phone.api.listCalls('pushOutbox').map(([, batch]) => batch.entries);
  expect(secondBatch).toEqual(firstBatch);
  expect((await phone.account.jobs.getJob(jobId)).reports).toHaveLength(1);
});

test('an accepted entry leaves the pending count at once, and stays applied until a pull includes it', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.failNext('pullChanges', 'timeout');

  await phone.account.actions.changeStatus(jobId, 'en_route');
  await waitUntilIdle();

  expect(phone.account.sync.getStatus()).toMatchObject({ pendingCount: 0, hasSyncError: true });
  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ status: 'en_route', version: 1 });
});

test.each(['pushOutbox', 'pullChanges'])(
  'a value typed while the earlier one is in flight in %s is never replaced by it',
  async (methodName) => {
    const { phone, jobId } = await createPhoneWithJob();
    const { actions, jobs } = phone.account;
    const resumeReply = phone.api.pauseNext(methodName);
    await actions.setFieldValues(jobId, { pressure: '10' });
    await waitUntilIdle();
    await actions.setFieldValues(jobId, { pressure: '12' });
    const shownValues = new Set();
    jobs.subscribe(async () => shownValues.add((await jobs.getJob(jobId)).fieldValues[0].value));

    resumeReply();
    await phone.waitForSync();

    expect([...shownValues]).toEqual(['12']);
    expect(phone.api.getJob(jobId).fieldValues).toMatchObject([{ value: '12' }]);
  },
);

test('an edit by the dispatcher and an offline arrival both stand', async () => {
  const { phone, jobId } = await createPhoneWithJob({ job: { status: 'en_route' }, isOnline: false });
  await phone.account.actions.changeStatus(jobId, 'on_site');
  phone.api.updateJob(jobId, { customerName: 'Harbour Dental' });

  await reconnect(phone);

  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ status: 'on_site', customerName: 'Harbour Dental' });
});

test('syncNow syncs although the system reports no connection', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.adapters.network.setConnected(false);
  await phone.account.actions.changeStatus(jobId, 'en_route');

  expect(await phone.account.sync.syncNow()).toBe(true);

  expect(phone.api.getJob(jobId).status).toBe('en_route');
  expect(phone.services.connectivity.getState().isOnline).toBe(true);
});

test('syncs requested during a sync share one later run', async () => {
  const phone = await createTestServices();
  const pullCount = phone.api.listCalls('pullChanges').length;
  const resumeReply = phone.api.pauseNext('pullChanges');
  phone.account.sync.run();
  await waitUntilIdle();

  const laterRuns = [phone.account.sync.run(), phone.account.sync.run(), phone.account.sync.syncNow()];
  resumeReply();
  await Promise.all(laterRuns);

  expect(phone.api.listCalls('pullChanges')).toHaveLength(pullCount + 2);
});

test('a page with changes is confirmed by one more pull', async () => {
  const phone = await createTestServices();
  const pullCount = phone.api.listCalls('pullChanges').length;

  phone.api.saveJob(buildJob());
  await waitUntilIdle();

  expect(phone.api.listCalls('pullChanges')).toHaveLength(pullCount + 2);
});

test('timestamps of a phone that is two hours fast follow the server, also after a restart', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  const serverTimeMs = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(serverTimeMs + 2 * HOUR_MS);
  await phone.waitForSync();
  phone.setOnline(false);
  await phone.restart();

  await phone.account.actions.addNote(jobId, 'Replaced the valve.');

  const [{ createdAt }] = (await phone.account.jobs.getJob(jobId)).reports;
  expect(Math.abs(Date.parse(createdAt) - serverTimeMs)).toBeLessThan(HOUR_MS);
});

test('a field edit is later than the value it replaces, even if that is in the future', async () => {
  const fieldValue = buildFieldValue({ updatedAt: new Date(Date.now() + HOUR_MS).toISOString() });
  const { phone, jobId } = await createPhoneWithJob({ job: { fieldValues: [fieldValue] } });

  await phone.account.actions.setFieldValues(jobId, { [fieldValue.fieldKey]: 'B-200' });
  await phone.waitForSync();

  expect(phone.api.getJob(jobId).fieldValues).toMatchObject([{ value: 'B-200' }]);
});
