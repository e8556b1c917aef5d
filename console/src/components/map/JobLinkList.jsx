import { Link } from 'react-router';

import { joinDetails } from '@/utils/wording';
import { StatusPill } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

export function JobLinkList({ jobs, showsAssignee }) {
  const { formatTimeWindow } = useFormatters();

  return (
    <ul>
      {jobs.map((job) => (
        <li key={job.id}>
          <Link
            to={`/jobs/${job.id}`}
            className="flex items-center gap-2 rounded-xl px-2.5 py-2 -outline-offset-2 hover:bg-background"
          >
            <span className="min-w-0 flex-1">
              <span className="block truncate font-semibold">{job.customerName}</span>
              <span className="block truncate text-[13px] text-muted">
                {joinDetails(formatTimeWindow(job), showsAssignee && job.assigneeName)}
              </span>
            </span>
            <StatusPill status={job.status} isUnassigned={job.assigneeId === null} />
          </Link>
        </li>
      ))}
    </ul>
  );
}
