import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { onSiteScreens } from '@/navigation/onSiteScreens';

import { SignatureScreen } from './SignatureScreen';
import { buildJob } from '../../../testing/factories';
import { createStubMediaAdapters } from '../../../testing/media';
import { renderScreen } from '../../../testing/render';

const LINE = [
  {
    points: [
      { x: 10, y: 10 },
      { x: 120, y: 40 },
    ],
  },
];
const DOT = [{ points: [{ x: 10, y: 10 }] }];

async function renderSignature() {
  const jobs = [buildJob({ status: 'on_site' }), buildJob({ status: 'on_site' })];
  const options = { params: { jobId: jobs[0].id }, jobs, adapters: createStubMediaAdapters(), isOnline: false };
  const environment = await renderScreen(SignatureScreen, options);
  await screen.findByTestId('signature-pad');
  return { ...environment, jobs };
}

async function reopenSignature(environment, job) {
  screen.unmount();
  const reopened = await renderScreen(SignatureScreen, { environment, params: { jobId: job.id } });
  await screen.findByTestId('signature-pad');
  return reopened;
}

const createDataUrl = (content) => `data:image/png;base64,${btoa(content)}`;
const getAcceptButton = () => screen.getByRole('button', { name: 'Accept' });

async function fillForm({ strokes = LINE, signerName = 'Sam Lee', pngContent = 'png' } = {}) {
  fireEvent(screen.getByTestId('signature-pad'), 'change', { strokes, pngDataUrl: createDataUrl(pngContent) });
  fireEvent.changeText(screen.getByLabelText('Signer’s name'), signerName);
  await act(async () => {});
}

async function acceptSignature({ navigation }) {
  fireEvent.press(getAcceptButton());
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
}

async function listSignatures({ account, adapters }, job) {
  const { signatures } = await account.jobs.getJob(job.id);
  return Promise.all(
    signatures.map(async ({ signerName, localPath }) => [signerName, await adapters.files.getFileUri(localPath)]),
  );
}

test.each([
  ['no strokes', { strokes: [] }],
  ['a single dot', { strokes: DOT }],
  ['a blank name', { signerName: '  ' }],
  ['a name over 500 characters', { signerName: 'x'.repeat(501) }],
])('Accept is disabled with %s', async (_name, input) => {
  await renderSignature();

  await fillForm(input);

  expect(getAcceptButton()).toBeDisabled();
});

test('Clear removes the strokes and keeps the name', async () => {
  await renderSignature();
  await fillForm();

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  await waitFor(() => expect(getAcceptButton()).toBeDisabled());
  expect(screen.getByDisplayValue('Sam Lee')).toBeOnTheScreen();
});

test('two jobs signed offline each get their own signature', async () => {
  const environment = await renderSignature();
  const [firstJob, secondJob] = environment.jobs;
  await fillForm({ signerName: 'Sam Lee', pngContent: 'first' });
  await acceptSignature(environment);

  const reopened = await reopenSignature(environment, secondJob);
  expect(screen.getByTestId('signature-pad')).toHaveProp('strokes', []);
  await fillForm({ signerName: 'Priya Raman', pngContent: 'second' });
  await acceptSignature(reopened);

  expect(await listSignatures(environment, firstJob)).toEqual([['Sam Lee', createDataUrl('first')]]);
  expect(await listSignatures(environment, secondJob)).toEqual([['Priya Raman', createDataUrl('second')]]);
});

test('a double tap on Accept adds one signature', async () => {
  const environment = await renderSignature();
  await fillForm();

  fireEvent.press(getAcceptButton());
  await acceptSignature(environment);

  expect(await listSignatures(environment, environment.jobs[0])).toHaveLength(1);
});

test('a full disk is explained, and the signature can be accepted afterwards', async () => {
  const environment = await renderSignature();
  await fillForm();
  environment.adapters.files.setDiskFull(true);

  fireEvent.press(getAcceptButton());
  await screen.findByText(/Your phone may be full/);
  environment.adapters.files.setDiskFull(false);
  await acceptSignature(environment);

  expect(await listSignatures(environment, environment.jobs[0])).toHaveLength(1);
});

test('restores the drawing after the form was destroyed', async () => {
  const environment = await renderSignature();
  await fillForm();

  await reopenSignature(environment, environment.jobs[0]);

  expect(screen.getByTestId('signature-pad')).toHaveProp('strokes', LINE);
  expect(getAcceptButton()).toBeEnabled();
});

test('drawing can neither scroll the screen nor start the back gesture', async () => {
  await renderSignature();

  expect(screen.UNSAFE_getByType(ScrollView).props.scrollEnabled).toBe(false);
  expect(onSiteScreens.find(({ name }) => name === 'Signature').options.gestureEnabled).toBe(false);
});

test('typing the name does not move the ink off the pad', async () => {
  await renderSignature();
  const area = screen.getByLabelText('Signature pad');
  const resizeArea = (height) => fireEvent(area, 'layout', { nativeEvent: { layout: { height } } });
  resizeArea(300);

  // The job's summary is hidden on focus, before the keyboard takes its space.
  fireEvent(screen.getByLabelText('Signer’s name'), 'focus');
  resizeArea(390);

  expect(area.findAllByType('View').find(({ props }) => props.style?.height)).toHaveStyle({ height: 300 });
});
