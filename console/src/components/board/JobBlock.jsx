import { CloudOff, Layers, TriangleAlert } from 'lucide-react';

import { STATUS_LABELS } from '@/domain/jobStatus';
import { useFormatters } from '@console/hooks/useFormatters';
import { getBlockSpan } from '@console/schedule/timelineLayout';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';
import { joinClasses } from '@console/utils/joinClasses';

import { JobHandle } from './JobHandle';

// The label of a long job stays in view while the timeline scrolls. Each sticky element costs a compositing layer.
const LONG_JOB_MIN = 150;

/** Returns what needs the dispatcher's attention about an assigned job. */
export function listJobWarnings(job, isOverlapping) {
  return [
    isOverlapping && { icon: Layers, label: 'Overlaps another job' },
    job.rejectedChangeCount > 0 && { icon: TriangleAlert, label: 'Has changes that were not applied' },
    job.assigneeId !== null && !job.isOnPhone && { icon: CloudOff, label: 'Not on the phone yet' },
  ].filter(Boolean);
}

export function JobBlock({ job, dayBounds, top, isOverlapping, isMoving }) {
  const { formatTimeWindow } = useFormatters();
  const { icon: StatusIcon, fillClassName } = STATUS_APPEARANCES[job.status];
  const warnings = listJobWarnings(job, isOverlapping);
  const statusLabel = STATUS_LABELS[job.status];
  const label = [job.customerName, statusLabel, formatTimeWindow(job), ...warnings.map((item) => item.label)].join(
    ', ',
  );

  return (
    <div className="absolute h-11 px-px" style={{ ...getBlockSpan(job, dayBounds), top }}>
      <JobHandle
        job={job}
        isMoving={isMoving}
        aria-label={label}
        title={label}
        className={joinClasses(
          'block size-full overflow-clip rounded-[10px] text-xs outline-offset-1 hover:brightness-95',
          fillClassName,
          isOverlapping && 'ring-[1.5px] ring-inset ring-danger',
        )}
      >
        <span
          className={joinClasses(
            'block w-fit max-w-full px-2',
            job.durationMin >= LONG_JOB_MIN && 'sticky left-[--name-width]',
          )}
        >
          <span className="block truncate text-[13px] font-semibold leading-[18px]">{job.customerName}</span>
          <span className="flex items-center gap-1">
            <StatusIcon size={12} className="shrink-0" />
            <span className="truncate">{statusLabel}</span>
            {warnings.map(({ icon: Icon, label: warningLabel }) => (
              <Icon key={warningLabel} size={12} className="shrink-0" />
            ))}
          </span>
        </span>
      </JobHandle>
    </div>
  );
}
