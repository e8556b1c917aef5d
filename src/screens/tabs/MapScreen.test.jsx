import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MapScreen } from './MapScreen';
import { FakeMapMarker, FakeMapView } from '../../../dev/fakes/location/FakeMapView';
import { buildJob } from '../../../testing/factories';
import { createManualLocationAdapters } from '../../../testing/locationSharing';
import { renderScreen } from '../../../testing/render';

// 0.1 degrees of latitude are 6.9 miles.
const POSITION = { lat: 34, lng: -118.4 };
const buildStop = (customerName, hour, lat) =>
  buildJob({ customerName, scheduledStart: `2027-01-12T${hour}:00:00Z`, lat, lng: lat === null ? null : POSITION.lng });

const DENTIST = buildStop('Harbor Dental', 10, 34.1);
const BAKERY = buildStop('Olive Bakery', 12, 34.2);
const UNLOCATED = buildStop('Hillside Farm', 14, null);

function renderMap({ access, answers, adapters, ...options } = {}) {
  const locationAdapters = createManualLocationAdapters({ position: POSITION, access, answers });
  return renderScreen(MapScreen, {
    jobs: [BAKERY, DENTIST, UNLOCATED],
    adapters: { MapView: FakeMapView, MapMarker: FakeMapMarker, ...locationAdapters, ...adapters },
    ...options,
  });
}

const findPin = (name) => screen.findByRole('button', { name: new RegExp(`^Pin: ${name}`) });

test("pins are numbered in schedule order, beside the worker's position", async () => {
  await renderMap();

  expect(await findPin('Harbor Dental')).toHaveTextContent('1');
  expect(await findPin('Olive Bakery')).toHaveTextContent('2');
  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
});

test('a pin opens its job', async () => {
  const { navigation } = await renderMap();

  await userEvent.press(await findPin('Olive Bakery'));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: BAKERY.id } });
});

test('jobs that share a pin are offered in a sheet', async () => {
  const neighbour = buildStop('Next Door', 11, DENTIST.lat);
  const { navigation } = await renderMap({ jobs: [DENTIST, neighbour] });

  await userEvent.press(await findPin('2 jobs'));
  await userEvent.press(screen.getAllByText('Next Door').at(-1));

  expect(navigation.getCurrentRoute().params).toEqual({ jobId: neighbour.id });
});

test('a job without coordinates keeps its card', async () => {
  await renderMap();

  expect(await screen.findByRole('button', { name: /Hillside Farm/ })).toHaveTextContent(/No pin/);
});

test('the camera follows the requested job, the card strip and the overview button', async () => {
  const MapView = jest.fn(() => null);
  const getCameraLatitude = () => MapView.mock.lastCall[0].region.lat;
  await renderMap({ params: { jobId: BAKERY.id }, adapters: { MapView } });
  const strip = await screen.findByTestId('stop-strip');
  expect(getCameraLatitude()).toBe(BAKERY.lat);

  const size = { width: 400, height: 100 };
  fireEvent.scroll(strip, {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });
  expect(getCameraLatitude()).toBe(DENTIST.lat);

  await userEvent.press(screen.getByRole('button', { name: 'Show my position' }));
  expect(getCameraLatitude()).toBe(POSITION.lat);

  await userEvent.press(screen.getByRole('button', { name: 'Show all jobs' }));
  expect(getCameraLatitude()).toBeCloseTo((POSITION.lat + BAKERY.lat) / 2);
});

test('offline, the jobs are listed with distances and the cached map stays available', async () => {
  await renderMap({ isOnline: false });

  expect(await screen.findByText('6.9 mi')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Show map' }));
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('a build with no map key never mounts the map', async () => {
  await renderMap({ adapters: { config: { hasMapKey: false } } });

  expect(await screen.findByText('6.9 mi')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});

test('permission is requested only when the worker asks for their position, and nothing is shared', async () => {
  const { api } = await renderMap({ access: { foreground: 'undetermined' } });
  await findPin('Harbor Dental');
  expect(screen.queryByLabelText('Your position')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: 'Show my position' }));

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  expect(api.pings).toEqual([]);
});

test('the position is no longer watched once the screen loses focus', async () => {
  const { adapters, navigation } = await renderMap();
  await screen.findByText('6.9 mi');

  await act(async () => navigation.navigate('JobDetail'));
  await act(() => adapters.location.emitFix({ lat: 33 }));

  expect(screen.getByText('6.9 mi', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('with no jobs and no position it says so', async () => {
  await renderMap({ jobs: [], access: { foreground: 'blocked' } });

  expect(await screen.findByText('No active jobs')).toBeOnTheScreen();
});
