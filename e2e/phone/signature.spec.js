import { expect, test } from '../support/fixtures';
import { drawSignature, getButton, inspectImage, openJob } from '../support/onSite';

async function openSignature({ company, worker, phone }) {
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await openJob(phone.page, job);
  await getButton(phone.page, /^Signature/).click();
  return job;
}

async function acceptAs(page, signerName) {
  await page.getByLabel('Signer’s name').fill(signerName);
  await getButton(page, 'Accept').click();
}

async function waitForSignature(company, job) {
  await expect.poll(async () => (await company.getJob(job.id)).signatures).toHaveLength(1);
  return (await company.getJob(job.id)).signatures[0];
}

test('acceptance 5: a signature appears on Job Detail and uploads when online', async ({ company, worker, phone }) => {
  const { page } = phone;
  const job = await openSignature({ company, worker, phone });
  await phone.goOffline();

  await drawSignature(page);
  await acceptAs(page, 'Sam Lee');

  await expect(page.getByRole('img', { name: 'Signature of Sam Lee' })).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await phone.goOnline();
  const signature = await waitForSignature(company, job);
  expect(signature.signerName).toBe('Sam Lee');
  expect((await inspectImage(page, company, signature)).contentType).toBe('image/png');
  await expect(page.getByText('Waiting to upload')).toBeHidden();
});

test('a signature keeps its ink when the pad shrinks after signing', async ({ company, worker, phone }) => {
  const job = await openSignature({ company, worker, phone });

  await drawSignature(phone.page);
  await phone.page.setViewportSize({ width: 390, height: 360 });
  await acceptAs(phone.page, 'Sam Lee');

  const image = await inspectImage(phone.page, company, await waitForSignature(company, job));
  expect(image.opaquePixelCount).toBeGreaterThan(1000);
});
