const EVENT_NAMES = ['online', 'offline'];

/** Follows navigator.onLine. NetInfo's web build listens to navigator.connection, which misses emulated outages. */
export const browserNetwork = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    notifyListener();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  },
};
