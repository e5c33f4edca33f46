import * as Haptics from 'expo-haptics';

// A device with no vibrator refuses, and that is no failure.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tap: () => quietly(Haptics.selectionAsync()),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
