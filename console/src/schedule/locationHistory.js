import { MINUTE_MS } from '@console/utils/zonedTime';

// A phone on shift pings every minute, so a longer interval means that the route between two pings is unknown.
const MAX_PING_INTERVAL_MS = 10 * MINUTE_MS;

/** Splits pings, oldest first, into the runs that were recorded without a gap. */
export function splitAtGaps(pings) {
  const runs = [];
  pings.forEach((ping, index) => {
    const intervalMs = index === 0 ? Infinity : Date.parse(ping.recordedAt) - Date.parse(pings[index - 1].recordedAt);
    if (intervalMs > MAX_PING_INTERVAL_MS) runs.push([]);
    runs.at(-1).push(ping);
  });
  return runs;
}
