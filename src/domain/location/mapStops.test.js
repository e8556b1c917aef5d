import { getOverviewRegion, groupStopsIntoPins, listStops } from './mapStops';

const createJob = (id, hour, overrides) => ({
  id,
  status: 'assigned',
  isActive: true,
  scheduledStart: `2027-01-12T${hour}:00:00Z`,
  lat: 34,
  lng: -118,
  ...overrides,
});

const summarize = (stops) => stops.map(({ number, job }) => [number, job.id]);

const JOBS = [
  createJob('late', 15),
  createJob('closed', 10, { status: 'completed', isActive: false }),
  createJob('early', 11),
];

test('active jobs are numbered in schedule order', () => {
  expect(summarize(listStops(JOBS))).toEqual([
    [1, 'early'],
    [2, 'late'],
  ]);
});

test('a requested closed job is added without changing the numbers', () => {
  expect(summarize(listStops(JOBS, 'closed'))).toEqual([
    [null, 'closed'],
    [1, 'early'],
    [2, 'late'],
  ]);
});

test('jobs at the same coordinates share a pin, and a job without coordinates has none', () => {
  const stops = listStops([
    ...JOBS,
    createJob('far', 16, { lat: 35 }),
    createJob('unknown', 17, { lat: null, lng: null }),
  ]);

  expect(groupStopsIntoPins(stops).map((pin) => pin.stops.map(({ number }) => number))).toEqual([[1, 2], [3]]);
});

test.each([
  ['includes a nearby position', [{ lat: 34, lng: -118 }], { lat: 34.25, lng: -118 }, 34.125],
  ['ignores a distant position', [{ lat: 34, lng: -118 }], { lat: 40, lng: -118 }, 34],
  ['shows the position when there are no pins', [], { lat: 40, lng: -118 }, 40],
])('the overview %s', (_, pins, position, expectedLat) => {
  expect(getOverviewRegion(pins, position).lat).toBe(expectedLat);
});

test('there is no overview without pins or a position', () => {
  expect(getOverviewRegion([], null)).toBeNull();
});
