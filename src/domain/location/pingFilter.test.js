import { selectPingFixes } from './pingFilter';

const METERS_PER_DEGREE = 111_195;

const createFix = ({ seconds = 0, northM = 0, accuracyM = 10 } = {}) => ({
  lat: northM / METERS_PER_DEGREE,
  lng: 0,
  accuracyM,
  timestamp: 1_800_000_000_000 + seconds * 1000,
});

test('the first fix of a shift pings', () => {
  expect(selectPingFixes([createFix()], null)).toEqual([createFix()]);
});

test.each([
  ['standing still for 61 s', { seconds: 61 }],
  ['standing still for exactly 60 s', { seconds: 60 }],
  ['moving 150 m in 20 s', { seconds: 20, northM: 150 }],
  ['an accuracy of exactly 100 m', { seconds: 60, accuracyM: 100 }],
  ['a clock that was set back', { seconds: -3600 }],
])('%s pings', (_, options) => {
  expect(selectPingFixes([createFix(options)], createFix())).toHaveLength(1);
});

test.each([
  ['99 m in 59 s', { seconds: 59, northM: 99 }],
  ['an accuracy of 101 m', { seconds: 120, accuracyM: 101 }],
  ['an unknown accuracy', { seconds: 120, accuracyM: null }],
  ['a negative accuracy', { seconds: 120, accuracyM: -1 }],
])('%s does not ping', (_, options) => {
  expect(selectPingFixes([createFix(options)], createFix())).toEqual([]);
});

test('distance is measured from the last ping, not from the last fix', () => {
  const fixes = [60, 120, 180, 240].map((northM, index) => createFix({ seconds: index + 1, northM }));

  expect(selectPingFixes(fixes, createFix())).toEqual([fixes[1], fixes[3]]);
});
