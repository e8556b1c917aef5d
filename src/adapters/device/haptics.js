import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone that cannot give it must not fail the action that asked for it.
const ignoreError = () => {};

export const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
