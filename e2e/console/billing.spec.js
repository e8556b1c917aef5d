import { expectNoAxeViolations } from '../support/accessibility';
import { test as baseTest, expect } from '../support/fixtures';
import { createWorkerClient } from '../support/workerClient';

const test = baseTest.extend({
  issueDocument: async ({ server, company, worker }, provide) => {
    const job = await company.createJob({ assigneeId: worker.id, contactEmail: 'sam@example.com' });
    const client = await createWorkerClient(server, worker);
    await provide((overrides) => client.issueDocument(job.id, overrides));
  },
});

const getOutstanding = (page) => page.getByRole('group', { name: 'Outstanding' });
const getDocumentLinks = (page) => page.getByRole('table', { name: 'Quotes and invoices' }).getByRole('link');
const returnToBilling = (page) => page.getByRole('main').getByRole('link', { name: 'Billing' }).click();

test('a paid invoice leaves the total outstanding', async ({ issueDocument, consolePage: page }) => {
  const invoice = await issueDocument();
  await issueDocument({ sequence: 2 });
  await issueDocument({ kind: 'quote' });
  await page.goto('/billing');
  await expect(getOutstanding(page)).toContainText('$198.002 unpaid invoices');

  await page.getByRole('link', { name: invoice.number }).click();
  await page.getByRole('button', { name: 'Mark as paid' }).dblclick({ delay: 150 });
  await expect(page.getByText('Recorded as paid.')).toBeVisible();
  await returnToBilling(page);

  await expect(getOutstanding(page)).toContainText('$99.001 unpaid invoice');
});

test('voiding asks first and stamps the invoice', async ({ issueDocument, consolePage: page }) => {
  await page.goto(`/billing/${(await issueDocument()).id}`);

  await page.getByRole('button', { name: 'Void' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Void invoice' }).click();

  await expect(page.getByRole('article').getByText('Void')).toBeVisible();
  await returnToBilling(page);
  await expect(getOutstanding(page)).toContainText('$0.00');
});

test('the list can show only quotes', async ({ issueDocument, consolePage: page }) => {
  await issueDocument();
  const quote = await issueDocument({ kind: 'quote' });
  await page.goto('/billing');

  await page.getByLabel('Show').selectOption('Quotes');

  await expect(getDocumentLinks(page)).toHaveText([quote.number]);
});

test('a corrected number is shown with the one that the customer saw', async ({ issueDocument, consolePage: page }) => {
  const first = await issueDocument();
  const corrected = await issueDocument();
  await issueDocument({ sequence: 7 });

  await page.goto(`/billing?q=${first.number}`);

  await expect(getDocumentLinks(page)).toHaveText([corrected.number, first.number]);
  await expect(page.getByText(`first issued as ${first.number}`)).toBeVisible();
});

test('a document is emailed to the address that the dispatcher enters', async ({
  issueDocument,
  consolePage: page,
}) => {
  await page.goto(`/billing/${(await issueDocument()).id}`);

  await page.getByRole('button', { name: 'Send by email' }).click();
  await expect(page.getByLabel('Send to')).toHaveValue('sam@example.com');
  await page.getByLabel('Send to').fill('accounts@example.com');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('Sent to accounts@example.com.')).toBeVisible();
});

test('only the document is printed, as it was issued', async ({ company, issueDocument, consolePage: page }) => {
  const invoice = await issueDocument();
  await company.api.patch('/dispatch/organization', { name: 'Renamed Plumbing' });
  await page.goto(`/billing/${invoice.id}`);
  await expect(page.getByRole('article')).toContainText('Canyon Plumbing');

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });

  await expect(page.getByRole('article')).toContainText('Total$99.00');
  await expect(page.getByRole('article').getByText('Subtotal')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await expect(page.getByRole('button').or(page.getByRole('link'))).toHaveCount(0);
});

test('Billing has no accessibility violations', async ({ issueDocument, consolePage: page }) => {
  await issueDocument();
  const corrected = await issueDocument();
  await page.goto('/billing');
  await expect(getDocumentLinks(page)).toHaveCount(2);
  await expectNoAxeViolations(page);

  await page.getByRole('link', { name: corrected.number }).click();
  await expect(page.getByRole('article')).toBeVisible();
  await expectNoAxeViolations(page);
});
