import { calculateDistanceM, formatDistance, getBoundingRegion, hasCoordinates } from './geo';

test('a degree of latitude is 111.195 km', () => {
  expect(calculateDistanceM({ lat: 10, lng: 20 }, { lat: 11, lng: 20 })).toBeCloseTo(111_195, 0);
});

test('a degree of longitude across the antimeridian is half as long at 60 degrees', () => {
  expect(calculateDistanceM({ lat: 60, lng: 179.5 }, { lat: 60, lng: -179.5 })).toBeCloseTo(55_597, 0);
});

test('zero is a coordinate and null is not', () => {
  expect(hasCoordinates({ lat: 51.5, lng: 0 })).toBe(true);
  expect(hasCoordinates({ lat: null, lng: null })).toBe(false);
});

test.each([
  [2414, 'en-US', 'us', '1.5 mi'],
  [2414, 'en-GB', 'uk', '1.5 mi'],
  [2414, 'de-DE', 'metric', '2,4 km'],
  [24_600, 'en-AU', null, '25 km'],
  [30, 'en-US', 'us', 'under 0.1 mi'],
])('%d m in %s reads in the local unit', (distanceM, languageTag, measurementSystem, expected) => {
  expect(formatDistance(distanceM, { languageTag, measurementSystem })).toBe(expected);
});

describe('getBoundingRegion', () => {
  test('centres the points and adds a margin', () => {
    const points = [
      { lat: 10, lng: 20 },
      { lat: 12, lng: 24 },
    ];

    expect(getBoundingRegion(points)).toEqual({ lat: 11, lng: 22, latSpan: 3, lngSpan: 6 });
  });

  test('shows the neighbourhood of a single point', () => {
    expect(getBoundingRegion([{ lat: 10, lng: 20 }])).toEqual({ lat: 10, lng: 20, latSpan: 0.02, lngSpan: 0.02 });
  });

  test('takes the short way across the antimeridian', () => {
    const points = [
      { lat: -17, lng: 179 },
      { lat: -17, lng: -177 },
    ];

    expect(getBoundingRegion(points)).toMatchObject({ lng: -179, lngSpan: 6 });
  });
});
