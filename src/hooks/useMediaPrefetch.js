import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/SessionContext';
import { isActiveStatus } from '@/domain/jobStatus';
import { logger } from '@/utils/logger';

import { useIsOnline } from './useIsOnline';
import { createMediaQuery } from './useMediaFile';
import { useMediaLibrary } from './useMediaLibrary';

// Later jobs download their files when they change or are opened.
const UPCOMING_JOB_COUNT = 25;

async function listUpcomingJobs(account) {
  const upcomingRows = (await account.jobs.listJobIndex())
    .filter((row) => row.isActive)
    .sort((first, second) => Date.parse(first.scheduledStart) - Date.parse(second.scheduledStart))
    .slice(0, UPCOMING_JOB_COUNT);
  return Promise.all(upcomingRows.map((row) => account.jobs.getJob(row.id)));
}

/** Downloads the photos and signatures of active jobs one at a time, so that they are there on a site without coverage. */
export function useMediaPrefetch() {
  const account = useAccount();
  const mediaLibrary = useMediaLibrary();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    let isStopped = false;
    let queueTail = Promise.resolve();

    function enqueueJobs(jobs) {
      const activeJobs = jobs.filter((job) => job && isActiveStatus(job.status));
      const records = activeJobs.flatMap((job) => [...job.photos, ...job.signatures.slice(-1)]);
      for (const record of records.filter(({ remotePath }) => remotePath)) {
        queueTail = queueTail.then(
          () => isStopped || queryClient.prefetchQuery(createMediaQuery(mediaLibrary, record)),
        );
      }
    }

    listUpcomingJobs(account).then(enqueueJobs, (error) => logger.warn('Media prefetch failed:', error.message));
    const unsubscribe = account.sync.subscribeToPulls(({ changes }) => enqueueJobs(changes.map(({ after }) => after)));
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }, [account, isOnline, mediaLibrary, queryClient]);
}
