import { captureScreen, expect, test } from '../support/fixtures';

test('storage that cannot be read', async ({ phone }) => {
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readOrThrow(key) {
      if (key === 'currentWorker') throw new Error(`Cannot read ${key}`);
      return getItem.call(this, key);
    };
  });

  await phone.open();

  await expect(phone.page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(phone.page, 'storage-failure');
});

test('a screen that fails to render', async ({ phone, company, worker }) => {
  await company.createJob({ assigneeId: worker.id });
  await phone.page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    await route.fulfill({ response, json: { ...page, jobs: page.jobs.map((job) => ({ ...job, customerName: {} })) } });
  });

  await phone.open();
  await phone.submitCredentials(worker);

  await expect(phone.page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(phone.page, 'render-failure');
});
