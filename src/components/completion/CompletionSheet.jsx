import { useEffect } from 'react';

import { getMissingWork } from '@/domain/completion';
import { useJob } from '@/hooks/useJob';
import { useOrganizationData } from '@/hooks/useOrganizationData';

import { ConfirmCompletionSheet } from './ConfirmCompletionSheet';
import { MissingWorkSheet } from './MissingWorkSheet';

/** Answers a tap on Complete with what is still missing, or else with the one confirmation. */
export function CompletionSheet({ jobId, isVisible, onClose }) {
  const { job, isLoading: isJobLoading } = useJob(isVisible ? jobId : undefined);
  const { fieldDefinitions, isLoading: areDefinitionsLoading } = useOrganizationData();
  const isReady = isVisible && !isJobLoading && !areDefinitionsLoading;
  const canComplete = job?.status === 'on_site';

  // A sync can cancel or reassign the job while the sheet is open.
  useEffect(() => {
    if (isReady && !canComplete) onClose();
  }, [isReady, canComplete, onClose]);

  if (!isReady || !canComplete) return null;
  const missingWork = getMissingWork(job, fieldDefinitions);
  if (missingWork.missingCount > 0)
    return <MissingWorkSheet jobId={jobId} missingWork={missingWork} onClose={onClose} />;
  return <ConfirmCompletionSheet job={job} onClose={onClose} />;
}
