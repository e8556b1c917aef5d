import { ChevronLeft } from 'lucide-react';

import { formatCount } from '@/utils/wording';
import { Button, QueryContent, Skeleton } from '@console/components/ui';

import { JobLinkList } from './JobLinkList';
import { WorkerSummary } from './WorkerList';

/** The side panel for one worker: their jobs, and the state of their location history. */
export function WorkerDay({ row: { worker, jobs }, historyQuery, backUrl }) {
  return (
    <div>
      <Button variant="ghost" size="sm" icon={ChevronLeft} to={backUrl} className="!pl-1.5 -outline-offset-2">
        All workers
      </Button>
      <WorkerSummary worker={worker} jobs={jobs} />
      <h3 className="section-label px-2.5 pb-1 pt-4">Route</h3>
      <QueryContent
        query={historyQuery}
        errorTitle="The route didn’t load"
        skeleton={<Skeleton className="mx-2.5 h-5" />}
      >
        {(pings) => (
          <p className="px-2.5 text-muted">
            {pings.length === 0
              ? 'No positions on this day. They are recorded only on shift.'
              : `${formatCount(pings.length, 'position')} recorded. Move the slider to follow the day.`}
          </p>
        )}
      </QueryContent>
      <h3 className="section-label px-2.5 pb-1 pt-4">Jobs</h3>
      {jobs.length === 0 ? <p className="px-2.5 pb-2 text-muted">No jobs on this day.</p> : <JobLinkList jobs={jobs} />}
    </div>
  );
}
