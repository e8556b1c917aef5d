import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/contexts/SessionContext';

/** `syncNow` resolves to whether the sync succeeded. `isRefreshing` ignores the syncs that run by themselves. */
export function useSyncNow() {
  const { sync } = useAccount();
  const { mutateAsync, isPending } = useMutation({ mutationFn: () => sync.syncNow() });
  const syncNow = useCallback(() => mutateAsync(), [mutateAsync]);
  return { syncNow, isRefreshing: isPending };
}
