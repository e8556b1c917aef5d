import { useCallback } from 'react';
import { useNavigate } from 'react-router';

import { hasCoordinates } from '@/domain/geo';
import { useToday } from '@console/hooks/useToday';
import { findStartedJob } from '@console/schedule/daySchedule';

import { JobPins } from './JobPins';
import { MapCanvas } from './MapCanvas';
import { ViewControls } from './ViewControls';
import { WorkerMarker } from './WorkerMarker';

const NO_HISTORY = [];

/**
 * A day's job pins, and today the workers' positions. With `workerId` it shows only that worker, and the view also
 * fits `history`. `schedule` is undefined while it loads.
 */
export function ScheduleMap({ day, schedule, workerId, history = NO_HISTORY, children }) {
  const navigate = useNavigate();
  const selectWorker = useCallback((id) => navigate(`/map?worker=${id}`), [navigate]);
  const isShown = (id) => !workerId || id === workerId;

  const isToday = day === useToday();
  const rows = (schedule?.rows ?? []).filter(({ worker }) => isToday && worker.sharingLocation && isShown(worker.id));
  const jobs = (schedule?.dayJobs ?? []).filter((job) => hasCoordinates(job) && isShown(job.assigneeId));

  return (
    <MapCanvas>
      <ViewControls
        viewKey={[day, workerId, history.length > 0].join()}
        points={[...jobs, ...history]}
        workerIds={rows.map(({ worker }) => worker.id)}
      />
      <JobPins jobs={jobs} />
      {rows.map((row) => (
        <WorkerMarker
          key={row.worker.id}
          worker={row.worker}
          jobStatus={findStartedJob(row.jobs)?.status}
          onSelect={selectWorker}
        />
      ))}
      {children}
    </MapCanvas>
  );
}
