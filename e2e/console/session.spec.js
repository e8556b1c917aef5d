import { expectNoAxeViolations } from '../support/accessibility';
import { openLivePage } from '../support/board';
import { expect, test } from '../support/fixtures';

async function submitCredentials(page, { username, password }) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('signing in opens the requested page, and scripts cannot read the session', async ({ page, company }) => {
  const job = await company.createJob();
  await page.goto(`/jobs/${job.id}`);

  await submitCredentials(page, company.dispatcher);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Harbor Dental');
  expect(await page.evaluate(() => [document.cookie, localStorage.length, sessionStorage.length])).toEqual(['', 0, 0]);
});

test('a wrong password is reported', async ({ page, company }) => {
  await page.goto('/');

  await submitCredentials(page, { ...company.dispatcher, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('The username or password is wrong.');
  await expectNoAxeViolations(page);
});

test('a worker is pointed to the phone app', async ({ page, worker }) => {
  await page.goto('/');

  await submitCredentials(page, worker);

  await expect(page.getByRole('alert')).toContainText('phone app');
});

test('signing out ends the session', async ({ consolePage: page }) => {
  await openLivePage(page, '/board');

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Password')).toBeVisible();
  expect((await page.request.get('/auth/session')).status()).toBe(401);
});

test('an expired session asks for the password and keeps what was typed', async ({ consolePage: page, company }) => {
  await openLivePage(page, '/board');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByLabel('Customer').fill('Nora Fields');
  await page.getByLabel('Street address').fill('608 N Alpine Dr');

  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Create job' }).click();
  await page.getByLabel('Password').fill(company.dispatcher.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Create job' }).click();

  await expect(page.getByText(/^Created J-\d+ for Nora Fields/)).toBeVisible();
});
