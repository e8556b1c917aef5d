import { memo } from 'react';

import { Avatar } from '@console/components/ui';
import { findStartedJob } from '@console/schedule/daySchedule';
import { layOutJobs } from '@console/schedule/timelineLayout';
import { arePropsAndJobsEqual } from '@console/utils/arePropsAndJobsEqual';
import { joinClasses } from '@console/utils/joinClasses';

import { JobBlock } from './JobBlock';
import { MovePreview } from './MovePreview';
import { WorkerStatus } from './WorkerStatus';

const LANE_HEIGHT_PX = 48;
const ROW_PADDING_PX = 6;

/** One worker's day. `incomingMove` is the move that targets this row, and `movingJobId` a job that is leaving it. */
export const WorkerRow = memo(function WorkerRow({ worker, jobs, dayBounds, incomingMove, movingJobId }) {
  const { laneCount, blocks } = layOutJobs(jobs, dayBounds);

  return (
    <li
      aria-label={worker.displayName}
      data-assignee-id={worker.isActive ? worker.id : undefined}
      style={{ height: laneCount * LANE_HEIGHT_PX + ROW_PADDING_PX + 3 }}
      className={joinClasses('flex border-b border-divider [content-visibility:auto]', incomingMove && 'bg-primary/5')}
    >
      <div
        className={joinClasses(
          'sticky left-0 z-10 flex w-[--name-width] shrink-0 items-center gap-2.5 border-r border-divider pl-4 pr-2',
          incomingMove ? 'bg-secondary' : 'bg-surface',
        )}
      >
        <Avatar name={worker.displayName} className="bg-secondary max-sm:hidden" />
        <div className="min-w-0">
          <p title={worker.displayName} className="truncate font-semibold">
            {worker.displayName}
          </p>
          <p className="truncate text-xs text-muted">
            <WorkerStatus worker={worker} jobStatus={findStartedJob(jobs)?.status} />
          </p>
        </div>
      </div>
      <div data-track className="relative flex-1">
        {blocks.map(({ job, laneIndex, isOverlapping }) => (
          <JobBlock
            key={job.id}
            job={job}
            dayBounds={dayBounds}
            top={ROW_PADDING_PX + laneIndex * LANE_HEIGHT_PX}
            isOverlapping={isOverlapping}
            isMoving={job.id === movingJobId}
          />
        ))}
        {incomingMove && <MovePreview move={incomingMove} jobs={jobs} dayBounds={dayBounds} />}
      </div>
    </li>
  );
}, arePropsAndJobsEqual);
