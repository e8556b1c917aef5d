import { PMTiles } from 'pmtiles';

import { queryKeys } from '@console/api/queryKeys';

const DEFAULT_CREDIT = { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' };

/** Reduces an archive's attribution, which is HTML, to its text and first HTTPS link. */
export function parseCredit(attribution) {
  const { body } = new DOMParser().parseFromString(attribution ?? '', 'text/html');
  const text = body.textContent.trim();
  return text ? { text, url: body.querySelector('a[href^="https://"]')?.href } : DEFAULT_CREDIT;
}

export const basemapQuery = {
  queryKey: queryKeys.basemap,
  queryFn: async () => {
    const archive = new PMTiles('/dispatch/basemap');
    const [header, metadata] = await Promise.all([archive.getHeader(), archive.getMetadata()]);
    const bounds = [
      [header.minLat, header.minLon],
      [header.maxLat, header.maxLon],
    ];
    return { archive, bounds, maxDataZoom: header.maxZoom, credit: parseCredit(metadata.attribution) };
  },
  staleTime: 'static',
};
