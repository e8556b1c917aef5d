import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { chooseJobFile, importJobRows } from '../support/jobImport';

const ROWS = [
  '\uFEFFWeek 11',
  'Client;Street address;Date;Time;Technician',
  'Linden Court;5 Park Rd;15/03/2027;9:00 AM;Marco Ortiz',
  ';;;;',
  'Corner Cafe;12 Main St;16/03/2027;1:30 PM;',
];
const AMBIGUOUS_ROWS = ['Customer,Address,Start', 'Linden Court,5 Park Rd,03/04/2027 09:00'];
const INVALID_ROWS = [
  'Customer,Address,Start',
  'Linden Court,5 Park Rd,2027-03-15 09:00',
  'Corner Cafe,12 Main St,soon',
];

const listJobs = async (company) => (await company.api.get('/dispatch/jobs')).data.jobs;

test.beforeEach(({ consolePage }) => consolePage.goto('/jobs/import'));

test('a file is previewed, then imported', async ({ company, worker, consolePage: page }) => {
  await chooseJobFile(page, ROWS);
  await expect(page.getByRole('row', { name: /Linden Court.*Mar 15, 2027.*Marco Ortiz/ })).toBeVisible();
  expect(await listJobs(company)).toEqual([]);

  await page.getByRole('button', { name: 'Import 2 jobs' }).dblclick();

  await expect(page.getByText('2 jobs imported')).toBeVisible();
  expect(await listJobs(company)).toMatchObject([
    { customerName: 'Corner Cafe', assigneeId: null },
    { customerName: 'Linden Court', assigneeId: worker.id, scheduledStart: '2027-03-15T16:00:00Z' },
  ]);
});

test('a file that was imported before offers nothing to import', async ({ company, consolePage: page }) => {
  await company.createWorker();
  await importJobRows(company, ROWS);

  await chooseJobFile(page, ROWS);

  await expect(page.getByText('Every job in this file is already here')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('an error is shown by row and column, and blocks the import', async ({ consolePage: page }) => {
  await chooseJobFile(page, INVALID_ROWS);

  await expect(page.getByRole('table', { name: 'Problems' }).getByRole('cell')).toHaveText(['3', 'Start', /“soon”/]);
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('an ambiguous date is imported as the dispatcher answers', async ({ company, consolePage: page }) => {
  await chooseJobFile(page, AMBIGUOUS_ROWS);

  await page.getByRole('button', { name: 'April 3 (day first)' }).click();
  await page.getByRole('button', { name: 'Import 1 job' }).click();

  await expect(page.getByText('1 job imported')).toBeVisible();
  expect(await listJobs(company)).toMatchObject([{ scheduledStart: '2027-04-03T16:00:00Z' }]);
});

test('the sample file is valid', async ({ consolePage: page }) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download a sample file' }).click();

  await page.getByLabel('CSV file').setInputFiles(await (await download).path());

  await expect(page.getByRole('button', { name: 'Import 2 jobs' })).toBeVisible();
});

test('a workbook is refused with the way to convert it', async ({ consolePage: page }) => {
  await chooseJobFile(page, ['PK'], 'jobs.xlsx');

  await expect(page.getByRole('alert')).toContainText('Save it as CSV UTF-8');
});

test('Import has no accessibility violations', async ({ company, consolePage: page }) => {
  await company.createWorker();
  const expectedTextsByRows = new Map([
    [ROWS, 'ready to import'],
    [AMBIGUOUS_ROWS, 'Which date'],
    [INVALID_ROWS, '1 problem to fix'],
  ]);
  for (const [rows, expectedText] of expectedTextsByRows) {
    await chooseJobFile(page, rows);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expectNoAxeViolations(page);
    await page.getByRole('button', { name: 'Choose another file' }).click();
  }
  await expectNoAxeViolations(page);
});
