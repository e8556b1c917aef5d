import { clusterJobs } from './clusterJobs';

const bounds = { south: 37, north: 38, west: -123, east: -122 };
const listClusterSizes = (jobs, zoom) => clusterJobs(jobs, { zoom, bounds }).map(([, cluster]) => cluster.length);

test('nearby jobs share a pin until the map is zoomed in', () => {
  const jobs = [37.76, 37.761].map((lat) => ({ lat, lng: -122.43 }));

  expect([listClusterSizes(jobs, 8), listClusterSizes(jobs, 17)]).toEqual([[2], [1, 1]]);
});

test('jobs far outside the view get no pin', () => {
  expect(listClusterSizes([{ lat: 34, lng: -118 }], 10)).toEqual([]);
});
