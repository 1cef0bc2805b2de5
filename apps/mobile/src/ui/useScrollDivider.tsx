import { useEffect } from 'react';
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Divider } from './Divider';

/**
 * Returns a `divider` to render directly above a list, and that list's `onScroll`. The divider is
 * visible while the list is scrolled, with no React render. `listKey` is the list's `key`, if any:
 * a remounted list starts at offset 0 without a scroll event.
 */
export function useScrollDivider(listKey?: string) {
  const isScrolled = useSharedValue(false);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: isScrolled.get() ? 1 : 0 }));

  useEffect(() => isScrolled.set(false), [isScrolled, listKey]);

  return {
    divider: (
      <Animated.View style={[styles.divider, opacityStyle]}>
        <Divider />
      </Animated.View>
    ),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      isScrolled.set(nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create({
  // The negative margin cancels the divider's height.
  divider: { marginTop: -1 },
});
