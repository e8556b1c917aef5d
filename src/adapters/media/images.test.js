import { ImageManipulator } from 'expo-image-manipulator';

import { fitPhotoSize } from '@/domain/photos';

import { images } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { quality: 0.8, getTargetSize: fitPhotoSize };

/** Models the library's context, whose first render has the EXIF orientation applied. */
function mockContext(uprightSize) {
  let size = uprightSize;
  const renderedImages = [];
  const context = {
    release: jest.fn(),
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    async renderAsync() {
      const { width, height } = size;
      const saveAsync = async ({ format }) => ({ uri: `file:///cache/${width}x${height}.${format}` });
      renderedImages.push({ width, height, saveAsync, release: jest.fn() });
      return renderedImages.at(-1);
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, renderedImages };
}

test('sizes the JPEG from the upright image', async () => {
  mockContext({ width: 3024, height: 4032 });

  expect(await images.createJpeg('file:///camera.heic', OPTIONS)).toBe('file:///cache/1200x1600.jpeg');
});

test('releases the native bitmaps', async () => {
  const { context, renderedImages } = mockContext({ width: 640, height: 480 });

  await images.createJpeg('file:///camera.jpg', OPTIONS);

  expect([context, ...renderedImages].map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test('rejects for an unreadable image', async () => {
  const { context } = mockContext({});
  context.renderAsync = () => Promise.reject(new Error('Could not load the image'));

  await expect(images.createJpeg('file:///notes.txt', OPTIONS)).rejects.toThrow('Could not load');
});
