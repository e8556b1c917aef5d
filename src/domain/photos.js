import { LIMITS } from './limits';

export const countFreePhotoSlots = (job) => Math.max(0, LIMITS.photoCount - job.photos.length);

/** Scales `size` down until its long edge is at most LIMITS.photoEdgePixels. A smaller image is never enlarged. */
export function fitPhotoSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(width, height));
  const scaleEdge = (pixels) => Math.max(1, Math.round(pixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
