import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';

import { queryKeys } from './queryCache';

const NO_JOBS = [];

/** Returns every job on the phone, unordered and without child records. A row keeps its identity until it changes. */
export function useJobIndex() {
  const account = useAccount();
  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: queryKeys.jobIndex,
    queryFn: () => account.jobs.listJobIndex(),
    // Sharing compares rows by position, so it would copy every row that follows a removed one.
    structuralSharing: false,
  });
  return { jobs: data ?? NO_JOBS, isLoading, isError, refetch };
}
