import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsOnline() {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, () => connectivity.getState().isOnline);
}
