import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones' screen readers do not read out an alert by its role. */
export function useAnnouncement(text: string | null | undefined | false): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
