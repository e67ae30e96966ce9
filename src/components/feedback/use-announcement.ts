import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Screen readers on a phone do not speak an element with the `alert` role when it appears. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
