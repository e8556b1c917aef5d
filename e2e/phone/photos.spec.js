import { expect, test } from '../support/fixtures';
import { createJpeg, getButton, inspectImage, openJob, selectPhotos, uploadPhotos } from '../support/onSite';

async function waitForPhotos(company, job, count) {
  const listUploaded = async () => (await company.getJob(job.id)).photos.filter(({ remotePath }) => remotePath);
  await expect.poll(listUploaded, { timeout: 30_000 }).toHaveLength(count);
  return listUploaded();
}

async function addPhotos(page, buffers) {
  await getButton(page, /^Add photos/).click();
  await selectPhotos(page, buffers);
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 30_000 });
}

test('acceptance 11: a job with 10 photos refuses another', async ({ server, company, worker, phone }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await uploadPhotos({ server, worker, job }, Array(10).fill(await createJpeg(page)));
  await phone.signIn(worker);
  await openJob(page, job);

  await getButton(page, /^Add photos/).click();

  await expect(page.getByText('A job can have up to 10 photos. Delete one to add another.')).toBeVisible();
  await expect(getButton(page, /Take a photo|Choose from gallery/)).toHaveCount(0);
});

test('a 4032 x 3024 photo with EXIF orientation 6 is stored upright at 1200 x 1600', async ({
  company,
  worker,
  phone,
}) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await openJob(page, job);

  await addPhotos(page, [await createJpeg(page, { width: 4032, height: 3024, orientation: 6 })]);

  const [photo] = await waitForPhotos(company, job, 1);
  expect(await inspectImage(page, company, photo)).toMatchObject({
    contentType: 'image/jpeg',
    width: 1200,
    height: 1600,
    isTopLeftLight: false,
    isTopRightLight: true,
  });
});

test('photos captioned and deleted offline survive a restart and reach the office', async ({
  company,
  worker,
  phone,
}) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();
  await openJob(page, job);
  await addPhotos(page, [await createJpeg(page), await createJpeg(page, { width: 300, height: 200 })]);

  await getButton(page, /^Photo 1,/).click();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Photo 1 of 1')).toBeVisible();
  await getButton(page, 'Add caption').click();
  await page.getByLabel('Caption', { exact: true }).fill('New valve');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save caption').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.restart();
  await phone.goOnline();

  await expect
    .poll(async () => (await company.getJob(job.id)).photos)
    .toMatchObject([{ caption: 'New valve', remotePath: expect.any(String) }]);
  const [photo] = await waitForPhotos(company, job, 1);
  expect(await inspectImage(page, company, photo)).toMatchObject({ width: 300, height: 200 });
});

test("another phone's photo is there offline without having been opened", async ({
  server,
  company,
  worker,
  phone,
}) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await uploadPhotos({ server, worker, job }, [await createJpeg(page)]);
  await phone.signIn(worker);
  await expect.poll(() => page.evaluate(() => globalThis.preview.files.listPaths())).toHaveLength(1);

  await phone.goOffline();
  await phone.restart();
  await openJob(page, job);

  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 800);
});
