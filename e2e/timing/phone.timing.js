import { addMinutes } from 'date-fns/addMinutes';

import { buildJobDetails } from '../../bench/support/records';
import { test } from '../support/fixtures';
import { arriveOnSite, FAULT_TYPE_FIELD, getButton } from '../support/onSite';
import { measureInput, measureLoad, printStepTimes } from '../support/timing';
import { getJobCard, openTab, returnToJobList } from '../support/workerSteps';

const JOB_INTERVAL_MIN = 45;

const selectFilter = (page, name) => page.getByRole('radio', { name }).click();

async function createJobs(company, worker, jobCount) {
  for (let index = 0; index < jobCount; index += 1) {
    const scheduledStart = addMinutes(new Date(), index * JOB_INTERVAL_MIN);
    await company.createJob({
      ...buildJobDetails(),
      customerName: `Customer ${index} Ltd`,
      scheduledStart,
      assigneeId: worker.id,
    });
  }
}

for (const jobCount of [20, 1000]) {
  test(`phone with ${jobCount} jobs`, async ({ phone, company, worker, previewServer }) => {
    const { page } = phone;
    await company.api.post('/dispatch/field-definitions', FAULT_TYPE_FIELD);
    await createJobs(company, worker, jobCount);
    await phone.signIn(worker);
    await arriveOnSite(page);
    await phone.goOffline();
    const tap = (name, text) => measureInput(page, () => getButton(page, name).click(), text);

    await printStepTimes(`Phone, ${jobCount} jobs`, {
      'Start the app': () => measureLoad(page, previewServer.url, 'Customer 1 Ltd'),
      'Filter to Completed today': () =>
        measureInput(page, () => selectFilter(page, 'Completed today'), 'Customer 1 Ltd'),
      'Filter to Active': () => measureInput(page, () => selectFilter(page, 'Active'), 'Customer 1 Ltd'),
      'Open a job': () => measureInput(page, () => getJobCard(page, 'Customer 0 Ltd').click(), 'Add photos'),
      'Open its fields': () => tap(/^Job fields/, 'Fault type'),
      'Go back to the job': () => tap('Close', 'Fault type'),
      'Open Pause': () => tap(/^Pause/, 'Waiting for parts'),
      async 'Save the pause'() {
        await page.getByRole('radio', { name: 'Break' }).click();
        return tap('Save and pause', 'Parts, nobody home');
      },
      Resume: () => tap('Resume', 'Parts, nobody home'),
      'Go back to the list': () => measureInput(page, () => returnToJobList(page), 'Add photos'),
      'Open Settings': () => measureInput(page, () => openTab(page, 'Settings'), 'Sign out'),
    });
  });
}
