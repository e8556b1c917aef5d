import createAppConfig from '../app.config';
import { expo as config } from '../app.json';

const originalEnvironment = process.env;

function createConfigWith(environment) {
  process.env = environment;
  try {
    return createAppConfig({ config });
  } finally {
    process.env = originalEnvironment;
  }
}

test.each([undefined, '', 'dispatch.example.com', 'http://dispatch.example.com'])(
  'a release refuses API_URL=%p',
  (apiUrl) => {
    expect(() => createConfigWith({ API_URL: apiUrl })).toThrow('API_URL must be an https:// URL');
  },
);

test('a development client accepts plain HTTP', () => {
  const { extra } = createConfigWith({ API_URL: 'http://localhost:8080', APP_VARIANT: 'development' });
  expect(extra.apiUrl).toBe('http://localhost:8080');
});

test('the app learns which platforms have a map key, but not the keys', () => {
  const { extra } = createConfigWith({ API_URL: 'https://dispatch.example.com', GOOGLE_MAPS_ANDROID_KEY: 'key' });
  expect(extra).toEqual({ apiUrl: 'https://dispatch.example.com', hasMapKey: { android: true, ios: false } });
});

test('local data stays out of Android backups', () => {
  expect(createConfigWith({ API_URL: 'https://dispatch.example.com' }).android.allowBackup).toBe(false);
});

describe('permissions', () => {
  const getPluginOptions = (pluginName) => config.plugins.find(([name]) => name === pluginName)[1];

  test.each([
    ['expo-image-picker', 'cameraPermission', /photos of your work/],
    ['expo-image-picker', 'photosPermission', /attached to a job/],
    ['expo-location', 'locationWhenInUsePermission', /on shift/],
    ['expo-location', 'locationAlwaysAndWhenInUsePermission', /phone is locked/],
  ])('%s gives the reason for %s', (pluginName, optionName, expectedReason) => {
    expect(getPluginOptions(pluginName)[optionName]).toMatch(expectedReason);
  });

  test('location runs in the background on both platforms, with a foreground service on Android', () => {
    expect(getPluginOptions('expo-location')).toMatchObject({
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    });
  });
});
