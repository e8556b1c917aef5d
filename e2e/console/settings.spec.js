import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

const METER_FIELD = { key: 'meter', label: 'Meter', type: 'number' };

const getData = async (company, path) => (await company.api.get(`/dispatch/${path}`)).data;
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('saving the organization keeps a colleague’s change to another setting', async ({
  company,
  consolePage: page,
}) => {
  await page.goto('/settings');
  await page.getByLabel('Default tax rate').fill('8,25 %');
  await page.getByLabel('Time zone').selectOption('America/Denver');
  await page.getByLabel('Require the customer’s signature').check();
  await company.api.patch('/dispatch/organization', { footer: 'Thank you' });

  await clickButton(page, 'Save changes');

  await expect(page.getByText('You have unsaved changes')).toBeHidden();
  expect(await getData(company, 'organization')).toMatchObject({
    defaultTaxRatePct: '8.25',
    timeZone: 'America/Denver',
    signatureRequiredDefault: true,
    footer: 'Thank you',
  });
});

test('leaving unsaved settings asks first', async ({ consolePage: page }) => {
  await page.goto('/settings');
  await page.getByLabel('Company name').fill('Renamed');

  await page.getByRole('tab', { name: 'Price list' }).click();
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Company name')).toHaveValue('Renamed');
});

test('a failed save is shown and keeps what was typed', async ({ consolePage: page }) => {
  await page.goto('/settings');
  await page.getByLabel('Company name').fill('Renamed');
  await page.route('**/dispatch/organization', (route) => route.abort());

  await clickButton(page, 'Save changes');

  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expect(page.getByLabel('Company name')).toHaveValue('Renamed');
});

test('a pick list is created from its label and choices', async ({ company, consolePage: page }) => {
  await page.goto('/settings?tab=fields');

  await clickButton(page, 'Add a field');
  await page.getByLabel('Label').fill('Fuel type');
  await page.getByLabel('Type').selectOption('Pick list');
  await page.getByLabel('Choices').fill('Gas\n Electric \n\nGas');
  await page.getByLabel('Required').check();
  await clickButton(page, 'Save');

  await expect(page.getByRole('table', { name: 'Fields' })).toContainText('Fuel type');
  expect((await getData(company, 'field-definitions')).fieldDefinitions).toContainEqual(
    expect.objectContaining({ key: 'fuel_type', type: 'picklist', options: ['Gas', 'Electric'], required: true }),
  );
});

test('renaming and archiving a field keeps its recorded values', async ({ company, consolePage: page }) => {
  await company.api.post('/dispatch/field-definitions', METER_FIELD);
  const job = await company.createJob({ fieldValues: [{ fieldKey: 'meter', value: '42' }] });
  await page.goto('/settings?tab=fields');

  await clickButton(page, 'Edit Meter');
  await page.getByLabel('Label').fill('Gas meter');
  await clickButton(page, 'Save');
  await clickButton(page, 'Archive Gas meter');

  await expect(page.getByRole('table', { name: 'Archived fields' })).toContainText('Gas meter');
  expect((await company.getJob(job.id)).fieldValues).toContainEqual(
    expect.objectContaining({ fieldKey: 'meter', value: '42' }),
  );
});

test('fields can be reordered', async ({ company, consolePage: page }) => {
  await company.api.post('/dispatch/field-definitions', METER_FIELD);
  await company.api.post('/dispatch/field-definitions', { key: 'serial', label: 'Serial', type: 'text' });
  await page.goto('/settings?tab=fields');

  await clickButton(page, 'Move Serial up');

  await expect(page.getByRole('row')).toHaveText([/^Label/, /^Serial/, /^Meter/]);
});

test('a price is shown as parsed before it is saved', async ({ company, consolePage: page }) => {
  await page.goto('/settings?tab=prices');

  await clickButton(page, 'Add an item');
  await page.getByLabel('Description').fill('Boiler');
  await page.getByLabel('Unit price').fill('1,250');
  await expect(page.getByLabel('Unit price')).toHaveAccessibleDescription('$1,250.00 before tax.');
  await clickButton(page, 'Save');

  await expect(page.getByRole('table', { name: 'Price list' })).toContainText('$1,250.00');
  expect((await getData(company, 'price-list-items')).priceListItems).toMatchObject([
    { description: 'Boiler', unitPriceCents: 125_000, taxRatePct: null },
  ]);
});

test('a price list item can be deleted', async ({ company, consolePage: page }) => {
  await company.api.post('/dispatch/price-list-items', { description: 'Boiler', unitPriceCents: 100 });
  await page.goto('/settings?tab=prices');

  await clickButton(page, 'Delete Boiler');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No prices yet')).toBeVisible();
});

test('Settings has no accessibility violations', async ({ company, consolePage: page }) => {
  await company.api.post('/dispatch/field-definitions', METER_FIELD);
  await company.api.post('/dispatch/price-list-items', { description: 'Boiler', unitPriceCents: 100 });
  await page.goto('/settings?tab=prices');
  await expect(page.getByText('Boiler')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('tab', { name: 'Job fields' }).click();
  await expect(page.getByRole('table', { name: 'Fields' })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('tab', { name: 'Company' }).click();
  await page.getByLabel('Currency').selectOption('EUR');
  await expectNoAxeViolations(page);
});
