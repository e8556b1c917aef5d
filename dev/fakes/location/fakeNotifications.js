/** The notifications adapter over an in-memory notification tray. `answer` is the user's reply to the prompt. */
export function createFakeNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const notificationsById = new Map();
  const pressListeners = new Set();
  let currentPermission = permission;

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (['undetermined', 'denied'].includes(currentPermission)) currentPermission = answer;
    },
    async show(notification) {
      if (currentPermission === 'granted') notificationsById.set(notification.id, notification);
    },
    dismissAll: async () => notificationsById.clear(),
    subscribeToPresses(onPress) {
      pressListeners.add(onPress);
      return () => pressListeners.delete(onPress);
    },

    // Controls
    listShown: () => [...notificationsById.values()],
    press(id) {
      const { jobId = null } = notificationsById.get(id);
      notificationsById.delete(id);
      pressListeners.forEach((onPress) => onPress({ jobId }));
    },
  };
}
