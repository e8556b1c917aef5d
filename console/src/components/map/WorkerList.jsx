import { memo } from 'react';
import { Link } from 'react-router';

import { formatCount } from '@/utils/wording';
import { WorkerStatus } from '@console/components/board/WorkerStatus';
import { Avatar } from '@console/components/ui';
import { useWorkerLocation } from '@console/hooks/useWorkerLocation';
import { findStartedJob } from '@console/schedule/daySchedule';
import { arePropsAndJobsEqual } from '@console/utils/arePropsAndJobsEqual';

import { BatteryLevel } from './BatteryLevel';

/** Workers on shift come first. `getWorkerUrl` returns the link to a worker's day. */
export function WorkerList({ rows, getWorkerUrl }) {
  const sortedRows = [...rows].sort((first, second) => second.worker.sharingLocation - first.worker.sharingLocation);

  return (
    <ul aria-label="Workers">
      {sortedRows.map(({ worker, jobs }) => (
        <WorkerItem key={worker.id} worker={worker} jobs={jobs} url={getWorkerUrl(worker.id)} />
      ))}
    </ul>
  );
}

const WorkerItem = memo(function WorkerItem({ worker, jobs, url }) {
  return (
    <li>
      <Link to={url} className="block rounded-xl -outline-offset-2 hover:bg-background">
        <WorkerSummary worker={worker} jobs={jobs} />
      </Link>
    </li>
  );
}, arePropsAndJobsEqual);

export function WorkerSummary({ worker, jobs }) {
  const { location } = useWorkerLocation(worker);

  return (
    <span className="flex items-center gap-3 px-2.5 py-2">
      <Avatar name={worker.displayName} />
      <span className="min-w-0 flex-1">
        <span className="block truncate font-semibold">{worker.displayName}</span>
        <span className="block truncate text-[13px] text-muted">
          <WorkerStatus worker={worker} jobStatus={findStartedJob(jobs)?.status} />
        </span>
      </span>
      <span className="flex flex-col items-end text-[13px] text-muted">
        {formatCount(jobs.length, 'job')}
        {location && <BatteryLevel batteryPct={location.batteryPct} />}
      </span>
    </span>
  );
}
