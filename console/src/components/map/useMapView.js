import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useMap } from './MapCanvas';

const clamp = (value, limit) => Math.min(Math.max(value, -limit), limit);

function getView(map) {
  const bounds = map.getBounds();
  return {
    zoom: map.getZoom(),
    bounds: {
      south: clamp(bounds.getSouth(), 90),
      north: clamp(bounds.getNorth(), 90),
      west: clamp(bounds.getWest(), 180),
      east: clamp(bounds.getEast(), 180),
    },
  };
}

/** @returns {{zoom: number, bounds: {south: number, north: number, west: number, east: number}}} */
export function useMapView() {
  const map = useMap();
  const subscribeToView = useCallback(
    (listener) => {
      map.on('moveend', listener);
      return () => map.off('moveend', listener);
    },
    [map],
  );
  // A string snapshot compares by value.
  const serializedView = useSyncExternalStore(subscribeToView, () => JSON.stringify(getView(map)));
  return useMemo(() => JSON.parse(serializedView), [serializedView]);
}
