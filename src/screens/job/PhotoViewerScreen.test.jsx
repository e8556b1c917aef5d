import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PhotoViewerScreen } from './PhotoViewerScreen';
import { buildJob, buildPhoto } from '../../../testing/factories';
import { pressButton } from '../../../testing/interactions';
import { createStubMediaAdapters } from '../../../testing/media';
import { renderScreen } from '../../../testing/render';

async function renderViewer({
  captions = ['Before', 'After'],
  status = 'on_site',
  remotePath = '/photo',
  isOnline = false,
} = {}) {
  const photos = captions.map((caption) => buildPhoto({ caption, remotePath }));
  const job = buildJob({ status, photos });
  const params = { jobId: job.id, photoId: photos.at(-1).id };
  const environment = await renderScreen(PhotoViewerScreen, {
    params,
    jobs: [job],
    adapters: createStubMediaAdapters(),
    isOnline,
  });
  await screen.findByText(`Photo ${photos.length} of ${photos.length}`);
  const listCaptions = async () => (await environment.account.jobs.getJob(job.id)).photos.map(({ caption }) => caption);
  return { ...environment, listCaptions };
}

test('the arrows step through the photos', async () => {
  await renderViewer();
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();

  await pressButton('Previous photo');

  expect(await screen.findByText('Before')).toBeOnTheScreen();
});

test('a swipe to the right shows the previous photo', async () => {
  await renderViewer();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-pan'), [{ translationX: 0 }, { translationX: 120 }]),
  );

  expect(await screen.findByText('Photo 1 of 2')).toBeOnTheScreen();
});

test.each(['Save caption', 'Dismiss'])('%s stores the typed caption', async (buttonName) => {
  const { listCaptions } = await renderViewer();

  await pressButton('Edit caption');
  fireEvent.changeText(screen.getByLabelText('Caption'), ' New valve ');
  await pressButton(buttonName);

  await screen.findByText('New valve');
  expect(await listCaptions()).toEqual(['Before', 'New valve']);
});

test('Cancel asks before it discards a typed caption', async () => {
  const { listCaptions, account } = await renderViewer();
  await pressButton('Edit caption');
  fireEvent.changeText(screen.getByLabelText('Caption'), 'New valve');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Caption')).not.toBeOnTheScreen();
  expect(await listCaptions()).toEqual(['Before', 'After']);
  expect(await account.countUnsavedWork()).toMatchObject({ draftCount: 0 });
});

test('deleting a photo shows its neighbor', async () => {
  const { listCaptions } = await renderViewer();

  await pressButton('Delete photo');
  await pressButton('Delete');

  await screen.findByText('Photo 1 of 1');
  expect(await listCaptions()).toEqual(['Before']);
});

test('deleting the only photo closes the viewer', async () => {
  const { navigation } = await renderViewer({ captions: ['Before'] });

  await pressButton('Delete photo');
  await pressButton('Delete');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
});

test("a completed job's photos can be neither captioned nor deleted", async () => {
  await renderViewer({ status: 'completed' });

  expect(screen.queryByRole('button', { name: /caption|Delete/ })).not.toBeOnTheScreen();
});

test('a photo that could not be downloaded offline appears on reconnect', async () => {
  const { api, setOnline } = await renderViewer();
  await screen.findByText(/It downloads when you’re back online/);

  jest.spyOn(api, 'downloadFile').mockResolvedValue(Uint8Array.of(1));
  await act(async () => setOnline(true));

  expect(await screen.findByLabelText('After')).toBeOnTheScreen();
});

test('explains a photo that another phone has not uploaded', async () => {
  await renderViewer({ remotePath: null });

  expect(await screen.findByText(/hasn’t uploaded it yet/)).toBeOnTheScreen();
});
