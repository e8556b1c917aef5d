import { leafletLayer } from 'protomaps-leaflet';
import { useEffect } from 'react';

import { useColorScheme } from '@console/hooks/useColorScheme';
import { useFormatters } from '@console/hooks/useFormatters';

import { createBasemapStyle } from './basemapStyle';
import { useMap, WORLD_ZOOM } from './MapCanvas';

export function BasemapLayer({ basemap: { archive, bounds, maxDataZoom } }) {
  const map = useMap();
  const colorScheme = useColorScheme();
  const [language] = useFormatters().locale.split('-');

  useEffect(() => {
    // Without `maxDataZoom` close zooms are blank, and without `bounds` empty tiles cover the outlines.
    const layer = leafletLayer({
      url: archive,
      bounds,
      maxDataZoom,
      ...createBasemapStyle(colorScheme, language),
    }).addTo(map);
    return () => layer.remove();
  }, [map, archive, colorScheme, language, bounds, maxDataZoom]);

  useEffect(() => {
    if (map.getZoom() === WORLD_ZOOM) map.fitBounds(bounds, { animate: false });
  }, [map, bounds]);

  return null;
}
