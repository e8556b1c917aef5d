import NetInfo from '@react-native-community/netinfo';

// The default reachability check requests a third-party host. Sync itself shows whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls listener(isConnected) with the current state and on each change. An unknown state counts as connected. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
