import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through VoiceOver or TalkBack. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Speaks `message` when it becomes defined or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
