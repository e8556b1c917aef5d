import { feature, mesh } from 'topojson-client';

import { wrapLongitude } from '@/domain/geo';

const ANTARCTICA_ID = '010';
const UNITED_STATES_ID = '840';

/** Keeps a ring continuous across the antimeridian, where Leaflet would draw a line around the world. */
function unwrapRing(ring) {
  let previousLng = ring[0][0];
  return ring.map(([lng, lat]) => {
    previousLng += wrapLongitude(lng - previousLng);
    return [previousLng, lat];
  });
}

function createLand(topology, geometries) {
  const polygons = feature(topology, { type: 'GeometryCollection', geometries }).features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
}

/**
 * Converts the atlases to GeoJSON. The more exact `unitedStates`, if given, replaces that country in `world`.
 *
 * @returns {{areas: object[], borders: object[]}} Countries or states, and the county lines within them.
 */
export function createOutlines(world, unitedStates) {
  const countries = world.objects.countries.geometries.filter(
    ({ id }) => id !== ANTARCTICA_ID && !(unitedStates && id === UNITED_STATES_ID),
  );
  if (!unitedStates) return { areas: [createLand(world, countries)], borders: [] };

  const { states, counties } = unitedStates.objects;
  return {
    areas: [createLand(world, countries), createLand(unitedStates, states.geometries)],
    borders: [mesh(unitedStates, counties, (first, second) => first !== second)],
  };
}
