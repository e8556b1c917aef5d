import { useEffect } from 'react';

import { useAccount } from '@/contexts/SessionContext';
import { logger } from '@/utils/logger';

/** Clears the new or changed mark of `job` while it is shown. `job` may be null. */
export function useMarkJobSeen(job) {
  const { jobs } = useAccount();
  const { id, changeMark, dispatchVersion } = job ?? {};

  useEffect(() => {
    if (!changeMark) return;
    jobs
      .markJobSeen(id, dispatchVersion)
      .catch((error) => logger.warn(`Could not mark job ${id} as seen`, error.message));
  }, [jobs, id, changeMark, dispatchVersion]);
}
