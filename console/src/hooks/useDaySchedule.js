import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createBoardQuery } from '@console/api/queries';
import { applyPendingUpdates, buildDaySchedule } from '@console/schedule/daySchedule';
import { getDayBounds } from '@console/utils/zonedTime';

import { PENDING_JOB_UPDATES } from './useJobMutations';
import { useOrganization } from './useOrganization';
import { useWorkers } from './useWorkers';

export function useDayBounds(day) {
  const { timeZone } = useOrganization();
  return useMemo(() => getDayBounds(day, timeZone), [day, timeZone]);
}

/**
 * Queries a day's DaySchedule. Unanswered updates are laid over the cached jobs rather than written to the cache,
 * so a refused update rolls back by itself and cannot overwrite a live change.
 */
export function useDaySchedule(day) {
  const bounds = useDayBounds(day);
  const board = useQuery(createBoardQuery(day));
  const workers = useWorkers();
  const updates = useMutationState({ filters: PENDING_JOB_UPDATES, select: (mutation) => mutation.state.variables });

  const data = useMemo(() => {
    if (!board.data || !workers.data) return undefined;
    const jobsById = applyPendingUpdates(board.data.jobsById, updates);
    const { hasMoreUnassignedJobs } = board.data;
    return { ...buildDaySchedule(Object.values(jobsById), workers.data, bounds), jobsById, hasMoreUnassignedJobs };
  }, [board.data, workers.data, updates, bounds]);

  const error = board.error ?? workers.error;
  return { data, error, isError: error !== null, refetch: () => Promise.all([board.refetch(), workers.refetch()]) };
}
