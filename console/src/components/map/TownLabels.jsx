import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';

import { useMap } from './MapCanvas';
import { MapMarker } from './MapMarker';
import { useMapView } from './useMapView';

const MIN_ZOOM = 4;
const LABEL_WIDTH_PX = 130;
const LABEL_HEIGHT_PX = 40;

/** Keeps each town whose label covers no earlier one. The server sends the largest towns first. */
function selectLegibleTowns(towns, map, zoom) {
  const labels = [];
  for (const town of towns) {
    const { x, y } = map.project([town.lat, town.lng], zoom);
    const isCovering = (label) => Math.abs(label.x - x) < LABEL_WIDTH_PX && Math.abs(label.y - y) < LABEL_HEIGHT_PX;
    if (!labels.some(isCovering)) labels.push({ town, x, y });
  }
  return labels.map(({ town }) => town);
}

/** The names of the towns in view, from the server's postcode table. */
export function TownLabels() {
  const map = useMap();
  const view = useMapView();
  const { zoom, bounds } = useDebouncedValue(view);

  const { data: towns = [] } = useQuery({
    queryKey: queryKeys.towns(bounds),
    queryFn: async ({ signal }) => (await fetchJson('/dispatch/towns', { params: bounds, signal })).towns,
    enabled: zoom >= MIN_ZOOM,
    placeholderData: keepPreviousData,
  });

  if (view.zoom < MIN_ZOOM) return null;
  return selectLegibleTowns(towns, map, view.zoom).map(({ town, lat, lng }) => (
    <MapMarker key={`${town}:${lat}:${lng}`} lat={lat} lng={lng} pane="towns">
      <span
        aria-hidden
        className="absolute max-w-32 -translate-x-1/2 translate-y-1 truncate text-xs font-medium text-muted"
      >
        {town}
      </span>
    </MapMarker>
  ));
}
