import * as Haptics from 'expo-haptics';

export function playSuccessHaptic() {
  // Rejects on devices with no vibration motor.
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}
