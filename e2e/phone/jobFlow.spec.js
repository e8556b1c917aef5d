import { expect, test } from '../support/fixtures';
import { getButton } from '../support/onSite';
import { openTab } from '../support/workerSteps';

const getJobRow = (page, status) => page.getByRole('button', { name: `Harbor Dental, ${status}` });

async function travelAndArrive(page) {
  await getButton(page, 'Start travel').click();
  await getButton(page, 'Arrive').click();
  await expect(getButton(page, 'Complete')).toBeVisible();
}

test('acceptance 1: an account with no jobs signs in to an empty list', async ({ phone, worker }) => {
  await phone.signIn(worker);

  await expect(phone.page.getByText('No jobs assigned to you')).toBeVisible();
});

test('acceptance 2: a new assignment appears after a refresh', async ({ phone, company, worker }) => {
  const { page } = phone;
  await phone.blockLiveEvents();
  await phone.signIn(worker);
  await expect(page.getByText('No jobs assigned to you')).toBeVisible();
  await company.createJob({ assigneeId: worker.id });

  // A browser has no pull-to-refresh; Sync now calls the same function.
  await openTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
  await openTab(page, 'Jobs');

  await expect(getJobRow(page, 'Assigned')).toBeVisible();
});

test('acceptance 3: status changes made offline sync on reconnect', async ({ phone, company, worker }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();

  await travelAndArrive(page);
  await expect(getJobRow(page, 'On site')).toBeVisible();
  await expect(page.getByText('Offline · 2 changes waiting to sync')).toBeVisible();
  expect((await company.getJob(job.id)).status).toBe('assigned');

  await phone.goOnline();
  await openTab(page, 'Settings');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await company.getJob(job.id)).status).toBe('on_site');
});

test('acceptance 12: signing out warns of 3 unsynced changes', async ({ phone, company, worker }) => {
  const { page } = phone;
  await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();
  await travelAndArrive(page);
  await getJobRow(page, 'On site').click();
  await getButton(page, 'Report').click();
  await page.getByLabel('Note', { exact: true }).fill('Pilot holds.');
  await getButton(page, 'Save report').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();

  await expect(page.getByRole('heading', { name: 'You have 3 unsynced changes' })).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Username')).toBeVisible();
});

test('offline work survives a restart and reaches the office with its true times', async ({
  phone,
  company,
  worker,
}) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  const workedAt = Date.now() - 90 * 60_000;
  await phone.signIn(worker);
  await phone.goOffline();
  await page.clock.setSystemTime(workedAt);
  await travelAndArrive(page);

  await page.clock.setSystemTime(Date.now());
  await phone.restart();
  await expect(page.getByText('Offline · 2 changes waiting to sync')).toBeVisible();
  await phone.goOnline();

  await expect.poll(async () => (await company.getJob(job.id)).status).toBe('on_site');
  const reports = (await company.getJob(job.id)).reports.filter((report) => report.authorId === worker.id);
  const getMinutesAfterWork = (report) => Math.round(Math.abs(Date.parse(report.createdAt) - workedAt) / 60_000);
  expect(reports.map((report) => [report.note, getMinutesAfterWork(report)])).toEqual([
    ['Started travel', 0],
    ['Arrived', 0],
  ]);
});

test('a pause with its reason reaches the office, and Resume ends it', async ({ phone, company, worker }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await travelAndArrive(page);
  await getJobRow(page, 'On site').click();

  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Pause job' }).click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await getButton(page, 'Save and pause').click();
  await getButton(page, 'Resume').click();

  const listLastNotes = async () => (await company.getJob(job.id)).reports.slice(-2).map((report) => report.note);
  await expect.poll(listLastNotes).toEqual(['Paused: nobody home', 'Resumed']);
});

test("a dispatcher's change appears without a refresh, marked until opened", async ({ phone, company, worker }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);

  await company.updateJob(job.id, { address: '9 Camden Dr' });

  await expect(getJobRow(page, 'Assigned')).toHaveAccessibleName(/9 Camden Dr.*Changed$/);
  await getJobRow(page, 'Assigned').click();
  await expect(page.getByRole('heading', { name: 'Harbor Dental' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getJobRow(page, 'Assigned')).toHaveAccessibleName(/Beverly Hills$/);
});

test('a cancellation wins over an offline status change, and the worker is told', async ({
  phone,
  company,
  worker,
}) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();
  await getJobRow(page, 'Assigned').click();
  await getButton(page, 'Start travel').click();
  await expect(getButton(page, 'Arrive')).toBeVisible();
  await company.updateJob(job.id, { status: 'cancelled' });

  await phone.goOnline();

  await expect(page.getByText('Cancelled by the office')).toBeVisible();
  await expect(page.getByText('Status change to En route was not applied', { exact: true })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Started travel' })).toContainText('not applied');
});

test('an expired session asks for the password and then sends the waiting work', async ({ phone, company, worker }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();
  await travelAndArrive(page);
  const password = `${worker.password}-new`;
  await company.api.put(`/dispatch/workers/${worker.id}/password`, { password });

  await phone.goOnline();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();

  await expect.poll(async () => (await company.getJob(job.id)).status).toBe('on_site');
  await expect(page.getByRole('dialog')).toBeHidden();
});
