import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';

/** `syncNow` resolves to whether the sync succeeded. `isRefreshing` ignores the syncs that run by themselves. */
export function useSyncNow() {
  const { sync } = useAccount();
  const { mutateAsync, isPending } = useMutation({ mutationFn: () => sync.syncNow() });
  return { syncNow: mutateAsync, isRefreshing: isPending };
}
