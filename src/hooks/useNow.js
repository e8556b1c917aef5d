import { useEffect, useMemo, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';

const TICK_INTERVAL_MS = 30_000;

/** Returns the phone's time. It also updates on return to the foreground, because timers stop in the background. */
export function useNow() {
  const { appState } = useAdapters();
  const [timestamp, setTimestamp] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = () => setTimestamp(Date.now());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return useMemo(() => new Date(timestamp), [timestamp]);
}
