import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

let queuedIds = [];
const listeners = new Set();

function setQueuedIds(ids) {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns true while the caller is first among those with `isQueued`. iOS fails to present a modal beside an open
 * one, which would happen to a prompt that a sync or a location change raises.
 */
export function useModalQueue(isQueued) {
  const id = useId();

  useLayoutEffect(() => {
    if (!isQueued) return undefined;
    setQueuedIds([...queuedIds, id]);
    return () => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));
  }, [id, isQueued]);

  return useSyncExternalStore(subscribe, () => queuedIds[0] === id);
}
