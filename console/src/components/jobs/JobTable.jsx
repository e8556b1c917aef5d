import { TriangleAlert } from 'lucide-react';

import { formatLocality } from '@/domain/address';
import { isActiveStatus } from '@/domain/jobStatus';
import { CellText, Pill, StatusPill, Table } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

function ScheduleCell({ job }) {
  const { formatDate, formatTimeWindow } = useFormatters();
  return <CellText detail={formatTimeWindow(job)}>{formatDate(job.scheduledStart)}</CellText>;
}

function WorkerCell({ job }) {
  if (!job.assigneeId) return <span className="text-muted">Nobody</span>;
  const isWaiting = isActiveStatus(job.status) && !job.isOnPhone;
  return (
    <CellText className="max-w-44" detail={isWaiting && 'Not on the phone yet'}>
      {job.assigneeName}
    </CellText>
  );
}

function StatusCell({ job }) {
  return (
    <div className="flex flex-wrap gap-1">
      <StatusPill status={job.status} isUnassigned={!job.assigneeId} />
      {job.rejectedChangeCount > 0 && (
        <Pill tone="warning" icon={TriangleAlert}>
          {job.rejectedChangeCount} not applied
        </Pill>
      )}
    </div>
  );
}

export const SCHEDULE_COLUMN = { header: 'Scheduled', render: (job) => <ScheduleCell job={job} /> };

export const ADDRESS_COLUMN = {
  header: 'Address',
  render: (job) => <CellText detail={formatLocality(job)}>{job.address}</CellText>,
};

const COLUMNS = [
  { header: 'Job', className: 'whitespace-nowrap tabular-nums text-muted', render: (job) => job.number },
  {
    header: 'Customer',
    render: (job) => (
      <CellText to={`/jobs/${job.id}`} detail={job.description} className="max-w-72">
        {job.customerName}
      </CellText>
    ),
  },
  ADDRESS_COLUMN,
  SCHEDULE_COLUMN,
  { header: 'Worker', render: (job) => <WorkerCell job={job} /> },
  { header: 'Status', render: (job) => <StatusCell job={job} /> },
];

export function JobTable({ jobs }) {
  return <Table label="Jobs" columns={COLUMNS} rows={jobs} />;
}
