import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, shadows } from '../theme';
import { useAndroidBack } from './useAndroidBack';

export const SHEET_HANDLE_HEIGHT = 20;

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
  /** Handles Android's back button while it is defined and the screen is focused. */
  onBackPress?: () => void;
}

/** A draggable sheet inside a screen. The content behind it stays interactive. */
export function Sheet({ onBackPress, ...sheetProps }: SheetProps) {
  const insets = useSafeAreaInsets();
  useAndroidBack(onBackPress);

  // By default the container hides its children from VoiceOver, and the background and the handle
  // are "adjustable" elements with no actions.
  return (
    <BottomSheet
      accessible={false}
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
