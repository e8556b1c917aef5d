import { hasCoordinates } from '../geo';

/** @typedef {{number: number, job: object}} Stop An active job and its position in the schedule, from 1. */

/** @returns {Stop[]} */
export function listStops(jobs) {
  return jobs
    .filter((job) => job.isActive)
    .map((job) => ({ job, startTime: Date.parse(job.scheduledStart) }))
    .sort((first, second) => first.startTime - second.startTime || (first.job.id < second.job.id ? -1 : 1))
    .map(({ job }, index) => ({ number: index + 1, job }));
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
