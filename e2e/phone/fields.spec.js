import { addHours } from 'date-fns/addHours';

import { expect, test } from '../support/fixtures';
import { arriveOnSite, FAULT_TYPE_FIELD, getButton, openJob } from '../support/onSite';

async function createJobWithField({ company, worker }, definition) {
  await company.api.post('/dispatch/field-definitions', definition);
  return company.createJob({ assigneeId: worker.id });
}

async function getServerValue(company, job, key) {
  const { fieldValues } = await company.getJob(job.id);
  return fieldValues.find(({ fieldKey }) => fieldKey === key)?.value;
}

async function selectFaultType(page, option) {
  await getButton(page, /^Fault type,/).click();
  await page.getByRole('radio', { name: option }).click();
  await getButton(page, 'Save').click();
}

test('acceptance 4: an empty required pick list blocks completion and is named', async ({ company, worker, phone }) => {
  const job = await createJobWithField({ company, worker }, FAULT_TYPE_FIELD);
  await phone.signIn(worker);
  await openJob(phone.page, job);
  await arriveOnSite(phone.page);

  await getButton(phone.page, 'Complete').click();

  const sheet = phone.page.getByRole('dialog', { name: '1 thing before you complete' });
  await expect(sheet.getByText('Fault type')).toBeVisible();
  await expect(getButton(phone.page, 'Complete job')).toBeHidden();
  await expect.poll(async () => (await company.getJob(job.id)).status).toBe('on_site');
});

test('a job is filled in and completed offline, and the office gets both', async ({ company, worker, phone }) => {
  const { page } = phone;
  const job = await createJobWithField({ company, worker }, FAULT_TYPE_FIELD);
  await phone.signIn(worker);
  await phone.goOffline();
  await openJob(page, job);
  await arriveOnSite(page);

  await getButton(page, 'Complete').click();
  await getButton(page.getByRole('dialog'), /^Fault type/).click();
  await selectFaultType(page, 'No heat');
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete job').click();
  await phone.goOnline();

  await expect.poll(async () => (await company.getJob(job.id)).status).toBe('completed');
  expect(await getServerValue(company, job, 'fault_type')).toBe('No heat');
});

/** The worker selects "No heat" offline, the dispatcher then sets "Leak", and the phone reconnects. */
async function editBeforeDispatcher({ company, worker, phone }) {
  const job = await createJobWithField({ company, worker }, FAULT_TYPE_FIELD);
  await phone.signIn(worker);
  await phone.goOffline();
  await openJob(phone.page, job);
  await getButton(phone.page, /^Job fields/).click();
  await selectFaultType(phone.page, 'No heat');
  await expect(phone.page.getByText('1 of 1 filled in')).toBeVisible();

  await company.api.put(`/dispatch/jobs/${job.id}/fields/fault_type`, { value: 'Leak' });
  await phone.goOnline();
  return job;
}

test("a phone that is two hours fast loses to the dispatcher's later edit, and shows both values", async ({
  company,
  worker,
  phone,
}) => {
  await phone.page.clock.setSystemTime(addHours(new Date(), 2));

  const job = await editBeforeDispatcher({ company, worker, phone });

  await expect(phone.page.getByText(/“No heat”/).filter({ hasText: '“Leak”' })).toBeVisible();
  expect(await getServerValue(company, job, 'fault_type')).toBe('Leak');
});

test('a worker whose edit lost can send it again', async ({ company, worker, phone }) => {
  const job = await editBeforeDispatcher({ company, worker, phone });

  await getButton(phone.page, 'Use mine').click();

  await expect.poll(() => getServerValue(company, job, 'fault_type')).toBe('No heat');
});

test('a date picked in Auckland is the same day in Los Angeles', async ({ company, worker, addPhone }) => {
  const job = await createJobWithField(
    { company, worker },
    { key: 'next_service', label: 'Next service', type: 'date' },
  );
  const auckland = await addPhone({ timezoneId: 'Pacific/Auckland' });
  await auckland.signIn(worker);
  await openJob(auckland.page, job);

  await getButton(auckland.page, /^Job fields/).click();
  await getButton(auckland.page, /^Next service,/).click();
  await auckland.page.getByLabel('Date', { exact: true }).fill('2027-03-15');
  await getButton(auckland.page, 'Save').click();
  await expect.poll(() => getServerValue(company, job, 'next_service')).toBe('2027-03-15');

  const losAngeles = await addPhone({ timezoneId: 'America/Los_Angeles' });
  await losAngeles.signIn(worker);
  await openJob(losAngeles.page, job);
  await expect(losAngeles.page.getByText('Mar 15, 2027')).toBeVisible();
});
