import { randomUUID } from 'node:crypto';

import { openLivePage } from '../support/board';
import { captureScreen, expect, test } from '../support/fixtures';

test('loading and missing pages', async ({ consolePage: page }) => {
  await page.route(/\/dispatch\/(board|jobs|activity)(\?|$)/, () => {});
  await openLivePage(page, '/board');
  await captureScreen(page, 'console-board-loading');
  await openLivePage(page, '/jobs');
  await captureScreen(page, 'console-jobs-loading');

  await openLivePage(page, `/jobs/${randomUUID()}`);
  await captureScreen(page, 'console-job-missing');
  await openLivePage(page, '/timesheets');
  await captureScreen(page, 'console-page-missing');
});

test('an expired session', async ({ consolePage: page }) => {
  await openLivePage(page, '/settings');
  await page.getByLabel('Tax ID').fill('95-0000000');
  await page.context().clearCookies();
  await page.getByLabel('Tax ID').press('Enter');
  await expect(page.getByLabel('Password')).toBeVisible();
  await captureScreen(page, 'console-session-expired');
});
