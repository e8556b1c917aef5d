import { splitAtGaps } from './locationHistory';

test('splits the route where no ping came for over ten minutes', () => {
  const pings = ['09:00', '09:10', '09:21', '09:22'].map((time) => ({ recordedAt: `2027-03-13T${time}:00Z` }));

  expect(splitAtGaps(pings)).toEqual([pings.slice(0, 2), pings.slice(2)]);
});
