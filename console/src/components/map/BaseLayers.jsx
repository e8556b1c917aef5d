import { useQuery } from '@tanstack/react-query';

import { useSession } from '@console/contexts/SessionContext';
import { useColorScheme } from '@console/hooks/useColorScheme';

import { basemapQuery } from './basemap';
import { BasemapLayer } from './BasemapLayer';
import { OutlineLayer } from './OutlineLayer';
import { TERRAIN_COLORS } from './terrainColors';
import { TownLabels } from './TownLabels';

/** The operator's basemap if there is one, over outlines and town names that orient everywhere else. */
export function BaseLayers() {
  const colorScheme = useColorScheme();
  const { hasBasemap } = useSession();
  const { data: basemap, isError } = useQuery({ ...basemapQuery, enabled: hasBasemap });

  return (
    <>
      <div className="absolute inset-0 -z-10" style={{ backgroundColor: TERRAIN_COLORS[colorScheme].water }} />
      <OutlineLayer />
      <TownLabels />
      {basemap && <BasemapLayer basemap={basemap} />}
      <p className="absolute bottom-0 right-0 max-w-full rounded-tl-xl bg-surface py-0.5 pl-2.5 pr-4 text-[11px] text-muted">
        {isError && 'The street map didn’t load · '}
        {basemap && (
          <>
            <Credit {...basemap.credit} /> ·{' '}
          </>
        )}
        <Credit text="GeoNames" url="https://www.geonames.org" /> · Natural Earth
      </p>
    </>
  );
}

function Credit({ text, url }) {
  if (!url) return text;
  return (
    <a href={url} target="_blank" rel="noreferrer" className="underline">
      {text}
    </a>
  );
}
