import { expect, test } from '../support/fixtures';
import { importPostcodes } from '../support/postcodes';

const getInput = (page, name) => page.getByRole('textbox', { name, exact: true });

async function listJobs(company) {
  const { data } = await company.api.get('/dispatch/jobs');
  return data.jobs;
}

async function fillNewJob(page) {
  await page.getByRole('tab', { name: 'New job' }).click();
  await getInput(page, 'Customer name').fill('Elm Court Apartments');
  await getInput(page, 'Street address').fill('705 N Elm Dr');
  await getInput(page, 'Postcode').fill('90210');
}

test('acceptance 8: a new job takes its town from the postcode', async ({ server, company, worker, phone }) => {
  const { page } = phone;
  await importPostcodes(server);
  await phone.signIn(worker);

  await fillNewJob(page);
  await expect(getInput(page, 'Town')).toHaveValue('Beverly Hills');
  await page.getByRole('button', { name: 'Save job' }).click();

  await expect(page.getByRole('button', { name: /^Elm Court Apartments, Assigned/ })).toBeVisible();
  await expect
    .poll(() => listJobs(company))
    .toMatchObject([
      {
        assigneeId: worker.id,
        status: 'assigned',
        createdInField: true,
        town: 'Beverly Hills',
        lat: 34.09,
        lng: -118.41,
      },
    ]);
});

test('a job raised offline is workable and editable at once, and syncs later', async ({ company, worker, phone }) => {
  const { page } = phone;
  await phone.signIn(worker);
  await phone.goOffline();

  await fillNewJob(page);
  await expect(page.getByText('You’re offline, so type the town yourself.')).toBeVisible();
  await getInput(page, 'Town').fill('Bel Air');
  await page.getByRole('button', { name: 'Save job' }).click();
  await page.getByRole('button', { name: /^Elm Court Apartments, Assigned/ }).click();
  await page.getByRole('button', { name: 'Start travel' }).click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await getInput(page, 'Contact phone').fill('(310) 555-0177');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByRole('button', { name: 'Arrive' })).toBeVisible();
  await phone.goOnline();

  await expect
    .poll(() => listJobs(company))
    .toMatchObject([{ status: 'en_route', town: 'Bel Air', contactPhone: '(310) 555-0177', lat: null, lng: null }]);
});
