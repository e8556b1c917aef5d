import { divIcon, marker as createMarker } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { useMap } from './MapCanvas';

/** Renders `children` at a position. Its container has no size, so they center themselves on it. */
export function MapMarker({ lat, lng, zIndexOffset = 0, pane = 'markerPane', children }) {
  const map = useMap();
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = divIcon({ html: container, className: 'focus-within:!z-[20000] hover:!z-[20000]', iconSize: [0, 0] });
    return createMarker([lat, lng], { icon, pane, keyboard: false, interactive: false });
  });

  useEffect(() => {
    marker.addTo(map);
    return () => marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(zIndexOffset);
  }, [marker, lat, lng, zIndexOffset]);

  return createPortal(children, container);
}
