import { captureScreen, test } from '../support/fixtures';
import { chooseJobFile, importJobRows } from '../support/jobImport';
import { createWorkerClient } from '../support/workerClient';

const LONG_NAME = 'The Residents’ Association of the Greater Bayview and Hunters Point Shipyard Apartments';

const JOB_ROWS = [
  'Client,Street address,City,ZIP,Description,Date,Time,Hours,Technician,Priority',
  'Harbor Dental,418 N Bedford Dr,Beverly Hills,90210,No hot water in surgery 2,2027-03-15,9:00 AM,1.5,Marco Ortiz,1',
  'Priya Raman,27 Alder Way,Los Angeles,90064,Replace the kitchen faucet,2027-03-15,11:15 AM,1,Marco Ortiz,2',
  'Crescent Hotel,403 N Crescent Dr,Beverly Hills,90210,Annual boiler service,2027-03-15,1:00 PM,2,Aisha Khan,2',
  'Olive Street Bakery,810 Olive St,Los Angeles,90014,Grease trap is overflowing,2027-03-16,8:00 AM,2,Aisha Khan,1',
  `${LONG_NAME},${LONG_NAME},Los Angeles,90025,${LONG_NAME},2027-03-16,10:30 AM,1,,3`,
  'Nora Fields,9 Maple Dr,Culver City,90232,Replace the water heater,2027-03-17,1:00 PM,3,,2',
];

const LINE_ITEMS = [
  { description: 'Call-out fee', quantity: '1', unitPriceCents: 8000, taxRatePct: '0' },
  { description: 'Labor, per hour', quantity: '2.5', unitPriceCents: 4500, taxRatePct: '9.5' },
  {
    description: 'Expansion tank, 2 gal, with bracket and fittings',
    quantity: '1',
    unitPriceCents: 6850,
    taxRatePct: '9.5',
  },
];

const FIELD_DEFINITIONS = [
  { key: 'meter', label: 'Meter reading', type: 'number', required: true },
  { key: 'serial', label: 'Serial number', type: 'text', maxLength: 20 },
  { key: 'fuel', label: 'Fuel', type: 'picklist', options: ['Gas', 'Electric', 'Oil', 'Heat pump'] },
  { key: 'safe', label: 'Left safe to use', type: 'checkbox', required: true },
];

const COMPANY_DETAILS = {
  address: '2210 Cotner Ave\nLos Angeles, CA 90064',
  phone: '(310) 555-0100',
  taxId: '95-0000000',
  defaultTaxRatePct: '9.5',
  paymentTerms: 'Due within 14 days, by bank transfer or check.',
  footer: 'Thank you. All work is guaranteed for 12 months.',
};

async function captureWhenVisible(page, text, name) {
  await page.getByRole('main').getByText(text).first().waitFor();
  await captureScreen(page, `console-${name}`);
}

async function capturePage(page, url, text, name) {
  await page.goto(url);
  await captureWhenVisible(page, text, name);
}

async function createSchedule({ server, company, worker }) {
  await company.createWorker({ displayName: 'Aisha Khan' });
  await importJobRows(company, JOB_ROWS);
  const { jobs } = (await company.api.get('/dispatch/jobs', { params: { assigneeId: worker.id } })).data;
  const client = await createWorkerClient(server, worker);
  await client.changeStatus(jobs[0].id, 'assigned', 'en_route');
  await client.changeStatus(jobs[1].id, 'on_site', 'paused', 'Paused: waiting for parts');
  await company.updateJob(jobs[1].id, { status: 'completed' });
  return { client, jobs };
}

test('empty and failed pages', async ({ consolePage: page }) => {
  await capturePage(page, '/jobs', 'No jobs yet', 'jobs-empty');
  await capturePage(page, '/billing', 'No quotes or invoices yet', 'billing-empty');
  await capturePage(page, '/team', 'No workers yet', 'team-empty');
  await page.route('**/dispatch/jobs?*', (route) => route.abort());
  await capturePage(page, '/jobs?q=a', 'couldn’t be loaded', 'jobs-error');
});

test('jobs and team', async ({ server, company, worker, consolePage: page }) => {
  const { client } = await createSchedule({ server, company, worker });
  await client.startShift();
  await client.reportSyncState({ pendingCount: 3, failedCount: 1 });
  await capturePage(page, '/jobs', 'Harbor Dental', 'jobs');
  await capturePage(page, '/team', '1 failed', 'team');
  await page.getByRole('button', { name: 'Actions for Marco Ortiz' }).click();
  await page.getByRole('menuitem', { name: 'Changes not applied' }).click();
  await captureWhenVisible(page, 'waiting for parts', 'team-rejected-changes');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Add a person' }).click();
  await page.getByRole('button', { name: 'Generate' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen(page, 'console-team-new-account');
});

test('import', async ({ company, consolePage: page }) => {
  await company.createWorker();
  await importJobRows(company, JOB_ROWS.slice(0, 2));
  await capturePage(page, '/jobs/import', 'Drop a CSV file here', 'import');
  await chooseJobFile(page, [JOB_ROWS[0], JOB_ROWS[1].replace('2027-03-15', '03/04/2027')]);
  await captureWhenVisible(page, 'Which date', 'import-date-question');
  await page.reload();
  await chooseJobFile(page, [...JOB_ROWS, 'Tom Becker,,,,,2027-02-30,9:00']);
  await captureWhenVisible(page, 'problems to fix', 'import-errors');
  await company.createWorker({ displayName: 'Aisha Khan' });
  await page.reload();
  await chooseJobFile(page, JOB_ROWS, 'week-11.csv');
  await captureWhenVisible(page, 'ready to import', 'import-preview');
});

test('billing', async ({ server, company, worker, consolePage: page }) => {
  await company.api.patch('/dispatch/organization', COMPANY_DETAILS);
  const { client, jobs } = await createSchedule({ server, company, worker });
  await client.issueDocument(jobs[0].id, { kind: 'quote', lineItems: LINE_ITEMS });
  for (const [index, paymentState] of ['paid', 'void', 'unpaid'].entries()) {
    const { id } = await client.issueDocument(jobs[index % 2].id, { sequence: index + 1 });
    await company.api.put(`/dispatch/documents/${id}/payment`, { paymentState });
  }
  const invoice = await client.issueDocument(jobs[1].id, { sequence: 3, lineItems: LINE_ITEMS });
  await capturePage(page, '/billing', invoice.number, 'billing');
  await capturePage(page, `/billing/${invoice.id}`, 'Call-out fee', 'document');
});

test('settings', async ({ company, consolePage: page }) => {
  await company.api.patch('/dispatch/organization', COMPANY_DETAILS);
  for (const definition of FIELD_DEFINITIONS) await company.api.post('/dispatch/field-definitions', definition);
  for (const { description, unitPriceCents } of LINE_ITEMS) {
    await company.api.post('/dispatch/price-list-items', { description, unitPriceCents });
  }
  await capturePage(page, '/settings?tab=prices', 'Call-out fee', 'settings-prices');
  await page.goto('/settings?tab=fields');
  await page.getByRole('button', { name: 'Archive Serial number' }).click();
  await captureWhenVisible(page, 'off the workers’ forms', 'settings-fields');
  await page.getByRole('button', { name: 'Edit Fuel' }).click();
  await captureScreen(page, 'console-settings-field-form');
  await page.goto('/settings');
  await page.getByLabel('Currency').selectOption('CAD');
  await captureScreen(page, 'console-settings-organization');
});
