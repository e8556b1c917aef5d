import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProgressReportScreen } from './ProgressReportScreen';
import { buildJob } from '../../../testing/factories';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/render';

async function renderReportForm(status = 'on_site') {
  const job = buildJob({ status });
  const environment = await renderScreen(ProgressReportScreen, { params: { jobId: job.id }, jobs: [job] });
  await screen.findByLabelText('Note');
  return { job, environment, ...environment };
}

const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Note'), note);
const chooseOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const waitUntilClosed = (navigation) => waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));

test('saves a note once, even on a double tap, and closes', async () => {
  const { api, job, navigation, waitForSync } = await renderReportForm();
  typeNote(' Pilot holds. ');

  fireEvent.press(screen.getByRole('button', { name: 'Save report' }));
  await pressButton('Save report');

  await waitUntilClosed(navigation);
  await act(waitForSync);
  expect(api.getJob(job.id).reports).toMatchObject([{ note: 'Pilot holds.', statusTo: null }]);
});

test.each([
  ['', 'Write a note first.'],
  ['a'.repeat(1001), /at most 1,000 characters/],
])('refuses a note outside 1 to 1,000 characters (%#)', async (note, expectedError) => {
  const { api } = await renderReportForm();
  typeNote(note);

  await pressButton('Save report');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(api.entries).toEqual([]);
});

test('pauses with a common reason', async () => {
  const { api, job } = await renderReportForm();
  chooseOption('Pause job');
  chooseOption('Waiting for parts');

  await pressButton('Save and pause');

  const expectedJob = { status: 'paused', reports: [{ note: 'Paused: waiting for parts' }] };
  await waitFor(() => expect(api.getJob(job.id)).toMatchObject(expectedJob));
});

test('resumes a paused job', async () => {
  const { api, job } = await renderReportForm('paused');
  chooseOption('Resume job');
  typeNote('Valve arrived');

  await pressButton('Save and resume');

  await waitFor(() => expect(api.getJob(job.id).status).toBe('on_site'));
});

test('offers no status change before the worker is on site', async () => {
  await renderReportForm('en_route');
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('a failed save is shown, and keeps the note', async () => {
  const { account } = await renderReportForm();
  jest.spyOn(account.actions, 'addNote').mockRejectedValue(new Error('disk full'));
  typeNote('Pilot holds.');

  await pressButton('Save report');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Pilot holds.');
});

describe('unsaved input', () => {
  test('is restored after the process was killed', async () => {
    const { job, environment } = await renderReportForm();
    await act(async () => typeNote('Half a thought'));

    screen.unmount();
    await environment.restart();
    await renderScreen(ProgressReportScreen, { params: { jobId: job.id }, environment });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('stays when the worker goes back and then keeps editing', async () => {
    const { navigation } = await renderReportForm();
    typeNote('Half a thought');

    act(() => navigation.goBack());
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('is deleted once discarded', async () => {
    const { navigation, services } = await renderReportForm();
    typeNote('Half a thought');

    await pressButton('Close');
    await pressButton('Discard');

    await waitUntilClosed(navigation);
    expect(await services.session.countUnsavedWork()).toMatchObject({ draftCount: 0 });
  });

  test('is not asked about when nothing changed', async () => {
    const { navigation } = await renderReportForm();

    await pressButton('Close');

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});

test.each([
  [{ status: 'cancelled' }, 'This job was cancelled'],
  [{ assigneeId: null }, 'This job is no longer yours'],
])('an unchanged form gives way when the office sets %j', async (changes, expectedTitle) => {
  const { api, job } = await renderReportForm();

  await act(async () => api.updateJob(job.id, changes));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
});
