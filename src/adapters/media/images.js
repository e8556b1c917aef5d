import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const images = {
  /**
   * Re-encodes an image into the cache directory and resolves to its URI. Decoding applies the EXIF orientation, and
   * encoding writes no EXIF location. `getTargetSize` receives the upright size, which a picker does not always report.
   *
   * @param {string} sourceUri
   * @param {{quality: number, getTargetSize: (size: {width: number, height: number}) => {width: number, height: number}}} options
   */
  async createJpeg(sourceUri, { quality, getTargetSize }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original;
    let resized;
    try {
      original = await context.renderAsync();
      const targetSize = getTargetSize({ width: original.width, height: original.height });
      resized = await context.resize(targetSize).renderAsync();
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return uri;
    } finally {
      // A decoded 12-megapixel bitmap holds 48 MB of native memory until it is released.
      [original, resized, context].forEach((sharedObject) => sharedObject?.release());
    }
  },
};
