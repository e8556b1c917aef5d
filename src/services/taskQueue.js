/** Returns `enqueue(task)`, which runs tasks one at a time in order and settles with the task's outcome. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueue(task) {
    const outcome = tail.then(task);
    tail = outcome.catch(() => {});
    return outcome;
  };
}

/**
 * Returns a function that runs `task`, never concurrently. Calls made before a run starts share that run, so every call
 * settles with a run that began after it.
 */
export function coalesceCalls(task) {
  const enqueue = createTaskQueue();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= enqueue(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
