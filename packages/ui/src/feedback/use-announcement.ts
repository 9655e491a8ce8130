import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader says this, and again when it changes. iOS has no live regions to do that. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
