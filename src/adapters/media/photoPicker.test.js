import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

afterEach(() => jest.useRealTimers());

test('each source has its own permission', async () => {
  expect(await photoPicker.requestPermission('camera')).toBe(false);
  expect(await photoPicker.requestPermission('gallery')).toBe(true);
});

test('the gallery selects several images, up to the limit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult('file:///a.jpg', 'file:///b.jpg'));

  expect(await photoPicker.selectImages('gallery', 3)).toEqual(['file:///a.jpg', 'file:///b.jpg']);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a cancelled camera selects nothing', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.selectImages('camera', 3)).toEqual([]);
});

test("a selection waits for the picker's closing animation on iOS only", async () => {
  jest.useFakeTimers();
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult('file:///a.jpg'));
  const onSelected = jest.fn();

  photoPicker.selectImages('camera', 1).then(onSelected);

  await jest.advanceTimersByTimeAsync(500);
  expect(onSelected).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(500);
  expect(onSelected).toHaveBeenCalledWith(['file:///a.jpg']);
});

test.each([
  ['a photo', createResult('file:///a.jpg'), ['file:///a.jpg']],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_READ', message: 'Failed to read the file' }, []],
])('an interrupted selection with %s', async (_name, pendingResult, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await photoPicker.getInterruptedSelection()).toEqual(expected);
});
