import * as Haptics from 'expo-haptics';

function playHaptic(feedbackType) {
  // Rejects on devices with no vibration motor.
  Haptics.notificationAsync(feedbackType).catch(() => {});
}

export const playSuccessHaptic = () => playHaptic(Haptics.NotificationFeedbackType.Success);
export const playWarningHaptic = () => playHaptic(Haptics.NotificationFeedbackType.Warning);
