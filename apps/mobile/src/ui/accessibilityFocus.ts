import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves screen-reader focus to the view in `ref`, which must be `accessible`. */
export function moveAccessibilityFocus(ref: RefObject<View | null>): void {
  if (ref.current) {
    AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }
}

/** Returns a ref whose view takes screen-reader focus when `key` becomes defined or changes. */
export function useAccessibilityFocus(key: string | number | undefined): RefObject<View | null> {
  const ref = useRef<View>(null);

  useEffect(() => {
    if (key !== undefined) {
      moveAccessibilityFocus(ref);
    }
  }, [key]);

  return ref;
}
