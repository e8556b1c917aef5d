import * as Linking from 'expo-linking';

export const links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
