import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildJob } from '../../../testing/factories';
import { createManualLocationAdapters } from '../../../testing/locationSharing';
import { renderApp } from '../../../testing/render';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const getToggle = () => screen.getByRole('switch', { name: 'On shift' });

async function renderAndToggle(locationOptions) {
  const phone = await renderApp({ adapters: createManualLocationAdapters(locationOptions) });
  await userEvent.press(await screen.findByRole('switch', { name: 'On shift' }));
  return phone;
}

test('a blocked permission reverts the toggle and links to the settings', async () => {
  const { adapters } = await renderAndToggle({ access: { foreground: 'blocked' } });

  await pressButton('Open settings');

  await waitFor(() => expect(getToggle()).not.toBeChecked());
  expect(adapters.links.getOpenedUrls()).toEqual(['app-settings:']);
});

test('background permission is requested after its explanation', async () => {
  const { adapters } = await renderAndToggle({ access: { background: 'undetermined' } });

  await pressButton('Continue');

  await waitFor(() => expect(getToggle()).toBeChecked());
  expect((await adapters.location.getAccess()).background).toBe('granted');
});

test('Settings says what foreground permission alone means, until background is allowed', async () => {
  await renderAndToggle({ access: { background: 'undetermined' } });
  await pressButton('Not now');
  await userEvent.press(screen.getByLabelText('Settings'));
  await screen.findByText('Sharing stops if the app is closed');

  await pressButton('Allow in background');
  await pressButton('Continue');

  await waitFor(() => expect(screen.queryByText('Sharing stops if the app is closed')).toBeNull());
});

test('Settings shows the last delivery and ends the shift', async () => {
  const { adapters } = await renderAndToggle();
  await act(() => adapters.location.emitFix());
  await userEvent.press(screen.getByLabelText('Settings'));
  await screen.findByText(/Last sent just now/);

  await userEvent.press(screen.getByRole('radio', { name: 'Off' }));

  await waitFor(() => expect(adapters.location.getPersistentNotification()).toBeNull());
});

test('a permission revoked mid-shift is explained', async () => {
  const { adapters } = await renderAndToggle();
  adapters.location.setAccess({ foreground: 'denied' });

  await act(() => adapters.location.emitFix());

  expect(await screen.findByText('You’re off shift')).toBeOnTheScreen();
});

test('the notification that launched the app opens its job', async () => {
  const job = buildJob({ description: 'The main is leaking.' });
  const { notifications } = createManualLocationAdapters();
  notifications.subscribeToPresses = jest
    .fn(() => () => {})
    .mockImplementationOnce((onPress) => {
      onPress({ jobId: job.id });
      return () => {};
    });

  await renderApp({ jobs: [job], adapters: { notifications } });

  expect(await screen.findByText('The main is leaking.')).toBeOnTheScreen();
});
