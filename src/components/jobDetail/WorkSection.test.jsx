import { act, screen } from '@testing-library/react-native';

import { useJob } from '@/hooks/useJob';

import { RecordedWork } from './RecordedWork';
import { WorkSection } from './WorkSection';
import { buildFieldDefinition, buildFieldValue, buildJob, buildSignature } from '../../../testing/factories';
import { renderScreen } from '../../../testing/render';

const fieldDefinitions = [
  buildFieldDefinition({ key: 'fault', label: 'Fault type', type: 'picklist', required: true }),
  buildFieldDefinition({ key: 'next_service', label: 'Next service', type: 'date', required: false }),
];

function Sections({ route }) {
  const { job } = useJob(route.params.jobId);
  return (
    job && (
      <>
        <WorkSection job={job} />
        <RecordedWork job={job} />
      </>
    )
  );
}

async function renderSections(jobOverrides, options) {
  const job = buildJob({ status: 'on_site', ...jobOverrides });
  const { account } = await renderScreen(Sections, {
    params: { jobId: job.id },
    jobs: [job],
    fieldDefinitions,
    isOnline: false,
    ...options,
  });
  return { account, job };
}

test('names what is still needed', async () => {
  await renderSections({ fieldValues: [buildFieldValue({ fieldKey: 'signature_required', value: 'true' })] });

  expect(await screen.findByText('2 left to complete')).toBeOnTheScreen();
  expect(screen.getByText('Fault type is required')).toBeOnTheScreen();
  expect(screen.getByText('Required')).toBeOnTheScreen();
});

test('omits Job fields when the organization defines none', async () => {
  await renderSections({}, { fieldDefinitions: [] });

  expect(await screen.findByText('Add photos')).toBeOnTheScreen();
  expect(screen.queryByText('Job fields')).not.toBeOnTheScreen();
});

test('counts the photos that wait to upload', async () => {
  const { account, job } = await renderSections();

  await act(() => account.actions.addPhoto(job.id, { id: 'photo-1' }));

  expect(await screen.findByText('1 of 10 · 1 waiting to upload')).toBeOnTheScreen();
});

test('marks a photo whose file is missing from the phone', async () => {
  const { account, job } = await renderSections();

  await act(() => account.actions.addPhoto(job.id, { id: 'photo-1' }));

  expect(await screen.findByLabelText(/missing from your phone/)).toBeOnTheScreen();
});

test('shows only the newest signature', async () => {
  await renderSections({ signatures: ['Sam Lee', 'Priya Raman'].map((signerName) => buildSignature({ signerName })) });

  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
  expect(screen.queryByText(/Sam Lee/)).not.toBeOnTheScreen();
});

test('a completed job shows its values and no way to change them', async () => {
  const fieldValues = [buildFieldValue({ fieldKey: 'next_service', value: '2027-03-15' })];

  await renderSections({ status: 'completed', fieldValues });

  expect(await screen.findByText('Mar 15, 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
