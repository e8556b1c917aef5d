import { control, map as createMap } from 'leaflet';
import { createContext, lazy, Suspense, use, useCallback, useState } from 'react';
import 'leaflet/dist/leaflet.css';

import './map.css';

const BaseLayers = lazy(async () => ({ default: (await import('./BaseLayers')).BaseLayers }));

const MapContext = createContext(null);

export const WORLD_ZOOM = 2;

const MAP_OPTIONS = {
  center: [30, 0],
  zoom: WORLD_ZOOM,
  minZoom: WORLD_ZOOM,
  maxZoom: 18,
  zoomControl: false,
  attributionControl: false,
};

// These panes are below the basemap's tiles (200), so they show wherever the basemap has none.
const PANE_Z_INDEXES = { outlines: 100, grid: 125, towns: 150 };

/** Returns the Leaflet map. */
export function useMap() {
  const map = use(MapContext);
  if (!map) throw new Error('useMap must be called inside MapCanvas');
  return map;
}

/** A Leaflet map with its base layers. `children` are layers, or controls positioned over the map. */
export function MapCanvas({ children }) {
  const [map, setMap] = useState(null);

  const attachMap = useCallback((container) => {
    const instance = createMap(container, MAP_OPTIONS);
    Object.entries(PANE_Z_INDEXES).forEach(([name, zIndex]) => (instance.createPane(name).style.zIndex = zIndex));
    control.scale().addTo(instance);
    const resizeObserver = new ResizeObserver(() => instance.invalidateSize());
    resizeObserver.observe(container);
    setMap(instance);
    return () => {
      resizeObserver.disconnect();
      instance.remove();
    };
  }, []);

  return (
    <section aria-label="Map" className="relative isolate min-h-80 flex-1 overflow-hidden rounded-card lg:min-h-0">
      <div
        ref={attachMap}
        role="group"
        aria-label="Map area. Arrow keys pan, plus and minus zoom."
        className="!absolute inset-0 z-0 !bg-transparent !font-sans !-outline-offset-2"
      />
      {map && (
        <MapContext value={map}>
          <Suspense>
            <BaseLayers />
          </Suspense>
          {children}
        </MapContext>
      )}
    </section>
  );
}
