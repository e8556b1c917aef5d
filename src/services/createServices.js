import { createHttpApi } from './api/httpApi';
import { createConnectivity } from './connectivity';
import { createLocationSharing } from './location/locationSharing';
import { createSession } from './session/session';
import { startSyncTriggers } from './sync/syncTriggers';

/** Creates the services that the screens and the location task share. */
export function createServices(adapters, api = createHttpApi({ baseUrl: adapters.config.apiUrl })) {
  const connectivity = createConnectivity(adapters.network);
  const session = createSession({ adapters, api, connectivity, getDeviceTime: () => Date.now(), startSyncTriggers });
  return { connectivity, session, locationSharing: createLocationSharing({ adapters, session }) };
}
