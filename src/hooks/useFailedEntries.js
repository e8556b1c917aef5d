import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';

import { queryKeys } from './queryCache';

const NO_ENTRIES = [];

export function useFailedEntries() {
  const { failedEntries, sync } = useAccount();
  const { data } = useQuery({ queryKey: queryKeys.failedEntries, queryFn: failedEntries.list });
  return { failedEntries: data ?? NO_ENTRIES, retryEntries: sync.syncNow, discardEntry: failedEntries.discard };
}
