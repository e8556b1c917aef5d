// A captive portal answers any request with 200. A reply counts only if it has the shape that the contract gives.

const isString = (value) => typeof value === 'string';

export const isSession = (data) => isString(data?.accessToken) && isString(data.refreshToken) && Boolean(data.worker);

export const isSyncPage = (data) => isString(data?.cursor) && isString(data.epoch) && Array.isArray(data.jobs);

export const isPostcodeLookup = (data) => isString(data?.town);

export const isPingBatchResult = (data) => Number.isInteger(data?.skippedCount);

export const isLocationSharing = (data) => typeof data?.sharingLocation === 'boolean';

export const isNoContent = (data, response) => response.status === 204;

export const isImage = (data, response) => String(response.headers['content-type']).startsWith('image/');

export function hasResultForEachEntry(data, entries) {
  return Array.isArray(data?.results) && entries.every((entry, index) => data.results[index]?.id === entry.id);
}
