import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A haptic only repeats what the screen shows, so a device without a vibrator is not an error.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
