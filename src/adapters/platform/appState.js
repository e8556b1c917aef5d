import { AppState } from 'react-native';

// iOS reports "inactive" while a system dialog covers the app; that still counts as the foreground.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),

  /** Calls listener(isForeground) on each change, and returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(isForegroundState(state)));
    return () => subscription.remove();
  },
};
