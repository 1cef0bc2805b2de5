import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a ref for a `ScrollView` that scrolls to the top whenever `contentKey` changes. */
export function useScrollReset(contentKey: string) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollRef;
}
