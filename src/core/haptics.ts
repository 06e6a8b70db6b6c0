import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Plays one tap. A device without a vibration motor ignores it. */
export function playHapticTap(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
