import { useSyncExternalStore } from 'react';

import { useAccount } from '@/contexts/SessionContext';

import { useIsOnline } from './useIsOnline';

/** `hasSyncError` is true if the last sync failed although the phone is online. `lastSyncAt` is null before the first. */
export function useSyncStatus() {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const status = useSyncExternalStore(sync.subscribeToStatus, sync.getStatus);
  const { isSyncing, pendingCount, failedCount, lastSyncAt } = status;
  return { isOnline, isSyncing, hasSyncError: isOnline && status.hasSyncError, pendingCount, failedCount, lastSyncAt };
}
