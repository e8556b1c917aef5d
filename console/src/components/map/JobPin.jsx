import { memo } from 'react';

import { isActiveStatus, STATUS_LABELS } from '@/domain/jobStatus';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';
import { joinClasses } from '@console/utils/joinClasses';

import { MapMarker } from './MapMarker';

const ACTIVE_JOB_Z_INDEX_OFFSET = 5_000;

/** A job's pin. It is not a tab stop, because a day can have hundreds; the timeline and lists lead to the same jobs. */
export const JobPin = memo(function JobPin({ job, isSelected, onSelect }) {
  const { icon: Icon, markerClassName } = STATUS_APPEARANCES[job.status];
  const label = `${job.customerName}, ${job.assigneeId === null ? 'Unassigned' : STATUS_LABELS[job.status]}`;

  return (
    <MapMarker lat={job.lat} lng={job.lng} zIndexOffset={isActiveStatus(job.status) ? ACTIVE_JOB_Z_INDEX_OFFSET : 0}>
      <button
        type="button"
        tabIndex={-1}
        aria-label={label}
        title={label}
        onClick={() => onSelect(job.id)}
        className={joinClasses(
          'pointer-events-auto absolute -left-[13px] -top-[31px] flex size-[26px] rotate-45 items-center justify-center',
          'rounded-full rounded-br-none border-2 shadow-md transition-transform hover:scale-110',
          job.assigneeId === null ? 'border-header bg-white text-header' : `border-white ${markerClassName}`,
          isSelected && 'scale-125',
        )}
      >
        <Icon size={12} strokeWidth={2.75} className="-rotate-45" />
      </button>
    </MapMarker>
  );
});
