import unitedStates from 'us-atlas/counties-10m.json';
import world from 'world-atlas/countries-50m.json';

import { createOutlines } from './outlines';

test('no outline jumps across the world at the antimeridian', () => {
  const rings = createOutlines(world, unitedStates).areas.flatMap(({ coordinates }) => coordinates.flat());

  const jumps = rings.filter((ring) =>
    ring.some(([lng], index) => index > 0 && Math.abs(lng - ring[index - 1][0]) > 90),
  );

  expect(rings.length).toBeGreaterThan(1000);
  expect(jumps).toHaveLength(0);
});

test('county lines come only with the atlas of the United States', () => {
  expect(createOutlines(world).borders).toEqual([]);
  expect(createOutlines(world, unitedStates).borders[0].type).toBe('MultiLineString');
});
