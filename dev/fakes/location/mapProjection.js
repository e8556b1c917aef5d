import { wrapLongitude } from '@/domain/geo';

// Web Mercator northing, in the same unit as a degree of longitude.
const toMercatorY = (lat) => (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;

/** Returns a function from coordinates to {x, y} that fits `region` into the part of the view inside `padding`. */
export function createProjection(region, { width, height }, padding) {
  const innerWidth = width - padding.left - padding.right;
  const innerHeight = height - padding.top - padding.bottom;
  const mercatorSpan = region.latSpan / Math.cos((region.lat * Math.PI) / 180);
  const scale = Math.min(innerWidth / region.lngSpan, innerHeight / mercatorSpan);
  return ({ lat, lng }) => ({
    x: padding.left + innerWidth / 2 + wrapLongitude(lng - region.lng) * scale,
    y: padding.top + innerHeight / 2 - (toMercatorY(lat) - toMercatorY(region.lat)) * scale,
  });
}
