import { fireEvent, screen, waitFor } from '@testing-library/react';

import { NewJobDialog } from './NewJobDialog';
import { createBoardHandlers, listRequestBodies } from '../../../testing/boardStubs';
import { createDispatchJob, createJobSummary, createTeamMember } from '../../../testing/factories';
import { renderPage } from '../../../testing/renderPage';
import { createProblem, stubApi } from '../../../testing/stubApi';

const marco = createTeamMember({ displayName: 'Marco Ortiz' });
const BEVERLY_HILLS = { town: 'Beverly Hills', lat: 34.09, lng: -118.41 };
const OXFORD = { town: 'Oxford', lat: 51.75, lng: -1.26 };
const WOOTTON = { town: 'Wootton', lat: 51.71, lng: -1.31 };

async function renderForm() {
  const handlers = {
    ...createBoardHandlers({
      workers: [marco],
      jobs: [createJobSummary({ customerName: 'Linden Court', assigneeId: marco.id })],
    }),
    'GET /dispatch/field-definitions': { fieldDefinitions: [{ key: 'pressure', label: 'Pressure', type: 'number' }] },
    'GET /geo/postcode/90210': { ...BEVERLY_HILLS, towns: [BEVERLY_HILLS] },
    'GET /geo/postcode/OX1': { ...OXFORD, towns: [OXFORD, WOOTTON] },
    'POST /dispatch/jobs': ({ body }) => createDispatchJob(body),
  };
  const requests = stubApi(handlers);
  const onClose = jest.fn();
  const { user } = renderPage(
    <NewJobDialog defaults={{ scheduledStart: Date.parse('2027-03-13T14:00:00Z') }} onClose={onClose} />,
  );
  await screen.findByLabelText('Pressure');
  const submitForm = () => user.click(screen.getByRole('button', { name: 'Create job' }));
  return { user, handlers, onClose, submitForm, listCreatedJobs: () => listRequestBodies(requests, 'POST') };
}

function fillInputs(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.change(screen.getByLabelText(label), { target: { value } });
  }
}

const REQUIRED_VALUES = { Customer: ' Nora Fields ', 'Street address': '608 N Alpine Dr' };

test('creates a job at a time in the organization’s time zone', async () => {
  const { submitForm, listCreatedJobs } = await renderForm();
  fillInputs({ ...REQUIRED_VALUES, Date: '2027-03-14', Start: '09:00', Worker: marco.id, Pressure: '2,5' });

  await submitForm();

  await screen.findByText(/^Created J-\d+ for Nora Fields/);
  expect(listCreatedJobs()).toEqual([
    expect.objectContaining({
      customerName: 'Nora Fields',
      contactPhone: null,
      assigneeId: marco.id,
      scheduledStart: '2027-03-14T13:00:00.000Z',
      durationMin: 60,
      fieldValues: [{ fieldKey: 'pressure', value: '2.5' }],
    }),
  ]);
});

test('a postcode fills the town and the coordinates', async () => {
  const { submitForm, listCreatedJobs } = await renderForm();
  fillInputs({ ...REQUIRED_VALUES, Postcode: '90210' });
  await screen.findByDisplayValue('Beverly Hills', {}, { timeout: 10_000 });

  await submitForm();

  await waitFor(() => expect(listCreatedJobs()).toEqual([expect.objectContaining(BEVERLY_HILLS)]));
});

test('a corrected postcode drops the town of the mistyped one', async () => {
  await renderForm();
  fillInputs({ Postcode: '90210' });
  await screen.findByDisplayValue('Beverly Hills', {}, { timeout: 10_000 });

  fillInputs({ Postcode: '99999' });

  expect(screen.getByLabelText('Town').value).toBe('');
});

test('a postcode with several towns leaves the choice to the dispatcher', async () => {
  const { submitForm, listCreatedJobs } = await renderForm();
  fillInputs({ ...REQUIRED_VALUES, Postcode: 'OX1' });
  await screen.findByText(/covers 2 towns/, {}, { timeout: 10_000 });
  expect(screen.getByLabelText('Town').value).toBe('');

  fillInputs({ Town: 'Wootton' });
  await submitForm();

  await waitFor(() => expect(listCreatedJobs()).toEqual([expect.objectContaining(WOOTTON)]));
});

test('an incomplete form is not sent, and its first error gets the focus', async () => {
  const { submitForm, listCreatedJobs } = await renderForm();
  fillInputs({ Customer: 'Nora Fields' });

  await submitForm();

  expect(screen.getByText('Enter the street address.')).not.toBeNull();
  expect(document.activeElement).toBe(screen.getByLabelText('Street address'));
  expect(listCreatedJobs()).toEqual([]);
});

test('refuses a time that the clocks skip', async () => {
  const { submitForm } = await renderForm();
  fillInputs({ ...REQUIRED_VALUES, Date: '2027-03-14', Start: '02:30' });

  await submitForm();

  expect(screen.getByText('The clocks skip this time on that day.')).not.toBeNull();
});

test('refuses a two-digit year', async () => {
  const { submitForm } = await renderForm();
  fillInputs({ ...REQUIRED_VALUES, Date: '0027-03-14' });

  await submitForm();

  expect(screen.getByText('Choose a start date and time.')).not.toBeNull();
});

test('warns that the worker is already booked', async () => {
  await renderForm();

  fillInputs({ Worker: marco.id });

  expect(await screen.findByText(/Marco Ortiz is already booked: Linden Court/)).not.toBeNull();
});

test('a failed save is shown and keeps the form open', async () => {
  const { handlers, onClose, submitForm } = await renderForm();
  handlers['POST /dispatch/jobs'] = () => Promise.reject(createProblem(503));
  fillInputs(REQUIRED_VALUES);

  await submitForm();

  expect((await screen.findByRole('alert')).textContent).toMatch(/The server had a problem/);
  expect(onClose).not.toHaveBeenCalled();
});

test('a double click creates one job', async () => {
  const { user, handlers, listCreatedJobs } = await renderForm();
  handlers['POST /dispatch/jobs'] = () => new Promise(() => {});
  fillInputs(REQUIRED_VALUES);

  await user.dblClick(screen.getByRole('button', { name: 'Create job' }));

  expect(listCreatedJobs()).toHaveLength(1);
});

test('closing a changed form asks first', async () => {
  const { user, onClose } = await renderForm();

  await user.keyboard('Nora{Escape}');
  expect(onClose).not.toHaveBeenCalled();
  await user.click(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalled();
});
