import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a running screen reader speak `text` whenever it changes. `aria-live` works only on Android. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
