import { createMemorySqlite } from './sqlite';
import { createFakeFiles } from '../dev/fakes/media/files';

function createMemoryKeyValueStore() {
  const items = new Map();
  let isLocked = false;
  const guard =
    (operation) =>
    async (...args) => {
      if (isLocked) throw new Error('User interaction is not allowed');
      return operation(...args);
    };
  return {
    getItem: guard((key) => items.get(key) ?? null),
    setItem: guard((key, value) => void items.set(key, value)),
    deleteItem: guard((key) => void items.delete(key)),
    listValues: () => [...items.values()],
    setLocked(value) {
      isLocked = value;
    },
  };
}

function createSwitch() {
  const listeners = new Set();
  let isOn = true;
  return {
    get: () => isOn,
    set(value) {
      isOn = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isOn);
      return () => listeners.delete(listener);
    },
  };
}

/** In-memory platform adapters and `files`, with controls for tests. They need neither React Native nor a browser. */
export function createMemoryAdapters() {
  const foreground = createSwitch();
  const connection = createSwitch();
  return {
    appState: { isForeground: foreground.get, subscribe: foreground.subscribe, setForeground: foreground.set },
    config: { apiUrl: 'http://127.0.0.1', hasMapKey: true },
    files: createFakeFiles(),
    network: { subscribe: connection.subscribe, setConnected: connection.set },
    secureStore: createMemoryKeyValueStore(),
    settingsStore: createMemoryKeyValueStore(),
    sqlite: createMemorySqlite(),
  };
}
