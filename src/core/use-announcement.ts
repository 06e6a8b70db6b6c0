import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks the text of a live region on iOS, which has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
