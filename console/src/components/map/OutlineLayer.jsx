import { useQuery } from '@tanstack/react-query';
import { geoJSON, gridLayer, layerGroup } from 'leaflet';
import { useEffect } from 'react';
import unitedStatesAtlasUrl from 'us-atlas/counties-10m.json?url';
import worldAtlasUrl from 'world-atlas/countries-50m.json?url';

import { fetchJson } from '@console/api/client';
import { queryKeys } from '@console/api/queryKeys';
import { useOrganization } from '@console/hooks/useOrganization';

import { useMap } from './MapCanvas';
import { createOutlines } from './outlines';

const LINE_OPTIONS = { pane: 'outlines', interactive: false, weight: 1 };
const AREA_OPTIONS = { ...LINE_OPTIONS, fillOpacity: 1, className: 'fill-track stroke-outline/70' };
// Far from any border, the grid is what shows that the map pans and zooms.
const GRID_OPTIONS = {
  pane: 'grid',
  tileSize: 64,
  className: '[&_.leaflet-tile]:border-l [&_.leaflet-tile]:border-t [&_.leaflet-tile]:border-surface/60',
};
const BORDER_OPTIONS = { ...LINE_OPTIONS, className: 'stroke-outline/25' };

export function OutlineLayer() {
  const map = useMap();
  const { country } = useOrganization();
  const { data: outlines } = useQuery({
    queryKey: queryKeys.outlines(country),
    queryFn: async () => {
      const urls = country === 'US' ? [worldAtlasUrl, unitedStatesAtlasUrl] : [worldAtlasUrl];
      return createOutlines(...(await Promise.all(urls.map((url) => fetchJson(url, { timeout: 0 })))));
    },
    staleTime: 'static',
  });

  useEffect(() => {
    if (!outlines) return undefined;
    const layers = layerGroup([
      geoJSON(outlines.areas, AREA_OPTIONS),
      geoJSON(outlines.borders, BORDER_OPTIONS),
      gridLayer(GRID_OPTIONS),
    ]);
    layers.addTo(map);
    return () => layers.remove();
  }, [map, outlines]);

  return null;
}
