import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { logger } from '@/utils/logger';

import { buildJob } from '../testing/factories';
import { pressButton } from '../testing/interactions';
import { renderApp } from '../testing/render';

afterEach(() => jest.restoreAllMocks());

test('offline with a cached session, it opens Job List and hides the splash screen', async () => {
  const { adapters } = await renderApp({ jobs: [buildJob()], isOnline: false });

  expect(await screen.findByText('Harbor Dental')).toBeOnTheScreen();
  expect(adapters.splashScreen.isVisible()).toBe(false);
});

test('the tab bar leads to New Job', async () => {
  await renderApp({ jobs: [buildJob()] });

  fireEvent.press(await screen.findByLabelText('New job'));

  expect(await screen.findByLabelText('Customer name')).toBeOnTheScreen();
});

test('a render error keeps the outbox, and the worker can carry on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(logger, 'error').mockImplementation(() => {});
  const { adapters } = await renderApp({ jobs: [buildJob()], isOnline: false });
  await pressButton('Start travel');
  await screen.findByText('En route');
  const localeSpy = jest.spyOn(adapters.locale, 'getLocale').mockReturnValue(undefined);

  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  localeSpy.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
});

describe('when the session expires', () => {
  async function renderExpiredSession() {
    const job = buildJob();
    const environment = await renderApp({ jobs: [job] });
    environment.api.revokeSessions();
    await act(environment.waitForSync);
    await screen.findByText('Enter your password');
    return { job, ...environment };
  }

  test('the prompt can be put off, and the jobs stay usable', async () => {
    await renderExpiredSession();

    await pressButton('Not now');
    await pressButton('Start travel');

    expect(await screen.findByText('Sign in again · 1 change waiting to sync')).toBeOnTheScreen();
  });

  test('the banner reopens the prompt, and the password sends what was waiting', async () => {
    const { api, job, account, credentials } = await renderExpiredSession();
    await pressButton('Not now');
    await act(() => account.actions.changeStatus(job.id, 'en_route'));

    await pressButton(/^Sign in again/);
    fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
    await pressButton('Sign in');

    await waitFor(() => expect(api.getJob(job.id).status).toBe('en_route'));
    await waitFor(() => expect(screen.queryByText('Enter your password')).not.toBeOnTheScreen());
  });

  test('a wrong password keeps the prompt open', async () => {
    await renderExpiredSession();

    fireEvent.changeText(screen.getByLabelText('Password'), 'wrong password');
    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(/username or password/);
  });
});
