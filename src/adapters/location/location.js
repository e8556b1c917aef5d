import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { toPermissionStatus } from './permissionStatus';

// The operating system stores this name with the registration, so it must stay the same across releases.
const TASK_NAME = 'location-sharing';
const FIX_INTERVAL_MS = 5000;

// No distance filter: Android delivers a fix only when both time and distance are met, which silences a parked phone.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: FIX_INTERVAL_MS, distanceInterval: 0 };

/** @returns {import('@/domain/location/pingFilter').Fix} */
function toFix({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

export const location = {
  /** @returns {Promise<import('@/domain/location/access').LocationAccess>} */
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
      areServicesEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  /** Shows Android's dialog that turns location services on; iOS has none. `getAccess` reports the outcome. */
  async requestServices() {
    // The promise rejects when the user declines.
    await Location.enableNetworkProviderAsync().catch(() => {});
  },

  /** Must run in the global scope of the entry point. `onFixes` receives no fixes when the provider reports an error. */
  defineTask(onFixes) {
    TaskManager.defineTask(TASK_NAME, ({ data }) => onFixes((data?.locations ?? []).map(toFix)));
  },

  /** Must be called with the app in the foreground. `title` and `body` are Android's persistent notification. */
  startUpdates({ title, body }) {
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      // iOS ignores `timeInterval`; this option batches its background fixes instead.
      deferredUpdatesInterval: FIX_INTERVAL_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    });
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  /** Reports the position while the app is in the foreground. Resolves to the function that unsubscribes. */
  async watchPosition(onFix) {
    const options = { ...FIX_OPTIONS, mayShowUserSettingsDialog: false };
    const subscription = await Location.watchPositionAsync(options, (position) => onFix(toFix(position)));
    return () => subscription.remove();
  },
};
