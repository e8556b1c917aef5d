import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

// iOS finishes even a dismissal without animation asynchronously, and drops a presentation that starts before that.
const DISMISSAL_MS = 100;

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

const removeId = (id) => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));

async function leaveQueue(id) {
  if (queuedIds[0] !== id) return removeId(id);

  const placeholderId = Symbol('closing modal');
  setQueuedIds([placeholderId, ...queuedIds.slice(1)]);
  // Lets a modal that mounts in the same commit join the queue first.
  await Promise.resolve();
  if (queuedIds.length > 1) setTimeout(() => removeId(placeholderId), DISMISSAL_MS);
  else removeId(placeholderId);
}

/**
 * Returns true while the caller is first among the mounted callers. iOS fails to present a modal beside an open one,
 * which would happen to a prompt that a sync or a location change raises.
 */
export function useModalQueue() {
  const id = useId();
  useLayoutEffect(() => {
    setQueuedIds([...queuedIds, id]);
    return () => {
      leaveQueue(id);
    };
  }, [id]);
  return useSyncExternalStore(subscribe, () => queuedIds[0] === id);
}
