import { ArrowLeft, ArrowRight, FileText, UserRoundPen, UserRoundX } from 'lucide-react';
import { useNavigate } from 'react-router';

import { formatAddress } from '@/domain/address';
import { isActiveStatus } from '@/domain/jobStatus';
import { RETURN_ACTION } from '@console/components/job/StatusMenu';
import { MenuList, StatusPill } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';
import { isInProgress } from '@console/schedule/daySchedule';
import { createMove } from '@console/schedule/jobMove';
import { shiftInstantByDays } from '@console/utils/zonedTime';

import { listJobWarnings } from './JobBlock';

/** A job's summary, and every move that a drag can make. */
export function JobMenu({ job, anchor, onMove, onEditSchedule, onReturn, onClose }) {
  const navigate = useNavigate();
  const { timeZone } = useFormatters();
  const move = createMove(job);
  const moveByDays = (dayCount) => onMove({ ...move, start: shiftInstantByDays(move.start, dayCount, timeZone) });

  const moveItems = [
    isInProgress(job) && { label: RETURN_ACTION.label, icon: RETURN_ACTION.icon, onSelect: onReturn },
    { label: 'Assign or move…', icon: UserRoundPen, onSelect: onEditSchedule },
    { label: 'Move to next day', icon: ArrowRight, onSelect: () => moveByDays(1) },
    { label: 'Move to previous day', icon: ArrowLeft, onSelect: () => moveByDays(-1) },
    job.assigneeId && { label: 'Unassign', icon: UserRoundX, onSelect: () => onMove({ ...move, assigneeId: null }) },
  ];
  const items = [
    { label: 'Open job', icon: FileText, onSelect: () => navigate(`/jobs/${job.id}`) },
    ...(isActiveStatus(job.status) ? moveItems : []),
  ];

  return (
    <MenuList
      anchor={anchor}
      align="start"
      label={job.customerName}
      header={<JobSummary job={job} />}
      items={items}
      onClose={onClose}
    />
  );
}

function JobSummary({ job }) {
  const { formatTimeWindow } = useFormatters();

  return (
    <div className="w-72 space-y-1">
      <div className="flex items-center justify-between gap-2 text-[13px] text-muted">
        {job.number} · {formatTimeWindow(job)}
        <StatusPill status={job.status} isUnassigned={job.assigneeId === null} />
      </div>
      <p className="line-clamp-2 text-base font-bold leading-5">{job.customerName}</p>
      <p className="line-clamp-2 text-muted">{formatAddress(job)}</p>
      {job.description && <p className="line-clamp-3">{job.description}</p>}
      {listJobWarnings(job, false).map(({ icon: Icon, label }) => (
        <p key={label} className="flex items-center gap-1.5 font-medium text-warning">
          <Icon size={14} />
          {label}
        </p>
      ))}
    </div>
  );
}
