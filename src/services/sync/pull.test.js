import { createId } from '@/services/createId';

import { buildJob } from '../../../testing/factories';
import { createTestServices } from '../../../testing/services';
import { addPhoto, createPhoneWithJob, reconnect, waitUntilIdle } from '../../../testing/syncScenarios';

const DAY_MS = 24 * 60 * 60_000;

const listJobIds = async (phone) => (await phone.account.jobs.listJobIndex()).map(({ id }) => id).sort();

/** Merges each of `overrides` into one of the fake's next pages; `'timeout'` fails that pull instead. */
function overrideNextPages(api, overrides) {
  const { pullChanges } = api;
  api.pullChanges = async (...args) => {
    const override = overrides.shift();
    if (override === 'timeout') api.failNext('pullChanges', 'timeout');
    return { ...(await pullChanges(...args)), ...override };
  };
}

function advanceServerTime(api, dayCount) {
  const serverTime = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  overrideNextPages(api, Array(20).fill({ serverTime }));
}

describe('a full pull', () => {
  test('deletes the jobs that it did not deliver only after its last page, even across a restart', async () => {
    const [firstJob, secondJob, missingJob] = [buildJob(), buildJob(), buildJob()];
    const phone = await createTestServices({ jobs: [firstJob, secondJob, missingJob] });
    overrideNextPages(phone.api, [
      { isFullSync: true, startsFullSync: true, hasMore: true, jobs: [firstJob] },
      'timeout',
      { isFullSync: true, jobs: [secondJob] },
    ]);
    await phone.account.sync.run();
    expect(await listJobIds(phone)).toHaveLength(3);

    await phone.restart();
    await phone.waitForSync();

    expect(await listJobIds(phone)).toEqual([firstJob.id, secondJob.id].sort());
  });
});

describe('after the server is restored from a backup', () => {
  test('the phone resends its accepted entries in order, then its pending ones', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    const restoreBackup = phone.api.createBackup();
    await phone.account.actions.changeStatus(jobId, 'en_route');
    const photo = await addPhoto(phone, jobId);
    await phone.waitForSync();
    phone.setOnline(false);
    await phone.account.actions.changeStatus(jobId, 'on_site');

    restoreBackup();
    await reconnect(phone);

    expect(phone.api.getJob(jobId)).toMatchObject({ status: 'on_site', photos: [{ id: photo.id }] });
    expect(await phone.account.notices.list(jobId)).toEqual([]);
  });

  test('a job raised on the phone never leaves it', async () => {
    const phone = await createTestServices();
    const restoreBackup = phone.api.createBackup();
    const jobId = await phone.account.actions.createJob(buildJob({ id: createId() }));
    await phone.waitForSync();

    restoreBackup();
    await phone.waitForSync();

    expect(phone.api.getJob(jobId)).toMatchObject({ createdInField: true });
    expect(await phone.account.notices.list(jobId)).toEqual([]);
  });

  test('a failed pull starts no upload for a job that the backup lacks', async () => {
    const phone = await createTestServices();
    const restoreBackup = phone.api.createBackup();
    const jobId = await phone.account.actions.createJob(buildJob());
    await phone.waitForSync();
    restoreBackup();
    phone.api.failNext('pullChanges', 503);
    await addPhoto(phone, jobId);
    await waitUntilIdle();

    await phone.waitForSync();

    expect(phone.api.getJob(jobId).photos).toHaveLength(1);
  });

  test('an upload whose reply came from before the restore is sent again', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    const restoreBackup = phone.api.createBackup();
    const resumeReply = phone.api.pauseNext('uploadPhoto');
    await addPhoto(phone, jobId);
    await waitUntilIdle();

    restoreBackup();
    await phone.account.sync.run();
    resumeReply();
    await phone.waitForSync();

    expect(phone.api.getJob(jobId).photos).toHaveLength(1);
  });
});

describe('the mark of a job', () => {
  const getMark = async (phone, jobId) => (await phone.account.jobs.getJob(jobId)).changeMark;

  test('is absent after the first download and after the worker’s own change', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    await phone.account.actions.changeStatus(jobId, 'en_route');
    await phone.waitForSync();
    expect(await getMark(phone, jobId)).toBeNull();
  });

  test('is new for a later assignment, until the job is seen', async () => {
    const phone = await createTestServices();
    const job = buildJob();
    phone.api.saveJob(job);
    await phone.waitForSync();
    expect(await getMark(phone, job.id)).toBe('new');

    await phone.account.jobs.markJobSeen(job.id, job.dispatchVersion);

    expect(await getMark(phone, job.id)).toBeNull();
  });

  test('is changed after an edit by the dispatcher', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    phone.api.updateJob(jobId, { durationMin: 30 });
    await phone.waitForSync();
    expect(await getMark(phone, jobId)).toBe('changed');
  });
});

describe('pruning', () => {
  const completedJob = { status: 'completed', completedAt: new Date().toISOString() };

  test.each([
    [89, 1],
    [91, 0],
  ])('%i days after a job was closed, the phone holds %i jobs', async (dayCount, expectedCount) => {
    const { phone } = await createPhoneWithJob({ job: completedJob });
    advanceServerTime(phone.api, dayCount);
    await phone.waitForSync();
    expect(await listJobIds(phone)).toHaveLength(expectedCount);
  });

  test('keeps an old closed job that holds unsent work', async () => {
    const { phone, jobId } = await createPhoneWithJob({ job: completedJob });
    phone.api.failNext('pushOutbox', 503);
    advanceServerTime(phone.api, 91);

    await phone.account.actions.saveDraftDocument(jobId, { id: createId(), kind: 'invoice', lineItems: [] });
    await phone.waitForSync();

    expect(await listJobIds(phone)).toEqual([jobId]);
  });

  test.each([
    ['document:1:new', 1],
    ['report:1', 0],
  ])('with the unsaved form %s of an old completed job, the phone holds %i jobs', async (draftKey, expectedCount) => {
    const { phone, jobId } = await createPhoneWithJob({ job: completedJob });
    await phone.account.drafts.save(draftKey, { text: 'Half' }, jobId);
    advanceServerTime(phone.api, 91);
    await phone.waitForSync();
    expect(await listJobIds(phone)).toHaveLength(expectedCount);
  });

  test('keeps the upload of a removed job for 7 days, then deletes its file', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    const photo = await addPhoto(phone, jobId);
    await phone.waitForSync();
    phone.api.removeJob(jobId);
    await phone.waitForSync();
    expect(await phone.adapters.files.listPaths()).toEqual([photo.path]);

    advanceServerTime(phone.api, 8);
    await phone.waitForSync();

    expect(await phone.adapters.files.listPaths()).toEqual([]);
  });

  test('keeps the file of a job that is still on the phone', async () => {
    const { phone, jobId } = await createPhoneWithJob();
    const photo = await addPhoto(phone, jobId);
    await phone.waitForSync();

    advanceServerTime(phone.api, 8);
    await phone.waitForSync();

    expect(await phone.account.database.query('SELECT id FROM outbox')).toEqual([]);
    expect(await phone.adapters.files.listPaths()).toEqual([photo.path]);
  });
});
