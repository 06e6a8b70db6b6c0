import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** Plays one tap. A device without a vibration motor ignores it. */
export function playHapticTap(): void {
  // On Android, impactAsync needs the VIBRATE permission, which the app blocks.
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
      : impactAsync(ImpactFeedbackStyle.Medium);
  playback.catch(() => undefined);
}
