import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useJob } from '@/hooks/useJob';

import { AddPhotoSheet } from './AddPhotoSheet';
import { buildJob, buildPhoto } from '../../../testing/factories';
import { createStubMediaAdapters, UNREADABLE_URI } from '../../../testing/media';
import { renderScreen } from '../../../testing/render';

const createUris = (count) => Array.from({ length: count }, (_, index) => `file:///gallery/${index}.jpg`);

async function renderSheet({ photoCount = 0, ...mediaOptions }) {
  const initialJob = buildJob({ status: 'on_site', photos: Array.from({ length: photoCount }, () => buildPhoto()) });
  const onClose = jest.fn();
  function Screen() {
    const { job } = useJob(initialJob.id);
    return job && <AddPhotoSheet job={job} onClose={onClose} />;
  }
  const adapters = createStubMediaAdapters(mediaOptions);
  const { account } = await renderScreen(Screen, { jobs: [initialJob], adapters, isOnline: false });
  await screen.findByRole('button', { name: 'Close' });
  return { ...adapters, onClose, listPhotos: async () => (await account.jobs.getJob(initialJob.id)).photos };
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('adds several gallery photos at once, each with its file', async () => {
  const { files, onClose, listPhotos } = await renderSheet({ selectedUris: createUris(3) });

  pressButton('Choose from gallery');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  const photos = await listPhotos();
  expect(photos.map(({ uploadState }) => uploadState)).toEqual(['pending', 'pending', 'pending']);
  expect(await files.listPaths()).toEqual(photos.map(({ localPath }) => localPath));
});

test.each([
  ['camera', 'Take a photo', 'Camera access is off', 'Choose from gallery'],
  ['gallery', 'Choose from gallery', 'Photo access is off', 'Take a photo'],
])('offers the other source when the %s permission is denied', async (source, deniedLabel, notice, otherLabel) => {
  const { onClose, listPhotos } = await renderSheet({ deniedSources: [source], selectedUris: createUris(1) });

  pressButton(deniedLabel);
  await screen.findByText(notice);
  pressButton(otherLabel);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await listPhotos()).toHaveLength(1);
});

test('a job with 10 photos names the limit and offers no source', async () => {
  await renderSheet({ photoCount: 10 });

  expect(screen.getByText(/up to 10 photos/)).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
});

test('stops at the limit when the picker returns more photos than it was asked for', async () => {
  const { files, photoPicker, listPhotos } = await renderSheet({ photoCount: 8, selectedUris: createUris(3) });

  pressButton('Choose from gallery');

  await screen.findByText(/2 photos added, 1 not added/);
  expect(photoPicker.selectImages).toHaveBeenCalledWith('gallery', 2);
  expect(await listPhotos()).toHaveLength(10);
  expect(await files.listPaths()).toHaveLength(2);
});

test('an unreadable image is reported and the others are added', async () => {
  const { listPhotos } = await renderSheet({ selectedUris: [UNREADABLE_URI, ...createUris(1)] });

  pressButton('Choose from gallery');

  await screen.findByText(/1 photo added, 1 not added. A photo couldn’t be read/);
  expect(await listPhotos()).toHaveLength(1);
});

test('a full disk is reported and adds no photo', async () => {
  const { files, listPhotos } = await renderSheet({ selectedUris: createUris(1) });
  files.setDiskFull(true);

  pressButton('Take a photo');

  await screen.findByText(/Your phone may be full/);
  expect(await listPhotos()).toEqual([]);
});

test('a camera that cannot open is reported', async () => {
  const { photoPicker } = await renderSheet({});
  photoPicker.selectImages.mockRejectedValue(new Error('Camera not available'));

  pressButton('Take a photo');

  expect(await screen.findByText(/Try the other option/)).toBeOnTheScreen();
});
