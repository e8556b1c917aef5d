import { getCenter, getJobHandle, getWorkerRow, openLivePage } from '../support/board';
import { expect, test } from '../support/fixtures';

test('acceptance 2: a job assigned in the console appears on the phone after a refresh', async ({
  consolePage: page,
  phone,
  worker,
}) => {
  await phone.blockLiveEvents();
  await phone.signIn(worker);
  await expect(phone.page.getByText('No jobs assigned to you')).toBeVisible();
  await openLivePage(page, '/board');

  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByLabel('Customer').fill('Harbor Dental');
  await page.getByLabel('Street address').fill('418 N Bedford Dr');
  await page.getByLabel('Worker', { exact: true }).selectOption(worker.displayName);
  await page.getByRole('button', { name: 'Create job' }).click();
  await page.getByRole('button', { name: 'Open' }).click();
  await expect(page.getByText('Not on the phone yet.')).toBeVisible();
  // A browser has no pull-to-refresh gesture; "Sync now" runs the same refresh.
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: /Sync now/ }).click();
  await phone.page.getByRole('tab', { name: 'Jobs' }).click();

  await expect(phone.page.getByRole('button', { name: /^Harbor Dental, Assigned/ })).toBeVisible();
  await expect(page.getByText('On the phone.')).toBeVisible();
});

test('acceptance 3: status changes made offline reach the board after reconnecting', async ({
  consolePage: page,
  phone,
  company,
  worker,
}) => {
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await openLivePage(page, '/board');
  const block = getJobHandle(getWorkerRow(page, worker), job);

  await phone.goOffline();
  await phone.page.getByRole('button', { name: /^Start travel/ }).click();
  await phone.page.getByRole('button', { name: /^Arrive/ }).click();
  await expect(phone.page.getByRole('button', { name: /^Harbor Dental, On site/ })).toBeVisible();
  await expect(phone.page.getByText('2 changes waiting to sync')).toBeVisible();
  await expect(block).toContainText('Assigned');
  await phone.goOnline();

  await expect(phone.page.getByText('waiting to sync')).toBeHidden();
  await expect(block).toContainText('On site');
  await expect(page.getByRole('region', { name: 'Activity' })).toContainText('Marco Ortiz arrived at Harbor Dental');
});

test('acceptance 9: walking 150 m on shift moves the worker’s marker on the map', async ({
  consolePage: page,
  phone,
  worker,
}) => {
  await phone.signIn(worker);
  await openLivePage(page, '/map');
  const marker = page.getByRole('region', { name: 'Map', exact: true }).getByRole('button', { name: /^Marco Ortiz/ });
  await expect(page.getByRole('link', { name: /Marco Ortiz Off shift/ })).toBeVisible();

  await phone.page.getByRole('switch', { name: 'On shift' }).click();
  await expect(marker).toContainText('just now');
  await expect(marker).toBeInViewport();
  const start = await getCenter(marker);
  await phone.page.evaluate(() => globalThis.preview.location.walkNorth(150));

  // A ping follows 100 m of movement, which is 25 px at this latitude and zoom.
  await expect.poll(async () => start.y - (await getCenter(marker)).y).toBeGreaterThan(20);
});
