import { useQuery } from '@tanstack/react-query';

import { fetchJson } from '@console/api/client';
import { locationsQuery } from '@console/api/queries';
import { queryKeys } from '@console/api/queryKeys';
import { MINUTE_MS } from '@console/utils/zonedTime';

import { useClockValue } from './useNow';

const STALE_LOCATION_AGE_MS = 5 * MINUTE_MS;

/** Subscribes to one worker's position, so another worker's ping renders nothing here. Off shift it is null. */
export function useWorkerLocation(worker) {
  const { data } = useQuery({ ...locationsQuery, select: (locations) => locations[worker.id] ?? null });
  const location = (worker.sharingLocation && data) || null;
  const isStale = useClockValue(
    (now) => location !== null && now - Date.parse(location.recordedAt) > STALE_LOCATION_AGE_MS,
  );
  return { location, isStale };
}

/** Queries a worker's positions on `day`, oldest first. It is idle without `workerId`. */
export function useLocationHistory(workerId, day) {
  return useQuery({
    queryKey: queryKeys.pings(workerId, day),
    queryFn: async () => (await fetchJson(`/dispatch/workers/${workerId}/pings`, { params: { date: day } })).locations,
    enabled: Boolean(workerId),
  });
}
