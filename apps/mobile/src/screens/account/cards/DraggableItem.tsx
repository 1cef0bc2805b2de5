import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, spacing } from '../../../theme';
import { playHaptic } from '../../../ui';
import { moveId } from './moveId';
import type { AutoScroll } from './useAutoScroll';

export const ITEM_GAP = spacing.md;
export const DRAG_DELAY_MS = 300;

const DRAGGED_SCALE = 1.03;
const TIMING = { duration: motion.shortMs };

interface DraggableItemProps {
  id: string;
  /** The visible order of all items. A drag changes it on the UI thread. */
  orderedIds: SharedValue<string[]>;
  /** The height of the tallest item, which every item takes. */
  itemHeight: number;
  autoScroll: AutoScroll;
  isEnabled: boolean;
  onMeasure: (height: number) => void;
  onDrop: (id: string, toIndex: number) => void;
  children: ReactNode;
}

/** Positioned by `orderedIds` alone, so React's reordering after a drop moves nothing on screen. */
export function DraggableItem({
  id,
  orderedIds,
  itemHeight,
  autoScroll: { scrollOffset, updateScrollSpeed, setIsDragging },
  isEnabled,
  onMeasure,
  onDrop,
  children,
}: DraggableItemProps) {
  const rowHeight = itemHeight + ITEM_GAP;
  const fromIndex = useSharedValue(0);
  const dragOffset = useSharedValue<number | null>(null);
  const dragTranslation = useSharedValue(0);
  const startScrollOffset = useSharedValue(0);

  function updateDragPosition(): void {
    'worklet';
    const ids = orderedIds.get();
    const distance = dragTranslation.get() + scrollOffset.get() - startScrollOffset.get();
    const offset = clamp(fromIndex.get() * rowHeight + distance, 0, (ids.length - 1) * rowHeight);
    const toIndex = Math.round(offset / rowHeight);
    dragOffset.set(offset);
    if (ids[toIndex] !== id) {
      orderedIds.set(moveId(ids, id, toIndex));
      scheduleOnRN(playHaptic, 'selection');
    }
  }

  useAnimatedReaction(
    () => scrollOffset.get(),
    () => {
      if (dragOffset.get() !== null) {
        updateDragPosition();
      }
    },
  );

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      fromIndex.set(orderedIds.get().indexOf(id));
      dragTranslation.set(0);
      startScrollOffset.set(scrollOffset.get());
      updateDragPosition();
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ absoluteY, translationY }) => {
      dragTranslation.set(translationY);
      updateScrollSpeed(absoluteY, translationY);
      updateDragPosition();
    })
    .onEnd((_event, isCompleted) => {
      dragOffset.set(null);
      scheduleOnRN(setIsDragging, false);
      if (isCompleted) {
        scheduleOnRN(onDrop, id, orderedIds.get().indexOf(id));
      } else {
        orderedIds.set(moveId(orderedIds.get(), id, fromIndex.get()));
      }
    });

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    const index = orderedIds.get().indexOf(id);
    // A new item renders once before orderedIds contains it; it is always appended.
    const restOffset = (index < 0 ? orderedIds.get().length : index) * rowHeight;
    return {
      zIndex: offset === null ? 0 : 1,
      transform: [
        { translateY: offset ?? withTiming(restOffset, TIMING) },
        { scale: withTiming(offset === null ? 1 : DRAGGED_SCALE, TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        onLayout={({ nativeEvent }) => onMeasure(Math.floor(nativeEvent.layout.height))}
        style={[styles.item, { minHeight: itemHeight }, positionStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', top: 0, left: 0, right: 0 },
});
