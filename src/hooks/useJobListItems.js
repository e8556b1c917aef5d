import { useMemo } from 'react';

import { countJobsLeftToday, findCurrentJob, getDayStart, groupJobsByDay, selectJobs } from '@/domain/jobList';

import { useJobIndex } from './useJobIndex';

/** Flattens sections for FlashList: `{ type: 'section', sectionKey, jobCount }`, then `{ type: 'job', job }` for each. */
function createListItems(sections) {
  return sections.flatMap(({ key, jobs }) => [
    { type: 'section', id: `section-${key}`, sectionKey: key, jobCount: jobs.length },
    ...jobs.map((job) => ({ type: 'job', id: job.id, job, sectionKey: key })),
  ]);
}

/** Derives Job List from the job index. It recomputes when a job, the filter, the query or the day changes. */
export function useJobListItems({ filter, query, now }) {
  const { jobs, ...loadState } = useJobIndex();
  const today = getDayStart(now);

  const items = useMemo(
    () => createListItems(groupJobsByDay(selectJobs(jobs, { filter, query, today }), today)),
    [jobs, filter, query, today],
  );
  const summary = useMemo(
    () => ({ currentJobId: findCurrentJob(jobs, today)?.id, jobsLeftCount: countJobsLeftToday(jobs, today) }),
    [jobs, today],
  );

  return { items, ...summary, ...loadState };
}
