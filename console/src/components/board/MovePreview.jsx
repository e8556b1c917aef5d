import { useEffect, useRef } from 'react';

import { useFormatters } from '@console/hooks/useFormatters';
import { doIntervalsOverlap, findOverlappingJobs, getJobInterval } from '@console/schedule/daySchedule';
import { previewMove } from '@console/schedule/jobMove';
import { getBlockSpan } from '@console/schedule/timelineLayout';
import { joinClasses } from '@console/utils/joinClasses';

/** The outline of where a job would land among a worker's `jobs`. */
export function MovePreview({ move, jobs, dayBounds }) {
  const { formatTime } = useFormatters();
  const elementRef = useRef(null);
  const movedJob = previewMove(move);
  const isOverlapping = findOverlappingJobs(movedJob, jobs).length > 0;

  useEffect(() => {
    if (move.isKeyboard) elementRef.current?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [move]);

  if (!doIntervalsOverlap(getJobInterval(movedJob), dayBounds)) return null;
  return (
    <div
      ref={elementRef}
      aria-hidden
      style={getBlockSpan(movedJob, dayBounds)}
      className={joinClasses(
        'pointer-events-none absolute inset-y-1.5 flex flex-col justify-center overflow-hidden whitespace-nowrap',
        'rounded-[10px] border-2 border-dashed bg-surface/90 px-1.5 text-xs',
        isOverlapping ? 'border-danger text-danger' : 'border-primary',
      )}
    >
      <span className="text-[13px] font-semibold">{formatTime(move.start)}</span>
      {isOverlapping && 'Overlaps'}
    </div>
  );
}
