/** Opens the editor from Job Detail. */
export async function openDocumentEditor(page) {
  await page.getByRole('button', { name: /^Quotes and invoices/ }).click();
}

export async function fillLineItem(page, { description, quantity, unitPrice, taxRate }) {
  await page.getByRole('button', { name: /^Add item/ }).click();
  await page.getByLabel('Description', { exact: true }).fill(description);
  await page.getByLabel('Quantity', { exact: true }).fill(quantity);
  await page.getByLabel('Unit price', { exact: true }).fill(unitPrice);
  await page.getByLabel('Tax rate', { exact: true }).fill(taxRate);
}

export async function addLineItem(page, texts) {
  await fillLineItem(page, texts);
  await page.getByRole('button', { name: /^Add to (invoice|quote)$/ }).click();
}

export async function issueDocument(page) {
  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await page.getByRole('button', { name: /^Issue (invoice|quote|and email)$/ }).click();
  await page.getByText('Read-only', { exact: true }).waitFor();
}
