import { memo } from 'react';

import { STATUS_LABELS } from '@/domain/jobStatus';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';
import { arePropsAndJobsEqual } from '@console/utils/arePropsAndJobsEqual';
import { joinClasses } from '@console/utils/joinClasses';

import { MapMarker } from './MapMarker';

const calculateMean = (jobs, key) => jobs.reduce((sum, job) => sum + job[key], 0) / jobs.length;

function getAppearance(jobs) {
  if (jobs.length > 1) {
    return {
      label: `${jobs.length} jobs`,
      content: jobs.length,
      colorClassName: 'border-surface bg-primary text-on-primary',
    };
  }

  const [{ customerName, status, assigneeId }] = jobs;
  const { icon: Icon, markerClassName } = STATUS_APPEARANCES[status];
  return {
    label: `${customerName}, ${assigneeId === null ? 'Unassigned' : STATUS_LABELS[status]}`,
    content: <Icon size={12} strokeWidth={2.75} />,
    colorClassName: assigneeId === null ? 'border-header bg-white text-header' : `border-white ${markerClassName}`,
  };
}

/** The pin of one job or a cluster. It is not a tab stop: the timeline and the lists lead to the same jobs. */
export const JobPin = memo(function JobPin({ jobs, isSelected, onSelect }) {
  const { label, content, colorClassName } = getAppearance(jobs);

  return (
    <MapMarker lat={calculateMean(jobs, 'lat')} lng={calculateMean(jobs, 'lng')}>
      <button
        type="button"
        tabIndex={-1}
        aria-label={label}
        title={label}
        onClick={() => onSelect(jobs.map(({ id }) => id))}
        className={joinClasses(
          'pointer-events-auto absolute -left-[13px] -top-[31px] flex size-[26px] rotate-45 items-center justify-center',
          'rounded-full rounded-br-none border-2 shadow-md transition-transform hover:scale-110',
          colorClassName,
          isSelected && 'scale-125',
        )}
      >
        <span className="-rotate-45 text-[11px] font-bold">{content}</span>
      </button>
    </MapMarker>
  );
}, arePropsAndJobsEqual);
