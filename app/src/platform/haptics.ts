import * as Haptics from 'expo-haptics';

// Haptics are optional feedback: hardware without them must not fail the action.
function ignoreError(): void {}

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
