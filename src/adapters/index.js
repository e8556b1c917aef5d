import { deviceAdapters } from './device';
import { locationAdapters } from './location';
import { mediaAdapters } from './media';
import { platformAdapters } from './platform';

export const nativeAdapters = { ...platformAdapters, ...deviceAdapters, ...mediaAdapters, ...locationAdapters };
