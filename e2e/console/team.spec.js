import { createApiSession } from '../../testing/server';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createWorkerClient } from '../support/workerClient';

async function selectAction(page, account, label) {
  await page.getByRole('button', { name: `Actions for ${account.displayName}` }).click();
  await page.getByRole('menuitem', { name: label }).click();
}

async function submitNewAccount(page, username) {
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByLabel('Name', { exact: true }).fill('June Li');
  await page.getByLabel('Username').fill(username);
  await page.getByRole('button', { name: 'Generate' }).click();
  const password = await page.getByLabel('Password').inputValue();
  await page.getByRole('button', { name: 'Create account' }).click();
  return { username, password };
}

test('a new worker can sign in with the generated password', async ({ server, company, consolePage: page }) => {
  await page.goto('/team');

  const credentials = await submitNewAccount(page, `june.${company.dispatcher.id}`);

  await expect(page.getByRole('table', { name: 'Workers' })).toContainText('June Li');
  expect((await createApiSession(server.url, credentials)).worker.role).toBe('worker');
});

test('a taken username is reported at its input', async ({ worker, consolePage: page }) => {
  await page.goto('/team');

  await submitNewAccount(page, worker.username.toUpperCase());

  await expect(page.getByLabel('Username')).toHaveAccessibleDescription(/taken/);
});

test('a reset replaces the password', async ({ server, worker, consolePage: page }) => {
  await page.goto('/team');

  await selectAction(page, worker, 'Reset password');
  await page.getByLabel('New password').fill('another password');
  await page.getByRole('button', { name: 'Reset password' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(createApiSession(server.url, worker)).rejects.toThrow('401');
  await createApiSession(server.url, { ...worker, password: 'another password' });
});

test('a deactivated worker cannot sign in until reactivated', async ({ server, worker, consolePage: page }) => {
  await page.goto('/team');

  await selectAction(page, worker, 'Deactivate');
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('table', { name: 'Deactivated' })).toContainText(worker.displayName);
  await expect(createApiSession(server.url, worker)).rejects.toThrow('401');

  await selectAction(page, worker, 'Reactivate');
  await expect(page.getByRole('table', { name: 'Workers' })).toContainText(worker.displayName);
  await createApiSession(server.url, worker);
});

test('the last dispatcher is not offered deactivation', async ({ company, consolePage: page }) => {
  await page.goto('/team');

  await page.getByRole('button', { name: `Actions for ${company.dispatcher.displayName}` }).click();

  await expect(page.getByRole('menuitem')).toHaveText(['Change name', 'Reset password']);
});

test('a phone’s last sync and its unsent changes appear live', async ({ server, worker, consolePage: page }) => {
  await page.goto('/team');
  const row = page.getByRole('row', { name: worker.displayName });
  await expect(row).toContainText('Not signed in yet');

  await (await createWorkerClient(server, worker)).reportSyncState({ pendingCount: 5, failedCount: 2 });

  await expect(row).toContainText(/just now.*3 waiting2 failed/);
});

test('a worker’s rejected changes are shown with their content', async ({ server, company, worker, consolePage }) => {
  const job = await company.createJob({ assigneeId: worker.id });
  await (await createWorkerClient(server, worker)).changeStatus(job.id, 'on_site', 'paused', 'Waiting for a valve');
  await consolePage.goto('/team');

  await selectAction(consolePage, worker, 'Changes not applied');

  await expect(consolePage.getByRole('dialog')).toContainText('Waiting for a valve');
});

test('Team has no accessibility violations', async ({ server, worker, consolePage: page }) => {
  await (await createWorkerClient(server, worker)).reportSyncState({ pendingCount: 5, failedCount: 2 });
  await page.goto('/team');
  await expect(page.getByText('2 failed')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await expectNoAxeViolations(page);
});
