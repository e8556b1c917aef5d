import { countFreePhotoSlots, fitPhotoSize } from './photos';

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1600, 900, 1600, 900],
  [640, 480, 640, 480],
  [20_000, 2, 1600, 1],
])('fitPhotoSize turns %i x %i into %i x %i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitPhotoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  [3, 7],
  [10, 0],
  [12, 0],
])('a job with %i photos has %i free slots', (photoCount, expected) => {
  expect(countFreePhotoSlots({ photos: Array(photoCount).fill({}) })).toBe(expected);
});
