import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../theme';

/** Fades out the map behind a `Sheet` as the sheet rises from its first snap point to its second. */
export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get(), 0, 1) }));
  return <Animated.View style={[style, styles.backdrop, fadeStyle]} />;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  backdrop: {
    pointerEvents: 'none',
    backgroundColor: isDark ? colors.background : colors.surfaceVariant,
  },
}));
