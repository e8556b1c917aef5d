import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { JobFormScreen } from './JobFormScreen';
import { buildJob } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

async function save({ navigation, waitForSync }, buttonName) {
  await userEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  await act(waitForSync);
}

test("an edit sends only what the worker changed, and keeps the office's edit made meanwhile", async () => {
  const job = buildJob({ postcode: 'sw1a 1aa' });
  const phone = await renderScreen(JobFormScreen, { jobs: [job], params: { jobId: job.id } });
  fireEvent.changeText(await screen.findByLabelText('Contact phone'), '555-0199');
  await act(async () => phone.api.updateJob(job.id, { customerName: 'Renamed' }));
  await screen.findByDisplayValue('Renamed');

  await save(phone, 'Save changes');

  expect(phone.api.entries.map(({ payload }) => payload)).toEqual([
    { changes: { contactPhone: { oldValue: job.contactPhone, newValue: '555-0199' } } },
  ]);
});

test('a changed postcode clears the stored coordinates', async () => {
  const job = buildJob();
  const phone = await renderScreen(JobFormScreen, { jobs: [job], params: { jobId: job.id }, isOnline: false });
  fireEvent.changeText(await screen.findByLabelText('Postcode'), '90211');

  await save(phone, 'Save changes');

  expect(await phone.account.jobs.getJob(job.id)).toMatchObject({
    postcode: '90211',
    town: job.town,
    lat: null,
    lng: null,
  });
});

test('a closed job cannot be edited', async () => {
  const job = buildJob({ status: 'completed' });
  await renderScreen(JobFormScreen, { jobs: [job], params: { jobId: job.id } });

  expect(await screen.findByText('This job is completed')).toBeOnTheScreen();
});

test('a follow-up of a completed job is a new job for the same customer and site', async () => {
  const job = buildJob({ status: 'completed' });
  const phone = await renderScreen(JobFormScreen, { jobs: [job], params: { followUpOfJobId: job.id } });

  await save(phone, 'Save job');

  const { customerName, address, lat, lng } = job;
  expect(phone.api.entries).toMatchObject([
    {
      entity: 'job',
      op: 'create',
      payload: { customerName, address, lat, lng, description: `Follow-up to ${job.number}.` },
    },
  ]);
});
