import { addLineItem, fillLineItem, issueDocument, openDocumentEditor } from '../support/documents';
import { captureScreen, test } from '../support/fixtures';

const COMPANY_DETAILS = {
  address: '2210 Cotner Ave, Los Angeles 90064',
  phone: '(310) 555-0100',
  taxId: '95-0000000',
  defaultTaxRatePct: '9.5',
  paymentTerms: 'Due within 14 days, by bank transfer or check.',
  footer: 'Thank you. All work is guaranteed for 12 months.',
};

const PRICES = {
  'Call-out fee': 8000,
  'Labor, per hour': 4500,
  'Drain cleaning': 14500,
  'Expansion tank, 2 gal': 6850,
  'Anode rod': 3900,
  'Pressure relief valve': 3275,
  'Copper pipe, 3/4 in, per foot': 640,
  'Water heater flush': 12000,
};

async function openJob({ company, worker, phone }, jobOverrides) {
  await company.api.patch('/dispatch/organization', COMPANY_DETAILS);
  for (const [description, unitPriceCents] of Object.entries(PRICES)) {
    await company.api.post('/dispatch/price-list-items', { description, unitPriceCents });
  }
  const job = await company.createJob({ assigneeId: worker.id, contactEmail: 'sam@example.com', ...jobOverrides });
  await phone.signIn(worker);
  await phone.page.getByText(job.customerName).click();
  return job;
}

test('from a quote to an invoice', async ({ company, worker, phone }) => {
  const { page } = phone;
  const job = await openJob({ company, worker, phone });
  await openDocumentEditor(page);
  await captureScreen(page, 'document-empty');

  await page.getByRole('radio', { name: 'Quote' }).click();
  await page.getByRole('button', { name: 'Add from price list' }).click();
  await captureScreen(page, 'document-price-list');
  await page.getByRole('button', { name: /^Labor/ }).click();

  await fillLineItem(page, { description: 'Thermocouple', quantity: '0', unitPrice: '20.0051', taxRate: '0' });
  await page.getByRole('button', { name: 'Add to quote' }).click();
  await captureScreen(page, 'document-line-errors');
  await page.getByLabel('Quantity', { exact: true }).fill('1');
  await page.getByLabel('Unit price', { exact: true }).fill('20');
  await captureScreen(page, 'document-line');
  await page.getByRole('button', { name: 'Add to quote' }).click();
  await captureScreen(page, 'document-editor');

  await issueDocument(page);
  await captureScreen(page, 'document-quote');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Convert to invoice' }).click();
  await captureScreen(page, 'document-converted');

  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await captureScreen(page, 'document-issue-offline');
  await page.getByRole('button', { name: 'Issue and email' }).click();
  await page.getByText('Read-only').waitFor();
  await captureScreen(page, 'document-invoice');
  await page.getByText('Read-only').scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-invoice-status');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Invoice I-/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'document-list');

  await phone.goOnline();
  await company.updateJob(job.id, { status: 'completed' });
  await page.getByText('It was invoiced as').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-detail-invoiced');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen(page, 'job-list-day-done');
});

test('long text and the largest amounts', async ({ company, worker, phone }) => {
  const { page } = phone;
  await openJob(
    { company, worker, phone },
    { customerName: 'The Greater Westside Orthodontic and Maxillofacial Surgery Partnership LLP' },
  );
  await openDocumentEditor(page);
  await addLineItem(page, {
    description: 'Supply and fit a commercial condensing water heater, with flue, valves and removal of the old unit',
    quantity: '99999',
    unitPrice: '999999.99',
    taxRate: '8.875',
  });
  await captureScreen(page, 'document-editor-long');
  await issueDocument(page);
  await captureScreen(page, 'document-invoice-long');
});
