import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read each new text. iOS ignores aria-live, which does the same on Android. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
