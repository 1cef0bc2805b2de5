import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through VoiceOver or TalkBack. */
export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver speaks only the last of several messages, such as a form's errors.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Speaks `message` when it becomes defined or changes, unless another screen covers the caller. */
export function useAnnouncement(message: string | undefined): void {
  // `undefined` outside the navigator, where `useNavigation` would throw.
  const navigation = use(NavigationContext);
  const isCovered = useEffectEvent(() => navigation?.isFocused() === false);

  useEffect(() => {
    if (message && !isCovered()) {
      announceMessage(message);
    }
  }, [message]);
}
