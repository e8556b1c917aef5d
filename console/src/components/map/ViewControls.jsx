import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Minus, Plus, Scan } from 'lucide-react';
import { useEffect, useEffectEvent } from 'react';

import { locationsQuery } from '@console/api/queries';
import { IconButton } from '@console/components/ui';

import { useMap } from './MapCanvas';

const FIT_OPTIONS = { padding: [44, 44], maxZoom: 15, animate: false };

/**
 * The zoom buttons. The view fits `points` and the positions of `workerIds` when `viewKey` changes, or when the first
 * of either appears. Later changes leave the view where the dispatcher put it.
 */
export function ViewControls({ viewKey, points, workerIds }) {
  const map = useMap();
  const queryClient = useQueryClient();
  const pickLocations = (locations = {}) => workerIds.flatMap((workerId) => locations[workerId] ?? []);
  const { data: hasLocations } = useQuery({ ...locationsQuery, select: (data) => pickLocations(data).length > 0 });
  const hasPoints = points.length > 0;

  function fitView() {
    const positions = [...points, ...pickLocations(queryClient.getQueryData(locationsQuery.queryKey))];
    const corners = positions.map(({ lat, lng }) => [lat, lng]);
    if (corners.length > 0) map.invalidateSize().fitBounds(corners, FIT_OPTIONS);
  }

  const fitViewOnChange = useEffectEvent(fitView);
  useEffect(() => fitViewOnChange(), [map, viewKey, hasPoints, hasLocations]);

  return (
    <div className="absolute right-3 top-3 flex flex-col rounded-full bg-surface p-0.5 shadow-md">
      <IconButton icon={Plus} label="Zoom in on the map" onClick={() => map.zoomIn()} />
      <IconButton icon={Minus} label="Zoom out of the map" onClick={() => map.zoomOut()} />
      <IconButton icon={Scan} label="Show everything" disabled={!hasPoints && !hasLocations} onClick={fitView} />
    </div>
  );
}
