import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a haptic engine rejects the call.
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playSelectionHaptic(): void {
  ignoreRejection(Haptics.selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
