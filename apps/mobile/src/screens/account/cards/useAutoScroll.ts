import { MS_PER_SECOND } from '@alight/core';
import { useWindowDimensions, type ScrollView } from 'react-native';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';

/** The fraction of the window's height, at its top and at its bottom, in which a drag scrolls. */
const EDGE_FRACTION = 0.3;
const MAX_POINTS_PER_SECOND = 900;
const FULL_SPEED_TRANSLATION = 60;

export type AutoScroll = ReturnType<typeof useAutoScroll>;

/** Scrolls on the UI thread while a drag is near the window edge that it has moved towards. */
export function useAutoScroll(scrollRef: AnimatedRef<ScrollView>) {
  const windowHeight = useWindowDimensions().height;
  const scrollOffset = useScrollOffset(scrollRef);
  const pointsPerSecond = useSharedValue(0);

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance = (pointsPerSecond.get() * (timeSincePreviousFrame ?? 0)) / MS_PER_SECOND;
    if (distance !== 0) {
      scrollTo(scrollRef, 0, scrollOffset.get() + distance, false);
    }
  }, false);

  function updateScrollSpeed(absoluteY: number, translationY: number): void {
    'worklet';
    const edgeDistance = translationY < 0 ? absoluteY : windowHeight - absoluteY;
    const speedFraction = clamp(1 - edgeDistance / (EDGE_FRACTION * windowHeight), 0, 1);
    // A drag that starts near an edge gains speed with its length, so a still finger does not scroll.
    const direction = clamp(translationY / FULL_SPEED_TRANSLATION, -1, 1);
    pointsPerSecond.set(direction * speedFraction * MAX_POINTS_PER_SECOND);
  }

  function setIsDragging(isDragging: boolean): void {
    pointsPerSecond.set(0);
    setActive(isDragging);
  }

  return { scrollOffset, updateScrollSpeed, setIsDragging };
}
