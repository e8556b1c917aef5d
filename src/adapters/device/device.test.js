import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import { deviceAdapters } from '.';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

test("the locale has the phone's clock and decimal separator", () => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', decimalSeparator: ',', measurementSystem: 'metric' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(deviceAdapters.locale.getLocale()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    measurementSystem: 'metric',
  });
});

test('the locale has defaults for what the phone does not report', () => {
  getLocales.mockReturnValue([{ languageTag: 'en', decimalSeparator: null, measurementSystem: null }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);

  expect(deviceAdapters.locale.getLocale()).toMatchObject({ decimalSeparator: '.', uses24HourClock: false });
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await expect(deviceAdapters.links.openUrl('tel:5550142')).rejects.toThrow('No activity found');
});

test('a phone without haptics does not fail the action', async () => {
  Haptics.impactAsync.mockRejectedValue(new Error('Unavailable'));
  await expect(deviceAdapters.haptics.playImpact()).resolves.toBeUndefined();
});
