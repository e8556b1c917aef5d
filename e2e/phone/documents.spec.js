import { addLineItem, issueDocument, openDocumentEditor } from '../support/documents';
import { expect, test } from '../support/fixtures';

const LABOR = { description: 'Labor, per hour', quantity: '2', unitPrice: '45.00', taxRate: '10' };
const THERMOCOUPLE = { description: 'Thermocouple', quantity: '1', unitPrice: '20.00', taxRate: '0' };

async function openJob(phone, worker, job) {
  await phone.signIn(worker);
  await phone.page.getByText(job.customerName).click();
}

test('acceptance 6: invoice totals', async ({ company, worker, phone }) => {
  const { page } = phone;
  await openJob(phone, worker, await company.createJob({ assigneeId: worker.id }));
  await openDocumentEditor(page);

  await addLineItem(page, LABOR);
  await addLineItem(page, THERMOCOUPLE);

  await expect(page.getByLabel('Subtotal $110.00')).toContainText('$110.00');
  await expect(page.getByLabel('Tax $9.00')).toContainText('$9.00');
  await expect(page.getByLabel('Total $119.00')).toContainText('$119.00');
});

test('acceptance 7: issued documents are locked', async ({ company, worker, phone }) => {
  const { page } = phone;
  await openJob(phone, worker, await company.createJob({ assigneeId: worker.id }));
  await openDocumentEditor(page);
  await addLineItem(page, LABOR);
  await issueDocument(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Invoice I-/ }).click();

  await page.getByText(LABOR.description).click();

  await expect(page.getByText('An issued invoice can’t be changed.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Add item|Save draft|Labor/ })).toHaveCount(0);
});

test('a quote becomes an emailed invoice offline, and both reach the office', async ({ company, worker, phone }) => {
  const { page } = phone;
  const job = await company.createJob({ assigneeId: worker.id, contactEmail: 'sam@example.com' });
  await openJob(phone, worker, job);
  await phone.goOffline();
  await openDocumentEditor(page);
  await page.getByRole('radio', { name: 'Quote' }).click();
  await addLineItem(page, LABOR);
  await issueDocument(page);
  await page.getByRole('button', { name: 'Convert to invoice' }).click();
  await addLineItem(page, THERMOCOUPLE);
  await issueDocument(page);
  await expect(page.getByText('Email queued', { exact: true })).toBeVisible();

  await phone.goOnline();

  await expect(page.getByText('Email sent', { exact: true })).toBeVisible();
  const [quote, invoice] = (await company.getJob(job.id)).documents;
  expect(quote).toMatchObject({ number: `Q-${worker.shortId}-0001`, state: 'converted', total: 9900 });
  expect(invoice).toMatchObject({ number: `I-${worker.shortId}-0001`, sourceQuoteId: quote.id, total: 11900 });
});

test('two offline phones of one worker get distinct numbers', async ({ company, worker, addPhone }) => {
  const job = await company.createJob({ assigneeId: worker.id });
  const number = `I-${worker.shortId}-0001`;
  const phones = [await addPhone(), await addPhone()];
  for (const phone of phones) {
    await openJob(phone, worker, job);
    await phone.goOffline();
    await openDocumentEditor(phone.page);
    await addLineItem(phone.page, LABOR);
    await issueDocument(phone.page);
  }

  await phones[0].goOnline();
  await expect.poll(async () => (await company.getJob(job.id)).documents).toHaveLength(1);
  await phones[1].goOnline();

  await expect(phones[1].page.getByText(`The number is now ${number}-2`)).toBeVisible();
});
