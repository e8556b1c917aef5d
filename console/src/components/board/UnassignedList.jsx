import { useDroppable } from '@dnd-kit/core';
import { GripVertical } from 'lucide-react';
import { memo } from 'react';
import { Link } from 'react-router';

import { useFormatters } from '@console/hooks/useFormatters';
import { joinClasses } from '@console/utils/joinClasses';
import { getDay } from '@console/utils/zonedTime';

import { UNASSIGNED_LIST_ID } from './dropTargets';
import { JobHandle } from './JobHandle';

export function UnassignedList({ schedule, day, move }) {
  const { setNodeRef } = useDroppable({ id: UNASSIGNED_LIST_ID });
  const { unassignedJobs, dayJobs, hasMoreUnassignedJobs } = schedule;
  const isDropTarget = move?.assigneeId === null && move.job.assigneeId !== null;
  const jobsOnDay = dayJobs.filter((job) => job.assigneeId === null);
  const jobs = [...new Set([...jobsOnDay, ...unassignedJobs])];

  return (
    <section
      ref={setNodeRef}
      aria-label="Unassigned"
      data-assignee-id=""
      className={joinClasses(
        'flex max-h-96 shrink-0 flex-col rounded-card lg:max-h-[55%]',
        isDropTarget && 'bg-primary/5 outline-dashed outline-2 outline-offset-2 outline-primary',
      )}
    >
      <h2 className="section-label px-1 pb-2 pt-1">
        Unassigned · {jobs.length}
        {hasMoreUnassignedJobs && '+'}
      </h2>
      {jobs.length === 0 && (
        <p className="rounded-card border border-dashed border-outline px-4 py-5 text-center text-muted">
          Every job has a worker.
        </p>
      )}
      <ul className="min-h-0 space-y-2 overflow-y-auto rounded-card empty:hidden">
        {jobs.map((job) => (
          <UnassignedCard key={job.id} job={job} day={day} isMoving={move?.job.id === job.id} />
        ))}
      </ul>
      {hasMoreUnassignedJobs && (
        <Link to="/jobs" className="text-link mx-1 mt-2">
          Find the rest under Jobs
        </Link>
      )}
    </section>
  );
}

const UnassignedCard = memo(function UnassignedCard({ job, day, isMoving }) {
  const { timeZone, formatShortDate, formatTimeWindow } = useFormatters();
  const isOnOtherDay = getDay(job.scheduledStart, timeZone) !== day;

  return (
    <li>
      <JobHandle
        job={job}
        isMoving={isMoving}
        className="flex w-full items-center gap-2 rounded-card bg-surface py-2.5 pl-4 pr-3 -outline-offset-2 hover:bg-surface/60"
      >
        <span className="min-w-0 flex-1">
          <span className="block truncate text-[13px] font-medium text-muted">
            {isOnOtherDay && <span className="text-primary">{formatShortDate(job.scheduledStart)} · </span>}
            {formatTimeWindow(job)}
          </span>
          <span className="block truncate text-[15px] font-bold">{job.customerName}</span>
          <span className="block truncate text-[13px] text-muted">{job.description || job.address}</span>
        </span>
        <GripVertical size={18} className="shrink-0 text-muted" />
      </JobHandle>
    </li>
  );
});
