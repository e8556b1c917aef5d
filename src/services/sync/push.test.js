import { buildJob } from '../../../testing/factories';
import { createTestServices } from '../../../testing/services';
import { createPhoneWithJob, reconnect, waitUntilIdle } from '../../../testing/syncScenarios';

const listAttemptCounts = async (phone) =>
  (await phone.account.database.query("SELECT attempts FROM outbox WHERE state = 'pending'")).map(
    ({ attempts }) => attempts,
  );

async function failNote(attemptCount, failure = 503) {
  const { phone, jobId } = await createPhoneWithJob();
  for (let index = 0; index < attemptCount; index += 1) phone.api.failNext('pushOutbox', failure);
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await waitUntilIdle();
  for (let index = 1; index < attemptCount; index += 1) await phone.account.sync.syncNow();
  return { phone, jobId };
}

test('an entry in backoff is not sent by an automatic sync', async () => {
  const { phone } = await failNote(1);

  await phone.account.sync.run();

  expect(phone.api.listCalls('pushOutbox')).toHaveLength(1);
});

test('an entry is not in the failed list after 7 attempts', async () => {
  const { phone } = await failNote(7);
  expect(phone.account.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
});

test('after 8 attempts the failed list names the entry, its job and the reason', async () => {
  const { phone } = await failNote(8, 'timeout');

  expect(phone.account.sync.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 1 });
  expect(await phone.account.failedEntries.list()).toMatchObject([
    { title: 'Note', jobLabel: 'Harbor Dental (J-1042)', reason: expect.stringMatching(/too slow/), canDiscard: false },
  ]);
});

test('the server is told the pending and failed counts', async () => {
  const { phone } = await failNote(8);
  expect(phone.api.listCalls('pullChanges').at(-1)[1]).toMatchObject({ pendingCount: 1, failedCount: 1 });
});

test('a failed entry cannot be discarded, and a retry sends it', async () => {
  const { phone, jobId } = await failNote(8);
  const [failedEntry] = await phone.account.failedEntries.list();
  await phone.account.failedEntries.discard(failedEntry.id);

  await phone.account.sync.syncNow();

  expect(phone.api.getJob(jobId).reports).toHaveLength(1);
  expect(await phone.account.failedEntries.list()).toEqual([]);
});

test('being offline uses no attempt', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');

  expect(await phone.account.sync.syncNow()).toBe(false);

  expect(await listAttemptCounts(phone)).toEqual([0]);
});

test('an expired session uses no attempt', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.revokeSessions();

  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await phone.waitForSync();

  expect(await listAttemptCounts(phone)).toEqual([0]);
});

test('an entry that fails its batch blocks only the later entries of its job', async () => {
  const [firstJob, secondJob] = [buildJob(), buildJob()];
  const phone = await createTestServices({ jobs: [firstJob, secondJob], isOnline: false });
  const { pushOutbox } = phone.api;
  phone.api.pushOutbox = (accessToken, batch) => {
    if (batch.entries.some(({ payload }) => payload.note === 'failing')) phone.api.failNext('pushOutbox', 500);
    return pushOutbox(accessToken, batch);
  };
  await phone.account.actions.addNote(firstJob.id, 'earlier');
  await phone.account.actions.addNote(firstJob.id, 'failing');
  await phone.account.actions.addNote(firstJob.id, 'later');
  await phone.account.actions.addNote(secondJob.id, 'other job');

  await reconnect(phone);

  expect(phone.api.entries.map(({ payload }) => payload.note)).toEqual(['earlier', 'other job']);
  expect(await listAttemptCounts(phone)).toEqual(expect.arrayContaining([1, 0]));
});

test('a backlog above the batch limit is sent in order', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  const fieldKeys = Array.from({ length: 450 }, (_, index) => `field${index}`);
  await phone.account.actions.setFieldValues(jobId, Object.fromEntries(fieldKeys.map((key) => [key, '1'])));

  await reconnect(phone);

  expect(phone.api.listCalls('pushOutbox').map(([, batch]) => batch.entries.length)).toEqual([200, 200, 50]);
  expect(phone.api.entries.map(({ payload }) => payload.fieldKey)).toEqual(fieldKeys);
});

test('a backlog that a slow connection cannot carry in one request is sent in smaller batches', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  const { pushOutbox } = phone.api;
  phone.api.pushOutbox = (accessToken, batch) => {
    const bytesPerTimeout = 25_000;
    if (JSON.stringify(batch).length > bytesPerTimeout) phone.api.failNext('pushOutbox', 'timeout');
    return pushOutbox(accessToken, batch);
  };
  for (let index = 0; index < 60; index += 1) await phone.account.actions.addNote(jobId, 'x'.repeat(1000));

  await reconnect(phone);
  await phone.account.sync.syncNow();

  expect(phone.api.getJob(jobId).reports).toHaveLength(60);
});

test('a sync whose push failed is reported as failed, also if its pull delivered a change', async () => {
  const { phone, jobId } = await failNote(1);
  phone.adapters.appState.setForeground(false);
  phone.api.updateJob(jobId, { customerName: 'Harbour Dental' });
  phone.api.failNext('pushOutbox', 503);

  expect(await phone.account.sync.syncNow()).toBe(false);
});

test('a sync that resends after a restore from backup succeeds', async () => {
  const { phone } = await failNote(1);
  phone.adapters.appState.setForeground(false);
  const restoreBackup = phone.api.createBackup();
  restoreBackup();

  expect(await phone.account.sync.syncNow()).toBe(true);
  expect(phone.account.sync.getStatus().pendingCount).toBe(0);
});

test("a captive portal's reply takes nothing out of the outbox", async () => {
  const { phone, jobId } = await failNote(1, 'unexpected_reply');

  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ pendingCount: 1 });
});
