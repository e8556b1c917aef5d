import { FormScreen } from '@/components/ui/FormScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { isActiveStatus } from '@/domain/jobStatus';
import { useJob } from '@/hooks/useJob';

import { JobUnavailable } from './JobUnavailable';

/**
 * Calls `children(job)` while the job is on the phone and `isStatusAllowed(job.status)` holds. Otherwise, also when
 * a sync changes that while the form is open, it explains why under a header with `title`.
 */
export function JobGuard({ jobId, title, isStatusAllowed = isActiveStatus, children }) {
  const { job, isLoading, isError, refetch } = useJob(jobId);
  if (job && isStatusAllowed(job.status)) return children(job);

  const reason = isError ? 'unreadable' : (job?.status ?? 'removed');
  return (
    <FormScreen title={title} background="background">
      {isLoading ? <Skeleton /> : <JobUnavailable reason={reason} onRetry={refetch} />}
    </FormScreen>
  );
}
