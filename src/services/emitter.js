import { logger } from '@/utils/logger';

async function callListener(listener, event) {
  try {
    await listener(event);
  } catch (error) {
    logger.error('A listener threw', error.message);
  }
}

/** `emit` calls the listeners at once, resolves when all have finished, and never rejects. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => Promise.all([...listeners].map((listener) => callListener(listener, event))),
  };
}

/** An immutable state object in the shape that `useSyncExternalStore` takes. */
export function createStateStore(initialState) {
  const emitter = createEmitter();
  let state = initialState;
  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    update(changes) {
      if (Object.entries(changes).every(([key, value]) => state[key] === value)) return;
      state = { ...state, ...changes };
      emitter.emit(state);
    },
  };
}
