import { ZoomIn, ZoomOut } from 'lucide-react';
import { useState } from 'react';

import { formatCount, joinDetails } from '@/utils/wording';
import { IconButton, QueryContent, SkeletonRows } from '@console/components/ui';

import { DayNavigator } from './DayNavigator';
import { NoWorkersState } from './NoWorkersState';
import { Timeline } from './Timeline';

export function ScheduleCard({ query, dayBounds, move }) {
  const [isWholeDay, setIsWholeDay] = useState(false);

  return (
    <section
      aria-label="Schedule"
      className="flex max-h-[70dvh] shrink-0 flex-col overflow-hidden rounded-card bg-surface lg:max-h-[68%]"
    >
      <div className="flex flex-wrap items-center gap-x-2 px-3 pb-1 pt-2.5">
        <DayNavigator />
        <p className="ml-auto text-muted">{query.data && summarizeDay(query.data)}</p>
        <IconButton
          icon={isWholeDay ? ZoomIn : ZoomOut}
          label={isWholeDay ? 'Zoom in' : 'Show the whole day'}
          onClick={() => setIsWholeDay(!isWholeDay)}
        />
      </div>
      <QueryContent query={query} errorTitle="The board didn’t load" skeleton={<SkeletonRows rowCount={4} />}>
        {(schedule) =>
          schedule.rows.length === 0 ? (
            <NoWorkersState />
          ) : (
            <Timeline schedule={schedule} dayBounds={dayBounds} isWholeDay={isWholeDay} move={move} />
          )
        }
      </QueryContent>
    </section>
  );
}

function summarizeDay({ dayJobs, rows }) {
  const completedCount = dayJobs.filter(({ status }) => status === 'completed').length;
  const onShiftCount = rows.filter(({ worker }) => worker.sharingLocation).length;
  return joinDetails(
    formatCount(dayJobs.length, 'job'),
    completedCount > 0 && `${completedCount} completed`,
    `${formatCount(onShiftCount, 'worker')} on shift`,
  );
}
