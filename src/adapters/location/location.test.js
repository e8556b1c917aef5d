import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { location } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  enableNetworkProviderAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 34.1, longitude: -118.4, accuracy: 12, speed: 3 }, timestamp: 1000 };
const FIX = { lat: 34.1, lng: -118.4, accuracyM: 12, timestamp: 1000 };

beforeEach(() => jest.resetAllMocks());

test.each([
  [
    { status: 'granted', android: { accuracy: 'fine' } },
    { foreground: 'granted', isPrecise: true },
  ],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, { isPrecise: false }],
  [{ status: 'granted', ios: { scope: 'whenInUse', accuracy: 'reduced' } }, { isPrecise: false }],
  [{ status: 'denied', canAskAgain: true }, { foreground: 'denied' }],
  [{ status: 'denied', canAskAgain: false }, { foreground: 'blocked' }],
])('getAccess converts the foreground response %j', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);

  expect(await location.getAccess()).toMatchObject({
    ...expected,
    background: 'undetermined',
    areServicesEnabled: true,
  });
});

test('updates start for the defined task, by time alone and with a persistent notification', async () => {
  location.defineTask(jest.fn());

  await location.startUpdates({ title: 'On shift', body: 'Sharing' });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TaskManager.defineTask.mock.calls[0][0],
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'On shift', notificationBody: 'Sharing', killServiceOnDestroy: false },
    }),
  );
});

test.each([
  ['locations', { data: { locations: [POSITION] }, error: null }, [FIX]],
  ['an error', { data: null, error: { code: 1, message: 'kCLErrorDenied' } }, []],
])('the task awaits its handler for an event with %s', async (_, event, expectedFixes) => {
  location.defineTask(async (fixes) => fixes);
  const executeTask = TaskManager.defineTask.mock.calls[0][1];

  expect(await executeTask(event)).toEqual(expectedFixes);
});

test.each([
  [true, 1],
  [false, 0],
])('stopUpdates stops the task only if it is registered (%s)', async (hasStarted, expectedCallCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

  await location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

test('declining the location services dialog is not an error', async () => {
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied device settings'));

  await expect(location.requestServices()).resolves.toBeUndefined();
});

test('watchPosition reports fixes until it is unsubscribed', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);
  const onFix = jest.fn();

  const unsubscribe = await location.watchPosition(onFix);
  Location.watchPositionAsync.mock.calls[0][1](POSITION);
  unsubscribe();

  expect(onFix).toHaveBeenCalledWith(FIX);
  expect(subscription.remove).toHaveBeenCalled();
});
