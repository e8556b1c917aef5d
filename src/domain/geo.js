/** @typedef {{lat: number, lng: number}} Coordinates */
/** @typedef {Coordinates & {latSpan: number, lngSpan: number}} Region A centre and its extent in degrees. */

const EARTH_RADIUS_M = 6_371_000;
const METERS_PER_MILE = 1609.344;
const REGION_MARGIN_FACTOR = 1.5;
const MIN_REGION_SPAN_DEGREES = 0.02;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lng) {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Zero is a valid latitude and longitude; only null and undefined are missing. */
export function hasCoordinates(record) {
  return Number.isFinite(record?.lat) && Number.isFinite(record?.lng);
}

/** Returns the great-circle (haversine) distance between two {@link Coordinates}. */
export function calculateDistanceM(from, to) {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/**
 * @param {number} distanceM
 * @param {{languageTag: string, measurementSystem: 'metric' | 'us' | 'uk' | null}} locale
 */
export function formatDistance(distanceM, { languageTag, measurementSystem }) {
  const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  const distance = distanceM / (usesMiles ? METERS_PER_MILE : 1000);
  const formatter = new Intl.NumberFormat(languageTag, { maximumFractionDigits: distance < 10 ? 1 : 0 });
  const unit = usesMiles ? 'mi' : 'km';
  return distance < 0.1 ? `under ${formatter.format(0.1)} ${unit}` : `${formatter.format(distance)} ${unit}`;
}

/**
 * Returns the region that holds `points` with a margin, also when they straddle the antimeridian.
 * @param {Coordinates[]} points At least one.
 * @returns {Region}
 */
export function getBoundingRegion(points) {
  const originLng = points[0].lng;
  const latRange = getRange(points.map((point) => point.lat));
  const lngRange = getRange(points.map((point) => wrapLongitude(point.lng - originLng)));
  return {
    lat: latRange.middle,
    lng: wrapLongitude(originLng + lngRange.middle),
    latSpan: Math.min(latRange.span, 170),
    lngSpan: Math.min(lngRange.span, 350),
  };
}

function getRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: Math.max((max - min) * REGION_MARGIN_FACTOR, MIN_REGION_SPAN_DEGREES) };
}
