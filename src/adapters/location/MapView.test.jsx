import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MapMarker, MapView } from './MapView';

const mockCamera = { animateToRegion: jest.fn() };

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: NativeMapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const REGION = { lat: 34, lng: -118, latSpan: 0.1, lngSpan: 0.2 };
const NATIVE_REGION = { latitude: 34, longitude: -118, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const PADDING = { top: 1, right: 2, bottom: 3, left: 4 };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test("Google's map opens on the region, and gets no padding or camera command before it is ready", () => {
  render(<MapView region={REGION} padding={PADDING} colorScheme="dark" />);

  expect(screen.getByTestId('native-map').props).toMatchObject({
    provider: 'google',
    initialRegion: NATIVE_REGION,
    userInterfaceStyle: 'dark',
  });
  expect(screen.getByTestId('native-map').props.mapPadding).toBeUndefined();
  expect(mockCamera.animateToRegion).not.toHaveBeenCalled();
});

test('a ready map is padded and follows a new region', () => {
  render(<MapView region={REGION} padding={PADDING} colorScheme="light" />);
  fireEvent(screen.getByTestId('native-map'), 'mapReady');

  screen.rerender(<MapView region={{ ...REGION, lat: 35 }} padding={PADDING} colorScheme="light" />);

  expect(screen.getByTestId('native-map').props.mapPadding).toEqual(PADDING);
  expect(mockCamera.animateToRegion).toHaveBeenLastCalledWith({ ...NATIVE_REGION, latitude: 35 }, expect.any(Number));
});

test('a marker stops taking snapshots once it is drawn', () => {
  jest.useFakeTimers();
  render(<MapMarker lat={34} lng={-118} accessibilityLabel="Job 1" />);
  expect(screen.getByLabelText('Job 1').props).toMatchObject({
    coordinate: { latitude: 34, longitude: -118 },
    tracksViewChanges: true,
  });

  act(() => jest.runAllTimers());

  expect(screen.getByLabelText('Job 1').props.tracksViewChanges).toBe(false);
});
