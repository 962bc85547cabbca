import * as Haptics from 'expo-haptics';

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(isSuccess ? Success : Warning);
}
