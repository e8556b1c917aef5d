import { randomUUID } from 'node:crypto';

import { JOBS } from '../../dev/seed/jobs';
import { createCompany } from '../../testing/server';
import { getWorkerRow } from '../support/board';
import {
  addFirstWorker,
  addPrice,
  addRequiredPickList,
  fillInputs,
  openSection,
  planJob,
  signInToConsole,
} from '../support/dispatcherSteps';
import { issueDocument, openDocumentEditor } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { arriveOnSite, createJpeg, FAULT_TYPE_FIELD, getButton, selectPhotos } from '../support/onSite';
import { importPostcodes } from '../support/postcodes';
import { findMorningTimeZone } from '../support/sampleDay';
import {
  addPriceListItem,
  collectSignature,
  completeJob,
  getJobCard,
  pauseJob,
  returnToJobList,
  saveFieldOption,
} from '../support/workerSteps';

const WORKING_DAY_TIMEOUT_MS = 480_000;
const WORKER_NAME = 'Marco Ortiz';

const START_TIMES_BY_CUSTOMER = {
  'Harbor Dental': '10:00',
  'Priya Raman': '11:15',
  'Linden Court': '12:30',
  'Crescent Hotel': '13:45',
  'Nora Fields': '15:00',
  'Maple Dr Clinic': '16:15',
};

const getBoardJob = (page, customerName) =>
  getWorkerRow(page, { displayName: WORKER_NAME }).getByRole('button', { name: new RegExp(customerName) });

async function startJob(page, customerName) {
  await getJobCard(page, customerName).click();
  await arriveOnSite(page);
}

async function finishJob(page, faultType) {
  await saveFieldOption(page, 'Fault type', faultType);
  await completeJob(page);
  await returnToJobList(page);
}

async function openBoardJob(page, customerName) {
  await openSection(page, 'Board');
  await getBoardJob(page, customerName).click();
  await page.getByRole('menuitem', { name: 'Open job' }).click();
}

test('a new company works its first day, half of it offline', async ({ server, page: consolePage, addPhone }) => {
  test.setTimeout(WORKING_DAY_TIMEOUT_MS);
  const timeZone = findMorningTimeZone();
  await importPostcodes(server);
  const { dispatcher } = await createCompany(server, { timeZone });
  const phone = await addPhone({ timezoneId: timeZone });
  const phonePage = phone.page;

  await test.step('the dispatcher enters the company’s details, a field and its prices', async () => {
    await signInToConsole(consolePage, dispatcher);
    await consolePage.getByRole('link', { name: 'Set up your company' }).click();
    await fillInputs(consolePage, {
      Address: '2250 Cotner Ave, Los Angeles',
      'Default tax rate': '10',
      'Payment terms': 'Due within 14 days.',
    });
    await getButton(consolePage, 'Save changes').click();
    await expect(consolePage.getByText('You have unsaved changes')).toBeHidden();

    await consolePage.getByRole('tab', { name: 'Job fields' }).click();
    await addRequiredPickList(consolePage, FAULT_TYPE_FIELD);
    await consolePage.getByRole('tab', { name: 'Price list' }).click();
    await addPrice(consolePage, 'Labor, per hour', '95');
    await addPrice(consolePage, 'Water heater, 50 gal', '1,189');
  });

  await test.step('the dispatcher adds a worker, who signs in and goes on shift', async () => {
    await openSection(consolePage, 'Board');
    await phone.signIn(
      await addFirstWorker(consolePage, { displayName: WORKER_NAME, username: `marco.${randomUUID()}` }),
    );
    await phonePage.getByRole('switch', { name: 'On shift' }).click();
    await expect(getWorkerRow(consolePage, { displayName: WORKER_NAME })).toContainText('On shift');
  });

  await test.step('the dispatcher plans six jobs, which reach the phone', async () => {
    for (const [customerName, clockTime] of Object.entries(START_TIMES_BY_CUSTOMER)) {
      const { details } = JOBS.find((job) => job.details.customerName === customerName);
      const needsSignature = customerName === 'Harbor Dental';
      await planJob(consolePage, { details, clockTime, workerName: WORKER_NAME, needsSignature });
    }
    await expect(phonePage.getByText('6 left today')).toBeVisible();
  });

  await test.step('the first job gets photos and a signature', async () => {
    await startJob(phonePage, 'Harbor Dental');
    await getButton(phonePage, /^Add photos/).click();
    await selectPhotos(phonePage, [await createJpeg(phonePage), await createJpeg(phonePage, { hue: 30 })]);
    await expect(getButton(phonePage, /^Add photos/)).toContainText('2 of 10');
    await collectSignature(phonePage, 'Sam Lee');
    await finishJob(phonePage, 'No heat');
    await expect(getBoardJob(consolePage, 'Harbor Dental')).toContainText('Completed');
  });

  await test.step('nobody is home at the second, so the dispatcher moves it to the next day', async () => {
    await startJob(phonePage, 'Priya Raman');
    await pauseJob(phonePage, 'Nobody home');
    await returnToJobList(phonePage);
    await expect(consolePage.getByRole('region', { name: 'Activity' })).toContainText(/nobody home/i);

    await getBoardJob(consolePage, 'Priya Raman').click();
    await consolePage.getByRole('menuitem', { name: 'Return to Assigned' }).click();
    await getButton(consolePage, 'Return to Assigned').click();
    await expect(getBoardJob(consolePage, 'Priya Raman')).toContainText('Assigned');
    await getBoardJob(consolePage, 'Priya Raman').click();
    await consolePage.getByRole('menuitem', { name: 'Move to next day' }).click();
    await expect(phonePage.getByText('4 left today')).toBeVisible();
  });

  await test.step('the third job is paused for parts, and the phone loses coverage', async () => {
    await startJob(phonePage, 'Linden Court');
    await pauseJob(phonePage, 'Waiting for parts');
    await expect(getBoardJob(consolePage, 'Linden Court')).toContainText('Paused');
    await phone.goOffline();
    await getButton(phonePage, 'Resume').click();
    await finishJob(phonePage, 'Leak');
  });

  await test.step('offline, the fourth job needs a follow-up', async () => {
    await startJob(phonePage, 'Crescent Hotel');
    await getButton(phonePage, /^Follow-up/).click();
    await phonePage.getByLabel('Description').fill('Fit a booster pump.');
    await getButton(phonePage, 'Save job').click();
    await finishJob(phonePage, 'Low pressure');
  });

  await test.step('offline, the fifth job’s quote becomes an invoice', async () => {
    await startJob(phonePage, 'Nora Fields');
    await openDocumentEditor(phonePage);
    await phonePage.getByRole('radio', { name: 'Quote' }).click();
    await addPriceListItem(phonePage, 'Water heater');
    await addPriceListItem(phonePage, 'Labor');
    await issueDocument(phonePage);
    await getButton(phonePage, 'Done').click();

    await saveFieldOption(phonePage, 'Fault type', 'No heat');
    await completeJob(phonePage, 'Complete and invoice');
    await getButton(phonePage, 'Use its items').click();
    await issueDocument(phonePage);
    await expect(phonePage.getByText('$1,412.40').filter({ visible: true }).first()).toBeVisible();
    await getButton(phonePage, 'Done').click();
    await returnToJobList(phonePage);
  });

  await test.step('the last job is completed, and coverage returns', async () => {
    await startJob(phonePage, 'Maple Dr Clinic');
    await finishJob(phonePage, 'Leak');
    await expect(phonePage.getByText('all done today')).toBeVisible();
    await expect(phonePage.getByText(/^Offline · \d+ changes waiting to sync$/)).toBeVisible();
    await expect(getBoardJob(consolePage, 'Maple Dr Clinic')).toContainText('Assigned');

    await phone.goOnline();
    await expect(phonePage.getByText('waiting to sync').filter({ visible: true })).toHaveCount(0);
    await phonePage.getByRole('switch', { name: 'On shift' }).click();
    await expect(consolePage.getByText('5 jobs · 5 completed · 0 workers on shift')).toBeVisible();
  });

  await test.step('the dispatcher sees the recorded work and the next day’s jobs', async () => {
    await getButton(consolePage, 'Next day').click();
    await expect(getBoardJob(consolePage, 'Crescent Hotel')).toContainText('Assigned');
    await expect(getBoardJob(consolePage, 'Priya Raman')).toContainText('Assigned');

    await openBoardJob(consolePage, 'Harbor Dental');
    await expect(consolePage.getByRole('region', { name: 'Fields' })).toContainText('No heat');
    await expect(consolePage.getByRole('region', { name: 'Photos' }).locator('img')).toHaveCount(2);
    await expect(consolePage.getByRole('region', { name: 'Signature' })).toContainText('Sam Lee');
  });

  await test.step('the dispatcher records the payment, and the worker sees it', async () => {
    await openSection(consolePage, 'Billing');
    const outstandingSummary = consolePage.getByRole('group', { name: 'Outstanding' });
    await expect(outstandingSummary).toContainText('$1,412.40');
    await consolePage.getByRole('link', { name: /I-\w+-\d{4}/ }).click();
    await getButton(consolePage, 'Mark as paid').click();
    await expect(consolePage.getByText('Recorded as paid.')).toBeVisible();
    await openSection(consolePage, 'Billing');
    await expect(outstandingSummary).toContainText('$0.00');

    await phonePage.getByRole('radio', { name: 'Completed today' }).click();
    await getJobCard(phonePage, 'Nora Fields', 'Completed').click();
    await expect(getButton(phonePage, /^Invoice I-/)).toContainText('Paid');
  });
});
