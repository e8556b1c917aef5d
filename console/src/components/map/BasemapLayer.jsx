import { leafletLayer } from 'protomaps-leaflet';
import { useEffect } from 'react';

import { useColorScheme } from '@console/hooks/useColorScheme';
import { useFormatters } from '@console/hooks/useFormatters';

import { useMap, WORLD_ZOOM } from './MapCanvas';

// Color on the map means status, so both flavors are neutral.
const FLAVORS_BY_SCHEME = { light: 'white', dark: 'black' };

export function BasemapLayer({ basemap: { archive, bounds, maxDataZoom } }) {
  const map = useMap();
  const flavor = FLAVORS_BY_SCHEME[useColorScheme()];
  const [lang] = useFormatters().locale.split('-');

  useEffect(() => {
    // Without `maxDataZoom` close zooms are blank, and without `bounds` empty tiles cover the outlines.
    const layer = leafletLayer({ url: archive, flavor, lang, bounds, maxDataZoom }).addTo(map);
    return () => layer.remove();
  }, [map, archive, flavor, lang, bounds, maxDataZoom]);

  useEffect(() => {
    if (map.getZoom() === WORLD_ZOOM) map.fitBounds(bounds, { animate: false });
  }, [map, bounds]);

  return null;
}
