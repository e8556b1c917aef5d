import { buildJob } from '../../../testing/factories';
import { createPhoneWithJob, waitUntilIdle } from '../../../testing/syncScenarios';

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitUntilIdle();
}

async function createIdlePhone() {
  const { phone, jobId } = await createPhoneWithJob();
  const initialPullCount = phone.api.listCalls('pullChanges').length;
  return { phone, jobId, countPulls: () => phone.api.listCalls('pullChanges').length - initialPullCount };
}

// SQLite's WebAssembly is compiled on first use, which needs the real timers.
beforeAll(() => createPhoneWithJob().then(({ phone }) => phone.account.close()));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('syncs every 2 minutes', async () => {
  const { countPulls } = await createIdlePhone();
  await advanceTime(119_000);
  expect(countPulls()).toBe(0);
  await advanceTime(1000);
  expect(countPulls()).toBe(1);
});

test('retries a failed entry after 30 seconds, then after 60', async () => {
  const { phone, jobId } = await createIdlePhone();
  const countPushes = () => phone.api.listCalls('pushOutbox').length;
  phone.api.failNext('pushOutbox', 503);
  phone.api.failNext('pushOutbox', 503);
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await waitUntilIdle();

  const pushCounts = [];
  for (const durationMs of [29_000, 2000, 58_000, 2000]) {
    await advanceTime(durationMs);
    pushCounts.push(countPushes());
  }

  expect(pushCounts).toEqual([1, 2, 2, 3]);
});

test('a reconnect skips the backoff delay', async () => {
  const { phone, jobId } = await createIdlePhone();
  phone.api.failNext('pushOutbox', 503);
  await phone.account.actions.addNote(jobId, 'Replaced the valve.');
  await waitUntilIdle();

  phone.setOnline(false);
  phone.setOnline(true);
  await waitUntilIdle();

  expect(phone.api.getJob(jobId).reports).toHaveLength(1);
});

test('a server event pulls the change', async () => {
  const { phone } = await createIdlePhone();
  const job = buildJob();

  phone.api.saveJob(job);
  await waitUntilIdle();

  expect(await phone.account.jobs.getJob(job.id)).not.toBeNull();
});

test('the socket closes in the background, and the foreground reopens it and syncs', async () => {
  const { phone, countPulls } = await createIdlePhone();
  phone.adapters.appState.setForeground(false);
  expect(phone.api.sockets.size).toBe(0);

  phone.adapters.appState.setForeground(true);
  await waitUntilIdle();

  expect([phone.api.sockets.size, countPulls()]).toEqual([1, 1]);
});

test('nothing runs after sign-out', async () => {
  const { phone, countPulls } = await createIdlePhone();
  await phone.services.session.signOut();

  await advanceTime(10 * 60_000);

  expect([phone.api.sockets.size, countPulls()]).toEqual([0, 0]);
});
