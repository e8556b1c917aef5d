import { createContext, useContext, useLayoutEffect, useState } from 'react';

import { isActiveStatus } from '@/domain/jobStatus';

import { useJob } from './useJob';

/** Provides the `retention` of useRetainedJob, to which a screen may add a `warning` for its form. */
export const JobRetentionContext = createContext({ retainJob: null, warning: null });

/**
 * Like useJob, but `job` keeps its last editable value while a descendant calls useJobRetention. A sync that closes
 * or removes the job then unmounts no unsaved input. `currentJob` is the stored job, or null.
 */
export function useRetainedJob(jobId, isStatusEditable = isActiveStatus) {
  const { job: currentJob, ...loadState } = useJob(jobId);
  const [editableJob, setEditableJob] = useState(null);
  const [referenceCount, setReferenceCount] = useState(0);
  const [retention] = useState({
    warning: null,
    retainJob() {
      setReferenceCount((count) => count + 1);
      return () => setReferenceCount((count) => count - 1);
    },
  });

  const isEditable = currentJob !== null && isStatusEditable(currentJob.status);
  if (isEditable && currentJob !== editableJob) setEditableJob(currentJob);
  const isRetained = !isEditable && referenceCount > 0 && editableJob?.id === jobId;

  return { ...loadState, job: isRetained ? editableJob : currentJob, currentJob, isRetained, retention };
}

/** Keeps the screen's job on display while `shouldRetain` is true. Returns the screen's warning, or null. */
export function useJobRetention(shouldRetain) {
  const { retainJob, warning } = useContext(JobRetentionContext);
  useLayoutEffect(() => (shouldRetain ? retainJob?.() : undefined), [shouldRetain, retainJob]);
  return warning;
}
