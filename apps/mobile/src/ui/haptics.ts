import * as Haptics from 'expo-haptics';

const triggers = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export async function playHaptic(kind: keyof typeof triggers): Promise<void> {
  try {
    await triggers[kind]();
  } catch {
    // A device without a vibration motor rejects the call, and the action itself is unaffected.
  }
}
