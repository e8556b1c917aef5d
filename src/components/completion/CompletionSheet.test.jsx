import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CompletionSheet } from './CompletionSheet';
import { buildDocument, buildFieldDefinition, buildFieldValue, buildJob } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

const faultType = buildFieldDefinition({ key: 'fault', label: 'Fault type', type: 'picklist', required: true });
const signatureRequired = buildFieldValue({ fieldKey: 'signature_required', value: 'true' });

async function renderSheet({ fieldDefinitions = [], ...jobOverrides } = {}) {
  const job = buildJob({ status: 'on_site', ...jobOverrides });
  const onClose = jest.fn();
  const Screen = () => <CompletionSheet jobId={job.id} isVisible onClose={onClose} />;
  const environment = await renderScreen(Screen, { jobs: [job], fieldDefinitions });
  await screen.findByRole('button', { name: 'Not now' });
  const getStatus = async () => (await environment.account.jobs.getJob(job.id)).status;
  return { ...environment, job, onClose, getStatus };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('with missing work', () => {
  const missingWork = { fieldDefinitions: [faultType], fieldValues: [signatureRequired] };

  test('counts it and offers no way to complete', async () => {
    await renderSheet(missingWork);

    expect(screen.getByText('2 things before you complete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Complete/ })).not.toBeOnTheScreen();
  });

  test.each([
    [/Fault type/, 'EditFields', { focusFieldKey: 'fault' }],
    [/Customer signature/, 'Signature', {}],
  ])('%s opens %s', async (rowName, name, params) => {
    const { navigation, job } = await renderSheet(missingWork);

    pressButton(rowName);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { jobId: job.id, ...params } });
  });
});

test('completes the job after one confirmation', async () => {
  const { onClose, getStatus } = await renderSheet();
  expect(await getStatus()).toBe('on_site');

  pressButton('Complete job');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await getStatus()).toBe('completed');
});

test('Complete and invoice completes the job and opens a new invoice', async () => {
  const { navigation, getStatus } = await renderSheet();

  pressButton('Complete and invoice');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Document', params: { kind: 'invoice' } }),
  );
  expect(await getStatus()).toBe('completed');
});

test('Complete and invoice continues a draft invoice', async () => {
  const draftInvoice = buildDocument({ kind: 'invoice', state: 'draft' });
  const { navigation } = await renderSheet({ documents: [draftInvoice] });

  pressButton('Complete and invoice');

  await waitFor(() => expect(navigation.getCurrentRoute().params?.documentId).toBe(draftInvoice.id));
});

test('does not offer to invoice a job twice', async () => {
  await renderSheet({ documents: [buildDocument({ kind: 'invoice', state: 'issued' })] });

  expect(screen.queryByRole('button', { name: 'Complete and invoice' })).not.toBeOnTheScreen();
});

test('closes when the office cancels the job', async () => {
  const { api, account, job, onClose } = await renderSheet();

  api.updateJob(job.id, { status: 'cancelled' });
  await act(() => account.sync.syncNow());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});
