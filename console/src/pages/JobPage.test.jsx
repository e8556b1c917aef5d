import { act, screen, waitFor, within } from '@testing-library/react';

import { storeJob } from '@console/api/jobCache';

import { JobPage } from './JobPage';
import { createBoardHandlers, listRequestBodies } from '../../testing/boardStubs';
import { createDispatchJob, createTeamMember } from '../../testing/factories';
import { renderPage } from '../../testing/renderPage';
import { stubApi } from '../../testing/stubApi';

const marco = createTeamMember({ displayName: 'Marco Ortiz' });
const RECORDED_AT = '2027-03-13T14:05:00Z';
const FIELD_DEFINITIONS = [
  { key: 'fault', label: 'Fault', type: 'picklist', options: ['Leak', 'Blockage'], required: true, position: 0 },
  { key: 'meter', label: 'Meter', type: 'text', isArchived: true, position: 1 },
  { key: 'signature_required', label: 'Signature required', type: 'checkbox', position: 2 },
];

const getCard = (name) => within(screen.getByRole('region', { name }));

async function renderJob(overrides) {
  const job = createDispatchJob({
    customerName: 'Harbor Dental',
    assigneeId: marco.id,
    assigneeName: 'Marco Ortiz',
    ...overrides,
  });
  const requests = stubApi({
    ...createBoardHandlers({ workers: [marco], jobs: [job] }),
    'GET /dispatch/field-definitions': { fieldDefinitions: FIELD_DEFINITIONS },
    [`GET /dispatch/jobs/${job.id}`]: () => ({ ...job }),
    [`POST /dispatch/jobs/${job.id}/notes`]: {},
    [`PUT /dispatch/jobs/${job.id}/fields/signature_required`]: {},
  });
  const page = renderPage(<JobPage />, { path: '/jobs/:id', url: `/jobs/${job.id}` });
  await screen.findAllByText('Fault');
  return { ...page, job, listBodies: (method) => listRequestBodies(requests, method) };
}

test.each([
  [true, 'On the phone.'],
  [false, 'Not on the phone yet.'],
])('isOnPhone %s shows “%s”', async (isOnPhone, expected) => {
  await renderJob({ isOnPhone });

  expect(getCard('Worker').getByText(expected)).not.toBeNull();
});

test('shows a change that was not applied, with its content and the reason', async () => {
  const change = {
    id: 'c',
    workerName: 'Marco Ortiz',
    entity: 'fieldValue',
    reason: 'job_closed',
    createdAt: RECORDED_AT,
  };
  await renderJob({ rejectedChanges: [{ ...change, payload: { fieldKey: 'fault', value: 'Leak' } }] });

  expect(getCard('Changes that were not applied').getByRole('listitem').textContent).toMatch(
    /Field value by Marco Ortiz.*The job was already closed\.FaultLeak/,
  );
});

test('keeps showing the value of an archived field', async () => {
  await renderJob({ fieldValues: [{ fieldKey: 'meter', value: 'A-17' }] });

  expect(getCard('Fields').getByText('A-17')).not.toBeNull();
});

test('says that a photo has not been uploaded yet', async () => {
  await renderJob({ photos: [{ id: 'p', remotePath: null, caption: 'Old valve', takenAt: RECORDED_AT }] });

  expect(getCard('Photos').getByText('Still on the phone')).not.toBeNull();
});

test('shows the newest signature first', async () => {
  const signatures = ['Ann Old', 'Sam Lee'].map((name) => ({
    id: name,
    signerName: name,
    signedAt: RECORDED_AT,
    remotePath: `/${name}`,
  }));
  await renderJob({ signatures });

  expect(getCard('Signature').getAllByRole('img')[0].alt).toBe('Signature of Sam Lee');
});

test('an edit sends only what was edited, even if the worker changed the job meanwhile', async () => {
  const { user, job, queryClient, listBodies } = await renderJob({ scheduledStart: '2027-03-13T14:00:30Z' });
  await user.click(screen.getByRole('button', { name: 'Edit' }));
  act(() => storeJob(queryClient, { ...job, address: 'Corrected on site', version: 2 }));

  await user.type(screen.getByLabelText('Phone'), '555-0142{Enter}');

  await screen.findByText(/^Saved/);
  expect(listBodies('PATCH')).toEqual([{ contactPhone: '555-0142' }]);
});

test('the contact links hold only the number to dial and the address to write to', async () => {
  await renderJob({ contactPhone: '310-555-0142 ext. 12', contactEmail: 'sam@example.com?cc=x' });

  const links = getCard('Details').getAllByRole('link', { name: /0142|sam@/ });

  expect(links.map(({ href }) => href)).toEqual(['tel:3105550142', 'mailto:sam@example.com%3Fcc%3Dx']);
});

test('a dispatcher can require a signature', async () => {
  const { user, listBodies } = await renderJob();
  await user.click(screen.getByRole('button', { name: 'Edit fields' }));

  await user.click(screen.getByLabelText('Signature required'));
  await user.click(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(screen.queryByRole('dialog')).toBeNull());
  expect(listBodies('PUT')).toEqual([{ value: 'true' }]);
});

test.each([
  ['Return to Assigned', 'assigned'],
  ['Mark completed', 'completed'],
  ['Cancel job', 'cancelled'],
])('“%s” sets the status after a confirmation', async (label, status) => {
  const { user, listBodies } = await renderJob({ status: 'on_site' });
  await user.click(screen.getByRole('button', { name: 'Change status' }));

  await user.click(screen.getByRole('menuitem', { name: label }));
  await user.click(screen.getByRole('button', { name: label }));

  await waitFor(() => expect(screen.queryByRole('dialog')).toBeNull());
  expect(listBodies('PATCH')).toEqual([{ status }]);
});

test('marking a job completed names what is missing', async () => {
  const { user } = await renderJob({ fieldValues: [{ fieldKey: 'signature_required', value: 'true' }] });

  await user.click(screen.getByRole('button', { name: 'Change status' }));
  await user.click(screen.getByRole('menuitem', { name: 'Mark completed' }));

  expect(screen.getByText('Still missing: Fault, Signature.')).not.toBeNull();
});

test('a closed job cannot be edited or reassigned', async () => {
  await renderJob({ status: 'cancelled' });

  expect(screen.queryAllByRole('button', { name: /Edit|Reassign/ })).toEqual([]);
});

test('adds a note', async () => {
  const { user, listBodies } = await renderJob();

  await user.type(screen.getByLabelText('Note'), ' Gate code 4471 ');
  await user.click(screen.getByRole('button', { name: 'Add note' }));

  await waitFor(() => expect(screen.getByLabelText('Note').value).toBe(''));
  expect(listBodies('POST')).toEqual([{ note: 'Gate code 4471' }]);
});

test('leaving with an unsent note asks first', async () => {
  const { user } = await renderJob();

  await user.type(screen.getByLabelText('Note'), 'Gate code');
  await user.click(screen.getByRole('link', { name: 'Jobs' }));

  expect(screen.getByRole('dialog', { name: 'Discard your changes?' })).not.toBeNull();
});

test('an unknown job says so', async () => {
  stubApi({});
  renderPage(<JobPage />, { path: '/jobs/:id', url: '/jobs/unknown' });

  expect(await screen.findByText('This job doesn’t exist')).not.toBeNull();
});
