import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJob, buildWorker } from '../../../testing/factories';
import { renderApp } from '../../../testing/render';

const renderSignIn = (options) => renderApp({ isSignedIn: false, ...options });

function submitCredentials({ username, password }) {
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in downloads the jobs, then opens Job List', async () => {
  const { api, credentials } = await renderSignIn({ jobs: [buildJob()] });
  const resumeDownload = api.pauseNext('pullChanges');

  submitCredentials(credentials);
  expect(await screen.findByRole('button', { name: 'Signing in…' })).toBeDisabled();
  await act(async () => resumeDownload());

  expect(await screen.findByText('Harbor Dental')).toBeOnTheScreen();
});

test('wrong credentials show the error line and keep the username', async () => {
  await renderSignIn();

  submitCredentials({ username: 'm.ortiz', password: 'wrong password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/username or password/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('m.ortiz');
});

test('empty inputs are named without a request', async () => {
  const { api } = await renderSignIn();

  submitCredentials({ username: ' ', password: '' });

  expect(await screen.findByText('Enter your username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(api.listCalls('login')).toEqual([]);
});

test('offline with no cached session, it says to connect', async () => {
  await renderSignIn({ isOnline: false });
  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});

test('an unreachable server says to connect, although the phone reports a network', async () => {
  const { api, credentials } = await renderSignIn();
  api.failNext('login', 'timeout');

  submitCredentials(credentials);

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});

test('a dispatcher is pointed to the console', async () => {
  const { credentials } = await renderSignIn({ worker: buildWorker({ role: 'dispatcher' }) });

  submitCredentials(credentials);

  expect(await screen.findByRole('alert')).toHaveTextContent(/web console/);
});

test('the inputs ask the password manager for the saved credentials', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Username')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test('the password is hidden until the worker shows it', async () => {
  await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
