import { useEffect, useState } from 'react';

import { useAdapters } from '@/contexts/ServicesContext';

const TICK_INTERVAL_MS = 30_000;

/** Returns the phone's time. It also updates on return to the foreground, because timers stop in the background. */
export function useNow() {
  const { appState } = useAdapters();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateNow);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appState]);

  return now;
}
