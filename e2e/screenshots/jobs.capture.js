import { captureScreen, expect, test } from '../support/fixtures';
import { getButton } from '../support/onSite';

const ATTEMPTS_BEFORE_FAILED = 8;

const LONG_JOB = {
  customerName: 'The Wilshire–Montgomery Residential Homeowners Association of Greater Los Angeles',
  address: 'Building C, rear service entrance past the loading dock, 10880 North Santa Monica Boulevard',
  contactPhone: '+1 (310) 555-0199 ext. 4471',
  contactEmail: 'facilities.management.office@wilshire-montgomery.example.com',
  description: 'Both boilers lock out overnight. Sign in with security, who will escort you to the roof. '.repeat(3),
};

const openJob = (page, customerName) => page.getByRole('button', { name: new RegExp(`^${customerName}`) }).click();
const addHours = (hours) => new Date(Math.round(Date.now() / 900_000) * 900_000 + hours * 3_600_000).toISOString();

async function captureOnceVisible(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

/** Assigns a day's work to `worker`, and returns the first job. */
async function planDay(company, worker) {
  const createJob = (hours, details) =>
    company.createJob({ assigneeId: worker.id, scheduledStart: addHours(hours), ...details });
  await createJob(2, { customerName: 'Priya Raman', address: '1130 Tower Rd', durationMin: 45 });
  await createJob(3.5, { customerName: 'Olive Street Bakery', address: '8840 Burton Way', durationMin: 120 });
  await createJob(24, { customerName: 'Westside Storage', address: '2210 Cotner Ave', town: 'Los Angeles' });
  return createJob(0);
}

async function travelAndArrive(page) {
  await getButton(page, 'Start travel').click();
  await getButton(page, 'Arrive').click();
}

test('sign-in', async ({ phone, worker }) => {
  const { page } = phone;
  await phone.open();
  await captureOnceVisible(page, 'Username', 'sign-in');
  await phone.submitCredentials({ ...worker, password: 'wrong password' });
  await captureOnceVisible(page, 'username or password', 'sign-in-error');
  await phone.goOffline();
  await phone.restart();
  await captureOnceVisible(page, 'Connect to sign in', 'sign-in-offline');
});

test('job list', async ({ phone, company, worker }) => {
  const { page } = phone;
  await phone.signIn(worker);
  await captureOnceVisible(page, 'No jobs assigned to you', 'job-list-empty');

  await planDay(company, worker);
  await openJob(page, 'Harbor Dental');
  await expect(page.getByRole('heading', { name: 'Harbor Dental' })).toBeVisible();
  await getButton(page, 'Back').click();
  await captureOnceVisible(page, 'Harbor Dental', 'job-list');
  await phone.goOffline();
  await travelAndArrive(page);
  await captureOnceVisible(page, '2 changes waiting', 'job-list-offline');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search jobs').fill('elm');
  await captureOnceVisible(page, 'No matching jobs', 'job-list-search');
});

test('job list before the first download', async ({ phone, worker }) => {
  await phone.page.route('**/sync*', (route) => route.abort());
  await phone.signIn(worker);
  await captureOnceVisible(phone.page, 'haven’t downloaded', 'job-list-error');

  await phone.page.route('**/sync*', () => {});
  await getButton(phone.page, 'Try again').click();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(phone.page, 'job-list-loading');
});

test('job detail and progress report', async ({ phone, company, worker }) => {
  const { page } = phone;
  const job = await planDay(company, worker);
  await phone.signIn(worker);
  await openJob(page, 'Harbor Dental');
  await captureOnceVisible(page, 'Contact', 'job-detail');

  await travelAndArrive(page);
  await expect.poll(async () => (await company.getJob(job.id)).status).toBe('on_site');
  await phone.goOffline();
  await getButton(page, 'Report').click();
  await getButton(page, 'Save report').click();
  await captureOnceVisible(page, 'Write a note first', 'progress-report-error');
  await page.getByRole('radio', { name: 'Pause job' }).click();
  await page.getByRole('radio', { name: 'Waiting for parts' }).click();
  await page.getByLabel('Note', { exact: true }).fill('The thermocouple arrives at two.');
  await captureScreen(page, 'progress-report-pause');
  await getButton(page, 'Close').click();
  await captureOnceVisible(page, 'Discard your changes?', 'progress-report-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save and pause').click();
  await captureOnceVisible(page, 'Job paused', 'job-detail-paused');
  await page.getByText('Follow-up').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-detail-progress');

  await company.updateJob(job.id, { status: 'completed' });
  await phone.goOnline();
  await page.getByText(job.description).scrollIntoViewIfNeeded();
  await page.getByRole('heading', { name: 'Harbor Dental' }).scrollIntoViewIfNeeded();
  await captureOnceVisible(page, 'This job is read-only', 'job-detail-completed');
});

test('lost field edit', async ({ phone, company, worker }) => {
  const { page } = phone;
  await company.api.post('/dispatch/field-definitions', { key: 'serial', label: 'Serial number', type: 'text' });
  const job = await company.createJob({ assigneeId: worker.id });
  await phone.signIn(worker);
  await phone.goOffline();
  await openJob(page, 'Harbor Dental');
  await page.getByRole('button', { name: /^Job fields/ }).click();
  await page.getByLabel('Serial number').fill('RH-4471-B');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Report')).toBeVisible();
  await company.api.put(`/dispatch/jobs/${job.id}/fields/serial`, { value: 'RH-4417' });
  await phone.goOnline();
  await captureOnceVisible(page, 'Use mine', 'job-detail-conflict');
});

test('long text, then cancelled and reassigned', async ({ phone, company, worker }) => {
  const { page } = phone;
  const longJob = await company.createJob({ ...LONG_JOB, assigneeId: worker.id, scheduledStart: addHours(-30) });
  const job = await planDay(company, worker);
  await phone.signIn(worker);
  await captureOnceVisible(page, 'Overdue', 'job-list-long-text');
  await openJob(page, 'The Wilshire');
  await captureOnceVisible(page, 'Contact', 'job-detail-long-text');
  await company.updateJob(longJob.id, { assigneeId: null });
  await captureOnceVisible(page, 'no longer yours', 'job-detail-reassigned');
  await getButton(page, 'Back to jobs').click();
  await captureOnceVisible(page, 'Got it', 'job-list-notice');

  await openJob(page, 'Harbor Dental');
  await getButton(page, 'Report').click();
  await company.updateJob(job.id, { status: 'cancelled' });
  await captureOnceVisible(page, 'This job was cancelled', 'progress-report-cancelled');
  await getButton(page, 'Back to the job').click();
  await captureOnceVisible(page, 'Cancelled by the office', 'job-detail-cancelled');
});

test('settings', async ({ phone, company, worker }) => {
  const { page } = phone;
  await planDay(company, worker);
  await phone.signIn(worker);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureOnceVisible(page, 'Everything is sent', 'settings');

  await page.route('**/sync/outbox', (route) => route.abort());
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await travelAndArrive(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (let attempt = 0; attempt < ATTEMPTS_BEFORE_FAILED; attempt += 1) await getButton(page, 'Sync now').click();
  await expect(page.getByText('Couldn’t sync')).toBeHidden({ timeout: 10_000 });
  await captureOnceVisible(page, 'Retry', 'settings-failed');
  await getButton(page, 'Sign out').click();
  await captureOnceVisible(page, 'Sign out anyway', 'settings-sign-out');
  await getButton(page, 'Stay signed in').click();

  await company.api.put(`/dispatch/workers/${worker.id}/password`, { password: `${worker.password}-new` });
  await page.unroute('**/sync/outbox');
  await phone.restart();
  await captureOnceVisible(page, 'Enter your password', 'session-expired');
});
