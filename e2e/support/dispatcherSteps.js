import { expect } from '@playwright/test';

import { getButton } from './onSite';

/** Fills each control of `container` that is named by a key of `textsByLabel`. */
export async function fillInputs(container, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await container.getByLabel(label).fill(text);
}

async function submitDialog(page, submitLabel) {
  await getButton(page.getByRole('dialog'), submitLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const openSection = (page, name) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();

export async function signInToConsole(page, { username, password }) {
  await page.goto('/');
  await fillInputs(page, { Username: username, Password: password });
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('status', { name: 'Connection' })).toHaveText('Live');
}

export async function addRequiredPickList(page, { label, options }) {
  await getButton(page, 'Add a field').click();
  await page.getByLabel('Type').selectOption('Pick list');
  await fillInputs(page.getByRole('dialog'), { Label: label, Choices: options.join('\n') });
  await page.getByLabel('Required').check();
  await submitDialog(page, 'Save');
}

export async function addPrice(page, description, unitPrice) {
  await getButton(page, 'Add an item').click();
  await fillInputs(page.getByRole('dialog'), { Description: description, 'Unit price': unitPrice });
  await submitDialog(page, 'Save');
}

/** Creates an account from the board of a company that has no workers, and returns its credentials. */
export async function addFirstWorker(page, { displayName, username }) {
  await getButton(page, 'Add a worker').click();
  await page.getByLabel('Name', { exact: true }).fill(displayName);
  await page.getByLabel('Username').fill(username);
  await getButton(page, 'Generate').click();
  const password = await page.getByLabel('Password').inputValue();
  await submitDialog(page, 'Create account');
  return { username, password };
}

/** Creates a job for today from the top bar. `details` has the properties of a seeded job. */
export async function planJob(page, { details, clockTime, workerName, needsSignature }) {
  await getButton(page, 'New job').first().click();
  const dialog = page.getByRole('dialog');
  await fillInputs(dialog, {
    Customer: details.customerName,
    Phone: details.contactPhone,
    Email: details.contactEmail,
    'Street address': details.address,
    Postcode: details.postcode,
    Description: details.description,
    Start: clockTime,
  });
  await expect(dialog.getByLabel('Town')).not.toBeEmpty();
  await dialog.getByLabel('Worker', { exact: true }).selectOption(workerName);
  await dialog.getByLabel('Signature required').setChecked(needsSignature);
  await submitDialog(page, 'Create job');
}
