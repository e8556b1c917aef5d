import { createStateStore } from './emitter';

/**
 * `isConnected` is what the operating system reports. `isOnline` is also true while the server answers although the
 * system reports no connection.
 */
export function createConnectivity(network) {
  const store = createStateStore({ isConnected: true, isOnline: true });
  network.subscribe((isConnected) => {
    if (isConnected !== store.getState().isConnected) store.update({ isConnected, isOnline: isConnected });
  });
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    recordSyncOutcome: (hasSucceeded) => store.update({ isOnline: hasSucceeded || store.getState().isConnected }),
  };
}
