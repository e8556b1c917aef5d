import { images } from '@/adapters/media/images';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserSignaturePad } from './BrowserSignaturePad';
import { createFakeFiles } from './files';
import { createIndexedDbStorage } from './indexedDbStorage';
import { createFakePhotoPicker } from './photoPicker';

export function createFakeMediaAdapters() {
  const files = createFakeFiles(globalThis.indexedDB ? createIndexedDbStorage() : new Map());
  const photoPicker = createFakePhotoPicker(globalThis.previewOptions?.photoPicker);
  globalThis.preview = { ...globalThis.preview, files, photoPicker };

  return { files, images, photoPicker, SignaturePad: BrowserSignaturePad, DateTimePicker: BrowserDateTimePicker };
}
