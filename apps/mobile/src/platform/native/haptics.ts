import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

/** Feedback is optional, so a device that cannot play it must not fail the action. */
function ignoreFailure(playback: Promise<void>): void {
  playback.catch(() => undefined);
}

export function createNativeHaptics(): Haptics {
  return {
    playSelection: () => ignoreFailure(selectionAsync()),
    playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
    playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  };
}
