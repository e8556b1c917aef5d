import { expectNoAxeViolations } from '../support/accessibility';
import { getJobHandle, openLivePage } from '../support/board';
import { expect, test } from '../support/fixtures';
import { createSampleDay } from '../support/sampleDay';

test('axe finds no violation on the board with a menu open', async ({ consolePage: page, server, company }) => {
  const { jobs } = await createSampleDay(server, company);
  await openLivePage(page, '/board');

  await getJobHandle(page, jobs['Tom Becker']).click();

  await expect(page.getByRole('menu')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation during a keyboard move', async ({ consolePage: page, company, worker }) => {
  const job = await company.createJob({ assigneeId: worker.id });
  await openLivePage(page, '/board');

  await getJobHandle(page, job).press('Space');

  await expect(page.getByRole('status', { name: 'Move' })).not.toBeEmpty();
  await expectNoAxeViolations(page);
});

test('axe finds no violation in the search suggestions', async ({ consolePage: page, company }) => {
  await company.createJob();
  await openLivePage(page, '/board');

  await page.getByRole('combobox', { name: 'Search jobs' }).fill('harbor');

  await expect(page.getByRole('option', { name: /Harbor Dental/ })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation on an empty board', async ({ consolePage: page }) => {
  await openLivePage(page, '/board');

  await expect(page.getByText('No field workers yet')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation on the map or a worker’s route', async ({ consolePage: page, server, company }) => {
  await createSampleDay(server, company);
  await openLivePage(page, '/map');
  await expect(page.getByRole('button', { name: /^Marco Ortiz/ })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('link', { name: /Marco Ortiz/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation on a job', async ({ consolePage: page, server, company }) => {
  const { jobs } = await createSampleDay(server, company);

  await openLivePage(page, `/jobs/${jobs['Linden Court'].id}`);

  await expect(page.getByText('Changes that were not applied')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation in the job form with its errors', async ({ consolePage: page }) => {
  await openLivePage(page, '/board');

  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('button', { name: 'Create job' }).click();

  await expect(page.getByText('Enter the street address.')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation on the not-found page', async ({ consolePage: page }) => {
  await openLivePage(page, '/no-such-page');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('axe finds no violation in the expired-session dialog', async ({ consolePage: page }) => {
  await openLivePage(page, '/board');

  await page.context().clearCookies();
  await page.getByRole('combobox', { name: 'Search jobs' }).fill('harbor');

  await expect(page.getByRole('dialog').getByLabel('Password')).toBeVisible();
  await expectNoAxeViolations(page);
});
