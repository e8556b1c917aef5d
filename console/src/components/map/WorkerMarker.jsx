import { memo } from 'react';

import { Avatar, TimeAgo } from '@console/components/ui';
import { useWorkerLocation } from '@console/hooks/useWorkerLocation';
import { STATUS_APPEARANCES } from '@console/styles/statusAppearance';
import { joinClasses } from '@console/utils/joinClasses';

import { BatteryLevel } from './BatteryLevel';
import { MapMarker } from './MapMarker';

const WORKER_Z_INDEX_OFFSET = 10_000;

/** A worker's latest position with its age, in the color of their current job, or grey once it is stale. */
export const WorkerMarker = memo(function WorkerMarker({ worker, jobStatus, onSelect }) {
  const { location, isStale } = useWorkerLocation(worker);
  if (!location) return null;
  const colorClassName = STATUS_APPEARANCES[jobStatus]?.markerClassName ?? 'bg-header text-white';

  return (
    <MapMarker lat={location.lat} lng={location.lng} zIndexOffset={WORKER_Z_INDEX_OFFSET}>
      <button
        type="button"
        title={worker.displayName}
        onClick={() => onSelect(worker.id)}
        className="pointer-events-auto absolute flex -translate-x-1/2 -translate-y-[18px] flex-col items-center rounded-xl"
      >
        <span className="sr-only">
          {worker.displayName}, {isStale && 'last seen'}{' '}
        </span>
        <Avatar
          name={worker.displayName}
          className={joinClasses(
            'border-2 border-white shadow-md',
            isStale ? 'bg-zinc-300 text-zinc-700' : colorClassName,
          )}
        />
        <span className="-mt-1 flex items-center gap-1 whitespace-nowrap rounded-full bg-surface px-1.5 text-[11px] font-medium leading-[18px] text-primary shadow">
          <TimeAgo instant={location.recordedAt} /> <BatteryLevel batteryPct={location.batteryPct} />
        </span>
      </button>
    </MapMarker>
  );
});
