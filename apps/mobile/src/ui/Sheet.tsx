import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, shadows, spacing } from '../theme';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
  /** Handles Android's back button while it is defined and the screen is focused. */
  onBackPress?: () => void;
}

/** A draggable sheet inside a screen. The content behind it stays interactive. */
export function Sheet({ onBackPress, ...sheetProps }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBack(onBackPress);

  // The library defaults to `accessible`, which hides the sheet's children from VoiceOver.
  return (
    <BottomSheet
      accessible={false}
      topInset={insets.top}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      {...sheetProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.sheet,
  },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  handleIndicator: { width: 44, height: 4, backgroundColor: colors.outline },
}));
