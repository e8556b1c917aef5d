import { expect } from '@playwright/test';

import { drawSignature, getButton } from './onSite';

export const getJobCard = (page, customerName, statusLabel = '') =>
  getButton(page, new RegExp(`^${customerName}, ${statusLabel}`));

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const returnToJobList = (page) => getButton(page, 'Back').click();

export async function pauseJob(page, reason) {
  await getButton(page, /^Pause/).click();
  await page.getByRole('radio', { name: reason }).click();
  await getButton(page, 'Save and pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
}

export async function saveFieldOption(page, label, option) {
  await getButton(page, /^Job fields/).click();
  await getButton(page, new RegExp(`^${label},`)).click();
  await page.getByRole('radio', { name: option }).click();
  await getButton(page, 'Save').click();
}

export async function collectSignature(page, signerName) {
  await getButton(page, /^Signature/).click();
  await drawSignature(page);
  await page.getByLabel('Signer’s name').fill(signerName);
  await getButton(page, 'Accept').click();
}

export async function addPriceListItem(page, description) {
  await getButton(page, 'Add from price list').click();
  await getButton(page.getByRole('dialog'), new RegExp(`^${description}`)).click();
}

export async function completeJob(page, confirmLabel = 'Complete job') {
  await getButton(page, 'Complete').click();
  await getButton(page, confirmLabel).click();
}
