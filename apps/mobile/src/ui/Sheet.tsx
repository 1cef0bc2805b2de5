import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, radius, shadows } from '../theme';
import { useAndroidBack } from './useAndroidBack';

export const SHEET_HANDLE_HEIGHT = 20;

interface SheetProps extends Omit<BottomSheetProps, 'onChange' | 'animatedIndex'> {
  ref?: Ref<BottomSheet>;
  /** Called when the sheet reaches a snap point. */
  onChange?: (index: number) => void;
  /** Handles Android's back button while it is defined and the screen is focused. */
  onBackPress?: () => void;
}

/** A draggable sheet inside a screen. The content behind it stays interactive. */
export function Sheet({ onChange, onBackPress, ...sheetProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  const animatedIndex = useSharedValue(-1);
  useAndroidBack(onBackPress);

  // The library's onChange follows only an animation, so it misses a drag that ends on a snap point.
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      if (onChange && index !== previousIndex && index >= 0 && Number.isInteger(index)) {
        scheduleOnRN(onChange, index);
      }
    },
  );

  // By default the container hides its children from VoiceOver, and it, the background and the
  // handle are "adjustable" elements with no actions.
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animatedIndex={animatedIndex}
      topInset={insets.top}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...sheetProps}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleIndicator: {
    width: 44,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
