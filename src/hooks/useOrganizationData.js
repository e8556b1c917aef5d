import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';
import { EMPTY_ORGANIZATION_DATA } from '@/services/database/syncState';

import { queryKeys } from './queryCache';

/** `organization` is null while loading and until the first download. */
export function useOrganizationData() {
  const account = useAccount();
  const { data, isLoading } = useQuery({
    queryKey: queryKeys.organizationData,
    queryFn: account.jobs.getOrganizationData,
  });
  return { ...(data ?? EMPTY_ORGANIZATION_DATA), isLoading };
}
