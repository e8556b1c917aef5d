import { calculateDistanceM, getBoundingRegion, hasCoordinates } from '../geo';
import { filterJobs } from '../jobList';

/** @typedef {{number: number | null, job: object}} Stop A job and its index in the schedule, from 1. */

const NEARBY_DISTANCE_M = 50_000;

/**
 * Returns the active jobs in schedule order. A closed job is included, with no number, only as `requestedJobId`.
 * @returns {Stop[]}
 */
export function listStops(jobs, requestedJobId) {
  const activeStops = filterJobs(jobs, { filter: 'active', query: '' }).map((job, index) => ({
    number: index + 1,
    job,
  }));
  const closedJob = jobs.find((job) => job.id === requestedJobId && !job.isActive);
  return closedJob ? [{ number: null, job: closedJob }, ...activeStops] : activeStops;
}

/**
 * Groups stops into pins. Jobs in one postcode have identical coordinates, so separate pins would hide each other.
 * @returns {{key: string, lat: number, lng: number, stops: Stop[]}[]}
 */
export function groupStopsIntoPins(stops) {
  const pinsByKey = new Map();
  for (const stop of stops.filter(({ job }) => hasCoordinates(job))) {
    const { lat, lng } = stop.job;
    const key = `${lat},${lng}`;
    if (!pinsByKey.has(key)) pinsByKey.set(key, { key, lat, lng, stops: [] });
    pinsByKey.get(key).stops.push(stop);
  }
  return [...pinsByKey.values()];
}

/** Returns the region that shows every pin, and `position` unless it is far from all of them. Null if there is neither. */
export function getOverviewRegion(pins, position) {
  const isNearby = (pin) => calculateDistanceM(pin, position) <= NEARBY_DISTANCE_M;
  const points = position && (pins.length === 0 || pins.some(isNearby)) ? [...pins, position] : pins;
  return points.length > 0 ? getBoundingRegion(points) : null;
}
