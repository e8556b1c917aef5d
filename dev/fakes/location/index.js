import { createFakeLocation } from './fakeLocation';
import { FakeMapMarker, FakeMapView } from './FakeMapView';
import { createFakeNotifications } from './fakeNotifications';

/**
 * `previewOptions.location` and `previewOptions.notifications` preset the fakes; `preview.location` and
 * `preview.notifications` control them at run time.
 */
export function createFakeLocationAdapters(options = globalThis.previewOptions ?? {}) {
  const location = createFakeLocation(options.location);
  const notifications = createFakeNotifications(options.notifications);
  globalThis.preview = Object.assign(globalThis.preview ?? {}, { location, notifications });
  return {
    location,
    notifications,
    battery: { getLevelPct: async () => 76 },
    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
  };
}
