import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../testing/factories';
import { pressButton } from '../../../testing/interactions';
import { renderApp } from '../../../testing/render';

const ATTEMPTS_BEFORE_FAILED = 8;

async function renderSettings(options) {
  const job = buildJob();
  const environment = await renderApp({ jobs: [job], ...options });
  fireEvent.press(await screen.findByLabelText('Settings'));
  await screen.findByText('Marco Ortiz');
  const addNotes = (...notes) =>
    act(() => Promise.all(notes.map((note) => environment.account.actions.addNote(job.id, note))));
  return { job, addNotes, ...environment };
}

test('shows the account, the last sync and the pending count', async () => {
  const { addNotes } = await renderSettings({ isOnline: false });

  await addNotes('One', 'Two');

  expect(await screen.findByText('m.ortiz · Canyon Plumbing')).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced .*\d:\d\d/)).toBeOnTheScreen();
  expect(await screen.findByText('2 changes waiting')).toBeOnTheScreen();
});

test('Sync now sends what is waiting', async () => {
  const { addNotes, api } = await renderSettings({ isOnline: false });
  await addNotes('One');
  api.setReachable(true);

  await pressButton('Sync now');

  await waitFor(() => expect(api.entries).toHaveLength(1));
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Sync now says when it did not get through', async () => {
  await renderSettings({ isOnline: false });

  await pressButton('Sync now');

  expect(await screen.findByText(/^Couldn’t sync/)).toBeOnTheScreen();
});

test('a failed item names its job and reason, and Retry sends it', async () => {
  const { addNotes, api, account } = await renderSettings();
  for (let attempt = 0; attempt < ATTEMPTS_BEFORE_FAILED; attempt += 1) api.failNext('pushOutbox', 'timeout');
  await addNotes('One');
  while (api.listCalls('pushOutbox').length < ATTEMPTS_BEFORE_FAILED) await act(account.sync.syncNow);
  expect(await screen.findByText(/Note\sHarbor Dental/)).toBeOnTheScreen();
  expect(screen.getByText(/connection was too slow/)).toBeOnTheScreen();

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText('Couldn’t send')).not.toBeOnTheScreen());
  expect(api.entries).toHaveLength(1);
});

describe('Sign out', () => {
  test('warns with the count of unsynced changes, and can be declined', async () => {
    const { addNotes, services } = await renderSettings({ isOnline: false });
    await addNotes('One', 'Two', 'Three');

    await pressButton('Sign out');
    expect(await screen.findByText('You have 3 unsynced changes')).toBeOnTheScreen();
    await pressButton('Stay signed in');

    expect(services.session.getState().status).toBe('signedIn');
  });

  test('warns of an unsaved form', async () => {
    const { account } = await renderSettings();
    await account.drafts.save('report', { note: 'Half a thought' });

    await pressButton('Sign out');

    expect(await screen.findByText('You have 1 unsaved form')).toBeOnTheScreen();
  });

  test('returns to Sign-in once confirmed', async () => {
    await renderSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });
});
