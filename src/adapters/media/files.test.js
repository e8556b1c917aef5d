import { File, Paths } from 'expo-file-system';

import { files } from './files';

const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);

beforeEach(() => files.deleteDirectory('worker'));
afterEach(() => jest.restoreAllMocks());

test('writeFile creates the directory and stores the bytes below the documents directory', async () => {
  await files.writeFile('worker/photo.jpg', PHOTO_BYTES);

  expect([...(await new File(Paths.document, 'worker/photo.jpg').bytes())]).toEqual([...PHOTO_BYTES]);
});

test('a failed writeFile leaves no file', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));

  await expect(files.writeFile('worker/photo.jpg', PHOTO_BYTES)).rejects.toThrow('ENOSPC');

  expect(await files.hasFile('worker/photo.jpg')).toBe(false);
  expect(new File(Paths.cache, 'photo.jpg.partial').exists).toBe(false);
});

test('moveFile takes a file out of the cache, which the system may empty', async () => {
  const cachedFile = new File(Paths.cache, 'resized.jpg');
  cachedFile.write(PHOTO_BYTES);

  await files.moveFile(cachedFile.uri, 'worker/photo.jpg');

  expect(await files.hasFile('worker/photo.jpg')).toBe(true);
  expect(cachedFile.exists).toBe(false);
});

test('getFileUri is null for a deleted file', async () => {
  await files.writeFile('worker/photo.jpg', PHOTO_BYTES);

  await files.deleteFile('worker/photo.jpg');

  expect(await files.getFileUri('worker/photo.jpg')).toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('worker/unknown.jpg')).resolves.toBeUndefined();
});

test('a form part follows the documents directory after it moves', async () => {
  await files.createFormPart('worker/photo.jpg', 'image/jpeg');
  jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/Documents/');

  expect(await files.createFormPart('worker/photo.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///moved/Documents/worker/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
