import { photoPicker } from '@/adapters/media/photoPicker';

/**
 * The real picker, which opens a file input in a browser, plus two things that a browser lacks:
 * permissions that can be denied, and a selection that outlives the app's process.
 */
export function createFakePhotoPicker({ deniedSources = [], interruptedUris = [] } = {}) {
  const state = { deniedSources, interruptedUris: [...interruptedUris] };

  return {
    selectImages: photoPicker.selectImages,
    requestPermission: async (source) => !state.deniedSources.includes(source),
    getInterruptedSelection: async () => state.interruptedUris.splice(0),

    // Test control.
    setDeniedSources(sources) {
      state.deniedSources = sources;
    },
  };
}
