import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getLocale() {
    const [{ languageTag, decimalSeparator, measurementSystem }] = getLocales();
    const [{ uses24hourClock }] = getCalendars();
    return {
      languageTag,
      decimalSeparator: decimalSeparator ?? '.',
      uses24HourClock: uses24hourClock ?? false,
      measurementSystem: measurementSystem ?? 'metric',
    };
  },
};
