import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EditFieldsScreen } from '@/screens/job/EditFieldsScreen';

import { PhotoHost } from './PhotoHost';
import { buildFieldDefinition, buildJob, buildPhoto } from '../../../testing/factories';
import { createStubMediaAdapters } from '../../../testing/media';
import { renderScreen } from '../../../testing/render';

const screens = { EditFields: EditFieldsScreen };

test('the form and the photo come back after Android ended the app behind the camera', async () => {
  const job = buildJob({ status: 'on_site' });
  const fieldDefinitions = [buildFieldDefinition({ key: 'serial', label: 'Serial number', type: 'text' })];
  const adapters = createStubMediaAdapters({ interruptedUris: ['file:///cache/camera.jpg'] });
  adapters.photoPicker.selectImages.mockReturnValue(new Promise(() => {}));
  const environment = await renderScreen(PhotoHost, {
    screens,
    jobs: [job],
    fieldDefinitions,
    adapters,
    isOnline: false,
  });
  act(() => environment.navigation.navigate('EditFields', { jobId: job.id }));
  fireEvent.changeText(await screen.findByLabelText('Serial number'), 'RH-4471');
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Take a photo' }));
  await waitFor(() => expect(adapters.photoPicker.selectImages).toHaveBeenCalled());

  screen.unmount();
  await environment.restart();
  await renderScreen(PhotoHost, { screens, environment });

  expect(await screen.findByDisplayValue('RH-4471')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1, Waiting to upload' })).toBeOnTheScreen();
});

test("downloads another phone's photo once, when a sync delivers it", async () => {
  const job = buildJob();
  const adapters = createStubMediaAdapters();
  const { api, account } = await renderScreen(PhotoHost, { jobs: [job], adapters });
  const downloadFile = jest.spyOn(api, 'downloadFile').mockResolvedValue(Uint8Array.of(1));

  api.updateJob(job.id, { photos: [buildPhoto({ remotePath: '/first' })] });
  await act(() => account.sync.syncNow());
  api.updateJob(job.id, { photos: [...api.getJob(job.id).photos, buildPhoto({ remotePath: '/second' })] });
  await act(() => account.sync.syncNow());

  await waitFor(async () => expect(await adapters.files.listPaths()).toHaveLength(2));
  expect(downloadFile.mock.calls.map(([, remotePath]) => remotePath)).toEqual(['/first', '/second']);
});
