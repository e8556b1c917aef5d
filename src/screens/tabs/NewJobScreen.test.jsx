import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { NewJobScreen } from './NewJobScreen';
import { renderScreen } from '../../../testing/render';

const OXFORD = { town: 'Oxford', lat: 51.75, lng: -1.26 };
const WOOTTON = { town: 'Wootton', lat: 51.71, lng: -1.32 };
const LONDON = { town: 'London', lat: 51.54, lng: 0 };
const LOOKUP_WAIT = { timeout: 10_000 };

const BlankScreen = () => null;
const fillInput = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const waitForTown = (town) =>
  waitFor(() => expect(screen.getByLabelText('Town')).toHaveDisplayValue(town), LOOKUP_WAIT);

async function renderForm(options) {
  const phone = await renderScreen(NewJobScreen, { screens: { Jobs: BlankScreen }, ...options });
  phone.api.postcodes.set('OX1', { ...OXFORD, towns: [OXFORD, WOOTTON] });
  phone.api.postcodes.set('E15', { ...LONDON, towns: [LONDON] });
  await screen.findByLabelText('Customer name');
  return phone;
}

async function saveJob({ account, navigation }) {
  fillInput('Customer name', ' Elm Court ');
  fillInput('Street address', '705 N Elm Dr');
  await pressButton('Save job');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Jobs'));
  const [job] = await account.jobs.listJobIndex();
  return job;
}

test('a saved job is assigned to the worker, and leaves no draft', async () => {
  const phone = await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: '2 h' }));

  const job = await saveJob(phone);

  expect(job).toMatchObject({
    customerName: 'Elm Court',
    assigneeId: phone.worker.id,
    status: 'assigned',
    durationMin: 120,
  });
  expect((await phone.account.countUnsavedWork()).draftCount).toBe(0);
});

test('invalid input is explained and nothing is saved', async () => {
  const { account } = await renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Other' }));
  fillInput('Minutes', '0');

  await pressButton('Save job');

  expect(screen.getByText('Enter the customer’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the street address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a duration from 1 minute to 7 days.')).toBeOnTheScreen();
  expect(await account.jobs.listJobIndex()).toEqual([]);
});

test('a postcode with several towns offers a choice', async () => {
  const phone = await renderForm();
  fillInput('Postcode', 'ox1');

  await userEvent.press(await screen.findByRole('radio', { name: 'Wootton' }, LOOKUP_WAIT));

  expect(await saveJob(phone)).toMatchObject({ ...WOOTTON, postcode: 'OX1' });
});

test('a town typed during the lookup is kept', async () => {
  const phone = await renderForm();
  const resumeLookup = phone.api.pauseNext('lookupPostcode');
  fillInput('Postcode', 'OX1');
  fillInput('Town', 'Grandpont');

  resumeLookup();
  await screen.findByRole('radio', { name: 'Oxford' }, LOOKUP_WAIT);

  expect(await saveJob(phone)).toMatchObject({ town: 'Grandpont', lat: OXFORD.lat });
});

test('a slow reply for an earlier postcode is ignored', async () => {
  const phone = await renderForm();
  const resumeLookup = phone.api.pauseNext('lookupPostcode');
  fillInput('Postcode', 'OX1');
  await waitFor(() => expect(phone.api.listCalls('lookupPostcode')).toHaveLength(1), LOOKUP_WAIT);
  fillInput('Postcode', 'E15');
  await waitForTown('London');

  await act(async () => resumeLookup());

  expect(await saveJob(phone)).toMatchObject(LONDON);
});

test('changing to an unknown postcode clears the town and the coordinates', async () => {
  const phone = await renderForm();
  fillInput('Postcode', 'E15');
  await waitForTown('London');

  fillInput('Postcode', 'ZZ9');

  await screen.findByText(/Postcode not found/, {}, LOOKUP_WAIT);
  expect(await saveJob(phone)).toMatchObject({ postcode: 'ZZ9', town: null, lat: null, lng: null });
});

test('a failed lookup leaves manual entry', async () => {
  const phone = await renderForm();
  phone.api.failNext('lookupPostcode', 'timeout');
  fillInput('Postcode', 'E15');

  await screen.findByText(/Couldn’t look up the postcode/, {}, LOOKUP_WAIT);
  fillInput('Town', 'Stratford');

  expect(await saveJob(phone)).toMatchObject({ town: 'Stratford', lat: null });
});

test('a failed save is shown and keeps the input', async () => {
  const { account } = await renderForm();
  fillInput('Customer name', 'Elm Court');
  fillInput('Street address', '705 N Elm Dr');
  await act(() => account.database.run('DROP TABLE outbox'));

  await pressButton('Save job');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Elm Court');
});

test('unsaved input comes back, and is cleared only after a confirmation', async () => {
  const environment = await renderForm();
  fillInput('Customer name', 'Elm Court');
  await waitFor(async () => expect((await environment.account.countUnsavedWork()).draftCount).toBe(1));
  screen.unmount();
  await renderForm({ environment });

  await pressButton('Clear form');
  expect(screen.getByLabelText('Customer name', { includeHiddenElements: true })).toHaveDisplayValue('Elm Court');
  await pressButton('Clear');

  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('');
});
