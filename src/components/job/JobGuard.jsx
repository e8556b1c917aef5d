import { FormScreen } from '@/components/ui/FormScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { isActiveStatus } from '@/domain/jobStatus';
import { JobRetentionContext, useRetainedJob } from '@/hooks/useRetainedJob';

import { getUnavailableTitle, JobUnavailable } from './JobUnavailable';

/**
 * Calls `children(job)` while the job is on the phone and `isStatusAllowed(job.status)` holds. Otherwise it explains
 * why under a header with `title`. If a sync removes the job or makes `isStatusEditable` false while the form has
 * unsaved input, the form stays, and warns with `retainedMessage`.
 */
export function JobGuard({
  jobId,
  title,
  isStatusAllowed = isActiveStatus,
  isStatusEditable = isStatusAllowed,
  retainedMessage = 'What you entered can’t be saved. Copy anything you need before you close this.',
  children,
}) {
  const { job, currentJob, isRetained, retention, isLoading, isError, refetch } = useRetainedJob(
    jobId,
    isStatusEditable,
  );
  const reason = isError ? 'unreadable' : (currentJob?.status ?? 'removed');

  if (job && isStatusAllowed(job.status)) {
    const warning = isRetained ? { title: getUnavailableTitle(reason), message: retainedMessage } : null;
    return <JobRetentionContext value={{ ...retention, warning }}>{children(job)}</JobRetentionContext>;
  }

  return (
    <FormScreen title={title} background="background">
      {isLoading ? <Skeleton /> : <JobUnavailable reason={reason} onRetry={refetch} />}
    </FormScreen>
  );
}
