import { appState } from '@/adapters/platform/appState';
import { settingsStore } from '@/adapters/platform/settingsStore';
import { sqlite } from '@/adapters/platform/sqlite';

import { browserNetwork } from './browserNetwork';

export function createFakePlatformAdapters() {
  return {
    appState,
    config: {
      apiUrl: globalThis.previewOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
      hasMapKey: globalThis.previewOptions?.hasMapKey ?? true,
    },
    network: browserNetwork,
    // A browser has no keychain, so the preview keeps its tokens beside the settings.
    secureStore: settingsStore,
    settingsStore,
    sqlite,
  };
}
