import { useSyncExternalStore } from 'react';

const matchDarkScheme = () => window.matchMedia('(prefers-color-scheme: dark)');

function subscribeToColorScheme(listener) {
  const mediaQuery = matchDarkScheme();
  mediaQuery.addEventListener('change', listener);
  return () => mediaQuery.removeEventListener('change', listener);
}

/** @returns {'light' | 'dark'} */
export const useColorScheme = () =>
  useSyncExternalStore(subscribeToColorScheme, () => (matchDarkScheme().matches ? 'dark' : 'light'));
