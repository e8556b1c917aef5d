import { useMemo } from 'react';

import { buildJobList, getDayStart } from '@/domain/jobList';

import { useJobIndex } from './useJobIndex';

/** Returns the result of buildJobList with the index's load state. */
export function useJobList({ filter, query, now }) {
  const { jobs, ...loadState } = useJobIndex();
  const today = getDayStart(now);
  const list = useMemo(() => buildJobList(jobs, { filter, query, today }), [jobs, filter, query, today]);
  return { ...list, ...loadState };
}
