import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/SessionContext';

import { queryKeys } from './queryCache';

const NO_NOTICES = [];

/** Returns a job's notices or, without `jobId`, those of jobs that are closed or have left the phone. */
export function useNotices(jobId) {
  const { notices } = useAccount();
  const { data } = useQuery({ queryKey: queryKeys.notices(jobId), queryFn: () => notices.list(jobId) });
  return { notices: data ?? NO_NOTICES, dismissNotice: notices.dismiss, resendNotice: notices.resend };
}
