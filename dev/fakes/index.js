import { keepCoveredScreensLaidOut } from './coveredScreens';
import { createFakeDeviceAdapters } from './device';
import { createFakeLocationAdapters } from './location';
import { createFakeMediaAdapters } from './media';
import { createFakePlatformAdapters } from './platform';

/** Returns the adapters of the browser preview: fakes for what a browser lacks, and the real ones otherwise. */
export function createFakeAdapters() {
  keepCoveredScreensLaidOut();
  return {
    ...createFakePlatformAdapters(),
    ...createFakeDeviceAdapters(),
    ...createFakeMediaAdapters(),
    ...createFakeLocationAdapters(),
  };
}
