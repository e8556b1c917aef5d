import { useDroppable } from '@dnd-kit/core';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

import { getDayFraction, getInitialInstant, listHourStarts } from '@console/schedule/timelineLayout';

import { TIMELINE_ID } from './dropTargets';
import { HourLabels, TimeGrid } from './TimeAxis';
import { WorkerRow } from './WorkerRow';

const HOUR_WIDTH_PX = 104;

export function Timeline({ schedule, dayBounds, isWholeDay, move }) {
  const scrollerRef = useRef(null);
  const { setNodeRef } = useDroppable({ id: TIMELINE_ID });
  const trackWidth = listHourStarts(dayBounds).length * HOUR_WIDTH_PX;

  const scrollToWork = useEffectEvent(() => {
    const instant = getInitialInstant(schedule.dayJobs, dayBounds, Date.now());
    scrollerRef.current.scrollLeft = getDayFraction(instant, dayBounds) * trackWidth;
  });
  useLayoutEffect(() => scrollToWork(), [dayBounds, isWholeDay]);

  return (
    <div
      ref={scrollerRef}
      role="group"
      aria-label="Timeline"
      tabIndex={0}
      className="isolate min-h-0 scroll-pl-[--name-width] scroll-pt-7 overflow-auto -outline-offset-2 [--name-width:8.5rem] sm:[--name-width:13rem]"
    >
      <div
        ref={setNodeRef}
        className="relative min-w-full"
        style={{ width: isWholeDay ? '48rem' : `calc(var(--name-width) + ${trackWidth}px)` }}
      >
        <TimeGrid dayBounds={dayBounds} />
        <HourLabels dayBounds={dayBounds} isWholeDay={isWholeDay} />
        <ul>
          {schedule.rows.map(({ worker, jobs }) => (
            <WorkerRow
              key={worker.id}
              worker={worker}
              jobs={jobs}
              dayBounds={dayBounds}
              incomingMove={move?.assigneeId === worker.id ? move : null}
              movingJobId={move?.job.assigneeId === worker.id ? move.job.id : null}
            />
          ))}
        </ul>
      </div>
    </div>
  );
}
