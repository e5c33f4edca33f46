import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A device with no vibrator refuses, and that is no failure.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  // On Android the selection feedback is a 50 ms buzz that ignores the user's touch feedback setting.
  tap: () =>
    quietly(
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
        : Haptics.selectionAsync(),
    ),
  success: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: () => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
