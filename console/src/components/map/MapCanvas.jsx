import { map as createMap } from 'leaflet';
import { createContext, lazy, Suspense, use, useCallback, useState } from 'react';
import 'leaflet/dist/leaflet.css';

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
    // Both panes are below the basemap's tiles, so they show wherever the basemap has none.
    instance.createPane('outlines').style.zIndex = '100';
    instance.createPane('towns').style.zIndex = '150';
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
        className="!absolute inset-0 z-0 !bg-track !font-sans !-outline-offset-2"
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
