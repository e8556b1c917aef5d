const DEFAULT_LOCALE = { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: false, measurementSystem: 'us' };

const SETTINGS_URL = 'app-settings:';

function createFakeLinks() {
  const openedUrls = [];
  const openUrl = async (url) => {
    openedUrls.push(url);
  };
  return { openUrl, openSettings: () => openUrl(SETTINGS_URL), getOpenedUrls: () => [...openedUrls] };
}

function createFakeHaptics() {
  const playedEffects = [];
  const createPlayer = (effect) => async () => {
    playedEffects.push(effect);
  };
  return {
    playImpact: createPlayer('impact'),
    playSuccess: createPlayer('success'),
    getPlayedEffects: () => [...playedEffects],
  };
}

function createFakeSplashScreen() {
  let isVisible = true;
  return {
    preventAutoHide: async () => {},
    hide: () => {
      isVisible = false;
    },
    isVisible: () => isVisible,
  };
}

/** `options.locale` overrides properties of the en-US default. */
export function createFakeDeviceAdapters(options = globalThis.previewOptions) {
  const links = createFakeLinks();
  globalThis.preview = { ...globalThis.preview, links };
  return {
    links,
    haptics: createFakeHaptics(),
    locale: { getLocale: () => ({ ...DEFAULT_LOCALE, ...options?.locale }) },
    splashScreen: createFakeSplashScreen(),
  };
}
