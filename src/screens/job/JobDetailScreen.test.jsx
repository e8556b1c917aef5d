import { act, screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { JobDetailScreen } from './JobDetailScreen';
import { ProgressReportScreen } from './ProgressReportScreen';
import {
  buildDocument,
  buildFieldDefinition,
  buildFieldValue,
  buildJob,
  buildLineItem,
  buildReport,
} from '../../../testing/factories';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/render';

async function renderJobDetail(jobOverrides, options) {
  const job = buildJob(jobOverrides);
  const environment = await renderScreen(JobDetailScreen, { params: { jobId: job.id }, jobs: [job], ...options });
  await screen.findByRole('heading', { name: job.customerName });
  return { job, ...environment };
}

test('shows the number, address, contact, description and schedule', async () => {
  await renderJobDetail({ scheduledStart: new Date(2099, 0, 12, 9).toISOString() });

  const expectedTexts = [
    'J-1042',
    '418 N Bedford Dr',
    '(310) 555-0142',
    'No hot water in surgery 2.',
    /9:00 – 10:30 AM/,
  ];
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('a job that the server has not numbered yet is called New', async () => {
  await renderJobDetail({ number: null });
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('shows the time on site', async () => {
  const arrival = buildReport({ statusTo: 'on_site', createdAt: subMinutes(new Date(), 38.5).toISOString() });
  await renderJobDetail({ status: 'on_site', reports: [arrival] });
  expect(screen.getByText(/on site 3\d min/)).toBeOnTheScreen();
});

test('a paused job shows the reason of its latest pause above the log', async () => {
  const reports = ['Paused: break', 'Paused: nobody home'].map((note) => buildReport({ statusTo: 'paused', note }));

  await renderJobDetail({ status: 'paused', reports });

  expect(screen.getAllByText('Paused: nobody home')).toHaveLength(2);
  expect(screen.getAllByText('Paused: break')).toHaveLength(1);
});

test.each([
  ['unpaid', /It was invoiced as I-7K2-0012/],
  ['void', /You can still quote or invoice it/],
])('a completed job whose invoice is %s says %s', async (paymentState, expectedHint) => {
  const invoice = buildDocument({ kind: 'invoice', state: 'issued', number: 'I-7K2-0012', paymentState });

  await renderJobDetail({ status: 'completed', documents: [invoice] });

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('opening a changed job clears its mark', async () => {
  const { api, job, account } = await renderJobDetail();

  await act(async () => api.updateJob(job.id, { description: 'Bring a ladder.' }));
  await screen.findByText('Bring a ladder.');

  await waitFor(async () => expect((await account.jobs.getJob(job.id)).changeMark).toBeNull());
});

describe('actions', () => {
  test.each([
    ['assigned', 'Start travel', 'en_route'],
    ['en_route', 'Arrive', 'on_site'],
    ['paused', 'Resume', 'on_site'],
  ])('a job that is %s offers %s', async (status, label, expectedStatus) => {
    const { api, job } = await renderJobDetail({ status });

    await pressButton(label);

    await waitFor(() => expect(api.getJob(job.id).status).toBe(expectedStatus));
  });

  test('Complete checks the required fields first', async () => {
    const fieldDefinitions = [buildFieldDefinition({ required: true })];
    const { api } = await renderJobDetail({ status: 'on_site' }, { fieldDefinitions });

    await pressButton('Complete');

    expect(await screen.findByText(/before you complete/)).toBeOnTheScreen();
    expect(api.entries).toEqual([]);
  });

  test.each([
    ['Call Harbor Dental', /^tel:3105550142$/],
    ['Text Harbor Dental', /^sms:3105550142$/],
    ['Navigate to Harbor Dental', /=418%20N%20Bedford%20Dr%2C%20Beverly%20Hills%2C%2090210$/],
  ])('%s opens the other app', async (label, expectedUrl) => {
    const { adapters } = await renderJobDetail();

    await pressButton(label);

    await waitFor(() => expect(adapters.links.getOpenedUrls()).toEqual([expect.stringMatching(expectedUrl)]));
  });

  test('Pause opens the report with the reasons shown', async () => {
    await renderJobDetail({ status: 'on_site' }, { screens: { ProgressReport: ProgressReportScreen } });

    await pressButton(/^Pause/);

    expect(await screen.findByRole('radio', { name: 'Nobody home' })).toBeOnTheScreen();
  });

  test('a job with no phone number has no call button', async () => {
    await renderJobDetail({ contactPhone: null });
    expect(screen.queryByRole('button', { name: /^Call/ })).not.toBeOnTheScreen();
  });

  test.each([
    [/418 N Bedford Dr/, 'Tabs', (jobId) => ({ screen: 'Map', params: { jobId } })],
    ['Report', 'ProgressReport', (jobId) => ({ jobId })],
    ['Edit details', 'JobForm', (jobId) => ({ jobId })],
    [/Follow-up/, 'JobForm', (jobId) => ({ followUpOfJobId: jobId })],
  ])('%s leads to %s', async (label, expectedRoute, createExpectedParams) => {
    const { navigation, job } = await renderJobDetail();

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: expectedRoute, params: createExpectedParams(job.id) });
  });
});

describe('the progress log', () => {
  test('marks a report that has not been sent', async () => {
    await renderJobDetail({}, { isOnline: false });

    await pressButton('Start travel');

    expect(await screen.findByRole('listitem')).toHaveTextContent(/Started travel.*waiting to sync/);
  });

  test('marks a status change that the office did not apply', async () => {
    await renderJobDetail({ reports: [buildReport({ note: 'Arrived', statusTo: 'on_site', isApplied: false })] });
    expect(screen.getByRole('listitem')).toHaveTextContent(/Arrived.*not applied/);
  });

  test("names another author's report", async () => {
    await renderJobDetail({ reports: [buildReport({ authorId: 'dispatcher', authorName: 'Dana Whitfield' })] });
    expect(screen.getByRole('listitem')).toHaveTextContent(/Dana Whitfield/);
  });

  test('starts with the newest, and shows the earlier ones on request', async () => {
    await renderJobDetail({ reports: Array.from({ length: 8 }, (_, index) => buildReport({ note: `Note ${index}` })) });
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Note 7/);

    await pressButton('Show 2 earlier');

    expect(screen.getAllByRole('listitem')).toHaveLength(8);
  });
});

describe('a job that the office takes back while it is open', () => {
  test('becomes read-only when cancelled', async () => {
    const { api, job } = await renderJobDetail();

    await act(async () => api.updateJob(job.id, { status: 'cancelled' }));

    expect(await screen.findByText('Cancelled by the office')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Start travel|Report|Edit details)$/ })).not.toBeOnTheScreen();
  });

  test('explains a reassignment, and leads back to Job List', async () => {
    const { api, job, navigation } = await renderJobDetail();

    await act(async () => api.removeJob(job.id));
    await pressButton('Back to jobs');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Jobs' } });
  });
});

describe('notices', () => {
  async function renderLostFieldEdit() {
    const environment = await renderJobDetail({}, { fieldDefinitions: [buildFieldDefinition()], isOnline: false });
    const { api, job, account, setOnline } = environment;
    await act(() => account.actions.setFieldValues(job.id, { serial_number: 'Mine' }));
    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    api.updateJob(job.id, { fieldValues: [buildFieldValue({ jobId: job.id, value: 'Theirs', updatedAt })] });
    await act(async () => setOnline(true));
    await screen.findByText(/“Mine”.*“Theirs”/);
    return { getServerValue: () => api.getJob(job.id).fieldValues[0].value };
  }

  test('"Use mine" sends a lost field edit again', async () => {
    const { getServerValue } = await renderLostFieldEdit();

    await pressButton('Use mine');

    await waitFor(() => expect(getServerValue()).toBe('Mine'));
  });

  test('"Keep theirs" dismisses a lost field edit', async () => {
    const { getServerValue } = await renderLostFieldEdit();

    await pressButton('Keep theirs');

    await waitFor(() => expect(screen.queryByText(/“Mine”/)).not.toBeOnTheScreen());
    expect(getServerValue()).toBe('Theirs');
  });

  test('a status change that lost is explained', async () => {
    const { api } = await renderJobDetail();
    api.rejectNextEntry('status_conflict');

    await pressButton('Start travel');

    expect(await screen.findByText(/En route was not applied/)).toBeOnTheScreen();
  });

  test('a corrected document number is shown', async () => {
    const { api, job, account } = await renderJobDetail();
    jest.spyOn(api, 'pushOutbox').mockImplementationOnce(async (accessToken, { entries: [entry] }) => ({
      results: [{ id: entry.id, result: 'accepted', statusCode: 200, documentNumber: `${entry.payload.number}-2` }],
    }));

    await act(() =>
      account.actions.issueDocument(job.id, { id: 'invoice', kind: 'invoice', lineItems: [buildLineItem()] }),
    );

    expect(await screen.findByText(/now I-7K2-0001-2/)).toBeOnTheScreen();
  });
});
