import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createFakeFiles } from '../dev/fakes/media/files';
import { createFakePhotoPicker } from '../dev/fakes/media/photoPicker';

/** An image URI that the stub `images` adapter cannot decode. */
export const UNREADABLE_URI = 'file:///gallery/unreadable.jpg';

function StubSignaturePad({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ clear: () => {} }));
  return <View testID="signature-pad" {...props} />;
}

const StubDateTimePicker = (props) => <View testID="date-picker" {...props} />;

async function createJpeg(sourceUri) {
  if (sourceUri === UNREADABLE_URI) throw new Error(`Cannot decode ${sourceUri}`);
  return sourceUri;
}

/**
 * Media adapters for component tests. The picker returns `selectedUris`, and the pad and the date picker are views
 * whose props a test fires. The remaining options go to the fake picker.
 */
export function createStubMediaAdapters({ selectedUris = [], ...pickerOptions } = {}) {
  const files = createFakeFiles();
  return {
    files: { ...files, moveFile: (sourceUri, path) => files.writeFile(path, new TextEncoder().encode(sourceUri)) },
    images: { createJpeg },
    photoPicker: { ...createFakePhotoPicker(pickerOptions), selectImages: jest.fn(async () => selectedUris) },
    SignaturePad: StubSignaturePad,
    DateTimePicker: StubDateTimePicker,
  };
}
