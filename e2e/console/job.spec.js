import { openLivePage, pushFieldValue } from '../support/board';
import { expect, test } from '../support/fixtures';

test('an edit and a note are saved', async ({ consolePage: page, company, worker }) => {
  const job = await company.createJob({ assigneeId: worker.id });
  await openLivePage(page, `/jobs/${job.id}`);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByLabel('Street address').fill('420 N Bedford Dr');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByLabel('Note', { exact: true }).fill('Gate code 4471');
  await page.getByRole('button', { name: 'Add note' }).click();

  await expect(page.getByRole('region', { name: 'Log' }).getByRole('listitem')).toContainText('Gate code 4471');
  expect(await company.getJob(job.id)).toMatchObject({
    address: '420 N Bedford Dr',
    scheduledStart: job.scheduledStart,
  });
});

test('a double click on “Create job” creates one job', async ({ consolePage: page, company }) => {
  await openLivePage(page, '/board');
  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByLabel('Customer').fill('Nora Fields');
  await page.getByLabel('Street address').fill('608 N Alpine Dr');

  await page.getByRole('button', { name: 'Create job' }).dblclick();

  await expect(page.getByText(/^Created J-/)).toBeVisible();
  expect((await company.api.get('/dispatch/jobs')).data.jobs).toHaveLength(1);
});

test('a change that the server rejects appears with its content', async ({
  consolePage: page,
  server,
  company,
  worker,
}) => {
  await company.api.post('/dispatch/field-definitions', { key: 'meter', label: 'Meter reading', type: 'text' });
  const job = await company.createJob({ assigneeId: worker.id });
  await openLivePage(page, `/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('menuitem', { name: 'Cancel job' }).click();
  await page.getByRole('button', { name: 'Cancel job' }).click();
  await expect(page.getByText('Read-only', { exact: true })).toBeVisible();

  await pushFieldValue(server, worker, { jobId: job.id, fieldKey: 'meter', value: '48211' });

  await expect(page.getByRole('region', { name: 'Changes that were not applied' })).toContainText(
    /The job was already closed\.Meter reading48211/,
  );
});

test('the search in the top bar opens a job', async ({ consolePage: page, company }) => {
  await company.createJob({ customerName: 'Linden Court' });
  await company.createJob({ customerName: 'Olive Street Bakery' });
  await openLivePage(page, '/board');

  await page.getByRole('combobox', { name: 'Search jobs' }).fill('olive');
  await expect(page.getByRole('option', { name: /Olive Street Bakery/ })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Olive Street Bakery');
});
