import { useState } from 'react';

import { getBoundingRegion, hasCoordinates } from '@/domain/geo';

/**
 * Decides what the map shows: the overview, the selected job or a point. New `routeParams` select their `jobId`.
 * `requestId` changes with each request, so that repeating one moves the camera back after the worker has panned.
 */
export function useMapCamera({ stops, overviewRegion, routeParams }) {
  const [request, setRequest] = useState({ id: 0, routeParams, jobId: routeParams?.jobId });
  const makeRequest = (target) => setRequest((current) => ({ id: current.id + 1, routeParams, ...target }));
  if (request.routeParams !== routeParams) makeRequest({ jobId: routeParams?.jobId });

  const center = request.point ?? stops.find(({ job }) => job.id === request.jobId)?.job;
  return {
    region: hasCoordinates(center) ? getBoundingRegion([center]) : overviewRegion,
    requestId: request.id,
    selectedJobId: request.jobId,
    showOverview: () => makeRequest({}),
    showJob: (jobId) => makeRequest({ jobId }),
    showPoint: (point) => makeRequest({ jobId: request.jobId, point }),
  };
}
