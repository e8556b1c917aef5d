import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';

import { queryKeys } from './queryCache';

/** Returns the whole job with the phone's changes applied. `job` is null while loading and once it has left the phone. */
export function useJob(jobId) {
  const account = useAccount();
  const { data, isLoading, isError, refetch } = useQuery({
    queryKey: queryKeys.job(jobId),
    queryFn: () => account.jobs.getJob(jobId),
    enabled: Boolean(jobId),
  });
  return { job: data ?? null, isLoading, isError, refetch };
}
