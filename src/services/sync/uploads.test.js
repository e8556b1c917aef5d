import { buildJob } from '../../../testing/factories';
import { createTestServices } from '../../../testing/services';
import { addPhoto, createPhoneWithJob, reconnect, waitUntilIdle } from '../../../testing/syncScenarios';

test('a stalled upload does not hold back a status change', async () => {
  const { phone, jobId } = await createPhoneWithJob({ job: { status: 'en_route' } });
  phone.api.pauseNext('uploadPhoto');
  await addPhoto(phone, jobId);
  await waitUntilIdle();

  await phone.account.actions.changeStatus(jobId, 'on_site');
  await waitUntilIdle();

  expect(phone.api.getJob(jobId).status).toBe('on_site');
  expect(phone.account.sync.getStatus().pendingCount).toBe(1);
});

test('a photo is pending while offline and uploaded afterwards', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  const { path } = await addPhoto(phone, jobId);
  expect((await phone.account.jobs.getJob(jobId)).photos).toMatchObject([{ localPath: path, uploadState: 'pending' }]);

  await reconnect(phone);

  expect((await phone.account.jobs.getJob(jobId)).photos).toMatchObject([{ localPath: path, uploadState: 'uploaded' }]);
});

test('a queued photo is found by its relative path, so the documents directory can move', async () => {
  const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
  const { id } = await addPhoto(phone, jobId);
  await phone.restart();
  const createFormPart = jest.spyOn(phone.adapters.files, 'createFormPart');

  await reconnect(phone);

  expect(createFormPart.mock.calls).toEqual([[`${phone.worker.id}/${id}.jpg`, 'image/jpeg']]);
});

test('the photo of a job raised offline waits until that job is on the server', async () => {
  const phone = await createTestServices({ isOnline: false });
  const jobId = await phone.account.actions.createJob(buildJob());
  await addPhoto(phone, jobId);
  phone.api.failNext('pushOutbox', 503);
  await reconnect(phone);
  expect(phone.api.listCalls('uploadPhoto')).toEqual([]);

  await phone.account.sync.syncNow();
  await phone.waitForSync();

  expect(phone.api.getJob(jobId).photos).toHaveLength(1);
});

test('an upload stays on the phone while file storage is unavailable', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.failNext('uploadPhoto', 503);

  const { path } = await addPhoto(phone, jobId);
  await phone.waitForSync();

  expect(phone.account.sync.getStatus().pendingCount).toBe(1);
  expect(await phone.adapters.files.hasFile(path)).toBe(true);
});

test('a rejected upload is reported, and leaves the job', async () => {
  const { phone, jobId } = await createPhoneWithJob();
  phone.api.failNext('uploadPhoto', 409);

  await addPhoto(phone, jobId);
  await phone.waitForSync();

  expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ photos: [], pendingCount: 0 });
  expect(await phone.account.notices.list(jobId)).toMatchObject([{ title: 'Photo was not applied' }]);
});

describe('an upload whose file is missing', () => {
  async function loseFirstOfTwoFiles() {
    const { phone, jobId } = await createPhoneWithJob({ isOnline: false });
    const { path } = await addPhoto(phone, jobId);
    await addPhoto(phone, jobId);
    await phone.adapters.files.deleteFile(path);
    await reconnect(phone);
    return { phone, jobId };
  }

  test('fails at once, without blocking the next upload', async () => {
    const { phone, jobId } = await loseFirstOfTwoFiles();
    const { photos } = await phone.account.jobs.getJob(jobId);
    expect(photos.map(({ uploadState }) => uploadState).sort()).toEqual(['failed', 'uploaded']);
  });

  test('can be discarded', async () => {
    const { phone, jobId } = await loseFirstOfTwoFiles();
    const [failedEntry] = await phone.account.failedEntries.list();
    expect(failedEntry).toMatchObject({ title: 'Photo', canDiscard: true });

    await phone.account.failedEntries.discard(failedEntry.id);

    expect(await phone.account.jobs.getJob(jobId)).toMatchObject({ photos: [{ uploadState: 'uploaded' }] });
    expect(phone.account.sync.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});
