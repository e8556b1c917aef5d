import { CRS, latLng } from 'leaflet';

const PIN_SIZE_PX = 26;
// Each marker is a compositing layer, and several hundred of them slow every frame of the page.
const CROWDED_JOB_COUNT = 100;
const CROWDED_CELL_SIZE_PX = 80;

/**
 * Groups the jobs in and around `view` by the cell of a pixel grid that they fall in. Jobs of one postcode share
 * their coordinates, so they stay together at every zoom.
 *
 * @returns {[cellKey: string, jobs: object[]][]}
 */
export function clusterJobs(jobs, { zoom, bounds: { south, north, west, east } }) {
  const cellSizePx = jobs.length > CROWDED_JOB_COUNT ? CROWDED_CELL_SIZE_PX : PIN_SIZE_PX;
  const isNearRange = (value, min, max) => Math.abs(value - (min + max) / 2) <= max - min;
  const jobsByCell = new Map();

  for (const job of jobs.filter(({ lat, lng }) => isNearRange(lat, south, north) && isNearRange(lng, west, east))) {
    const { x, y } = CRS.EPSG3857.latLngToPoint(latLng(job.lat, job.lng), zoom).divideBy(cellSizePx).floor();
    const cellKey = `${x}:${y}`;
    if (!jobsByCell.has(cellKey)) jobsByCell.set(cellKey, []);
    jobsByCell.get(cellKey).push(job);
  }
  return [...jobsByCell];
}
