import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DocumentScreen } from './job/DocumentScreen';
import { EditFieldsScreen } from './job/EditFieldsScreen';
import { JobDetailScreen } from './job/JobDetailScreen';
import { JobFormScreen } from './job/JobFormScreen';
import { PhotoViewerScreen } from './job/PhotoViewerScreen';
import { ProgressReportScreen } from './job/ProgressReportScreen';
import { SignatureScreen } from './job/SignatureScreen';
import { buildFieldDefinition, buildJob, buildPhoto } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { createStubMediaAdapters } from '../../testing/media';
import { renderScreen } from '../../testing/render';

const TYPED_TEXT = 'Half a thought';
const CANCELLATION = { status: 'cancelled' };
const REASSIGNMENT = { assigneeId: null };

const REPORT_FORM = { name: 'Progress report', Screen: ProgressReportScreen, label: 'Note' };
const FOLLOW_UP_FORM = { name: 'Follow-up', Screen: JobFormScreen, label: 'Description', jobParam: 'followUpOfJobId' };
const CAPTION_FORM = { name: 'Caption', Screen: PhotoViewerScreen, label: 'Caption', openLabel: 'Add caption' };
const SCREEN_FORMS = [
  REPORT_FORM,
  FOLLOW_UP_FORM,
  { name: 'Job fields', Screen: EditFieldsScreen, label: 'Serial number' },
  { name: 'Signature', Screen: SignatureScreen, label: 'Signer’s name' },
  { name: 'Edit details', Screen: JobFormScreen, label: 'Description' },
  { name: 'Invoice line', Screen: DocumentScreen, label: 'Description', openLabel: /^Add item/ },
];

afterEach(() => jest.restoreAllMocks());

async function renderJobScreen({ Screen, jobParam = 'jobId' }) {
  const job = buildJob({ status: 'on_site', photos: [buildPhoto({ remotePath: null })] });
  const params = { [jobParam]: job.id, photoId: job.photos[0].id };
  const environment = await renderScreen(Screen, {
    params,
    jobs: [job],
    fieldDefinitions: [buildFieldDefinition()],
    adapters: createStubMediaAdapters(),
  });

  const updateJob = (changes) =>
    act(async () => {
      environment.api.updateJob(job.id, changes);
      await environment.waitForSync();
    });
  return { environment, params, updateJob };
}

async function renderChangedForm(form) {
  const rendered = await renderJobScreen(form);
  if (form.openLabel) await pressButton(form.openLabel);
  const input = await screen.findByLabelText(form.label);
  await act(async () => fireEvent.changeText(input, TYPED_TEXT));
  return rendered;
}

describe.each([...SCREEN_FORMS, CAPTION_FORM])('$name', (form) => {
  test('restores its input after the process was killed', async () => {
    const { environment, params } = await renderChangedForm(form);

    screen.unmount();
    await environment.restart();
    await renderScreen(form.Screen, { params, environment });
    if (form === CAPTION_FORM) await pressButton(form.openLabel);

    expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  test.each([CANCELLATION, REASSIGNMENT])('keeps its input when the office sets %j', async (changes) => {
    const { updateJob } = await renderChangedForm(form);

    await updateJob(changes);

    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });
});

test.each(SCREEN_FORMS.filter(({ openLabel }) => !openLabel))('$name asks before going back', async (form) => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const { environment } = await renderChangedForm(form);

  if (Platform.OS === 'android') await act(async () => addListenerSpy.mock.lastCall[1]());
  else await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(environment.navigation.getCurrentRoute().name).toBe('Subject');
});

describe('a changed form whose job has left the phone', () => {
  test('explains that it cannot be saved', async () => {
    const { updateJob } = await renderChangedForm(REPORT_FORM);

    await updateJob(REASSIGNMENT);
    await pressButton('Save report');

    expect(screen.getByText('This job is no longer yours')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('This job is no longer assigned to you.');
  });

  test('asks before it is discarded', async () => {
    const { environment, updateJob } = await renderChangedForm(REPORT_FORM);
    await updateJob(REASSIGNMENT);

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(environment.navigation.getCurrentRoute().name).toBe('Tabs'));
  });

  test('still saves a follow-up', async () => {
    const { environment, updateJob } = await renderChangedForm(FOLLOW_UP_FORM);
    await updateJob(REASSIGNMENT);

    await pressButton('Save job');

    expect(await environment.account.jobs.listJobIndex()).toMatchObject([{ description: TYPED_TEXT }]);
  });
});

test('the photo sheet stays under the camera when the job is cancelled, and explains the refusal', async () => {
  const { environment, updateJob } = await renderJobScreen({ Screen: JobDetailScreen });
  let finishSelection;
  environment.adapters.photoPicker.selectImages.mockReturnValue(new Promise((resolve) => (finishSelection = resolve)));
  await pressButton(/^Add photos/);
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));

  await updateJob(CANCELLATION);
  await act(async () => finishSelection(['file:///camera.jpg']));

  expect(await screen.findByText('This job is closed and can no longer be changed.')).toBeOnTheScreen();
});
