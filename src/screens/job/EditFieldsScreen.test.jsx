import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { getFieldValue } from '@/domain/fields';

import { EditFieldsScreen } from './EditFieldsScreen';
import { buildFieldDefinition, buildFieldValue, buildJob } from '../../../testing/factories';
import { createStubMediaAdapters } from '../../../testing/media';
import { renderScreen } from '../../../testing/render';

const PART_NAMES = Array.from({ length: 200 }, (_, index) => `Part ${index + 1}`);

const fieldDefinitions = [
  { key: 'fault', label: 'Fault type', type: 'picklist', options: ['Leak', 'No heat'], required: true },
  { key: 'part', label: 'Part', type: 'picklist', options: PART_NAMES },
  { key: 'pressure', label: 'Pressure', type: 'number' },
  { key: 'next_service', label: 'Next service', type: 'date' },
  { key: 'serial', label: 'Serial number', type: 'text', maxLength: 8 },
  { key: 'isolated', label: 'Supply isolated', type: 'checkbox' },
  { key: 'signature_required', label: 'Signature required', type: 'checkbox' },
].map((overrides, position) => buildFieldDefinition({ required: false, position, ...overrides }));

async function renderForm({ values = {}, status = 'on_site', focusFieldKey, ...options } = {}) {
  const fieldValues = Object.entries(values).map(([fieldKey, value]) => buildFieldValue({ fieldKey, value }));
  const job = buildJob({ status, fieldValues });
  const params = { jobId: job.id, focusFieldKey };
  const adapters = createStubMediaAdapters();
  const environment = await renderScreen(EditFieldsScreen, {
    params,
    jobs: [job],
    fieldDefinitions,
    adapters,
    isOnline: false,
    ...options,
  });
  await screen.findByText(status === 'on_site' ? 'Pressure' : /This job/);
  return { ...environment, job, params };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Saves, waits for the form to close, and returns the stored job. */
async function saveForm({ navigation, account, job }) {
  pressButton('Save');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  return account.jobs.getJob(job.id);
}

test('saves a value of each type', async () => {
  const form = await renderForm();

  pressButton('Fault type, Choose…');
  fireEvent.press(screen.getByRole('radio', { name: 'No heat' }));
  typeText('Pressure', '62,5');
  pressButton(/^Next service/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 2, 15, 23, 30));
  typeText('Serial number', 'RH-4471');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Supply isolated' }));
  const job = await saveForm(form);

  expect(Object.fromEntries(job.fieldValues.map(({ fieldKey, value }) => [fieldKey, value]))).toEqual({
    fault: 'No heat',
    pressure: '62.5',
    next_service: '2027-03-15',
    serial: 'RH-4471',
    isolated: 'true',
  });
});

test('keeps a value that the office changed while another field was being edited', async () => {
  const form = await renderForm({ values: { serial: 'OLD' }, isOnline: true });
  typeText('Pressure', '40');

  form.api.updateJob(form.job.id, { fieldValues: [buildFieldValue({ fieldKey: 'serial', value: 'NEW' })] });
  await act(() => form.account.sync.syncNow());
  await screen.findByDisplayValue('NEW');
  await saveForm(form);
  await act(() => form.account.sync.syncNow());

  expect(form.api.entries.map(({ payload }) => payload.fieldKey)).toEqual(['pressure']);
});

test('saves while a required field is empty', async () => {
  const form = await renderForm();

  typeText('Pressure', '0');

  expect(getFieldValue(await saveForm(form), 'pressure')).toBe('0');
});

test('an invalid number blocks saving and shows its error', async () => {
  const { account } = await renderForm();

  typeText('Serial number', 'A1');
  typeText('Pressure', 'high');
  pressButton('Save');

  expect(await screen.findByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
  expect(account.sync.getStatus().pendingCount).toBe(0);
});

test('text over its maximum length shows the limit', async () => {
  await renderForm();

  typeText('Serial number', '123456789');

  expect(await screen.findByText(/at most 8 characters/)).toBeOnTheScreen();
});

test('shows how an ambiguous number will be saved', async () => {
  await renderForm();

  typeText('Pressure', '1,250');

  expect(await screen.findByText('Saves as 1250')).toBeOnTheScreen();
});

test('a negative number can be entered on the decimal keypad', async () => {
  const form = await renderForm({ values: { pressure: '4' } });
  expect(screen.getByLabelText('Pressure')).toHaveProp('inputMode', 'decimal');

  pressButton('Change the sign of Pressure');

  expect(getFieldValue(await saveForm(form), 'pressure')).toBe('-4');
});

test('a long pick list is searchable', async () => {
  await renderForm();

  pressButton('Part, Choose…');
  typeText('Search', '199');

  expect(await screen.findAllByRole('radio')).toHaveLength(1);
  expect(screen.getByRole('radio', { name: 'Part 199' })).toBeOnTheScreen();
});

test('a pick list keeps its value after the office removed that option', async () => {
  await renderForm({ values: { fault: 'Blocked flue' } });

  pressButton('Fault type, Blocked flue');

  expect(screen.getByRole('radio', { name: 'Blocked flue' })).toBeChecked();
});

test('a pick list can be cleared', async () => {
  const form = await renderForm({ values: { fault: 'Leak' } });

  pressButton('Fault type, Leak');
  pressButton('Clear');

  expect(getFieldValue(await saveForm(form), 'fault')).toBeNull();
});

test('confirming an empty date picker saves the day that it starts at', async () => {
  const form = await renderForm();

  pressButton(/^Next service/);
  const startDate = screen.getByTestId('date-picker').props.value;
  pressButton('Done');

  expect(getFieldValue(await saveForm(form), 'next_service')).toBe(format(startDate, 'yyyy-MM-dd'));
});

test('a date can be cleared', async () => {
  const form = await renderForm({ values: { next_service: '2027-03-15' } });

  pressButton('Clear Next service');

  expect(getFieldValue(await saveForm(form), 'next_service')).toBeNull();
});

test('a worker cannot change signature_required', async () => {
  await renderForm();

  expect(screen.queryByText('Signature required')).not.toBeOnTheScreen();
});

test('marks an empty required field as an error when a blocked completion opened the form', async () => {
  await renderForm({ focusFieldKey: 'fault' });

  expect(screen.getByRole('alert')).toHaveTextContent('Needed before you complete this job.');
});

test('restores unsaved input after the form was destroyed', async () => {
  const form = await renderForm();
  typeText('Serial number', 'RH-4471');
  await act(async () => {});

  screen.unmount();
  await renderScreen(EditFieldsScreen, { environment: form, params: form.params });

  expect(await screen.findByDisplayValue('RH-4471')).toBeOnTheScreen();
});

test('a completed job has no form', async () => {
  await renderForm({ status: 'completed' });

  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
