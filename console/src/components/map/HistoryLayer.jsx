import { layerGroup, polyline } from 'leaflet';
import { useEffect, useId, useState } from 'react';

import { useFormatters } from '@console/hooks/useFormatters';
import { splitAtGaps } from '@console/schedule/locationHistory';

import { BatteryLevel } from './BatteryLevel';
import { useMap } from './MapCanvas';
import { MapMarker } from './MapMarker';

const ROUTE_OPTIONS = { interactive: false, weight: 4, className: 'stroke-primary/80' };
const GAP_OPTIONS = { interactive: false, weight: 2, dashArray: '2 7', className: 'stroke-muted' };
const POSITION_Z_INDEX_OFFSET = 8_000;

/** A worker's route, dotted where no position was recorded, with a slider that steps through `pings`. */
export function HistoryLayer({ pings }) {
  const map = useMap();
  const sliderId = useId();
  const { formatTime } = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const index = Math.min(selectedIndex, pings.length - 1);
  const ping = pings[index];

  useEffect(() => {
    const runs = splitAtGaps(pings);
    const gaps = runs.slice(1).map((run, runIndex) => [runs[runIndex].at(-1), run[0]]);
    const layers = layerGroup([polyline(gaps, GAP_OPTIONS), polyline(runs, ROUTE_OPTIONS)]).addTo(map);
    return () => layers.remove();
  }, [map, pings]);

  function selectPing(nextIndex) {
    // At its end the slider keeps following new pings.
    setSelectedIndex(nextIndex === pings.length - 1 ? Infinity : nextIndex);
    map.panInside(pings[nextIndex], { padding: [80, 80] });
  }

  return (
    <>
      <MapMarker lat={ping.lat} lng={ping.lng} zIndexOffset={POSITION_Z_INDEX_OFFSET}>
        <span className="absolute -left-2.5 -top-2.5 size-5 rounded-full border-4 border-primary bg-surface shadow-md" />
      </MapMarker>
      <div className="absolute inset-x-3 bottom-8 mx-auto max-w-xl rounded-card bg-surface px-5 py-3 shadow-lg">
        <div className="flex flex-wrap items-center gap-x-3">
          <label htmlFor={sliderId} className="font-bold">
            Position at {formatTime(ping.recordedAt)}
          </label>
          <span className="ml-auto text-muted">within {Math.round(ping.accuracyM)} m</span>
          <BatteryLevel batteryPct={ping.batteryPct} />
        </div>
        <div className="mt-1 flex items-center gap-3 text-xs text-muted">
          {formatTime(pings[0].recordedAt)}
          <input
            id={sliderId}
            type="range"
            max={pings.length - 1}
            value={index}
            aria-valuetext={formatTime(ping.recordedAt)}
            onChange={({ target }) => selectPing(Number(target.value))}
            className="h-6 min-w-0 flex-1 accent-primary"
          />
          {formatTime(pings.at(-1).recordedAt)}
        </div>
      </div>
    </>
  );
}
