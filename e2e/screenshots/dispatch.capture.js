import { importPostcodes } from '../../dev/seed/postcodes';
import { dragWithoutDropping, getCenter, getJobHandle, openLivePage } from '../support/board';
import { captureScreen, expect, test } from '../support/fixtures';
import { createSampleDay } from '../support/sampleDay';

test.beforeAll(({ server }) => importPostcodes(server.runCommand));

test('console sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Password')).toBeVisible();
  await captureScreen(page, 'console-sign-in');
});

test('console board', async ({ consolePage: page, server, company }) => {
  const { jobs } = await createSampleDay(server, company);
  await openLivePage(page, '/board');
  await expect(page.getByText('Beverly Hills', { exact: true })).toBeVisible();
  await captureScreen(page, 'console-board');

  await dragWithoutDropping(
    page,
    getJobHandle(page, jobs['Maple Dr Clinic']),
    await getCenter(getJobHandle(page, jobs['Crescent Hotel'])),
  );
  await captureScreen(page, 'console-board-drag');
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await getJobHandle(page, jobs['Benedict Gardens']).click();
  await captureScreen(page, 'console-board-overlap-and-menu');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Show the whole day' }).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'console-board-offline');

  await page.getByRole('button', { name: 'Zoom in', exact: true }).click();
  await page.setViewportSize({ width: 820, height: 1100 });
  await captureScreen(page, 'console-board-tablet');
});

test('console board of a new company', async ({ consolePage: page }) => {
  await openLivePage(page, '/board');
  await captureScreen(page, 'console-board-empty');

  await page.route('**/dispatch/board?*', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Next day' }).click();
  await expect(page.getByText('The board didn’t load')).toBeVisible();
  await captureScreen(page, 'console-board-error');
});

test('console map', async ({ consolePage: page, server, company }) => {
  await createSampleDay(server, company);
  await openLivePage(page, '/map');
  await page.getByRole('button', { name: 'Priya Raman, Assigned' }).click();
  await captureScreen(page, 'console-map');

  await page.getByRole('link', { name: /^Aisha Khan/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'console-map-route');
});

test('console job', async ({ consolePage: page, server, company }) => {
  const { jobs } = await createSampleDay(server, company);
  await openLivePage(page, `/jobs/${jobs['Linden Court'].id}`);
  await captureScreen(page, 'console-job-completed');

  await company.updateJob(jobs['Roxbury School'].id, {
    customerName: 'Roxbury Elementary and Middle School '.repeat(4),
  });
  await openLivePage(page, `/jobs/${jobs['Roxbury School'].id}`);
  await captureScreen(page, 'console-job-long-name');

  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByLabel('Postcode').fill('90210');
  await page.getByLabel('Worker', { exact: true }).and(page.getByRole('combobox')).selectOption('Marco Ortiz');
  await page.getByRole('button', { name: 'Create job' }).click();
  await captureScreen(page, 'console-job-form');
});
