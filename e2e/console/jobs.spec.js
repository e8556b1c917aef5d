import fs from 'node:fs/promises';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { importJobRows } from '../support/jobImport';

const getJobLinks = (page) => page.getByRole('table', { name: 'Jobs' }).getByRole('link');
const getFilter = (page, label) => page.getByRole('search', { name: 'Job filters' }).getByLabel(label);

test('a search narrows the list and survives a reload', async ({ company, consolePage: page }) => {
  await company.createJob({ customerName: 'Café Olé' });
  await company.createJob({ customerName: 'Linden Court' });
  await page.goto('/jobs');
  await expect(getJobLinks(page)).toHaveCount(2);

  await getFilter(page, 'Search').pressSequentially('cafe ol');
  await expect(getJobLinks(page)).toHaveText(['Café Olé']);
  await page.reload();

  await expect(getJobLinks(page)).toHaveText(['Café Olé']);
  await expect(getFilter(page, 'Search')).toHaveValue('cafe ol');
});

test('the caret stays in place while the search text is corrected', async ({ consolePage: page }) => {
  await page.goto('/jobs?q=hr');
  await getFilter(page, 'Search').press('End');
  await getFilter(page, 'Search').press('ArrowLeft');

  await page.keyboard.type('arbo');

  await expect(getFilter(page, 'Search')).toHaveValue('harbor');
});

test('worker, status and date filters combine', async ({ company, worker, consolePage: page }) => {
  const assigned = { assigneeId: worker.id, scheduledStart: '2027-03-15T17:00:00Z' };
  await company.createJob({ ...assigned, customerName: 'Matching' });
  await company.createJob({ ...assigned, assigneeId: null });
  await company.createJob({ ...assigned, scheduledStart: '2027-03-14T17:00:00Z' });
  await company.updateJob((await company.createJob(assigned)).id, { status: 'cancelled' });
  await page.goto('/jobs');

  await getFilter(page, 'Worker').selectOption({ label: worker.displayName });
  await getFilter(page, 'Status').selectOption({ label: 'Not yet closed' });
  await getFilter(page, 'From').pressSequentially('03152027');

  await expect(getJobLinks(page)).toHaveText(['Matching']);
});

test('the list is paged, and a new search starts at the first page', async ({ company, consolePage: page }) => {
  const rows = Array.from({ length: 52 }, (_, index) => `Customer ${index},1 Main St,2027-03-15 09:00`);
  await importJobRows(company, ['Customer,Address,Start', ...rows]);
  await page.goto('/jobs');

  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(getJobLinks(page)).toHaveCount(2);
  await getFilter(page, 'Search').fill('main');

  await expect(getJobLinks(page)).toHaveCount(50);
});

test('a job that a colleague creates appears without a reload', async ({ company, consolePage: page }) => {
  await page.goto('/jobs');
  await expect(page.getByText('No jobs yet')).toBeVisible();

  await company.createJob({ customerName: 'Linden Court' });

  await expect(getJobLinks(page)).toHaveText(['Linden Court']);
});

test('the export holds the filtered jobs, with a formula as text', async ({ company, consolePage: page }) => {
  await company.createJob({ customerName: '=Linden' });
  await company.createJob({ customerName: 'Harbor Dental' });
  await page.goto('/jobs?q=linden');

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export results' }).click();
  const content = await fs.readFile(await (await download).path(), 'utf8');

  expect(content).toContain(",'=Linden,");
  expect(content).not.toContain('Harbor Dental');
});

test('Jobs has no accessibility violations', async ({ company, worker, consolePage: page }) => {
  await company.createJob({ assigneeId: worker.id });
  await page.goto('/jobs');
  await expect(getJobLinks(page)).toHaveCount(1);
  await expectNoAxeViolations(page);

  await getFilter(page, 'Search').fill('nothing');
  await expect(page.getByText('No jobs match')).toBeVisible();
  await expectNoAxeViolations(page);
});
