import * as Notifications from 'expo-notifications';

import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'dispatch';

// Without a handler, expo-notifications drops a notification that arrives while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Job and shift updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications only: the app never requests a push token. */
export const notifications = {
  async getPermission() {
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  /** Shows a notification now, replacing an earlier one with the same `id`. */
  async show({ id, title, body, jobId = null }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { jobId }, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAll() {
    return Notifications.dismissAllNotificationsAsync();
  },

  /** Calls `onPress({jobId})` once for each tap, including the one that launched the app. */
  subscribeToPresses(onPress) {
    const consumeResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      onPress({ jobId: response.notification.request.content.data?.jobId ?? null });
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);
    return () => subscription.remove();
  },
};
